import type { SungWord } from '../lyrics/mergeTranscripts'
import { findPartOffsets } from '../lyrics/wordParts'

/** The weights that dev/lyrics/evaluateLineBreaks.ts cross-validates. */
export interface BreakWeights {
  pause: number
  heldWord: number
  lineCost: number
  length: number
  duration: number
}

export const BREAK_WEIGHTS: BreakWeights = {
  pause: 1,
  heldWord: 1,
  lineCost: 1,
  length: 2,
  duration: 1,
}

const PHRASE_BONUS = 2.5
const SENTENCE_END_BONUS = 2
const COMMA_BONUS = 0.8
const CAPITAL_BONUS = 1

const SHORT_PAUSE_SEC = 0.1
const MIN_INTERVAL_SEC = 0.05
/** No line spans a pause this long. */
const MAX_PAUSE_SEC = 3
const TYPICAL_CHARACTER_COUNT = 30
const TYPICAL_LINE_SEC = 3
const MAX_WORD_COUNT = 20
/** A Han or kana character is a syllable, and is worth about this many letters. */
const LETTERS_PER_UNSPACED_CHARACTER = 4

function countLetters({ text }: SungWord): number {
  const partCount = findPartOffsets(text).length
  return partCount > 1
    ? partCount * LETTERS_PER_UNSPACED_CHARACTER
    : text.length
}

function getOnsetIntervalSec(previous: SungWord, word: SungWord): number {
  return Math.max(MIN_INTERVAL_SEC, word.startSec - previous.startSec)
}

function getMedianIntervalSec(words: SungWord[]): number {
  const intervalsSec = words
    .slice(1)
    .map((word, index) => getOnsetIntervalSec(words[index], word))
    .sort((first, second) => first - second)
  return intervalsSec[Math.floor(intervalsSec.length / 2)]
}

/** Scores a break between two words by the recognizer's phrasing and spelling. */
function scoreText(previous: SungWord, word: SungWord): number {
  const isCapitalized =
    /^\p{Lu}/u.test(word.text) && !/^I($|['’])/.test(word.text)
  return (
    (word.startsPhrase ? PHRASE_BONUS : 0) +
    (/[.!?。！？]$/.test(previous.text) ? SENTENCE_END_BONUS : 0) +
    (/[,;:、，]$/.test(previous.text) ? COMMA_BONUS : 0) +
    (isCapitalized ? CAPITAL_BONUS : 0)
  )
}

/** The reward for beginning a line at each word. Singers hold a line's last word, then breathe. */
function scoreBreaks(words: SungWord[], weights: BreakWeights): number[] {
  const medianIntervalSec = getMedianIntervalSec(words)
  return words.map((word, index) => {
    if (index === 0) return 0
    const previous = words[index - 1]
    const pauseSec = Math.max(0, word.startSec - previous.endSec)
    return (
      weights.pause * Math.log(1 + pauseSec / SHORT_PAUSE_SEC) +
      weights.heldWord *
        Math.log(getOnsetIntervalSec(previous, word) / medianIntervalSec) +
      scoreText(previous, word) -
      weights.lineCost
    )
  })
}

/** Divides words into lines: dynamic programming maximizes break rewards less penalties for odd lengths. */
export function breakLines(
  words: SungWord[],
  weights = BREAK_WEIGHTS,
): SungWord[][] {
  const breakScores = scoreBreaks(words, weights)
  const letterCounts = words.map(countLetters)
  // For the first `end` words: the best score, and where its last line starts.
  const bestScores = [0]
  const lineStarts = [0]
  for (let end = 1; end <= words.length; end++) {
    bestScores[end] = -Infinity
    let characterCount = -1
    for (
      let start = end - 1;
      start >= Math.max(0, end - MAX_WORD_COUNT);
      start--
    ) {
      characterCount += letterCounts[start] + 1
      const durationSec = Math.max(
        MIN_INTERVAL_SEC,
        words[end - 1].endSec - words[start].startSec,
      )
      const score =
        bestScores[start] +
        breakScores[start] -
        weights.length *
          Math.log(characterCount / TYPICAL_CHARACTER_COUNT) ** 2 -
        weights.duration * Math.log(durationSec / TYPICAL_LINE_SEC) ** 2
      if (score > bestScores[end]) {
        bestScores[end] = score
        lineStarts[end] = start
      }
      if (
        start > 0 &&
        words[start].startSec - words[start - 1].endSec >= MAX_PAUSE_SEC
      )
        break
    }
  }

  const lines: SungWord[][] = []
  for (let end = words.length; end > 0; end = lineStarts[end]) {
    lines.push(words.slice(lineStarts[end], end))
  }
  return lines.reverse()
}
