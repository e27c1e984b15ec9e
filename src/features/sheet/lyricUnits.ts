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

/** A unit, and the chordless units after it that its last chord reaches over. */
export interface LyricGroup {
  unit: LyricUnit
  coveredUnits: LyricUnit[]
}

// Widths are estimated in lyric letters, since measuring would take a second layout pass.
const CHORD_LETTER_WIDTH = 1.5
const CHORD_GAP_WIDTH = 1.5

/** From here up, most characters are as wide as two letters. */
const FULL_WIDTH_CHARACTER = /[\u3000-\uFFFF]/g

function estimateTextWidth(text: string, hasSpace: boolean): number {
  const fullWidthCount = text.match(FULL_WIDTH_CHARACTER)?.length ?? 0
  return text.length + fullWidthCount + (hasSpace ? 1 : 0)
}

/** Lets a wide chord reach over the text after its own, where it would otherwise open a gap. */
export function groupUnderChords(
  units: LyricUnit[],
  getLabel: (placement: ChordPlacement) => string,
): LyricGroup[] {
  const groups: LyricGroup[] = []
  let overhangWidth = 0
  for (const unit of units) {
    const { text, placements } = unit.segments[unit.segments.length - 1]
    if (placements.length === 0 && overhangWidth > 0) {
      groups[groups.length - 1].coveredUnits.push(unit)
    } else {
      groups.push({ unit, coveredUnits: [] })
      // A second chord would seem to begin on the covered word.
      overhangWidth =
        placements.length === 1
          ? getLabel(placements[0]).length * CHORD_LETTER_WIDTH +
            CHORD_GAP_WIDTH
          : 0
    }
    overhangWidth -= estimateTextWidth(text, unit.isWordEnd)
  }
  return groups
}

export function getLyricText({ words }: Line): string {
  return words.map((word) => word.text).join(' ')
}
