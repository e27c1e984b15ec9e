export interface Resampler {
  /** Returns the output samples that `samples` completes; the rest follow in later calls. */
  process(samples: Float32Array): Float32Array
}

/** Half of the filter length, in periods of the lower rate. Gives about 50 dB of stopband. */
const ZERO_CROSSING_COUNT = 6
/** Rate pairs that need more filter phases than this use the nearest earlier phase. */
const MAX_PHASE_COUNT = 512
const TAP_GROUP_SIZE = 4

/** Consecutive taps. Hermes reads a property faster than an element. */
interface TapGroup {
  tap0: number
  tap1: number
  tap2: number
  tap3: number
}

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

function groupTaps(taps: number[]): TapGroup[] {
  return Array.from({ length: taps.length / TAP_GROUP_SIZE }, (_, group) => {
    const [tap0, tap1, tap2, tap3] = taps.slice(
      TAP_GROUP_SIZE * group,
      TAP_GROUP_SIZE * (group + 1),
    )
    return { tap0, tap1, tap2, tap3 }
  })
}

function applyKernel(
  kernel: TapGroup[],
  input: Float32Array,
  start: number,
): number {
  let sum = 0
  for (
    let group = 0, index = start, count = kernel.length;
    group < count;
    group++, index += TAP_GROUP_SIZE
  ) {
    const { tap0, tap1, tap2, tap3 } = kernel[group]
    sum +=
      tap0 * input[index] +
      tap1 * input[index + 1] +
      tap2 * input[index + 2] +
      tap3 * input[index + 3]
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

/**
 * A half-band filter is symmetric and every other tap is zero. The samples under its other taps
 * shift through local variables, so that each output takes 2 array reads in place of 13.
 */
// prettier-ignore
function applyHalfBandFilter(taps: number[], input: Float32Array, output: Float32Array): void {
  const [tap0, tap1, tap3, tap5, tap7, tap9, tap11] = taps
  // Each name gives the sample's distance from the center.
  let before11 = input[0], before9 = input[2], before7 = input[4], before5 = input[6], before3 = input[8], before1 = input[10]
  let after1 = input[12], after3 = input[14], after5 = input[16], after7 = input[18], after9 = input[20]
  for (let index = 0, center = 11, count = output.length; index < count; index++, center += 2) {
    const after11 = input[center + 11]
    output[index] =
      tap0 * input[center] +
      tap1 * (before1 + after1) +
      tap3 * (before3 + after3) +
      tap5 * (before5 + after5) +
      tap7 * (before7 + after7) +
      tap9 * (before9 + after9) +
      tap11 * (before11 + after11)
    before11 = before9; before9 = before7; before7 = before5; before5 = before3; before3 = before1; before1 = after1
    after1 = after3; after3 = after5; after5 = after7; after7 = after9; after9 = after11
  }
}

function createHalvingResampler(): Resampler {
  const kernel = createKernel(4 * ZERO_CROSSING_COUNT, 0.5, 0)
  const radius = kernel.length / 2 - 1
  const taps = [0, 1, 3, 5, 7, 9, 11].map(
    (distance) => kernel[radius + distance],
  )
  let pending = new Float32Array(radius)
  return {
    process(samples) {
      const input = concatenateBlocks(pending, samples)
      const count = Math.max(0, Math.ceil(input.length / 2) - radius)
      const output = new Float32Array(count)
      if (count > 0) applyHalfBandFilter(taps, input, output)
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
    TAP_GROUP_SIZE *
    Math.ceil((2 * ZERO_CROSSING_COUNT) / cutoff / TAP_GROUP_SIZE)
  const kernels = Array.from({ length: phaseCount }, (_, phase) =>
    groupTaps(createKernel(tapCount, cutoff, phase / phaseCount)),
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
      for (
        let index = 0, count = output.length;
        index < count;
        index++, position += step
      ) {
        const remainder = position % unitsPerSample
        const phase =
          phaseCount === unitsPerSample
            ? remainder
            : Math.floor((remainder * phaseCount) / unitsPerSample)
        output[index] = applyKernel(
          kernels[phase],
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
