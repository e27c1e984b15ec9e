import type { SongDocument } from '../../sheet/model'
import type { PaperSize } from '../options'
import { layOutSheet, type SheetOptions } from './layOutSheet'
import { createLinkBlock, type LinkBlock, type LinkLabels } from './linkBlock'
import { wrapText } from './measureText'
import { type Box, moveItems, type Page, type PageItem } from './page'
import { createTextItem } from './textBlocks'
import { isRightToLeft } from './textDirection'

const MARGIN = 42
const BOTTOM_MARGIN = 54
const FOOTER_OFFSET = 42

/** Two columns save page turns, but not at the cost of many broken lines. */
const MAX_WRAPPED_FRACTION = 0.25

export interface PdfOptions extends SheetOptions {
  paper: PaperSize
  /** Null when the song is too large for a link. */
  link: string | null
  linkLabels: LinkLabels
}

function isOverlapping(first: Box, second: Box): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  )
}

/** Puts the block in a free corner of the last page, or else on a page of its own. */
function appendLinkBlock(pages: Page[], block: LinkBlock): Page[] {
  const lastPage = pages[pages.length - 1]
  const { width, height, quietZone } = block
  const right = lastPage.width - MARGIN - width + quietZone
  const bottom = lastPage.height - BOTTOM_MARGIN - height
  const corner = [
    { x: right, y: bottom, width, height },
    { x: right, y: MARGIN - quietZone, width, height },
    { x: MARGIN - quietZone, y: bottom, width, height },
  ].find((box) => !lastPage.items.some((item) => isOverlapping(item, box)))
  if (!corner) {
    const items = moveItems(block.items, (lastPage.width - width) / 2, MARGIN)
    return [...pages, { ...lastPage, items }]
  }
  const items = lastPage.items.concat(
    moveItems(block.items, corner.x, corner.y),
  )
  return [...pages.slice(0, -1), { ...lastPage, items }]
}

function createFooter(
  title: string,
  pageNumber: string,
  paper: PaperSize,
): PageItem[] {
  const width = paper.width - 2 * MARGIN
  const [firstRow = '', ...otherRows] = wrapText(title, 'footer', width * 0.7)
  const shortTitle = otherRows.length > 0 ? `${firstRow}…` : firstRow
  return moveItems(
    [
      createTextItem(shortTitle, 'footer', width, 'left'),
      createTextItem(pageNumber, 'footer', width, 'right'),
    ],
    MARGIN,
    paper.height - FOOTER_OFFSET,
  )
}

/** The numbered pages of a song's PDF. The last one carries its QR code. */
export function layOutPdf(document: SongDocument, options: PdfOptions): Page[] {
  const linkBlock = createLinkBlock(options.link, options.linkLabels)
  const layOutColumns = (columnCount: number) => {
    const layout = layOutSheet(document, options, {
      ...options.paper,
      margin: MARGIN,
      bottomMargin: BOTTOM_MARGIN,
      columnCount,
    })
    return { ...layout, pages: appendLinkBlock(layout.pages, linkBlock) }
  }

  let { pages } = layOutColumns(1)
  // Columns run from left to right, which would misorder a Hebrew or Arabic song.
  const firstWord = document.lines.find((line) => line.words.length > 0)
    ?.words[0]
  if (pages.length > 1 && !isRightToLeft(firstWord?.text ?? '')) {
    const twoColumns = layOutColumns(2)
    if (
      twoColumns.pages.length < pages.length &&
      twoColumns.wrappedFraction <= MAX_WRAPPED_FRACTION
    ) {
      pages = twoColumns.pages
    }
  }

  return pages.map((page, index) => {
    const pageNumber = `${index + 1} / ${pages.length}`
    const footer = createFooter(document.song.title, pageNumber, options.paper)
    return { ...page, items: [...page.items, ...footer] }
  })
}
