import { createZeros } from './model/linear'

export interface Autocorrelation {
  /** Every value pushed so far, less a moving average. */
  readonly values: number[]
  push(value: number): void
  /** The correlation at each lag in frames, normalized to 1 at lag 0. */
  getCoefficients(): number[]
}

/** Accumulates a signal's autocorrelation as it arrives, so that reading it costs little. */
export function createAutocorrelation(
  lagCount: number,
  averageFrameCount: number,
): Autocorrelation {
  const sums = createZeros(lagCount)
  const values: number[] = []
  let average = 0
  return {
    values,
    push(value) {
      const newest = values.length
      average += (value - average) / Math.min(newest + 1, averageFrameCount)
      const centered = value - average
      values.push(centered)
      for (
        let lag = 0, end = Math.min(lagCount, newest + 1);
        lag < end;
        lag++
      ) {
        sums[lag] += centered * values[newest - lag]
      }
    },
    getCoefficients: () => sums.map((sum) => sum / (sums[0] || 1)),
  }
}
