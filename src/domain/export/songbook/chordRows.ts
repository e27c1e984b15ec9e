import type { Line } from '../../sheet/model'
import { groupByBar } from '../groupByBar'
import type { GetLabel } from './lyricRows'
import { measureText, wrapText } from './measureText'
import { type Block, type PageItem } from './page'
import { createTextItem } from './textBlocks'

const ROW_HEIGHT = 20
const RULE_HEIGHT = 15
const RULE_WIDTH = 0.75
const BAR_PADDING = 7
const MIN_BAR_WIDTH = 56
const MIN_CHORD_WIDTH = 36

function createLabelItem(label: string, x: number): PageItem {
  return { ...createTextItem(label, 'chord', 0, 'left'), x, y: 1 }
}

function createRuleItem(x: number): PageItem {
  return { type: 'rule', x, y: 0, width: RULE_WIDTH, height: RULE_HEIGHT }
}

/** One block for each row of a chord-only line, with bar lines where bars are known. */
export function createChordRows(
  line: Line,
  getLabel: GetLabel,
  width: number,
): Block[] {
  const bars = groupByBar(line.placements)
  const cells = bars
    ? bars.flatMap((bar) => {
        const text = bar.map(getLabel).join(' ')
        return text ? wrapText(text, 'chord', width - 2 * BAR_PADDING) : ['']
      })
    : line.placements.map(getLabel)

  const rows: PageItem[][] = []
  let x = Infinity
  for (const text of cells) {
    const cellWidth = Math.max(
      measureText(text, 'chord') + 2 * BAR_PADDING,
      bars ? MIN_BAR_WIDTH : MIN_CHORD_WIDTH,
    )
    if (x + cellWidth > width) {
      rows.push(bars ? [createRuleItem(0)] : [])
      x = 0
    }
    const row = rows[rows.length - 1]
    row.push(createLabelItem(text, bars ? x + BAR_PADDING : x))
    x += cellWidth
    if (bars) row.push(createRuleItem(x))
  }
  return rows.map((items) => ({ height: ROW_HEIGHT, items }))
}
