export interface Resampler {
  /** Returns the output samples that `samples` completes; the rest follow in later calls. */
  process(samples: Float32Array): Float32Array
}

/** Half of the filter length, in periods of the lower rate. Gives about 50 dB of stopband. */
const ZERO_CROSSING_COUNT = 6
/** Rate pairs that need more filter phases than this use the nearest earlier phase. */
const MAX_PHASE_COUNT = 512
const UNROLL_FACTOR = 4

function getGreatestCommonDivisor(a: number, b: number): number {
  return b === 0 ? a : getGreatestCommonDivisor(b, a % b)
}

/** Hamming-windowed sinc with unit gain, centered `fraction` samples after tap `tapCount / 2 - 1`. */
function createKernel(
  tapCount: number,
  cutoff: number,
  fraction: number,
): number[] {
  const taps = Array.from({ length: tapCount }, (_, index) => {
    const distance = index - (tapCount / 2 - 1) - fraction
    const angle = Math.PI * cutoff * distance
    const window = 0.54 + 0.46 * Math.cos((2 * Math.PI * distance) / tapCount)
    return angle === 0 ? window : (window * Math.sin(angle)) / angle
  })
  const gain = taps.reduce((sum, tap) => sum + tap, 0)
  return taps.map((tap) => tap / gain)
}

function applyKernel(
  kernel: number[],
  input: Float32Array,
  start: number,
): number {
  let sum = 0
  for (
    let tap = 0, index = start, count = kernel.length;
    tap < count;
    tap += 4, index += 4
  ) {
    sum +=
      kernel[tap] * input[index] +
      kernel[tap + 1] * input[index + 1] +
      kernel[tap + 2] * input[index + 2] +
      kernel[tap + 3] * input[index + 3]
  }
  return sum
}

function concatenateBlocks(
  first: Float32Array,
  second: Float32Array,
): Float32Array {
  const joined = new Float32Array(first.length + second.length)
  joined.set(first)
  joined.set(second, first.length)
  return joined
}

/** A half-band filter is symmetric and every other tap is zero, which makes it 3 times as fast. */
function createHalvingResampler(): Resampler {
  const kernel = createKernel(4 * ZERO_CROSSING_COUNT, 0.5, 0)
  const radius = kernel.length / 2 - 1
  const taps = [0, 1, 3, 5, 7, 9, 11].map(
    (distance) => kernel[radius + distance],
  )
  let pending = new Float32Array(radius)
  return {
    process(samples) {
      const [tap0, tap1, tap3, tap5, tap7, tap9, tap11] = taps
      const input = concatenateBlocks(pending, samples)
      const count = Math.max(0, Math.ceil(input.length / 2) - radius)
      const output = new Float32Array(count)
      for (
        let index = 0, center = radius;
        index < count;
        index++, center += 2
      ) {
        output[index] =
          tap0 * input[center] +
          tap1 * (input[center - 1] + input[center + 1]) +
          tap3 * (input[center - 3] + input[center + 3]) +
          tap5 * (input[center - 5] + input[center + 5]) +
          tap7 * (input[center - 7] + input[center + 7]) +
          tap9 * (input[center - 9] + input[center + 9]) +
          tap11 * (input[center - 11] + input[center + 11])
      }
      pending = input.slice(2 * count)
      return output
    },
  }
}

function createPolyphaseResampler(
  inputRate: number,
  outputRate: number,
): Resampler {
  const divisor = getGreatestCommonDivisor(
    Math.round(inputRate),
    Math.round(outputRate),
  )
  // Positions are integers in units of 1 / unitsPerSample input samples, so they never drift.
  const unitsPerSample = Math.round(outputRate) / divisor
  const step = Math.round(inputRate) / divisor
  const phaseCount = Math.min(unitsPerSample, MAX_PHASE_COUNT)
  const cutoff = Math.min(1, outputRate / inputRate)
  const tapCount =
    UNROLL_FACTOR *
    Math.ceil((2 * ZERO_CROSSING_COUNT) / cutoff / UNROLL_FACTOR)
  const kernels = Array.from({ length: phaseCount }, (_, phase) =>
    createKernel(tapCount, cutoff, phase / phaseCount),
  )
  let pending = new Float32Array(tapCount / 2 - 1)
  let position = 0

  return {
    process(samples) {
      const input = concatenateBlocks(pending, samples)
      const endPosition = (input.length - tapCount + 1) * unitsPerSample
      const output = new Float32Array(
        Math.max(0, Math.ceil((endPosition - position) / step)),
      )
      for (let index = 0; index < output.length; index++, position += step) {
        const remainder = position % unitsPerSample
        const kernel =
          kernels[Math.floor((remainder * phaseCount) / unitsPerSample)]
        output[index] = applyKernel(
          kernel,
          input,
          (position - remainder) / unitsPerSample,
        )
      }
      const consumedCount = Math.floor(position / unitsPerSample)
      pending = input.slice(consumedCount)
      position -= consumedCount * unitsPerSample
      return output
    },
  }
}

/**
 * Streaming, anti-aliased resampler. Output sample n lies at time n / outputRate of the input.
 * With equal rates, `process` returns its argument.
 */
export function createResampler(
  inputRate: number,
  outputRate: number,
): Resampler {
  if (
    ![inputRate, outputRate].every((rate) => Number.isFinite(rate) && rate >= 1)
  ) {
    throw new RangeError(
      `Sample rates must be positive: inputRate=${inputRate}, outputRate=${outputRate}`,
    )
  }
  if (inputRate === outputRate) return { process: (samples) => samples }
  if (inputRate < 2 * outputRate || inputRate % 2 !== 0) {
    return createPolyphaseResampler(inputRate, outputRate)
  }
  const first = createHalvingResampler()
  const rest = createResampler(inputRate / 2, outputRate)
  return { process: (samples) => rest.process(first.process(samples)) }
}
