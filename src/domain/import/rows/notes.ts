import { getMedian, SMALL_PRINT_RATIO } from '../layout/fragment'
import type { ClassifiedRow } from './classifyRows'

export const UNLISTED_FIELD_PATTERN = /^[^\s:]{1,20}(?: [^\s:]{1,20}){0,2}: \S/
/** Nothing is sung before these sections. */
const OPENING_SECTION_PATTERN = /^(?:intro|vers[eo]? ?1$|вступ)/i
const PLAYING_TERM_PATTERN =
  /\b(?:chords|tabs?|tabbed|capo|frets?|tuning|tuned|strum\w{0,4}|riff|intro|transcri\w{3,5})\b/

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
  const isField = (row: ClassifiedRow | undefined): boolean =>
    row?.kind === 'fields' || UNLISTED_FIELD_PATTERN.test(getText(row))
  const neighbors = [rows[index - 1], rows[index + 1]]
  return (
    isField(rows[index]) &&
    (neighbors.some(isField) || neighbors.every((row) => getText(row) === ''))
  )
}

/** The paragraphs that explain how to play. */
function findExplanations(rows: ClassifiedRow[]): ClassifiedRow[] {
  const paragraphs: ClassifiedRow[][] = [[]]
  for (const row of rows) {
    if (row.kind === 'text') paragraphs[paragraphs.length - 1].push(row)
    else paragraphs.push([])
  }
  return paragraphs
    .filter((paragraph) =>
      paragraph.some((row) => PLAYING_TERM_PATTERN.test(getText(row))),
    )
    .flat()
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

function isSungWithChords(rows: ClassifiedRow[], index: number): boolean {
  const row = rows[index]
  return (
    row.kind === 'inline' ||
    (row.kind === 'chords' && row.canPair && rows[index + 1]?.kind === 'text')
  )
}

/** The rows of text before and after the song that are about it, and not its lyrics. */
export function findNoteRows(
  rows: ClassifiedRow[],
  lyricFontSize: number,
): Set<ClassifiedRow> {
  const songStart = rows.findIndex((_, index) => isSungWithChords(rows, index))
  const preamble = songStart < 0 ? [] : rows.slice(0, songStart)
  const openingIndex = preamble.findIndex(
    (row) => row.kind === 'section' && OPENING_SECTION_PATTERN.test(row.text),
  )
  const firstChordIndex = rows.findIndex(holdsChords)
  const header = firstChordIndex < 0 ? rows : rows.slice(0, firstChordIndex)
  const noteRows = [
    ...preamble.slice(0, Math.max(0, openingIndex)),
    ...findExplanations(preamble),
    ...header.filter(
      (row, index) =>
        isUnlistedField(rows, index) || isSmallPrint(row, lyricFontSize),
    ),
    ...findColophon(rows, lyricFontSize),
  ]
  return new Set(noteRows.filter(({ kind }) => kind === 'text'))
}
