import { countValuesBelow } from './countValuesBelow'

const TOLERANCE_SEC = 0.25
const MIN_LOOKBACK_SEC = 2

/**
 * The index of the word that anchors a chord: the first at or after the chord within
 * 0.25 s, else the previous one. Null when that began more than 2 s (or one
 * bar, if longer) earlier: the chord is then part of an instrumental passage.
 */
export function findWordIndex(
  wordStartsSec: number[],
  chordTimeSec: number,
  barSec: number | null,
): number | null {
  const nextIndex = countValuesBelow(wordStartsSec, chordTimeSec)
  if (
    nextIndex < wordStartsSec.length &&
    wordStartsSec[nextIndex] - chordTimeSec <= TOLERANCE_SEC
  ) {
    return nextIndex
  }
  const lookbackSec = Math.max(MIN_LOOKBACK_SEC, barSec ?? 0)
  return nextIndex > 0 &&
    chordTimeSec - wordStartsSec[nextIndex - 1] <= lookbackSec
    ? nextIndex - 1
    : null
}
