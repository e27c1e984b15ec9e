import { readSectionName } from '../rows/labels'
import { getLeft, getRight } from './fragment'
import { isBelowChords, joinFragments, type PageRow } from './groupRows'

/** How many of the row's fragments are a section name that ends left of `x`. */
function countLabelFragments({ text, fragments }: PageRow, x: number): number {
  const [label] = text.split('   ')
  const count = label.split(' ').length
  const isLabel =
    /^\D/.test(label) &&
    readSectionName(label) !== null &&
    getRight(fragments[count - 1]) < x
  return isLabel ? count : 0
}

/** Moves a section name in the left margin above the chords of the line that it stands beside. */
export function liftMarginLabels(rows: PageRow[]): PageRow[] {
  const lifted: PageRow[] = []
  rows.forEach((row, index) => {
    const chordRow: PageRow | undefined = rows[index - 1]
    const count = isBelowChords(row, chordRow)
      ? countLabelFragments(row, getLeft(chordRow.fragments[0]))
      : 0
    if (count === 0) {
      lifted.push(row)
      return
    }
    const label = joinFragments(row.fragments.slice(0, count))
    lifted.splice(-1, 0, { ...label, baseline: chordRow.baseline })
    if (count < row.fragments.length)
      lifted.push(joinFragments(row.fragments.slice(count)))
  })
  return lifted
}
