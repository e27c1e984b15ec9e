import { eastAsianWidth } from 'get-east-asian-width'
import type { Row } from '../types'

const TAB_WIDTH = 8
const SINGLE_WIDTH_PATTERN =
  /^[\u0020-\u007e\u00a0-\u00ac\u00ae-\u02ff\u0400-\u0482\u2010-\u2027]*$/
const ZERO_WIDTH_PATTERN = /[\p{Mn}\p{Me}\p{Cf}\u1160-\u11ff]/u

/** A chord printed this far, in font sizes, before a letter belongs to that letter. */
const ALIGNMENT_TOLERANCE = 0.15

/** The display column of each UTF-16 unit of `text`, then the column of its end. */
function getDisplayColumns(text: string): number[] {
  const columns: number[] = []
  let column = 0
  for (const character of text) {
    const width =
      character === '\t'
        ? TAB_WIDTH - (column % TAB_WIDTH)
        : ZERO_WIDTH_PATTERN.test(character)
          ? 0
          : eastAsianWidth(character.codePointAt(0) ?? 0)
    columns.push(column)
    column += width
    // The second half of a surrogate pair has no width of its own.
    if (character.length === 2) columns.push(column)
  }
  columns.push(column)
  return columns
}

/** Null means that each index is its own column, as in most text. */
function getEdges({ text, geometry }: Row): number[] | null {
  if (geometry) return geometry.edges
  return SINGLE_WIDTH_PATTERN.test(text) ? null : getDisplayColumns(text)
}

/** Maps ascending indexes in the upper row to the characters below them. */
export function findIndexesBelow(
  upperRow: Row,
  indexes: number[],
  lowerRow: Row,
): number[] {
  const upperEdges = getEdges(upperRow)
  const lowerEdges = getEdges(lowerRow)
  const tolerance = ALIGNMENT_TOLERANCE * (lowerRow.geometry?.fontSize ?? 0)
  let lowerIndex = 0
  return indexes.map((index) => {
    const x = upperEdges?.[index] ?? index
    if (!lowerEdges) return Math.floor(x)
    while (
      lowerIndex < lowerRow.text.length &&
      lowerEdges[lowerIndex + 1] <= x + tolerance
    ) {
      lowerIndex += 1
    }
    return lowerIndex
  })
}
