import { readSpellings } from '../chords/spelling'
import { type Fragment, getCenter, getLeft, getRight } from './fragment'
import { getWords, isChordNameRow, isLyricRow, type PageRow } from './groupRows'

/** Distances in font sizes. */
const MIN_DIAGRAM_WIDTH = 3
const MIN_DIAGRAM_HEIGHT = 2.5
const MAX_MARK_SIZE = 0.7
const MIN_SIDE_DIAGRAM_COUNT = 3
const DIAGRAM_MARK_PATTERN =
  /^(?:[\dxXoO×○●•◦]{1,7}|\d{0,2}(?:fr|Fr)\.?\d{0,2}|[IVX]{1,4})$/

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
  return isEven(fragments.map(getLeft)) || isEven(fragments.map(getCenter))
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

/** Removes the names of diagrams that are stacked at even distances to the right of the lyrics. */
export function removeSideDiagrams(fragments: Fragment[]): Fragment[] {
  const allNames = fragments.filter(({ text }) => readSpellings(text))
  const x = allNames.reduce((max, name) => Math.max(max, getCenter(name)), 0)
  const names = allNames
    .filter((name) => x - getCenter(name) < name.fontSize)
    .sort((first, second) => first.baseline - second.baseline)
  if (names.length < MIN_SIDE_DIAGRAM_COUNT) return fragments

  const [first, second] = names
  const step = second.baseline - first.baseline
  const isStack =
    step > (MIN_DIAGRAM_HEIGHT + 1) * first.fontSize &&
    new Set(names.map(({ text }) => text)).size === names.length &&
    names.every(
      ({ baseline, fontSize }, index) =>
        Math.abs(baseline - first.baseline - index * step) < fontSize,
    )
  if (!isStack) return fragments

  const left = x - MIN_DIAGRAM_WIDTH * first.fontSize
  const bottom = names[names.length - 1].baseline
  const nameSet = new Set(names)
  const sideFragments = new Set(
    fragments.filter(
      (fragment) =>
        getRight(fragment) > left &&
        fragment.baseline >= first.baseline &&
        fragment.baseline <= bottom,
    ),
  )
  const isClearOfLyrics = [...sideFragments].every(
    (fragment) =>
      nameSet.has(fragment) || DIAGRAM_MARK_PATTERN.test(fragment.text),
  )
  return isClearOfLyrics
    ? fragments.filter((fragment) => !sideFragments.has(fragment))
    : fragments
}

/** Full-size numbers below chords can count beats, so they are no fingering. */
function isFingeringRow(row: PageRow, nameRow: PageRow): boolean {
  return (
    isMarkRow(row) &&
    (/[○●•◦]/.test(row.text) ||
      (isEvenlySpaced(nameRow) &&
        row.geometry.fontSize < MAX_MARK_SIZE * nameRow.geometry.fontSize))
  )
}

/** Removes each row of chords that has a fingering below it, and the fingering. */
export function removeFingeredDiagrams(rows: PageRow[]): PageRow[] {
  const keptRows: PageRow[] = []
  let nameRow: PageRow | null = null
  for (const row of rows) {
    if (nameRow && isFingeringRow(row, nameRow)) {
      if (keptRows[keptRows.length - 1] === nameRow) keptRows.pop()
    } else {
      keptRows.push(row)
      nameRow = isChordNameRow(row) ? row : null
    }
  }
  return keptRows
}
