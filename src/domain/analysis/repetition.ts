import type { ChordEvidence } from './chordClasses'
import { averageEvidence } from './evidence'

/** Passages are compared over this many beats on each side. */
const CONTEXT_BEAT_COUNT = 12
const MIN_MATCH_SHARE = 0.7
/** A held chord matches any other stretch of that chord, which is no sign of repetition. */
const MIN_SHARED_CHANGE_COUNT = 2
const MIN_LAG_BEAT_COUNT = 8
const MAX_LAG_COUNT = 24
const MAX_REPEAT_COUNT = 4
const REPEAT_WEIGHT = 0.5

interface Repeat {
  beat: number
  matchCount: number
}

function keepBest(repeats: Repeat[], beat: number, matchCount: number): void {
  if (repeats.length === MAX_REPEAT_COUNT) {
    if (matchCount <= repeats[MAX_REPEAT_COUNT - 1].matchCount) return
    repeats.pop()
  }
  repeats.push({ beat, matchCount })
  repeats.sort((a, b) => b.matchCount - a.matchCount)
}

/** The lags, in beats, at which the same chord change occurs again at least twice. */
function findCandidateLags(classes: number[]): number[] {
  const changeBeats = classes.flatMap((triadClass, beat) =>
    beat > 0 && triadClass !== classes[beat - 1] ? [beat] : [],
  )
  const counts = new Map<number, number>()
  changeBeats.forEach((later, index) => {
    for (const earlier of changeBeats.slice(0, index)) {
      if (
        classes[earlier] === classes[later] &&
        classes[earlier - 1] === classes[later - 1]
      ) {
        counts.set(later - earlier, (counts.get(later - earlier) ?? 0) + 1)
      }
    }
  })
  return [...counts]
    .filter(
      ([lag, count]) =>
        lag >= MIN_LAG_BEAT_COUNT && count >= MIN_SHARED_CHANGE_COUNT,
    )
    .sort((a, b) => b[1] - a[1])
    .slice(0, MAX_LAG_COUNT)
    .map(([lag]) => lag)
}

/** For each beat, the other beats whose surroundings have most nearly the same chords. */
function findRepeats(classes: number[]): Repeat[][] {
  const repeats = classes.map((): Repeat[] => [])
  for (const lag of findCandidateLags(classes)) {
    const pairCount = classes.length - lag
    const matchSums = [0]
    const changeSums = [0]
    for (let beat = 0, wasMatch = false; beat < pairCount; beat++) {
      const isMatch = classes[beat] === classes[beat + lag]
      const isSharedChange =
        isMatch && wasMatch && classes[beat] !== classes[beat - 1]
      matchSums.push(matchSums[beat] + Number(isMatch))
      changeSums.push(changeSums[beat] + Number(isSharedChange))
      wasMatch = isMatch
    }
    for (let beat = 0; beat < pairCount; beat++) {
      const start = Math.max(0, beat - CONTEXT_BEAT_COUNT)
      const end = Math.min(pairCount, beat + CONTEXT_BEAT_COUNT + 1)
      const matchCount = matchSums[end] - matchSums[start]
      if (
        matchCount >= MIN_MATCH_SHARE * (end - start) &&
        changeSums[end] - changeSums[start] >= MIN_SHARED_CHANGE_COUNT
      ) {
        keepBest(repeats[beat], beat + lag, matchCount)
        keepBest(repeats[beat + lag], beat, matchCount)
      }
    }
  }
  return repeats
}

/**
 * Blends each beat's evidence with that of its repeats, found from a first decoding. A doubtful
 * beat then follows its repeats, and a clearly different one keeps its own chord.
 */
export function blendRepeats(
  beats: ChordEvidence[],
  classes: number[],
): ChordEvidence[] {
  return findRepeats(classes).map((repeats, beat) =>
    averageEvidence(
      [beats[beat], ...repeats.map((repeat) => beats[repeat.beat])],
      [1, ...repeats.map(() => REPEAT_WEIGHT / Math.sqrt(repeats.length))],
    ),
  )
}
