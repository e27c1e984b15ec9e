import type { SongDocument } from '../../sheet/model'
import type { PaperSize } from '../options'
import { layOutSheet, type SheetLayout, type SheetOptions } from './layOutSheet'
import { createLinkBlock, type LinkBlock, type LinkLabels } from './linkBlock'
import { wrapText } from './measureText'
import { type Box, moveItems, type Page, type PageItem } from './page'
import { createTextItem } from './textBlocks'

const MARGIN = 42
const BOTTOM_MARGIN = 54
const FOOTER_OFFSET = 42

/** Two columns save page turns, but not at the cost of many broken lines. */
const MAX_WRAPPED_FRACTION = 0.25

/** Largest first. Larger type is easier to read from a music stand. */
const ZOOM_FACTORS = [1.3, 1.2, 1.1]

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
    { x: MARGIN - quietZone, y: bottom, width, height },
    { x: right, y: MARGIN - quietZone, width, height },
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
  page: Page,
): PageItem[] {
  const width = page.width - 2 * MARGIN
  const [firstRow = '', ...otherRows] = wrapText(title, 'footer', width * 0.7)
  const shortTitle = otherRows.length > 0 ? `${firstRow}…` : firstRow
  return moveItems(
    [
      createTextItem(shortTitle, 'footer', width, 'left'),
      createTextItem(pageNumber, 'footer', width, 'right'),
    ],
    MARGIN,
    page.height - FOOTER_OFFSET,
  )
}

/** Larger type for a song that leaves room on one page; two columns for a long one. */
function chooseLayout(document: SongDocument, options: PdfOptions): Page[] {
  const linkBlock = createLinkBlock(options.link, options.linkLabels)
  const layOutPages = (columnCount: number, zoom: number): SheetLayout => {
    const layout = layOutSheet(document, options, {
      width: options.paper.width / zoom,
      height: options.paper.height / zoom,
      margin: MARGIN,
      bottomMargin: BOTTOM_MARGIN,
      columnCount,
    })
    return { ...layout, pages: appendLinkBlock(layout.pages, linkBlock) }
  }

  const { pages, wrappedFraction } = layOutPages(1, 1)
  if (pages.length === 1) {
    const enlarged = ZOOM_FACTORS.map((zoom) => layOutPages(1, zoom)).find(
      (layout) =>
        layout.pages.length === 1 && layout.wrappedFraction <= wrappedFraction,
    )
    return enlarged?.pages ?? pages
  }
  const twoColumns = layOutPages(2, 1)
  const isBetter =
    twoColumns.pages.length < pages.length &&
    twoColumns.wrappedFraction <= MAX_WRAPPED_FRACTION
  return isBetter ? twoColumns.pages : pages
}

/**
 * The numbered pages of a song's PDF, the last with its QR code. They have the
 * paper's proportions, and a smaller page is printed enlarged.
 */
export function layOutPdf(document: SongDocument, options: PdfOptions): Page[] {
  return chooseLayout(document, options).map((page, index, pages) => {
    const pageNumber = `${index + 1} / ${pages.length}`
    const footer = createFooter(document.song.title, pageNumber, page)
    return { ...page, items: [...page.items, ...footer] }
  })
}
