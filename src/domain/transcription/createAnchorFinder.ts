import type { SungWord } from '../lyrics/mergeTranscripts'
import { splitWord } from '../lyrics/wordParts'
import { countValuesBelow } from './countValuesBelow'
import { findWordIndex } from './findWordIndex'

interface Anchor {
  word: SungWord
  characterOffset: number
}

/**
 * Returns the function that finds a chord's anchor in `words`. It returns null
 * in an instrumental passage. In text without spaces each character counts as a word.
 */
export function createAnchorFinder(
  words: SungWord[],
  barSec: number | null,
): (chordTimeSec: number) => Anchor | null {
  const parts = words.flatMap((word, index) => {
    // Times must ascend, and a recognizer may end a word after the next has begun.
    const endSec = Math.min(word.endSec, words[index + 1]?.startSec ?? Infinity)
    return splitWord({ ...word, endSec }).map((part) => ({ word, part }))
  })
  const startsSec = parts.map(({ part }) => part.startSec)

  return (chordTimeSec) => {
    const next = parts[countValuesBelow(startsSec, chordTimeSec)]
    const isInsideWord = next !== undefined && next.part.characterOffset > 0
    const index = findWordIndex(
      startsSec,
      chordTimeSec,
      // No instrumental passage can begin inside a word.
      isInsideWord ? Infinity : barSec,
    )
    if (index === null) return null
    const { word, part } = parts[index]
    // A change in the pause after a word is anchored at that word's end.
    const isAfterWord = chordTimeSec > word.endSec
    return {
      word,
      characterOffset: isAfterWord ? word.text.length : part.characterOffset,
    }
  }
}
