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

/** Kana and Han characters, before which a line may break. */
const BREAK_OPPORTUNITY =
  /[\u3041-\u30FA\u3400-\u9FFF\uF900-\uFAFF]|[\uD840-\uD87F][\uDC00-\uDFFF]/g
/** Arabic letters join, so such a word is never cut at a chord. */
const JOINING_LETTER = /[\u0600-\u08FF]/
/** Cutting before one of these would break a character in two. */
const CHARACTER_CONTINUATION = /[\p{M}\uDC00-\uDFFF]/u

function findUnitOffsets(text: string): number[] {
  const offsets = Array.from(
    text.matchAll(BREAK_OPPORTUNITY),
    (match) => match.index,
  )
  return offsets[0] === 0 ? offsets : [0, ...offsets]
}

function getCutOffset(text: string, characterOffset: number): number {
  if (characterOffset === 0) return 0
  if (characterOffset >= text.length) return text.length
  if (JOINING_LETTER.test(text)) return 0
  let offset = characterOffset
  while (offset > 0 && CHARACTER_CONTINUATION.test(text[offset])) offset--
  return offset
}

function splitWord(word: Word, placements: ChordPlacement[]): LyricUnit[] {
  return findUnitOffsets(word.text).map((start, position, offsets) => {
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

/** Three full-width characters are as wide as most chords. */
const CHARACTERS_UNDER_CHORD = 3

/** Lets a chord reach over the next characters of its word, where it would otherwise open a gap. */
export function extendUnderChords(units: LyricUnit[]): LyricUnit[] {
  const extended: LyricUnit[] = []
  for (const unit of units) {
    const previous = extended[extended.length - 1]
    const chordSegment =
      unit.characterOffset > 0 &&
      previous.segments[previous.segments.length - 1]
    if (
      !chordSegment ||
      chordSegment.placements.length === 0 ||
      chordSegment.text.length >= CHARACTERS_UNDER_CHORD ||
      unit.segments.some(({ placements }) => placements.length > 0)
    ) {
      extended.push(unit)
      continue
    }
    extended[extended.length - 1] = {
      ...previous,
      text: previous.text + unit.text,
      isWordEnd: unit.isWordEnd,
      segments: [
        ...previous.segments.slice(0, -1),
        { ...chordSegment, text: chordSegment.text + unit.text },
      ],
    }
  }
  return extended
}

export function getLyricText({ words }: Line): string {
  return words.map((word) => word.text).join(' ')
}
