import { hasChords, isChordRow, type PageRow, toComment } from './groupRows'
import {
  findTitles,
  joinWrappedTitles,
  MAX_HEADER_ROW_COUNT,
  toTitle,
} from './titles'

/** The columns of a page or a song, and what spans them, in reading order. */
type Blocks = PageRow[][]

const MIN_CONTENTS_ROW_COUNT = 2
const CONTENTS_ROW_PATTERN = /(?: {3}|\. ?\. ?)\d{1,4}$/

function isContentsPage(rows: PageRow[]): boolean {
  const entryCount = rows.filter(
    ({ text }) => CONTENTS_ROW_PATTERN.test(text) && /\p{L}{3}/u.test(text),
  ).length
  return (
    entryCount >= MIN_CONTENTS_ROW_COUNT &&
    entryCount > 0.6 * rows.length &&
    !rows.some(isChordRow)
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
