import { type Block, createSpacer, stackBlocks } from './page'
import type { Stanza } from './stanzas'

const STANZA_GAP = 11

/** A taller stanza may break between lines, rather than leave a large gap. */
const MAX_UNBROKEN_STANZA_HEIGHT = 260

/** A taller line would not fit a column, so it may break between rows. */
const MAX_UNBROKEN_LINE_HEIGHT = 400

function getHeight(blocks: Block[]): number {
  return blocks.reduce((sum, block) => sum + block.height, 0)
}

/** Splits a stanza at the points where a column may end. */
function splitAtBreaks(stanza: Stanza): Block[][] {
  const rows = stanza.flatMap((line) => line.rows)
  if (getHeight(rows) <= MAX_UNBROKEN_STANZA_HEIGHT) return [rows]
  const groups: Block[][] = []
  let headingRows: Block[] = []
  for (const line of stanza) {
    const group = [...headingRows, ...line.rows]
    headingRows = []
    if (getHeight(group) > MAX_UNBROKEN_LINE_HEIGHT) {
      for (const row of group) groups.push([row])
    } else if (line.isHeading) {
      headingRows = group
    } else {
      groups.push(group)
    }
  }
  return headingRows.length > 0 ? [...groups, headingRows] : groups
}

/** Fills columns in turn. `getColumnHeight` gives the height of each, by its index. */
export function flowColumns(
  stanzas: Stanza[],
  getColumnHeight: (columnIndex: number) => number,
): Block[] {
  const columns: Block[][] = [[]]
  let usedHeight = 0
  for (const stanza of stanzas) {
    splitAtBreaks(stanza).forEach((rows, groupIndex) => {
      const gap = groupIndex === 0 && usedHeight > 0 ? STANZA_GAP : 0
      const height = getHeight(rows)
      if (usedHeight + gap + height > getColumnHeight(columns.length - 1)) {
        columns.push([...rows])
        usedHeight = height
      } else {
        columns[columns.length - 1].push(createSpacer(gap), ...rows)
        usedHeight += gap + height
      }
    })
  }
  return columns.map(stackBlocks)
}
