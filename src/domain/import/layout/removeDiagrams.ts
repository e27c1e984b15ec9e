import { getLeft, getRight } from './fragment'
import { getWords, isChordNameRow, isLyricRow, type PageRow } from './groupRows'

/** Distances in font sizes. */
const MIN_DIAGRAM_WIDTH = 3
const MIN_DIAGRAM_HEIGHT = 2.5
const DIAGRAM_MARK_PATTERN =
  /^(?:[\dxXoO×○●•]{1,6}|\d{0,2}(?:fr|Fr)\.?\d{0,2}|[IVX]{1,4})$/

/** Finger numbers, fret numbers and the marks of open and muted strings. */
function isMarkRow(row: PageRow): boolean {
  return getWords(row).every((word) => DIAGRAM_MARK_PATTERN.test(word))
}

function isEvenlySpaced({ fragments, geometry }: PageRow): boolean {
  const isEven = (positions: number[]): boolean => {
    const steps = positions.slice(1).map((x, index) => x - positions[index])
    return steps.every(
      (step) =>
        step > MIN_DIAGRAM_WIDTH * geometry.fontSize &&
        Math.abs(step - steps[0]) < geometry.fontSize,
    )
  }
  return (
    isEven(fragments.map(getLeft)) ||
    isEven(
      fragments.map((fragment) => (getLeft(fragment) + getRight(fragment)) / 2),
    )
  )
}

/**
 * Removes the names and numbers of chord diagrams: evenly spaced rows of chords
 * with room for a drawing beside them, which list the song's chords once each.
 */
export function removeDiagrams(blocks: PageRow[][]): PageRow[][] {
  const candidates = blocks.flatMap((block, blockIndex) => {
    const rows = block.filter((row) => !isMarkRow(row))
    const nextRow: PageRow | undefined = blocks[blockIndex + 1]?.[0]
    // A page or column may end between a row of chords and its lyric.
    if (
      nextRow &&
      isLyricRow(nextRow) &&
      rows.length > 1 &&
      !isChordNameRow(rows[rows.length - 2])
    )
      rows.push({ ...nextRow, baseline: rows[rows.length - 1].baseline })

    return rows.filter((row, index) => {
      const hasRoom = (neighbor: PageRow | undefined): boolean =>
        !neighbor ||
        Math.abs(neighbor.baseline - row.baseline) >
          MIN_DIAGRAM_HEIGHT * row.geometry.fontSize
      const isLabeled =
        /intro|outro|solo|coda|instr|ending|interl/i.test(
          rows[index - 1]?.text ?? '',
        ) && !hasRoom(rows[index - 1])
      return (
        isChordNameRow(row) &&
        isEvenlySpaced(row) &&
        hasRoom(rows[index + 1]) &&
        !isLabeled
      )
    })
  })
  const names = candidates.flatMap(getWords)
  const otherWords = new Set(
    blocks
      .flat()
      .filter((row) => !candidates.includes(row))
      .flatMap((row) => row.text.split(/[ |()[\]]+/)),
  )
  const isLegend =
    names.length > 1 &&
    new Set(names).size === names.length &&
    names.filter((name) => otherWords.has(name)).length >= 0.7 * names.length
  if (!isLegend) return blocks
  return blocks.map((block) =>
    block.filter((row) => !candidates.includes(row) && !isMarkRow(row)),
  )
}
