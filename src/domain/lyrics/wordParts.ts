import type { TimedWord } from './recognizer'

/**
 * A word, or one character of a script without spaces. The recognizers divide
 * text at spaces, so a whole Chinese or Japanese phrase arrives as one word.
 */
export type WordPart<Word extends TimedWord = TimedWord> = Word & {
  /** UTF-16 offset of the part in its word. */
  characterOffset: number
  wordStartSec: number
}

/** Kana and Han characters. */
const UNSPACED_CHARACTER_PATTERN =
  /[\u3041-\u30FA\u3400-\u9FFF\uF900-\uFAFF]|[\uD840-\uD87F][\uDC00-\uDFFF]/g

/** Where each part of a word begins. Punctuation stays with the part before it. */
export function findPartOffsets(text: string): number[] {
  const offsets = Array.from(
    text.matchAll(UNSPACED_CHARACTER_PATTERN),
    (match) => match.index,
  )
  return offsets[0] === 0 ? offsets : [0, ...offsets]
}

/** Divides the word's time evenly among its parts. */
export function splitWord<Word extends TimedWord>(
  word: Word,
): WordPart<Word>[] {
  const offsets = findPartOffsets(word.text)
  const partSec = (word.endSec - word.startSec) / offsets.length
  return offsets.map((characterOffset, index) => ({
    ...word,
    characterOffset,
    wordStartSec: word.startSec,
    text: word.text.slice(characterOffset, offsets[index + 1]),
    startSec: word.startSec + index * partSec,
    endSec: word.endSec - (offsets.length - 1 - index) * partSec,
  }))
}
