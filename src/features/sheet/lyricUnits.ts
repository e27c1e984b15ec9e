import { findPartOffsets } from '@/domain/lyrics/wordParts'
import { getCutOffset } from '@/domain/sheet/cutOffset'
import type { ChordPlacement, Line, Word } from '@/domain/sheet/model'

/** A run of letters, with the chords that begin on its first one. */
export interface LyricSegment {
  text: string
  placements: ChordPlacement[]
}

/** What wraps as one: a word, or one character of a script without spaces. */
export interface LyricUnit {
  key: string
  word: Word
  characterOffset: number
  text: string
  isWordEnd: boolean
  segments: LyricSegment[]
}

function splitWord(word: Word, placements: ChordPlacement[]): LyricUnit[] {
  return findPartOffsets(word.text).map((start, position, offsets) => {
    const isWordEnd = position === offsets.length - 1
    const end = isWordEnd ? word.text.length : offsets[position + 1]
    const text = word.text.slice(start, end)
    const segments: LyricSegment[] = [{ text, placements: [] }]
    let segmentStart = start
    for (const placement of placements) {
      const offset = getCutOffset(word.text, placement.characterOffset)
      if (offset < start || (offset >= end && !isWordEnd)) continue
      if (offset > segmentStart) {
        segments[segments.length - 1].text = word.text.slice(
          segmentStart,
          offset,
        )
        segments.push({ text: word.text.slice(offset, end), placements: [] })
        segmentStart = offset
      }
      segments[segments.length - 1].placements.push(placement)
    }
    const key = `${word.id}:${start}`
    return { key, word, characterOffset: start, text, isWordEnd, segments }
  })
}

/** Cuts a lyric line into units, and each unit wherever a chord begins. */
export function splitIntoUnits({ words, placements }: Line): LyricUnit[] {
  return words.flatMap((word) =>
    splitWord(
      word,
      placements.filter(({ wordId }) => wordId === word.id),
    ),
  )
}

export function getLyricText({ words }: Line): string {
  return words.map((word) => word.text).join(' ')
}
