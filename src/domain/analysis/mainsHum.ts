import type { SpectralPeak } from './spectralPeaks'

const MAINS_FREQUENCIES_HZ = [50, 60]
/** The error of a peak's frequency in noise. */
const TOLERANCE_HZ = 0.4
/** The drift of a power grid's frequency. */
const TOLERANCE_RATIO = 0.0015
const MIN_HUM_SHARE = 0.85
const POWER_DECAY_PER_FRAME = 0.9

export interface HumDetector {
  /** Takes the peaks of the next frame, and returns whether they are hum with no music. */
  update: (peaks: SpectralPeak[]) => boolean
}

function sumHarmonicPower(peaks: SpectralPeak[], mainsHz: number): number {
  let power = 0
  for (let index = 0, count = peaks.length; index < count; index++) {
    const { frequencyHz, magnitude } = peaks[index]
    const toleranceHz = TOLERANCE_HZ + TOLERANCE_RATIO * frequencyHz
    if ((frequencyHz + toleranceHz) % mainsHz < 2 * toleranceHz)
      power += magnitude * magnitude
  }
  return power
}

/**
 * The buzz of an amplifier or an appliance is a harmonic series, which the chord network reads as
 * G or Bb major. It is told from music by having nearly all its power at multiples of 50 or 60 Hz.
 */
export function createHumDetector(): HumDetector {
  let totalPower = 0
  let humPowers = MAINS_FREQUENCIES_HZ.map(() => 0)

  return {
    update(peaks) {
      totalPower = peaks.reduce(
        (sum, { magnitude }) => sum + magnitude * magnitude,
        POWER_DECAY_PER_FRAME * totalPower,
      )
      humPowers = MAINS_FREQUENCIES_HZ.map(
        (mainsHz, index) =>
          POWER_DECAY_PER_FRAME * humPowers[index] +
          sumHarmonicPower(peaks, mainsHz),
      )
      return Math.max(...humPowers) > MIN_HUM_SHARE * totalPower
    },
  }
}
