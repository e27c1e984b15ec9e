import type { DraftChord, DraftLine } from '../../sheet/draft'
import type { RowChord } from '../chords/chordRow'
import { splitAtSpaces } from '../chords/tokenize'

/**
 * Splits `lyric` into words and gives each chord the word in which it begins.
 * A chord over a gap belongs to the next word, and one past the end to the last.
 * `chords` must ascend by index, and `lyric` must hold a word.
 */
export function placeChords(lyric: string, chords: RowChord[]): DraftLine {
  const words: { text: string }[] = []
  const starts: number[] = []
  let start = 0
  for (const text of splitAtSpaces(lyric)) {
    if (text !== '') {
      words.push({ text })
      starts.push(start)
    }
    start += text.length + 1
  }

  let wordIndex = 0
  const placedChords = chords.map(({ symbol, index }): DraftChord => {
    while (
      wordIndex < words.length - 1 &&
      index >= starts[wordIndex] + words[wordIndex].text.length
    ) {
      wordIndex += 1
    }
    const characterOffset = Math.min(
      index - starts[wordIndex],
      words[wordIndex].text.length,
    )
    return characterOffset > 0
      ? { symbol, wordIndex, characterOffset }
      : { symbol, wordIndex }
  })
  return { kind: 'lyric', words, chords: placedChords }
}
