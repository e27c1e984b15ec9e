import { isRightToLeft } from '../../sheet/textDirection'
import { readSpellings } from '../chords/spelling'
import { type Fragment, reverseText } from './fragment'
import { getWords, groupRows, isLyricRow, type PageRow } from './groupRows'
import { splitColumns } from './splitColumns'

/** Latin words, chords and numbers, which keep their order inside right-to-left text. */
const LEFT_TO_RIGHT_RUN_PATTERN =
  /[A-Za-z\d#♯♭\u00c0-\u024f\u0660-\u0669\u06f0-\u06f9]+(?:[ ./:,'’+-]{1,4}[A-Za-z\d#\u00c0-\u024f]+)*/g
const RIGHT_TO_LEFT_RUN_PATTERN = /[\u0590-\u06ff]+(?: {1,3}[\u0590-\u06ff]+)*/g
const WORD_PATTERN = /\S+/g
const MIRRORED_BRACKETS: Record<string, string> = {
  '(': ')',
  ')': '(',
  '[': ']',
  ']': '[',
}

function mirrorEdges(edges: number[]): number[] {
  return edges.map((x) => -x).reverse()
}

function mirrorFragment(fragment: Fragment): Fragment {
  return { ...fragment, edges: mirrorEdges(fragment.edges) }
}

function isLatinWord(word: string): boolean {
  return /^[A-Za-z]{2}/.test(word) && !readSpellings(word)
}

/** Goes by most of the row's words, apart from chords, or else by an English label. */
function isRightToLeftRow({ text }: PageRow): boolean {
  const words = text.split(' ')
  const rightToLeftCount = words.filter(isRightToLeft).length
  return (
    rightToLeftCount > 0 &&
    rightToLeftCount >= words.filter(isLatinWord).length &&
    !/^[A-Za-z ]{1,20}: /.test(text)
  )
}

function isMostlyRightToLeft(rows: PageRow[]): boolean {
  const lyricRows = rows.filter(isLyricRow)
  return lyricRows.filter(isRightToLeftRow).length > lyricRows.length / 2
}

function isMostlyChords(row: PageRow): boolean {
  const words = getWords(row)
  return (
    !row.text.includes(':') &&
    words.filter(readSpellings).length >= words.length / 2
  )
}

/** Some producers store the bracket that was typed, and others the one that is drawn. */
function orientBrackets(text: string): string {
  return /^[^([]*[)\]]/.test(text)
    ? text.replace(/[()[\]]/g, (bracket) => MIRRORED_BRACKETS[bracket])
    : text
}

/** Reads a row from its right end. Each match of `runPattern` keeps its own order. */
function mirrorRow(row: PageRow, runPattern: RegExp): PageRow {
  return {
    ...row,
    text: orientBrackets(
      reverseText(row.text.replace(runPattern, reverseText)),
    ),
    geometry: { ...row.geometry, edges: mirrorEdges(row.geometry.edges) },
  }
}

/** As `splitColumns`, but a right-to-left page begins with its right column. */
export function splitColumnsInReadingOrder(fragments: Fragment[]): PageRow[][] {
  const rows = groupRows(fragments)
  if (!isMostlyRightToLeft(rows)) return splitColumns(rows)
  return splitColumns(groupRows(fragments.map(mirrorFragment))).map((block) =>
    groupRows(block.flatMap((row) => row.fragments).map(mirrorFragment)),
  )
}

/**
 * A page holds its glyphs from left to right. This puts Hebrew and Arabic rows,
 * and the chords above them, in the order in which they are read.
 */
export function toLogicalOrder(rows: PageRow[]): PageRow[] {
  return rows.map((row, index) => {
    if (isRightToLeftRow(row)) return mirrorRow(row, LEFT_TO_RIGHT_RUN_PATTERN)
    const nextRow: PageRow | undefined = rows[index + 1]
    const isAboveLyric =
      nextRow !== undefined &&
      isRightToLeftRow(nextRow) &&
      !nextRow.text.includes(':') &&
      isMostlyChords(row)
    return isAboveLyric
      ? mirrorRow(row, WORD_PATTERN)
      : {
          ...row,
          text: row.text.replace(RIGHT_TO_LEFT_RUN_PATTERN, reverseText),
        }
  })
}
