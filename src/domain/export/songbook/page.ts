/**
 * A laid-out page, in points from its top left corner. The PDF's HTML and the
 * native views of the preview and the image both draw this model.
 */

export const INK_COLORS = {
  text: '#12162A',
  muted: '#596078',
  chord: '#3B4FE0',
  rule: '#C9CEDD',
  paper: '#FFFFFF',
}

export type PrintFont = 'regular' | 'semiBold' | 'bold' | 'monospace'

export interface PrintTextStyle {
  font: PrintFont
  size: number
  lineHeight: number
  color: string
}

function createStyle(
  font: PrintFont,
  size: number,
  lineHeight: number,
  color: keyof typeof INK_COLORS,
): PrintTextStyle {
  return { font, size, lineHeight, color: INK_COLORS[color] }
}

export const TEXT_STYLES = {
  title: createStyle('bold', 23, 29, 'text'),
  artist: createStyle('regular', 12.5, 19, 'text'),
  details: createStyle('regular', 9.5, 15, 'muted'),
  section: createStyle('semiBold', 8, 14, 'muted'),
  comment: createStyle('regular', 9.5, 15, 'muted'),
  chord: createStyle('bold', 10, 12, 'chord'),
  lyric: createStyle('regular', 10.5, 14, 'text'),
  tablature: createStyle('monospace', 8.5, 11, 'text'),
  caption: createStyle('semiBold', 8.5, 12, 'text'),
  footer: createStyle('regular', 8, 12, 'muted'),
}
export type TextStyleName = keyof typeof TEXT_STYLES

/** The least space after a chord, so that two never touch. */
export const CHORD_GAP = 5

export type TextAlignment = 'left' | 'center' | 'right'

export interface Box {
  x: number
  y: number
  width: number
  height: number
}

/** A chord, or none, over the lyric that runs up to the next chord. */
export interface LyricCell {
  label: string
  text: string
}

export interface TextItem extends Box {
  type: 'text'
  style: TextStyleName
  text: string
  alignment: TextAlignment
  /** Makes the text a hyperlink in a PDF. */
  url?: string
}

/** The renderer flows the cells, so a chord meets its syllable in any font. */
export interface LyricItem extends Box {
  type: 'lyric'
  cells: LyricCell[]
  hasChords: boolean
  isRightToLeft: boolean
}

export interface SvgItem extends Box {
  type: 'svg'
  svg: string
}

export interface RuleItem extends Box {
  type: 'rule'
}

/** The song's link, unseen in a PDF's text layer, from which the importer reads it. */
export interface EmbeddedLinkItem extends Box {
  type: 'embeddedLink'
  url: string
}

export type PageItem =
  TextItem | LyricItem | SvgItem | RuleItem | EmbeddedLinkItem

export interface Page {
  width: number
  height: number
  items: PageItem[]
}

/** Items that stay together, positioned from the block's own corner. */
export interface Block {
  height: number
  items: PageItem[]
}

export function moveItems(items: PageItem[], x: number, y: number): PageItem[] {
  return items.map((item) => ({ ...item, x: item.x + x, y: item.y + y }))
}

/** Makes a row of `width` read from the right. Each item keeps its own direction. */
export function mirrorBlock(block: Block, width: number): Block {
  const items = block.items.map((item) => ({
    ...item,
    x: width - item.x - item.width,
  }))
  return { ...block, items }
}

export function createSpacer(height: number): Block {
  return { height, items: [] }
}

export function stackBlocks(blocks: Block[]): Block {
  let height = 0
  const items = blocks.flatMap((block) => {
    height += block.height
    return moveItems(block.items, 0, height - block.height)
  })
  return { height, items }
}
