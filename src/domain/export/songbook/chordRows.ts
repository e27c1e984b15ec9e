import type { Line } from '../../sheet/model'
import { groupByBar, HELD_BAR_SIGN } from '../../sheet/groupByBar'
import type { GetLabel } from './lyricRows'
import { measureText, wrapText } from './measureText'
import { type Block, mirrorBlock, type PageItem } from './page'
import { createTextItem } from './textBlocks'

const ROW_HEIGHT = 20
const RULE_HEIGHT = 15
const RULE_WIDTH = 0.75
const BAR_PADDING = 7
const MIN_BAR_WIDTH = 56
const MIN_CHORD_WIDTH = 48
const CHORD_SEPARATOR = '   '

function createLabelItem(label: string, x: number): PageItem {
  return { ...createTextItem(label, 'chord', 0, 'left'), x, y: 1 }
}

function createRuleItem(x: number): PageItem {
  return { type: 'rule', x, y: 0, width: RULE_WIDTH, height: RULE_HEIGHT }
}

/** The text of a bar; several texts when its chords overflow a row. */
function formatBar(labels: string[], width: number): string[] {
  if (labels.length === 0) return [HELD_BAR_SIGN]
  const text = labels.join(CHORD_SEPARATOR)
  return measureText(text, 'chord') + 2 * BAR_PADDING <= width
    ? [text]
    : wrapText(text, 'chord', width - 2 * BAR_PADDING)
}

/** One block for each row of a chord-only line, with bar lines where bars are known. */
export function createChordRows(
  line: Line,
  getLabel: GetLabel,
  width: number,
  isReversed: boolean,
): Block[] {
  const bars = groupByBar(line.placements, line.barCount)
  const cells = bars
    ? bars.flatMap((bar) => formatBar(bar.map(getLabel), width))
    : line.placements.map(getLabel)

  const rows: PageItem[][] = []
  let x = Infinity
  for (const cell of cells) {
    const text = isReversed ? cell.split(/( +)/).reverse().join('') : cell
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
  const blocks = rows.map((items) => ({ height: ROW_HEIGHT, items }))
  return isReversed ? blocks.map((row) => mirrorBlock(row, width)) : blocks
}
