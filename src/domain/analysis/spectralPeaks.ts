export interface SpectralPeak {
  frequencyHz: number
  magnitude: number
}

const MIN_FREQUENCY_HZ = 43
const MAX_FREQUENCY_HZ = 2000
/** A peak counts when it exceeds the bins at the edges of its main lobe by this ratio. */
const MIN_PEAK_RATIO = 2

/** The sinusoids in a magnitude spectrum, with frequencies interpolated between bins. */
export function findSpectralPeaks(
  magnitudes: Float64Array,
  binWidthHz: number,
): SpectralPeak[] {
  const firstBin = Math.round(MIN_FREQUENCY_HZ / binWidthHz)
  const lastBin = Math.round(MAX_FREQUENCY_HZ / binWidthHz)
  const peaks: SpectralPeak[] = []
  for (let bin = firstBin; bin <= lastBin; bin++) {
    const magnitude = magnitudes[bin]
    const below = magnitudes[bin - 1]
    const above = magnitudes[bin + 1]
    if (magnitude <= below || magnitude < above) continue
    const lobeEdge = (magnitudes[bin - 2] + magnitudes[bin + 2]) / 2
    if (magnitude < MIN_PEAK_RATIO * lobeEdge) continue
    // Exact for a stationary sinusoid under a Hann window.
    const binOffset = (2 * (above - below)) / (below + 2 * magnitude + above)
    peaks.push({ frequencyHz: (bin + binOffset) * binWidthHz, magnitude })
  }
  return peaks
}
