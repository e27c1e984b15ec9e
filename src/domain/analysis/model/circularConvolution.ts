import { applyLinear, createLinear, type QuantizedLinear } from './linear'

const TRITONE = 6

/** Returns `residual` plus the convolution of `values`. Both hold the channels of 12 pitch classes. */
export type CircularConvolution = (
  values: Float64Array,
  residual: Float64Array,
) => Float64Array

/**
 * A convolution whose output at each pitch class reads all 12 inputs, from that pitch class upward.
 *
 * It takes half the multiplications of the direct form. Inputs a tritone apart are replaced by
 * their sum and difference, and each of those is convolved over 6 positions with the half sum or
 * half difference of the weights. The outputs a tritone apart are the sum and the difference of
 * the two results.
 */
export function createCircularConvolution({
  scale,
  weights,
  biases,
}: QuantizedLinear): CircularConvolution {
  const lowerWeights = weights.slice(0, weights.length / 2)
  const upperWeights = weights.slice(weights.length / 2)
  const sumLinear = createLinear({
    scale: 2 * scale,
    weights: lowerWeights.map((weight, index) => weight + upperWeights[index]),
    biases: biases.map((bias) => 2 * bias),
  })
  const differenceLinear = createLinear({
    scale: 2 * scale,
    weights: lowerWeights.map((weight, index) => weight - upperWeights[index]),
    biases: biases.map(() => 0),
  })
  const length = sumLinear.inputCount
  const stride = length / TRITONE
  // Both continue for a second tritone, so that the window of every position is contiguous.
  const sums = new Float64Array(2 * length)
  const differences = new Float64Array(2 * length)
  const sumTaps = [{ values: sums, offset: 0, length }]
  const differenceTaps = [{ values: differences, offset: 0, length }]
  const even = new Float64Array(TRITONE * biases.length)
  const odd = new Float64Array(TRITONE * biases.length)

  return (values, residual) => {
    for (let index = 0; index < length; index++) {
      const lower = values[index]
      const upper = values[index + length]
      sums[index] = sums[index + length] = lower + upper
      differences[index] = lower - upper
      differences[index + length] = upper - lower
    }
    applyLinear(sumLinear, sumTaps, stride, even)
    applyLinear(differenceLinear, differenceTaps, stride, odd)
    const output = new Float64Array(residual.length)
    for (let index = 0, count = even.length; index < count; index++) {
      const evenValue = even[index]
      const oddValue = odd[index]
      output[index] = residual[index] + evenValue + oddValue
      output[index + count] = residual[index + count] + evenValue - oddValue
    }
    return output
  }
}
