import { assertWithinLimit } from '../limits'
import type { Row, SheetSource } from '../types'
import type { Page } from './fragment'
import { isChordRow, type PageRow } from './groupRows'
import { joinSyllables } from './joinSyllables'
import { liftMarginLabels } from './liftMarginLabels'
import { markRemarks } from './markRemarks'
import {
  removeDiagrams,
  removeFingeredDiagrams,
  removeSideDiagrams,
} from './removeDiagrams'
import { removeMargins } from './removeMargins'
import { splitColumnsInReadingOrder, toLogicalOrder } from './rightToLeft'
import { separateSideNotes } from './separateSideNotes'
import { splitSongs } from './splitSongs'

const PARAGRAPH_SPACING_RATIO = 1.45
/** In font sizes. */
const MIN_TITLE_INDENT = 8

/** A title in the type of the lyrics can stand directly above the first chords. */
function opensWithCenteredTitle([title, chords, lyric]: PageRow[]): boolean {
  return (
    lyric !== undefined &&
    !isChordRow(title) &&
    isChordRow(chords) &&
    title.geometry.edges[0] - lyric.geometry.edges[0] >
      MIN_TITLE_INDENT * title.geometry.fontSize
  )
}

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
      return isParagraphStart || (index === 1 && opensWithCenteredTitle(block))
        ? [{ text: '' }, row]
        : row
    }),
  )
}

/** Turns positioned text, from a PDF or a photo, into rows in reading order. */
export function readPages(pages: Page[]): SheetSource[] {
  for (const { fragments } of pages)
    assertWithinLimit(fragments.length, 'pageFragmentCount')
  const blocksByPage = removeMargins(pages)
    .map(removeSideDiagrams)
    .map((fragments) =>
      splitColumnsInReadingOrder(fragments).map(removeFingeredDiagrams),
    )
  const hasExactSizes = pages.every(({ height }) => height !== null)
  return splitSongs(blocksByPage, hasExactSizes).map((blocks) => ({
    rows: insertBlankRows(
      markRemarks(
        removeDiagrams(blocks).map(liftMarginLabels).map(separateSideNotes),
      )
        .map(joinSyllables)
        .map(toLogicalOrder),
    ),
    metadata: {},
  }))
}
