import { getMedian, SMALL_PRINT_RATIO } from '../layout/fragment'
import type { ClassifiedRow } from './classifyRows'
import { isArrangement, isExplanation } from './remarks'

export const UNLISTED_FIELD_PATTERN = /^[^\s:]{1,20}(?: [^\s:]{1,20}){0,2}: \S/
/** Nothing is sung before these sections. */
const OPENING_SECTION_PATTERN = /^(?:intro|vers[eo]?(?: ?1)?$|вступ)/i
/** "She said: wait for me" has a sentence where a field has its value. */
const SPEECH_PATTERN = /: (?:["“]|(?:I|[a-z'’]{1,20}),? [a-z'’]{1,20},? [a-z])/
/** Rare in lyrics, though too weak to decide on alone. */
const PROSE_HINT_PATTERN =
  /[\d(]|\b(?:chords?|tabs?|song|version|guitar|capo|tuning)\b/i
/** Wrapped prose fills its rows, and most lyrics do not. */
const MIN_PROSE_ROW_LENGTH = 60

export function holdsChords({ kind }: ClassifiedRow): boolean {
  return kind === 'chords' || kind === 'inline'
}

export function getText(row: ClassifiedRow | undefined): string {
  return row?.kind === 'text' ? row.row.text.trim().replace(/\s+/g, ' ') : ''
}

export function getFontSize(row: ClassifiedRow): number {
  return row.kind === 'text' ? (row.row.geometry?.fontSize ?? 0) : 0
}

/** Returns 0 for rows that are not from a page. */
export function getLyricFontSize(rows: ClassifiedRow[]): number {
  return getMedian(rows.filter(({ kind }) => kind === 'text').map(getFontSize))
}

export function isSmallPrint(
  row: ClassifiedRow | undefined,
  lyricFontSize: number,
): boolean {
  return (
    row?.kind === 'text' && getFontSize(row) < SMALL_PRINT_RATIO * lyricFontSize
  )
}

/** A field that has no property in a song, beside other fields or on its own. */
function isUnlistedField(rows: ClassifiedRow[], index: number): boolean {
  const text = getText(rows[index])
  if (!UNLISTED_FIELD_PATTERN.test(text)) return false
  const neighbors = [rows[index - 1], rows[index + 1]]
  if (neighbors.some((row) => row?.kind === 'fields')) return true
  return (
    !SPEECH_PATTERN.test(text) &&
    (neighbors.some((row) => UNLISTED_FIELD_PATTERN.test(getText(row))) ||
      neighbors.every((row) => getText(row) === ''))
  )
}

function canPair(row: ClassifiedRow | undefined): boolean {
  return row?.kind === 'chords' && row.canPair
}

/** Whether the row at `index` has chords with lyrics, in it or below it. */
function isSung(rows: ClassifiedRow[], index: number): boolean {
  return (
    rows[index].kind === 'inline' ||
    (canPair(rows[index]) && rows[index + 1]?.kind === 'text')
  )
}

/** The runs of text rows that have no chords above them. */
function splitParagraphs(rows: ClassifiedRow[]): ClassifiedRow[][] {
  const paragraphs: ClassifiedRow[][] = []
  let paragraph: ClassifiedRow[] = []
  rows.forEach((row, index) => {
    if (row.kind === 'text' && !canPair(rows[index - 1])) {
      if (paragraph.length === 0) paragraphs.push(paragraph)
      paragraph.push(row)
    } else if (paragraph.length > 0) paragraph = []
  })
  return paragraphs
}

function isStanza(texts: string[]): boolean {
  return (
    texts.length > 1 &&
    texts.every(
      (text) =>
        text.length < MIN_PROSE_ROW_LENGTH && !PROSE_HINT_PATTERN.test(text),
    )
  )
}

/** The text above a sheet's first label, when that is an intro or first verse. */
function findForeword(rows: ClassifiedRow[]): ClassifiedRow[] {
  const end = rows.findIndex(
    (_, index) => rows[index].kind === 'section' || isSung(rows, index),
  )
  const label: ClassifiedRow | undefined = rows[end]
  if (label?.kind !== 'section' || !OPENING_SECTION_PATTERN.test(label.text))
    return []
  return splitParagraphs(rows.slice(0, end))
    .filter((paragraph) => !isStanza(paragraph.map(getText)))
    .flat()
}

/** A remark takes its paragraph along before the song and in wrapped prose, but not in a stanza. */
function findRemarks(rows: ClassifiedRow[]): ClassifiedRow[] {
  const songStart = rows.findIndex((_, index) => isSung(rows, index))
  const preamble = new Set(rows.slice(0, Math.max(0, songStart)))
  return splitParagraphs(rows).flatMap((paragraph) => {
    const texts = paragraph.map(getText)
    const isProse =
      preamble.has(paragraph[0]) ||
      texts.slice(0, -1).every(({ length }) => length >= MIN_PROSE_ROW_LENGTH)
    if (isProse && texts.some(isExplanation)) return paragraph
    return paragraph.filter(
      (_, index) => isExplanation(texts[index]) || isArrangement(texts[index]),
    )
  })
}

/** Small print that closes the sheet, such as the arranger's initials. */
function findColophon(
  rows: ClassifiedRow[],
  lyricFontSize: number,
): ClassifiedRow[] {
  const previous: ClassifiedRow | undefined = rows[rows.length - 2]
  return previous?.kind === 'chords' || isSmallPrint(previous, lyricFontSize)
    ? []
    : rows.slice(-1).filter((row) => isSmallPrint(row, lyricFontSize))
}

/** The rows of text that are about the song, and not its lyrics. */
export function findNoteRows(
  rows: ClassifiedRow[],
  lyricFontSize: number,
): Set<ClassifiedRow> {
  const firstChordIndex = rows.findIndex(holdsChords)
  const header = firstChordIndex < 0 ? rows : rows.slice(0, firstChordIndex)
  const noteRows = [
    ...(firstChordIndex < 0
      ? []
      : [...findForeword(rows), ...findRemarks(rows)]),
    ...header.filter(
      (row, index) =>
        isUnlistedField(rows, index) || isSmallPrint(row, lyricFontSize),
    ),
    ...findColophon(rows, lyricFontSize),
  ]
  return new Set(noteRows.filter(({ kind }) => kind === 'text'))
}
