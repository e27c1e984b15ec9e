import { CLASS_COUNT, NO_CHORD_CLASS, TRIAD_QUALITIES } from './chordClasses'

/** Log-probability offsets by TRIAD_QUALITIES. They favor plain chords; sus2 is rare enough already. */
const QUALITY_BIASES = [0, 0, -1, -1.5, 0, -1.5]
/** Limits how much one overconfident frame can count against a chord. */
const PROBABILITY_FLOOR = 0.002

const CLASS_BIASES = Array.from({ length: CLASS_COUNT }, (_, triadClass) =>
  triadClass === NO_CHORD_CLASS
    ? 0
    : QUALITY_BIASES[triadClass % TRIAD_QUALITIES.length],
)

/** The decoding score of each triad class, for probabilities that last `frameCount` frames. */
export function scoreTriads(
  probabilities: number[],
  frameCount: number,
): number[] {
  return probabilities.map(
    (probability, triadClass) =>
      frameCount *
      (Math.log(probability + PROBABILITY_FLOOR) + CLASS_BIASES[triadClass]),
  )
}
