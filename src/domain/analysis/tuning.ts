export interface TuningTracker {
  /** Takes one magnitude spectrum and returns the tuning offset to analyze it with, in cents. */
  update: (magnitudes: number[]) => number
  /** The offset of all audio so far from A = 440 Hz, in cents, wrapped to one semitone. */
  getOverallCents: () => number
}

const MIN_FREQUENCY_HZ = 130
const MAX_FREQUENCY_HZ = 2000
/** Guitars in tune read about 8 cents sharp and produced songs about 0, so the range centers between. */
const CENTER_CENTS = 3
/** The offset may leave its range by this much before it wraps, so that a quarter-tone does not flip. */
const WRAP_HYSTERESIS_CENTS = 6
/** A peak counts when it exceeds the bins at the edges of its main lobe by this ratio. */
const MIN_PEAK_RATIO = 2

/** Tracks tuning as the circular mean of the spectral peaks' offsets from equal temperament. */
export function createTuningTracker(binWidthHz: number): TuningTracker {
  const firstBin = Math.round(MIN_FREQUENCY_HZ / binWidthHz)
  const lastBin = Math.round(MAX_FREQUENCY_HZ / binWidthHz)
  let cosineSum = 0
  let sineSum = 0
  let trackedCents = 0

  function getOverallCents(): number {
    const cents = (50 * Math.atan2(sineSum, cosineSum)) / Math.PI
    return cents < CENTER_CENTS - 50 ? cents + 100 : cents
  }

  return {
    getOverallCents,
    update(magnitudes) {
      for (let bin = firstBin; bin <= lastBin; bin++) {
        const peak = magnitudes[bin]
        const below = magnitudes[bin - 1]
        const above = magnitudes[bin + 1]
        if (peak <= below || peak < above) continue
        if (
          2 * peak <
          MIN_PEAK_RATIO * (magnitudes[bin - 2] + magnitudes[bin + 2])
        )
          continue
        // Exact for a stationary sinusoid under a Hann window.
        const binOffset = (2 * (above - below)) / (below + 2 * peak + above)
        const angle =
          24 * Math.PI * Math.log2(((bin + binOffset) * binWidthHz) / 440)
        const weight = Math.sqrt(peak)
        cosineSum += weight * Math.cos(angle)
        sineSum += weight * Math.sin(angle)
      }
      const cents = getOverallCents()
      const unwrappedCents =
        cents + 100 * Math.round((trackedCents - cents) / 100)
      trackedCents =
        Math.abs(unwrappedCents - CENTER_CENTS) <= 50 + WRAP_HYSTERESIS_CENTS
          ? unwrappedCents
          : cents
      return trackedCents
    },
  }
}
