import { measureText, wrapText } from './measureText'
import {
  type Block,
  TEXT_STYLES,
  type TextAlignment,
  type TextItem,
  type TextStyleName,
} from './page'
import { isRightToLeft } from '../../sheet/textDirection'

const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 }

/** One row of text, aligned within `width`. */
export function createTextItem(
  text: string,
  style: TextStyleName,
  width: number,
  alignment: TextAlignment,
): TextItem {
  const textWidth = measureText(text, style)
  return {
    type: 'text',
    style,
    text,
    alignment,
    x: (width - textWidth) * ALIGNMENT_FRACTIONS[alignment],
    y: 0,
    width: textWidth,
    height: TEXT_STYLES[style].lineHeight,
  }
}

/** One block for each row of the wrapped text. */
export function createTextRows(
  text: string,
  style: TextStyleName,
  width: number,
  alignment: TextAlignment = isRightToLeft(text) ? 'right' : 'left',
): Block[] {
  return wrapText(text, style, width).map((row) => {
    const item = createTextItem(row, style, width, alignment)
    return { height: item.height, items: [item] }
  })
}

/** Cuts all strings at the same column, so that a wrapped staff still lines up. */
export function createTablatureStaves(
  strings: string[],
  width: number,
): Block[][] {
  const columnCount = Math.floor(width / measureText('-', 'tablature'))
  const length = strings.reduce((max, text) => Math.max(max, text.length), 1)
  return Array.from({ length: Math.ceil(length / columnCount) }, (_, staff) =>
    strings.map((text) => {
      const row = text.slice(staff * columnCount, (staff + 1) * columnCount)
      const item = createTextItem(row, 'tablature', width, 'left')
      return { height: item.height, items: [item] }
    }),
  )
}
