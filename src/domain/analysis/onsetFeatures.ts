import { createZeros } from './model/linear'
import {
  ANALYSIS_SAMPLE_RATE,
  createSpectrogram,
  type Spectrogram,
} from './spectrogram'

export const ONSET_FRAME_RATE = 50
/** Bass, middle and treble. */
export const ONSET_REGISTER_COUNT = 3

const WINDOW_SIZE = 256
/** FFT bins, 31.25 Hz apart. Each register has the same number of bands. */
// prettier-ignore
const BAND_EDGES = [
  1, 3, 4, 5, 6, 8, 10,
  13, 16, 20, 25, 31, 38,
  46, 56, 68, 82, 98, 118,
]
const BAND_COUNT = BAND_EDGES.length - 1
const BANDS_PER_REGISTER = BAND_COUNT / ONSET_REGISTER_COUNT
const LEVEL_DECAY_PER_FRAME = 0.997
const MIN_LEVEL = 1e-4
/** Rises from more than 34 dB below the reference level count for little. */
const FLOOR_RATIO = 0.02

/** Emits the spectral flux of each register: the summed rise of its bands' log magnitudes. */
export function createOnsetFeatureExtractor(
  onFrame: (flux: number[]) => void,
): Spectrogram {
  const previousBands = createZeros(BAND_COUNT)
  let level = MIN_LEVEL

  return createSpectrogram(
    WINDOW_SIZE,
    ANALYSIS_SAMPLE_RATE / ONSET_FRAME_RATE,
    (magnitudes) => {
      const flux = createZeros(ONSET_REGISTER_COUNT)
      level = Math.max(MIN_LEVEL, level * LEVEL_DECAY_PER_FRAME)
      for (let band = 0; band < BAND_COUNT; band++) {
        let sum = 0
        for (
          let bin = BAND_EDGES[band], end = BAND_EDGES[band + 1];
          bin < end;
          bin++
        ) {
          sum += magnitudes[bin]
        }
        if (sum > level) level = sum
        const floor = FLOOR_RATIO * level
        const rise = (sum + floor) / (previousBands[band] + floor)
        if (rise > 1)
          flux[Math.floor(band / BANDS_PER_REGISTER)] += Math.log(rise)
        // A slow release keeps the beating of sustained partials from reading as onsets.
        previousBands[band] = Math.max(sum, (sum + previousBands[band]) / 2)
      }
      onFrame(flux)
    },
  )
}
