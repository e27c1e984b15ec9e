import { createTokenizer } from '../chords/tokenize'
import { readSectionName } from '../rows/labels'
import {
  hasChords,
  isChordRow,
  isLyricRow,
  type PageRow,
  toComment,
} from './groupRows'

const MIN_SUNG_ROW_COUNT = 4

function isPlainText(row: PageRow): boolean {
  return (
    !/[|:[\]]/.test(row.text) &&
    !createTokenizer()(row.text).some(({ spellings }) => spellings) &&
    !readSectionName(row.text)
  )
}

/** A lone row in a font that no lyric with chords has is a remark, such as "Slower now". */
export function markRemarks(blocks: PageRow[][]): PageRow[][] {
  const rows = blocks.flat()
  const sungRows = rows.filter(
    (row, index) =>
      isLyricRow(row) &&
      (hasChords(row) || (index > 0 && isChordRow(rows[index - 1]))),
  )
  if (sungRows.length < MIN_SUNG_ROW_COUNT) return blocks
  const lyricFontNames = new Set(
    sungRows.flatMap((row) => row.fragments.map(({ fontName }) => fontName)),
  )
  const isInOtherFont = (row: PageRow | undefined): boolean =>
    row !== undefined &&
    row.fragments.every(({ fontName }) => !lyricFontNames.has(fontName))
  // Several such rows can be a chorus in italics.
  const continuesRow = (neighbor: PageRow | undefined): boolean =>
    neighbor !== undefined && isInOtherFont(neighbor) && isLyricRow(neighbor)
  const firstChordIndex = rows.findIndex(hasChords)
  const remarks = new Set(
    rows.filter(
      (row, index) =>
        index > firstChordIndex &&
        isInOtherFont(row) &&
        isPlainText(row) &&
        !isChordRow(rows[index - 1]) &&
        !continuesRow(rows[index - 1]) &&
        !continuesRow(rows[index + 1]),
    ),
  )
  return blocks.map((block) =>
    block.map((row) => (remarks.has(row) ? toComment(row) : row)),
  )
}
