import type { SpectralPeak } from './spectralPeaks'

/** Offsets from A = 440 Hz. They are equal, or near a quarter-tone may be 100 cents apart. */
export interface FrameTuning {
  /** Aligns the frame's features. It wraps rarely, because that disturbs the network. */
  analysisCents: number
  /** Names the live chords. It wraps more readily at first, so that it agrees with the final chords. */
  namingCents: number
}

export interface TuningTracker {
  /** Takes the peaks of the next frame. */
  update: (peaks: SpectralPeak[]) => FrameTuning
  /** The offset of all audio so far from A = 440 Hz, in cents, wrapped to one semitone. */
  getOverallCents: () => number
}

const MIN_FREQUENCY_HZ = 127
/** GuitarSet reads about 9 cents sharp and produced songs 2 cents flat, so the range centers between. */
const CENTER_CENTS = 3
/** The offset may leave its range by this much before it wraps, so that a quarter-tone does not flip. */
const WRAP_HYSTERESIS_CENTS = 6
/**
 * The hysteresis of `namingCents` grows until the evidence equals this many of its strongest frame.
 * Otherwise the first notes, or the noise before them, would choose the semitone for the whole song.
 */
const SETTLING_FRAME_COUNT = 40

/** The semitones to add to a chord that is named for tuning `fromCents`, to name it for `toCents`. */
export function getSemitoneShift(fromCents: number, toCents: number): number {
  return Math.round((fromCents - toCents) / 100)
}

/** Moves `cents` to the semitone of `previousCents`, unless that exceeds the range by `hysteresisCents`. */
function unwrapCents(
  cents: number,
  previousCents: number,
  hysteresisCents: number,
): number {
  const unwrappedCents = cents + 100 * getSemitoneShift(previousCents, cents)
  return Math.abs(unwrappedCents - CENTER_CENTS) <= 50 + hysteresisCents
    ? unwrappedCents
    : cents
}

/** Tracks tuning as the circular mean of the spectral peaks' offsets from equal temperament. */
export function createTuningTracker(): TuningTracker {
  let cosineSum = 0
  let sineSum = 0
  let maxFrameStrength = 0
  let tuning: FrameTuning = { analysisCents: 0, namingCents: 0 }

  function addPeaks(peaks: SpectralPeak[]): void {
    let cosine = 0
    let sine = 0
    for (let index = 0, count = peaks.length; index < count; index++) {
      const { frequencyHz, magnitude } = peaks[index]
      if (frequencyHz < MIN_FREQUENCY_HZ) continue
      const angle = 24 * Math.PI * Math.log2(frequencyHz / 440)
      const weight = Math.sqrt(magnitude)
      cosine += weight * Math.cos(angle)
      sine += weight * Math.sin(angle)
    }
    cosineSum += cosine
    sineSum += sine
    maxFrameStrength = Math.max(maxFrameStrength, Math.hypot(cosine, sine))
  }

  function getNamingHysteresisCents(): number {
    const frameCount = Math.hypot(cosineSum, sineSum) / (maxFrameStrength || 1)
    return (
      WRAP_HYSTERESIS_CENTS * Math.min(1, frameCount / SETTLING_FRAME_COUNT)
    )
  }

  function getOverallCents(): number {
    const cents = (50 * Math.atan2(sineSum, cosineSum)) / Math.PI
    return cents < CENTER_CENTS - 50 ? cents + 100 : cents
  }

  return {
    getOverallCents,
    update(peaks) {
      addPeaks(peaks)
      const cents = getOverallCents()
      tuning = {
        analysisCents: unwrapCents(
          cents,
          tuning.analysisCents,
          WRAP_HYSTERESIS_CENTS,
        ),
        namingCents: unwrapCents(
          cents,
          tuning.namingCents,
          getNamingHysteresisCents(),
        ),
      }
      return tuning
    },
  }
}
