/** A layer as the training tools export it: integers that are divided by `scale`. */
export interface QuantizedLinear {
  scale: number
  weights: number[]
  biases: number[]
}

/** `weights` is input-major. The output channel count, `biases.length`, is a multiple of 4. */
export interface Linear {
  weights: number[]
  biases: number[]
}

/** `length` consecutive inputs, which begin at `offset` for position 0. */
export interface Tap {
  values: number[]
  offset: number
  length: number
}

export function createZeros(length: number): number[] {
  return new Array<number>(length).fill(0)
}

export function dequantizeLayer({
  scale,
  weights,
  biases,
}: QuantizedLinear): Linear {
  return {
    weights: weights.map((weight) => weight / scale),
    biases: biases.map((bias) => bias / scale),
  }
}

export function applyRelu(values: number[]): number[] {
  const output = values.slice()
  for (let index = 0, count = output.length; index < count; index++) {
    if (output[index] < 0) output[index] = 0
  }
  return output
}

/**
 * Adds one linear layer's result at each position to `output`, which is position-major, and
 * returns it. Each position's taps begin `stride` values after the previous position's. The
 * position count, `output.length / biases.length`, is a multiple of 4.
 *
 * The loop computes 4 positions by 4 channels at once. Array reads dominate on Hermes, and sharing
 * 8 of them among 16 multiply-adds is 3.7 times as fast as a plain dot product.
 */
// prettier-ignore
export function addLinear(
  { weights, biases }: Linear,
  taps: Tap[],
  stride: number,
  output: number[],
): number[] {
  const channelCount = biases.length
  const positionCount = output.length / channelCount
  const stride2 = 2 * stride
  const stride3 = 3 * stride
  for (let position = 0; position < positionCount; position += 4) {
    for (let channel = 0; channel < channelCount; channel += 4) {
      // Letters are positions and digits are channels.
      let a0 = biases[channel], a1 = biases[channel + 1], a2 = biases[channel + 2], a3 = biases[channel + 3]
      let b0 = a0, b1 = a1, b2 = a2, b3 = a3
      let c0 = a0, c1 = a1, c2 = a2, c3 = a3
      let d0 = a0, d1 = a1, d2 = a2, d3 = a3
      let weightIndex = channel
      for (let tapIndex = 0; tapIndex < taps.length; tapIndex++) {
        const { values, offset, length } = taps[tapIndex]
        const start = offset + position * stride
        for (let index = start, end = start + length; index < end; index++, weightIndex += channelCount) {
          const a = values[index], b = values[index + stride], c = values[index + stride2], d = values[index + stride3]
          const w0 = weights[weightIndex], w1 = weights[weightIndex + 1], w2 = weights[weightIndex + 2], w3 = weights[weightIndex + 3]
          a0 += a * w0; a1 += a * w1; a2 += a * w2; a3 += a * w3
          b0 += b * w0; b1 += b * w1; b2 += b * w2; b3 += b * w3
          c0 += c * w0; c1 += c * w1; c2 += c * w2; c3 += c * w3
          d0 += d * w0; d1 += d * w1; d2 += d * w2; d3 += d * w3
        }
      }
      let row = position * channelCount + channel
      output[row] += a0; output[row + 1] += a1; output[row + 2] += a2; output[row + 3] += a3
      row += channelCount
      output[row] += b0; output[row + 1] += b1; output[row + 2] += b2; output[row + 3] += b3
      row += channelCount
      output[row] += c0; output[row + 1] += c1; output[row + 2] += c2; output[row + 3] += c3
      row += channelCount
      output[row] += d0; output[row + 1] += d1; output[row + 2] += d2; output[row + 3] += d3
    }
  }
  return output
}

/** Applies `linear` to each row of the position-major `values`. */
export function applyPointwise(linear: Linear, values: number[]): number[] {
  const length = linear.weights.length / linear.biases.length
  const output = createZeros((values.length / length) * linear.biases.length)
  return addLinear(linear, [{ values, offset: 0, length }], length, output)
}
