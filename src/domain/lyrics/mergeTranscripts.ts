import { getChunkOffsetSec, OVERLAP_SEC } from './chunks'
import { normalizeWord } from './normalizeWord'
import type { TimedWord, Transcript } from './recognizer'
import { splitWord, type WordPart } from './wordParts'

export interface SungWord extends TimedWord {
  startsPhrase: boolean
}

type SungPart = WordPart<SungWord>

const DUPLICATE_TOLERANCE_SEC = 0.5
const CLAUSE_END_PATTERN = /[,.!?、，。！？]$/

function listParts({ segments }: Transcript): SungPart[] {
  return segments.flatMap(({ words }) =>
    words.flatMap((word, index) =>
      splitWord({ ...word, startsPhrase: index === 0 }),
    ),
  )
}

function getMiddleSec({ startSec, endSec }: SungPart): number {
  return (startSec + endSec) / 2
}

/** The nearest one, so that each of several repeats pairs with its own. */
function findDuplicate(
  word: SungPart,
  candidates: SungPart[],
): SungPart | undefined {
  // The times of characters are estimates, so one phrase's are paired by offset.
  const getDistanceSec = (candidate: SungPart): number =>
    Math.abs(
      candidate.characterOffset === word.characterOffset
        ? candidate.wordStartSec - word.wordStartSec
        : candidate.startSec - word.startSec,
    )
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
  earlier: SungPart[],
  later: SungPart[],
  cutSec: number,
): SungPart[] {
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

/** Unspaced text becomes one word a clause, so that a line can break after each. */
function joinParts(parts: SungPart[]): SungWord[] {
  const words: SungWord[] = []
  for (const { characterOffset, wordStartSec, ...part } of parts) {
    const previous = words[words.length - 1]
    const continuesWord =
      characterOffset > 0 &&
      previous !== undefined &&
      wordStartSec <= previous.endSec &&
      !CLAUSE_END_PATTERN.test(previous.text)
    if (continuesWord) {
      previous.text += part.text
      previous.endSec = part.endSec
    } else {
      words.push(part)
    }
  }
  return words
}

/** Joins the transcripts of chunks 0, 1, 2... into words whose start times never decrease. */
export function mergeTranscripts(transcripts: Transcript[]): SungWord[] {
  const parts = transcripts
    .map(listParts)
    .reduce(
      (merged, chunkParts, index) =>
        joinAtCut(
          merged,
          chunkParts,
          getChunkOffsetSec(index) + OVERLAP_SEC / 2,
        ),
      [],
    )
  let startSec = 0
  return joinParts(parts).map((word) => {
    startSec = Math.max(startSec, word.startSec)
    return { ...word, startSec, endSec: Math.max(startSec, word.endSec) }
  })
}
