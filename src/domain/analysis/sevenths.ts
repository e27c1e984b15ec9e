import {
  type ChordEvidence,
  getTriadChord,
  SEVENTH_COUNT,
} from './chordClasses'
import { listRuns, type Run } from './runs'
import { findBestPath } from './viterbi'

/** In summed log probability per beat: about a bar at odds of 3 to 1. */
const SEVENTH_SWITCH_PENALTY = 4
const SEVENTH_PROBABILITY_FLOOR = 0.01
const TYPICAL_SEVENTH_WEIGHT = 0.5

/** Splits the beats of one triad where its seventh clearly changes, as in C followed by C7. */
export function splitAtSeventhChanges(run: Run, beats: ChordEvidence[]): Run[] {
  const first = getTriadChord(run.value).root * SEVENTH_COUNT
  const scores = beats
    .slice(run.start, run.end)
    .map(({ sevenths }) =>
      sevenths
        .slice(first, first + SEVENTH_COUNT)
        .map((probability) =>
          Math.log(probability + SEVENTH_PROBABILITY_FLOOR),
        ),
    )
  return listRuns(
    findBestPath(scores, () => SEVENTH_SWITCH_PENALTY).states,
  ).map(({ start, end }) => ({
    value: run.value,
    start: run.start + start,
    end: run.start + end,
  }))
}

/**
 * Moves the sevenths toward `typical`, the same triad's mean over the song, so that a chord does
 * not alternate between D and Dmaj7 on weak evidence.
 */
export function favorTypicalSevenths(
  evidence: ChordEvidence,
  typical: ChordEvidence,
): ChordEvidence {
  const sevenths = evidence.sevenths.map(
    (probability, index) =>
      probability ** (1 - TYPICAL_SEVENTH_WEIGHT) *
      typical.sevenths[index] ** TYPICAL_SEVENTH_WEIGHT,
  )
  return { ...evidence, sevenths }
}
