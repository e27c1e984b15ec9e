import { getDiagramSize } from '../../diagrams/layout'
import { renderDiagramSvg } from '../../diagrams/renderDiagramSvg'
import { createChordFormatter } from '../../sheet/display'
import type { SongDocument } from '../../sheet/model'
import type { DiagramOptions } from '../options'
import { measureText } from './measureText'
import {
  type Block,
  createSpacer,
  moveItems,
  type PageItem,
  stackBlocks,
  TEXT_STYLES,
} from './page'
import { createTextItem, createTextRows } from './textBlocks'
import { isRightToLeft } from '../../sheet/textDirection'

const DIAGRAM_WIDTHS = { guitar: 46, ukulele: 46, piano: 76 }
const DIAGRAM_GAP = 5

/** Title, artist and details, over a rule. */
export function createTitleBlock(
  { song }: SongDocument,
  details: string,
  width: number,
): Block {
  const alignment = isRightToLeft(song.title) ? 'right' : 'left'
  return stackBlocks([
    ...createTextRows(song.title, 'title', width, alignment),
    ...createTextRows(song.artist, 'artist', width, alignment),
    ...createTextRows(details, 'details', width, alignment),
    {
      height: 22,
      items: [{ type: 'rule', x: 0, y: 8, width, height: 0.75 }],
    },
  ])
}

/** The diagram of each chord, in order of first use. One block for each row. */
export function createDiagramRows(
  { song, lines }: SongDocument,
  options: DiagramOptions,
  width: number,
): Block[] {
  const formatChord = createChordFormatter(song)
  const labelsBySymbol = new Map(
    lines
      .flatMap((line) => line.placements.map(formatChord))
      .map(({ symbol, label }) => [symbol, label]),
  )
  const diagramWidth = DIAGRAM_WIDTHS[options.instrument]
  const size = getDiagramSize(options.instrument, diagramWidth)
  const labelHeight = TEXT_STYLES.chord.lineHeight + 2

  const rows: PageItem[][] = []
  let x = Infinity
  for (const [symbol, label] of labelsBySymbol) {
    const svg = renderDiagramSvg({ ...options, symbol, width: diagramWidth })
    if (!svg) continue
    const cellWidth = Math.max(size.width, measureText(label, 'chord'))
    if (x + cellWidth > width) {
      rows.push([])
      x = 0
    }
    const items: PageItem[] = [
      createTextItem(label, 'chord', cellWidth, 'center'),
      {
        type: 'svg',
        svg,
        x: (cellWidth - size.width) / 2,
        y: labelHeight,
        width: size.width,
        height: size.height,
      },
    ]
    rows[rows.length - 1].push(...moveItems(items, x, 0))
    x += cellWidth + DIAGRAM_GAP
  }
  if (rows.length === 0) return []
  const height = labelHeight + size.height + 8
  return [...rows.map((items) => ({ height, items })), createSpacer(8)]
}
