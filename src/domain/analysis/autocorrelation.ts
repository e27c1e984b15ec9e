import { createZeros } from './model/linear'

export interface Autocorrelation {
  /** Every value pushed so far, less a moving average. */
  readonly values: number[]
  /** A value with `isIncluded` false keeps its index in `values`, and adds no products. */
  push: (value: number, isIncluded?: boolean) => void
  /** The correlation at each lag in frames, normalized to 1 at lag 0. */
  getCoefficients: () => number[]
}

/** Accumulates a signal's autocorrelation as it arrives, so that reading it costs little. */
export function createAutocorrelation(
  lagCount: number,
  averageFrameCount: number,
): Autocorrelation {
  const sums = createZeros(lagCount)
  const values: number[] = []
  let average = 0

  /** Adds the products of the newest four values in one pass, which saves array reads. */
  function accumulateBlock(): void {
    const first = values.length - 4
    const [a, b, c, d] = values.slice(first)
    let [laggedB, laggedC, laggedD] = [b, c, d]
    for (
      let lag = 0, end = Math.min(lagCount, values.length);
      lag < end;
      lag++
    ) {
      const laggedA = lag <= first ? values[first - lag] : 0
      sums[lag] += a * laggedA + b * laggedB + c * laggedC + d * laggedD
      laggedD = laggedC
      laggedC = laggedB
      laggedB = laggedA
    }
  }

  return {
    values,
    push(value, isIncluded = true) {
      average +=
        (value - average) / Math.min(values.length + 1, averageFrameCount)
      values.push(value - average)
      if (isIncluded && values.length % 4 === 0) accumulateBlock()
    },
    getCoefficients: () => sums.map((sum) => sum / (sums[0] || 1)),
  }
}
