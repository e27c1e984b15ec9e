import { assertWithinLimit } from '../limits'
import { readSectionName } from '../rows/labels'
import type { Row, SheetSource } from '../types'
import { getMedian, type Page, TITLE_SIZE_RATIO } from './fragment'
import { isChordNameRow, type PageRow } from './groupRows'
import { removeDiagrams } from './removeDiagrams'
import { removeMargins } from './removeMargins'
import { splitColumnsInReadingOrder, toLogicalOrder } from './rightToLeft'

const PARAGRAPH_SPACING_RATIO = 1.45

/** Adds a blank row wherever the rows stand further apart than usual. */
function insertBlankRows(blocks: PageRow[][]): Row[] {
  const getDistances = (block: PageRow[]): number[] =>
    block.slice(1).map((row, index) => row.baseline - block[index].baseline)
  const distances = blocks
    .flatMap(getDistances)
    .sort((first, second) => first - second)
  // Chords sit closer to their lyric than to the line above, so the median is too small.
  const lineDistance = distances[Math.floor(distances.length * 0.6)] ?? 0
  return blocks.flatMap((block) =>
    block.flatMap((row, index) => {
      const distance =
        index === 0 ? 0 : row.baseline - block[index - 1].baseline
      const isParagraphStart =
        distance >
        PARAGRAPH_SPACING_RATIO * Math.max(lineDistance, row.geometry.fontSize)
      return isParagraphStart ? [{ text: '' }, row] : row
    }),
  )
}

/** Measured per page, since a scanned page is in pixels and the others in points. */
function getBodyFontSize(blocks: PageRow[][]): number {
  return getMedian(
    blocks
      .flat()
      .filter((row) => !isChordNameRow(row))
      .flatMap((row) => row.fragments.map(({ fontSize }) => fontSize)),
  )
}

/** In a songbook, a page that opens in the type of the first title opens a song. */
function groupBySong(blocksByPage: PageRow[][][]): PageRow[][][] {
  const songs: PageRow[][][] = []
  for (const blocks of blocksByPage.filter(
    (pageBlocks) => pageBlocks[0]?.length > 0,
  )) {
    const song = songs[songs.length - 1]
    const [firstRow] = blocks[0]
    const title = song?.[0][0]
    const { fontSize } = firstRow.geometry
    const isNewSong =
      !title ||
      (fontSize > TITLE_SIZE_RATIO * getBodyFontSize(blocks) &&
        !readSectionName(firstRow.text) &&
        !firstRow.text.startsWith(title.text) &&
        fontSize > 0.95 * title.geometry.fontSize)
    if (isNewSong) songs.push(blocks)
    else song.push(...blocks)
  }
  return songs
}

/** Turns positioned text, from a PDF or a photo, into rows in reading order. */
export function readPages(pages: Page[]): SheetSource[] {
  for (const { fragments } of pages)
    assertWithinLimit(fragments.length, 'pageFragmentCount')
  const blocksByPage = removeMargins(pages).map(splitColumnsInReadingOrder)
  return groupBySong(blocksByPage).map((blocks) => ({
    rows: insertBlankRows(removeDiagrams(blocks).map(toLogicalOrder)),
    metadata: {},
  }))
}
