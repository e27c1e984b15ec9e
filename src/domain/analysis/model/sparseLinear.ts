// About three quarters of the chord network's activations are zero after a ReLU. These layers
// skip them.
import type { Linear } from './linear'

/** A linked list of the positive channels at one position. */
interface Activation {
  channel: number
  value: number
  next: Activation | null
}

/** By position. */
export type SparseFrame = (Activation | null)[]

/** The ReLU of the position-major `values`. */
export function applySparseRelu(
  values: Float64Array,
  channelCount: number,
): SparseFrame {
  const frame: SparseFrame = []
  for (let row = 0, count = values.length; row < count; row += channelCount) {
    let next: Activation | null = null
    for (let channel = 0; channel < channelCount; channel++) {
      const value = values[row + channel]
      if (value > 0) next = { channel, value, next }
    }
    frame.push(next)
  }
  return frame
}

/**
 * Returns the position-major `residual` plus `linear`'s result, whose inputs at each position are
 * the channels of all `frames` in order. The output channel count is a multiple of 12.
 */
// prettier-ignore
export function addSparseLinear(
  { unit, inputCount, weightGroups, biases }: Linear,
  frames: SparseFrame[],
  residual: Float64Array,
): Float64Array {
  const channelCount = biases.length
  const groupCount = channelCount / 4
  const frameCount = frames.length
  const groupsPerFrame = (inputCount / frameCount) * groupCount
  const output = new Float64Array(residual.length)
  for (let channel = 0; channel < channelCount; channel += 12) {
    const [bias0, bias1, bias2, bias3, bias4, bias5, bias6, bias7, bias8, bias9, bias10, bias11] = biases.slice(channel)
    for (let position = 0, row = channel; row < output.length; position++, row += channelCount) {
      let sum0 = bias0, sum1 = bias1, sum2 = bias2, sum3 = bias3
      let sum4 = bias4, sum5 = bias5, sum6 = bias6, sum7 = bias7
      let sum8 = bias8, sum9 = bias9, sum10 = bias10, sum11 = bias11
      for (let index = 0, firstGroup = channel / 4; index < frameCount; index++, firstGroup += groupsPerFrame) {
        for (let input = frames[index][position]; input !== null; input = input.next) {
          const { value } = input
          const group = firstGroup + input.channel * groupCount
          const a = weightGroups[group], b = weightGroups[group + 1], c = weightGroups[group + 2]
          sum0 += value * a.w0; sum1 += value * a.w1; sum2 += value * a.w2; sum3 += value * a.w3
          sum4 += value * b.w0; sum5 += value * b.w1; sum6 += value * b.w2; sum7 += value * b.w3
          sum8 += value * c.w0; sum9 += value * c.w1; sum10 += value * c.w2; sum11 += value * c.w3
        }
      }
      output[row] = residual[row] + unit * sum0
      output[row + 1] = residual[row + 1] + unit * sum1
      output[row + 2] = residual[row + 2] + unit * sum2
      output[row + 3] = residual[row + 3] + unit * sum3
      output[row + 4] = residual[row + 4] + unit * sum4
      output[row + 5] = residual[row + 5] + unit * sum5
      output[row + 6] = residual[row + 6] + unit * sum6
      output[row + 7] = residual[row + 7] + unit * sum7
      output[row + 8] = residual[row + 8] + unit * sum8
      output[row + 9] = residual[row + 9] + unit * sum9
      output[row + 10] = residual[row + 10] + unit * sum10
      output[row + 11] = residual[row + 11] + unit * sum11
    }
  }
  return output
}
