import { readSectionName } from '../rows/labels'
import {
  getLeft,
  getMedian,
  getRight,
  shiftFragment,
  TITLE_SIZE_RATIO,
} from './fragment'
import {
  hasChords,
  isChordNameRow,
  isChordRow,
  joinFragments,
  type PageRow,
  toComment,
} from './groupRows'

/** The columns of a page or a song, and what spans them, in reading order. */
type Blocks = PageRow[][]

const SAME_SIZE_RATIO = 0.95
/** The number that a songbook sets apart from a title. */
const SONG_NUMBER_PATTERN = /^\d{1,4}\.? {3}\D/
const MAX_HEADER_ROW_COUNT = 3
const MAX_PREAMBLE_ROW_COUNT = 12
const MIN_CONTENTS_ROW_COUNT = 2
const CONTENTS_ROW_PATTERN = /(?: {3}|\. ?\. ?)\d{1,4}$/

/** Measured per page, since a scanned page is in pixels and the others in points. */
function getBodyFontSize(rows: PageRow[]): number {
  return getMedian(
    rows
      .filter((row) => !isChordNameRow(row))
      .flatMap((row) => row.fragments.map(({ fontSize }) => fontSize)),
  )
}

function removeSongNumber(row: PageRow): PageRow {
  return SONG_NUMBER_PATTERN.test(row.text)
    ? joinFragments(row.fragments.slice(1))
    : row
}

function getFontSize(row: PageRow): number {
  return removeSongNumber(row).fragments[0].fontSize
}

/** A title keeps its size beside an artist in smaller type. */
function toTitle(row: PageRow): PageRow {
  const title = removeSongNumber(row)
  return {
    ...title,
    geometry: { ...title.geometry, fontSize: getFontSize(row) },
  }
}

/** Beside a song's number, a long title wraps in the same type. */
function joinWrappedTitles(rows: PageRow[]): PageRow[] {
  const joined: PageRow[] = []
  const headings = new Set(findHeadings(rows))
  for (const row of rows) {
    const title: PageRow | undefined = joined[joined.length - 1]
    const isContinuation =
      headings.has(title) &&
      SONG_NUMBER_PATTERN.test(title.text) &&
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

/** The size of the title above the first chords, which follow any cover. */
function getTitleFontSize(rowsByPage: PageRow[][]): number {
  const rows =
    rowsByPage.find((pageRows) => pageRows.some(hasChords)) ?? rowsByPage[0]
  const chordIndex = rows.findIndex(hasChords)
  const openingRows = new Set(chordIndex < 0 ? rows : rows.slice(0, chordIndex))
  const headings = findHeadings(rows).filter((row) => openingRows.has(row))
  // A chapter's heading can stand above the first numbered title.
  const numberedTitle = headings.find(({ text }) =>
    SONG_NUMBER_PATTERN.test(text),
  )
  return (numberedTitle ? [numberedTitle] : headings).reduce(
    (size, row) => Math.max(size, getFontSize(row)),
    0,
  )
}

function isContentsPage(rows: PageRow[]): boolean {
  const entryCount = rows.filter(({ text }) =>
    CONTENTS_ROW_PATTERN.test(text),
  ).length
  return (
    entryCount >= MIN_CONTENTS_ROW_COUNT &&
    entryCount > 0.6 * rows.length &&
    !rows.some(isChordRow)
  )
}

function findTitles(
  rowsByPage: PageRow[][],
  hasExactSizes: boolean,
): Set<PageRow> {
  const titleFontSize = getTitleFontSize(rowsByPage)
  const isInTitleType = (row: PageRow): boolean =>
    getFontSize(row) > SAME_SIZE_RATIO * titleFontSize
  // Where labels or lyrics are as large as the title, only a page's first row can be one.
  const isTitleTypeReserved =
    hasExactSizes &&
    !rowsByPage.some((rows) =>
      rows.some(
        (row) =>
          isInTitleType(row) &&
          (isChordNameRow(row) ||
            readSectionName(row.text) ||
            row.text.endsWith(':')),
      ),
    )
  return new Set(
    rowsByPage.flatMap((rows) => {
      const headings = new Set(findHeadings(rows).filter(isInTitleType))
      return rows.filter(
        (row, index) =>
          headings.has(row) &&
          (index === 0 ||
            SONG_NUMBER_PATTERN.test(row.text) ||
            (isTitleTypeReserved &&
              !rows
                .slice(Math.max(0, index - MAX_HEADER_ROW_COUNT), index)
                .some((above) => headings.has(above)) &&
              rows
                .slice(index, index + MAX_PREAMBLE_ROW_COUNT)
                .some(hasChords))),
      )
    }),
  )
}

/** A cover or a chapter's heading is no song, and becomes a comment in the next one. */
function mergeCovers(songs: Blocks[]): Blocks[] {
  const merged: Blocks[] = []
  let comments: PageRow[] = []
  songs.forEach((blocks, index) => {
    const rows = blocks.flat()
    if (
      index < songs.length - 1 &&
      rows.length <= MAX_HEADER_ROW_COUNT &&
      !rows.some(hasChords)
    ) {
      comments.push(...rows.map(toComment))
    } else {
      merged.push([comments, ...blocks])
      comments = []
    }
  })
  return merged
}

/** In a songbook, each row in the type of the first title opens a song. */
export function splitSongs(
  blocksByPage: Blocks[],
  hasExactSizes: boolean,
): Blocks[] {
  const pages = blocksByPage
    .map((blocks) => blocks.map(joinWrappedTitles))
    .filter((blocks) => blocks[0]?.length > 0 && !isContentsPage(blocks.flat()))
  if (pages.length === 0) return []
  const titles = findTitles(
    pages.map((blocks) => blocks.flat()),
    hasExactSizes,
  )
  const songs: Blocks[] = []
  for (const block of pages.flat()) {
    let rows: PageRow[] | null = null
    for (const row of block) {
      const title = songs[songs.length - 1]?.[0][0]
      // As in "Title (continued)".
      const isNewSong =
        !title || (titles.has(row) && !row.text.startsWith(title.text))
      if (isNewSong) songs.push([])
      if (isNewSong || !rows) {
        rows = []
        songs[songs.length - 1].push(rows)
      }
      rows.push(titles.has(row) ? toTitle(row) : row)
    }
  }
  return mergeCovers(songs)
}
