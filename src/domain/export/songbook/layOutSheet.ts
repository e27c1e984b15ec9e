import type { SongDocument } from '../../sheet/model'
import type { DiagramOptions } from '../options'
import { flowColumns } from './flowColumns'
import { createDiagramRows, createTitleBlock } from './header'
import {
  mirrorBlock,
  type Block,
  moveItems,
  type Page,
  stackBlocks,
} from './page'
import { hasRightToLeftLyrics, layOutStanzas, type Stanza } from './stanzas'

const COLUMN_GAP = 18

/** More diagrams than this would crowd the song off its first page, so they follow it. */
const MAX_HEADER_DIAGRAM_HEIGHT = 330

export interface SheetOptions {
  /** The line under the artist: key, tempo and capo. */
  details: string
  diagrams: DiagramOptions | null
}

export interface PageFormat {
  width: number
  height: number
  margin: number
  bottomMargin: number
  columnCount: number
}

export interface SheetLayout {
  pages: Page[]
  /** The share of lines, 0 to 1, that needed more than one row. */
  wrappedFraction: number
}

/** Sets a song on as many pages as it needs, with its header on the first. */
export function layOutSheet(
  document: SongDocument,
  options: SheetOptions,
  format: PageFormat,
): SheetLayout {
  const { width, height, margin, bottomMargin, columnCount } = format
  const contentWidth = width - 2 * margin
  const columnPitch = (contentWidth + COLUMN_GAP) / columnCount
  const columnWidth = columnPitch - COLUMN_GAP
  const isRightToLeft = hasRightToLeftLyrics(document)

  const createDiagrams = (rowWidth: number): Block[] => {
    if (!options.diagrams) return []
    const rows = createDiagramRows(document, options.diagrams, rowWidth)
    return isRightToLeft ? rows.map((row) => mirrorBlock(row, rowWidth)) : rows
  }
  const diagrams = stackBlocks(createDiagrams(contentWidth))
  const areDiagramsInHeader = diagrams.height <= MAX_HEADER_DIAGRAM_HEIGHT
  const header = stackBlocks([
    createTitleBlock(document, options.details, contentWidth),
    ...(areDiagramsInHeader ? [diagrams] : []),
  ])
  const stanzas = layOutStanzas(document, columnWidth)
  const appendix: Stanza[] = areDiagramsInHeader
    ? []
    : [
        createDiagrams(columnWidth).map((row) => ({
          rows: [row],
          isHeading: false,
          isWrapped: false,
        })),
      ]

  const getColumnTop = (columnIndex: number): number =>
    margin + (columnIndex < columnCount ? header.height : 0)
  const columns = flowColumns(
    [...stanzas, ...appendix],
    (columnIndex) => height - bottomMargin - getColumnTop(columnIndex),
  )

  const pages: Page[] = [
    { width, height, items: moveItems(header.items, margin, margin) },
  ]
  columns.forEach((column, columnIndex) => {
    const pageIndex = Math.floor(columnIndex / columnCount)
    const offset = (columnIndex % columnCount) * columnPitch
    const x = isRightToLeft
      ? width - margin - columnWidth - offset
      : margin + offset
    pages[pageIndex] ??= { width, height, items: [] }
    pages[pageIndex].items.push(
      ...moveItems(column.items, x, getColumnTop(columnIndex)),
    )
  })

  const lines = stanzas.flat()
  const wrappedCount = lines.filter((line) => line.isWrapped).length
  return { pages, wrappedFraction: wrappedCount / Math.max(lines.length, 1) }
}
