import { readSectionName } from '../rows/labels'
import {
  type Fragment,
  getLeft,
  getMedian,
  getRight,
  shiftFragment,
  TITLE_SIZE_RATIO,
} from './fragment'
import {
  hasChords,
  isBelowChords,
  isChordNameRow,
  isChordRow,
  joinFragments,
  type PageRow,
} from './groupRows'

const SAME_SIZE_RATIO = 0.95
/** The number that a songbook sets apart from a title. */
const SONG_NUMBER_PATTERN = /^\d{1,4}(?:\.? {3}|\. )\D/
export const MAX_HEADER_ROW_COUNT = 3
const MAX_PREAMBLE_ROW_COUNT = 12

/** Measured per page, since a scanned page is in pixels and the others in points. */
function getBodyFontSize(rows: PageRow[]): number {
  return getMedian(
    rows
      .filter((row) => !isChordNameRow(row))
      .flatMap((row) => row.fragments.map(({ fontSize }) => fontSize)),
  )
}

function isNumbered({ text }: PageRow): boolean {
  return SONG_NUMBER_PATTERN.test(text)
}

function removeSongNumber(row: PageRow): PageRow {
  return isNumbered(row) ? joinFragments(row.fragments.slice(1)) : row
}

function getFontSize(row: PageRow): number {
  return removeSongNumber(row).fragments[0].fontSize
}

/** A title keeps its size beside an artist in smaller type. */
export function toTitle(row: PageRow): PageRow {
  const title = removeSongNumber(row)
  return {
    ...title,
    geometry: { ...title.geometry, fontSize: getFontSize(row) },
  }
}

/** Beside a song's number, a long title wraps in the same type. */
export function joinWrappedTitles(rows: PageRow[]): PageRow[] {
  const joined: PageRow[] = []
  const headings = new Set(findHeadings(rows))
  for (const row of rows) {
    const title: PageRow | undefined = joined[joined.length - 1]
    const isContinuation =
      headings.has(title) &&
      isNumbered(title) &&
      Math.abs(getFontSize(row) - getFontSize(title)) < 0.01 &&
      Math.abs(getLeft(row.fragments[0]) - getLeft(title.fragments[1])) < 1
    if (!isContinuation) {
      joined.push(row)
      continue
    }
    const shift =
      getRight(title.fragments[title.fragments.length - 1]) -
      getLeft(row.fragments[0]) +
      getFontSize(row) / 3
    joined[joined.length - 1] = joinFragments([
      ...title.fragments,
      ...row.fragments.map((fragment) => shiftFragment(fragment, shift)),
    ])
  }
  return joined
}

function findHeadings(rows: PageRow[]): PageRow[] {
  const minFontSize = TITLE_SIZE_RATIO * getBodyFontSize(rows)
  return rows.filter(
    (row) =>
      getFontSize(row) > minFontSize &&
      !isChordNameRow(row) &&
      !readSectionName(row.text),
  )
}

/** The title above the first chords, which follow any cover. */
function findFirstTitle(rowsByPage: PageRow[][]): PageRow | undefined {
  const rows =
    rowsByPage.find((pageRows) => pageRows.some(hasChords)) ?? rowsByPage[0]
  const chordIndex = rows.findIndex(hasChords)
  const openingRows = new Set(chordIndex < 0 ? rows : rows.slice(0, chordIndex))
  const headings = findHeadings(rows).filter((row) => openingRows.has(row))
  // A chapter's heading can stand above the first numbered title.
  return (
    headings.find(isNumbered) ??
    headings.sort(
      (first, second) => getFontSize(second) - getFontSize(first),
    )[0]
  )
}

function findTitlesBySize(
  rowsByPage: PageRow[][],
  hasExactSizes: boolean,
): PageRow[] {
  const firstTitle = findFirstTitle(rowsByPage)
  const titleFontSize = firstTitle ? getFontSize(firstTitle) : 0
  const hasSongNumbers = firstTitle !== undefined && isNumbered(firstTitle)
  const isInTitleType = (row: PageRow): boolean =>
    getFontSize(row) > SAME_SIZE_RATIO * titleFontSize
  // Where labels or lyrics are as large as the title, only a page's first row can be one.
  const isTitleTypeReserved =
    hasExactSizes &&
    firstTitle !== undefined &&
    !rowsByPage.some((rows) =>
      rows.some(
        (row, index) =>
          isInTitleType(row) &&
          (isChordNameRow(row) ||
            isBelowChords(row, rows[index - 1]) ||
            readSectionName(row.text) ||
            row.text.endsWith(':')),
      ),
    )
  return rowsByPage.flatMap((rows) => {
    const headings = new Set(findHeadings(rows).filter(isInTitleType))
    return rows.filter(
      (row, index) =>
        headings.has(row) &&
        (index === 0 ||
          (hasSongNumbers && isNumbered(row)) ||
          (isTitleTypeReserved &&
            !rows
              .slice(Math.max(0, index - MAX_HEADER_ROW_COUNT), index)
              .some((above) => headings.has(above)) &&
            rows.slice(index, index + MAX_PREAMBLE_ROW_COUNT).some(hasChords))),
    )
  })
}

function haveSameFont(first: Fragment, second: Fragment): boolean {
  return (
    first.fontName === second.fontName &&
    Math.round(first.fontSize) === Math.round(second.fontSize)
  )
}

/** The rows in the font of the first, such as bold, if each opens a page or all are numbered. */
function findTitlesByFont(rowsByPage: PageRow[][]): PageRow[] {
  const firstRows = new Set(rowsByPage.map(([row]) => row))
  const [firstFragment] = rowsByPage[0][0].fragments
  const rows = rowsByPage
    .flat()
    .filter(
      (row) =>
        row.fragments.every((fragment) =>
          haveSameFont(fragment, firstFragment),
        ) &&
        !isChordRow(row) &&
        !readSectionName(row.text),
    )
  const areTitles =
    rows.every((row) => firstRows.has(row)) || rows.every(isNumbered)
  return areTitles ? rows : []
}

/** `hasExactSizes` is false for a photo, whose font sizes are estimates. */
export function findTitles(
  rowsByPage: PageRow[][],
  hasExactSizes: boolean,
): Set<PageRow> {
  return new Set([
    ...findTitlesBySize(rowsByPage, hasExactSizes),
    ...findTitlesByFont(rowsByPage),
  ])
}
