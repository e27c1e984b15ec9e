import { readSpellings } from '../chords/spelling'
import { readSectionName } from '../rows/labels'
import { type Fragment, getLeft, getMedian, getRight } from './fragment'
import { groupRows, type PageRow } from './groupRows'

/** Distances in font sizes. */
const MIN_GUTTER_WIDTH = 1
const MIN_COLUMN_WIDTH = 6
const MAX_CANDIDATE_COUNT = 12
const MIN_LYRIC_ROW_COUNT = 2

function isLyricRow({ text }: PageRow): boolean {
  const words = text
    .split(' ')
    .filter((word) => /[^\d|/.():x-]{2}/.test(word) && !readSpellings(word))
  return words.length > 1 && !text.includes(':') && !readSectionName(text)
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
    .filter(({ count }) => count > MIN_LYRIC_ROW_COUNT)
    .sort((first, second) => second.count - first.count)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ x }) => x)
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
export function splitColumns(fragments: Fragment[]): PageRow[][] {
  const rows = groupRows(fragments)
  const fontSize = getMedian(fragments.map((fragment) => fragment.fontSize))
  for (const edge of findCandidateEdges(rows, fontSize)) {
    const gutterRight = edge - 0.1 * fontSize
    const [start, end] = findClearRun(
      rows,
      edge - MIN_GUTTER_WIDTH * fontSize,
      gutterRight,
    )
    if (end - start < rows.length / 2) continue
    const inside = rows.slice(start, end).flatMap((row) => row.fragments)
    const sides = [
      inside.filter((fragment) => getLeft(fragment) < gutterRight),
      inside.filter((fragment) => getLeft(fragment) >= gutterRight),
    ]
    if (
      sides.every(
        (side) =>
          groupRows(side).filter(isLyricRow).length >= MIN_LYRIC_ROW_COUNT,
      )
    ) {
      return [
        rows.slice(0, start),
        ...sides.flatMap(splitColumns),
        rows.slice(end),
      ].filter((block) => block.length > 0)
    }
  }
  return [rows]
}
