import {
  type Fragment,
  getLeft,
  getMedian,
  getRight,
  shiftFragment,
} from './fragment'
import {
  groupRows,
  isChordNameRow,
  isLyricRow,
  type PageRow,
} from './groupRows'

/** Distances in font sizes. */
const MIN_GUTTER_WIDTH = 1
const MIN_COLUMN_WIDTH = 6
const MAX_HANGING_WIDTH = 2.5
const MIN_NUMBERED_GUTTER_WIDTH = 0.25
const MAX_CANDIDATE_COUNT = 12
const VERSE_NUMBER_PATTERN = /^\d\d?[.):]$/

/** A column has lyrics of its own, unlike labels or remarks in a margin. */
function isColumn(rows: PageRow[]): boolean {
  const lyricIndexes = rows.flatMap((row, index) =>
    isLyricRow(row) && !row.text.startsWith('(') ? index : [],
  )
  const hasChordsAbove = (index: number): boolean =>
    index > 0 && isChordNameRow(rows[index - 1])
  return lyricIndexes.length > 1 || lyricIndexes.some(hasChordsAbove)
}

function startsInLowerCase({ text }: PageRow): boolean {
  return text[0] !== text[0].toUpperCase()
}

function areColumns(leftRows: PageRow[], rightRows: PageRow[]): boolean {
  if (!isColumn(leftRows)) return false
  // A centred title and artist stand to the right of short lines, but above them.
  const top = leftRows[0].baseline - leftRows[0].geometry.fontSize
  // Tab stops line up the parts of each lyric line as a gutter would.
  const continuesLeftRows =
    rightRows.filter(isLyricRow).every(startsInLowerCase) &&
    !leftRows.filter(isLyricRow).some(startsInLowerCase)
  return (
    !continuesLeftRows &&
    isColumn(rightRows.filter(({ baseline }) => baseline > top))
  )
}

/** Where a column could begin: each x at which several rows resume after a gap. */
function findCandidateEdges(rows: PageRow[], fontSize: number): number[] {
  const starts = rows
    .flatMap(({ fragments }) =>
      fragments.filter(
        (fragment, index) =>
          index === 0 ||
          getLeft(fragment) - getRight(fragments[index - 1]) >
            MIN_GUTTER_WIDTH * fontSize,
      ),
    )
    .map(getLeft)
    .sort((first, second) => first - second)
  const clusters: { x: number; count: number }[] = []
  for (const x of starts.filter(
    (start) => start > starts[0] + MIN_COLUMN_WIDTH * fontSize,
  )) {
    const cluster = clusters[clusters.length - 1]
    if (cluster && x - cluster.x < fontSize) cluster.count += 1
    else clusters.push({ x, count: 1 })
  }
  return clusters
    .filter(({ count }) => count > 1)
    .sort((first, second) => second.count - first.count)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ x }) => x)
}

/** A column's edge and the gutter's width, which is narrower where verse numbers hang in it. */
function measureGutter(
  x: number,
  fragments: Fragment[],
  fontSize: number,
): { edge: number; width: number } {
  const numberEdges = fragments
    .filter(({ text }) => VERSE_NUMBER_PATTERN.test(text))
    .map(getLeft)
    .filter((left) => left <= x && left > x - MAX_HANGING_WIDTH * fontSize)
  return numberEdges.length > 0
    ? {
        edge: Math.min(...numberEdges),
        width: MIN_NUMBERED_GUTTER_WIDTH * fontSize,
      }
    : { edge: x, width: MIN_GUTTER_WIDTH * fontSize }
}

/** The longest run of rows in which nothing is printed between the two x values. */
function findClearRun(
  rows: PageRow[],
  gutterLeft: number,
  gutterRight: number,
): [number, number] {
  let longest: [number, number] = [0, 0]
  let start = 0
  rows.forEach(({ fragments }, index) => {
    if (
      fragments.some(
        (fragment) =>
          getLeft(fragment) < gutterRight && getRight(fragment) > gutterLeft,
      )
    ) {
      start = index + 1
    } else if (index + 1 - start > longest[1] - longest[0]) {
      longest = [start, index + 1]
    }
  })
  return longest
}

/**
 * Returns the page's blocks in reading order: what spans the columns above
 * them, each column, then what spans them below.
 */
export function splitColumns(rows: PageRow[]): PageRow[][] {
  const fragments = rows.flatMap((row) => row.fragments)
  const fontSize = getMedian(fragments.map((fragment) => fragment.fontSize))
  for (const x of findCandidateEdges(rows, fontSize)) {
    const { edge, width } = measureGutter(x, fragments, fontSize)
    const gutterRight = edge - 0.1 * fontSize
    const [start, end] = findClearRun(rows, edge - width, gutterRight)
    if (end - start < rows.length / 2) continue
    const inside = rows.slice(start, end).flatMap((row) => row.fragments)
    const leftEdge = inside.reduce(
      (left, fragment) => Math.min(left, getLeft(fragment)),
      edge,
    )
    const sides = [
      inside.filter((fragment) => getLeft(fragment) < gutterRight),
      // Moved onto the left column, in case chords end that one and their lyric opens this one.
      inside
        .filter((fragment) => getLeft(fragment) >= gutterRight)
        .map((fragment) => shiftFragment(fragment, leftEdge - edge)),
    ].map(groupRows)
    if (areColumns(sides[0], sides[1])) {
      return [
        rows.slice(0, start),
        ...sides.flatMap(splitColumns),
        rows.slice(end),
      ].filter((block) => block.length > 0)
    }
  }
  return [rows]
}
