import { getChunkOffsetSec, OVERLAP_SEC } from './chunks'
import { normalizeWord } from './normalizeWord'
import type { TimedWord, Transcript } from './recognizer'

export interface SungWord extends TimedWord {
  startsPhrase: boolean
}

const DUPLICATE_TOLERANCE_SEC = 0.5

function listWords({ segments }: Transcript): SungWord[] {
  return segments.flatMap(({ words }) =>
    words.map((word, index) => ({ ...word, startsPhrase: index === 0 })),
  )
}

function getMiddleSec({ startSec, endSec }: SungWord): number {
  return (startSec + endSec) / 2
}

/** The nearest one, so that each of several repeats pairs with its own. */
function findDuplicate(
  word: SungWord,
  candidates: SungWord[],
): SungWord | undefined {
  const getDistanceSec = ({ startSec }: SungWord): number =>
    Math.abs(startSec - word.startSec)
  return candidates
    .filter(
      (candidate) =>
        getDistanceSec(candidate) <= DUPLICATE_TOLERANCE_SEC &&
        normalizeWord(candidate.text) === normalizeWord(word.text),
    )
    .sort((first, second) => getDistanceSec(first) - getDistanceSec(second))[0]
}

/**
 * Takes `earlier` before `cutSec` and `later` after it. The two may time one
 * word on opposite sides of the cut, so the earlier time decides for both. A
 * word on the wrong side stays when the other chunk heard nothing there.
 */
function joinAtCut(
  earlier: SungWord[],
  later: SungWord[],
  cutSec: number,
): SungWord[] {
  const head = earlier.filter(({ startSec }) => startSec < cutSec)
  const headEndSec = head[head.length - 1]?.endSec ?? 0
  const overlapWords = earlier.filter(
    ({ startSec }) => startSec >= cutSec - OVERLAP_SEC,
  )
  const tail = later.filter((word) => {
    const duplicate = findDuplicate(word, overlapWords)
    return duplicate
      ? duplicate.startSec >= cutSec
      : word.startSec >= cutSec || getMiddleSec(word) >= headEndSec
  })
  const missedWords = overlapWords.filter(
    (word) =>
      word.startSec >= cutSec &&
      getMiddleSec(word) <= (tail[0]?.startSec ?? Infinity) &&
      !findDuplicate(word, tail),
  )
  return [...head, ...missedWords, ...tail]
}

/** Joins the transcripts of chunks 0, 1, 2... into words whose start times never decrease. */
export function mergeTranscripts(transcripts: Transcript[]): SungWord[] {
  const words = transcripts
    .map(listWords)
    .reduce(
      (merged, chunkWords, index) =>
        joinAtCut(
          merged,
          chunkWords,
          getChunkOffsetSec(index) + OVERLAP_SEC / 2,
        ),
      [],
    )
  let startSec = 0
  return words.map((word) => {
    startSec = Math.max(startSec, word.startSec)
    return { ...word, startSec, endSec: Math.max(startSec, word.endSec) }
  })
}
