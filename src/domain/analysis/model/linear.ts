/** A layer as the training tools export it: integers that are divided by `scale`. */
export interface QuantizedLinear {
  scale: number
  /** Input-major. */
  weights: number[]
  /** One for each output channel. Their count is a multiple of 4. */
  biases: number[]
}

/**
 * The weights from one input to four channels. Hermes reads a property faster than an element, and
 * engines store an integer property inline, so the weights stay quantized.
 */
interface WeightGroup {
  w0: number
  w1: number
  w2: number
  w3: number
}

export interface Linear {
  /** The value of a weight or bias of 1. */
  unit: number
  inputCount: number
  /** By `input * biases.length / 4 + channel / 4`. */
  weightGroups: WeightGroup[]
  biases: number[]
}

/** `length` consecutive inputs, which begin at `offset` for position 0. */
export interface Tap {
  values: Float64Array
  offset: number
  length: number
}

/** The position count of every dense layer is a multiple of this. */
export const POSITION_BLOCK_SIZE = 6

export function createZeros(length: number): number[] {
  return new Array<number>(length).fill(0)
}

export function createLinear({
  scale,
  weights,
  biases,
}: QuantizedLinear): Linear {
  return {
    unit: 1 / scale,
    inputCount: weights.length / biases.length,
    weightGroups: Array.from({ length: weights.length / 4 }, (_, group) => ({
      w0: weights[4 * group],
      w1: weights[4 * group + 1],
      w2: weights[4 * group + 2],
      w3: weights[4 * group + 3],
    })),
    biases,
  }
}

/** `output` may be `values`. */
export function applyRelu(values: Float64Array, output: Float64Array): void {
  for (let index = 0, count = values.length; index < count; index++) {
    const value = values[index]
    output[index] = value > 0 ? value : 0
  }
}

/**
 * Writes one linear layer's result at each position to `output`, which is position-major. Each
 * position's taps begin `stride` values after the previous position's.
 *
 * The loop computes 6 positions by 4 channels at once. Array reads dominate on Hermes, and sharing
 * 7 of them among 24 multiply-adds is several times as fast as a plain dot product.
 */
// prettier-ignore
export function applyLinear(
  { unit, weightGroups, biases }: Linear,
  taps: Tap[],
  stride: number,
  output: Float64Array,
): void {
  const channelCount = biases.length
  const groupCount = channelCount / 4
  const positionCount = output.length / channelCount
  const stride2 = 2 * stride, stride3 = 3 * stride, stride4 = 4 * stride, stride5 = 5 * stride
  for (let position = 0; position < positionCount; position += POSITION_BLOCK_SIZE) {
    for (let channel = 0; channel < channelCount; channel += 4) {
      // Letters are positions and digits are channels.
      let a0 = biases[channel], a1 = biases[channel + 1], a2 = biases[channel + 2], a3 = biases[channel + 3]
      let b0 = a0, b1 = a1, b2 = a2, b3 = a3
      let c0 = a0, c1 = a1, c2 = a2, c3 = a3
      let d0 = a0, d1 = a1, d2 = a2, d3 = a3
      let e0 = a0, e1 = a1, e2 = a2, e3 = a3
      let f0 = a0, f1 = a1, f2 = a2, f3 = a3
      let group = channel / 4
      for (let tapIndex = 0; tapIndex < taps.length; tapIndex++) {
        const { values, offset, length } = taps[tapIndex]
        const start = offset + position * stride
        for (let index = start, end = start + length; index < end; index++, group += groupCount) {
          const a = values[index], b = values[index + stride], c = values[index + stride2]
          const d = values[index + stride3], e = values[index + stride4], f = values[index + stride5]
          const { w0, w1, w2, w3 } = weightGroups[group]
          a0 += a * w0; a1 += a * w1; a2 += a * w2; a3 += a * w3
          b0 += b * w0; b1 += b * w1; b2 += b * w2; b3 += b * w3
          c0 += c * w0; c1 += c * w1; c2 += c * w2; c3 += c * w3
          d0 += d * w0; d1 += d * w1; d2 += d * w2; d3 += d * w3
          e0 += e * w0; e1 += e * w1; e2 += e * w2; e3 += e * w3
          f0 += f * w0; f1 += f * w1; f2 += f * w2; f3 += f * w3
        }
      }
      let row = position * channelCount + channel
      output[row] = unit * a0; output[row + 1] = unit * a1; output[row + 2] = unit * a2; output[row + 3] = unit * a3
      row += channelCount
      output[row] = unit * b0; output[row + 1] = unit * b1; output[row + 2] = unit * b2; output[row + 3] = unit * b3
      row += channelCount
      output[row] = unit * c0; output[row + 1] = unit * c1; output[row + 2] = unit * c2; output[row + 3] = unit * c3
      row += channelCount
      output[row] = unit * d0; output[row + 1] = unit * d1; output[row + 2] = unit * d2; output[row + 3] = unit * d3
      row += channelCount
      output[row] = unit * e0; output[row + 1] = unit * e1; output[row + 2] = unit * e2; output[row + 3] = unit * e3
      row += channelCount
      output[row] = unit * f0; output[row + 1] = unit * f1; output[row + 2] = unit * f2; output[row + 3] = unit * f3
    }
  }
}

/** Applies `linear` to each row of the position-major `values`. */
export function applyPointwise(
  linear: Linear,
  values: Float64Array,
  output: Float64Array,
): void {
  const length = linear.inputCount
  applyLinear(linear, [{ values, offset: 0, length }], length, output)
}
