import { getCutOffset } from '../../sheet/cutOffset'
import type { ChordPlacement, Line, Word } from '../../sheet/model'
import { measureText, splitWideWord } from './measureText'
import { type Block, CHORD_GAP, type LyricCell, TEXT_STYLES } from './page'
import { isRightToLeft } from '../../sheet/textDirection'

export type GetLabel = (placement: ChordPlacement) => string

const CONTINUATION_INDENT = 12
const ROW_GAP = 3

/** Between chords that begin on the same letter. */
const LABEL_SEPARATOR = '  '

interface Row {
  cells: LyricCell[]
  /** The width of every cell but the last. */
  closedWidth: number
  lastLabelWidth: number
  lastTextWidth: number
}

const EMPTY_ROW: Row = {
  cells: [],
  closedWidth: 0,
  lastLabelWidth: 0,
  lastTextWidth: 0,
}

function getRowWidth(row: Row): number {
  return row.closedWidth + Math.max(row.lastLabelWidth, row.lastTextWidth)
}

/** Text without a chord extends the last cell; a chord opens a new one. */
function appendCell(row: Row, cell: LyricCell): Row {
  const textWidth = measureText(cell.text, 'lyric')
  const last = row.cells[row.cells.length - 1]
  if (last && !cell.label) {
    const extended = { label: last.label, text: last.text + cell.text }
    return {
      ...row,
      cells: [...row.cells.slice(0, -1), extended],
      lastTextWidth: row.lastTextWidth + textWidth,
    }
  }
  return {
    cells: [...row.cells, cell],
    closedWidth: getRowWidth(row),
    lastLabelWidth: measureText(cell.label, 'chord') + CHORD_GAP,
    lastTextWidth: textWidth,
  }
}

function splitWordAtChords(
  word: Word,
  placements: ChordPlacement[],
  getLabel: GetLabel,
): LyricCell[] {
  const cells: LyricCell[] = []
  let label = ''
  let start = 0
  for (const placement of placements) {
    const offset = getCutOffset(word.text, placement.characterOffset)
    if (offset > start) {
      cells.push({ label, text: word.text.slice(start, offset) })
      label = ''
      start = offset
    }
    label = (label + LABEL_SEPARATOR + getLabel(placement)).trimStart()
  }
  return [...cells, { label, text: `${word.text.slice(start)} ` }]
}

/** The runs of cells that stay on one row: a word, or the characters of an overlong one. */
function splitIntoUnits(cells: LyricCell[], maxWidth: number): LyricCell[][] {
  if (getRowWidth(cells.reduce(appendCell, EMPTY_ROW)) <= maxWidth) {
    return [cells]
  }
  return cells.flatMap(({ label, text }) => {
    const [firstCharacter = '', ...characters] = splitWideWord(text)
    const labels = label.split(LABEL_SEPARATOR)
    return [
      ...labels.map((chordLabel, index) => [
        { label: chordLabel, text: index === 0 ? firstCharacter : '' },
      ]),
      ...characters.map((character) => [{ label: '', text: character }]),
    ]
  })
}

/** One block for each row of the wrapped line. A word and its chords share a row. */
export function createLyricRows(
  line: Line,
  getLabel: GetLabel,
  width: number,
): Block[] {
  const placementsByWord = new Map<string | null, ChordPlacement[]>(
    line.words.map((word) => [word.id, []]),
  )
  for (const placement of line.placements) {
    const wordId = placement.wordId ?? line.words[0].id
    placementsByWord.get(wordId)?.push(placement)
  }
  const units = line.words.flatMap((word) =>
    splitIntoUnits(
      splitWordAtChords(word, placementsByWord.get(word.id) ?? [], getLabel),
      width - CONTINUATION_INDENT,
    ),
  )

  const rows: Row[] = []
  let row = EMPTY_ROW
  for (const unit of units) {
    const extended = unit.reduce(appendCell, row)
    const maxWidth = rows.length > 0 ? width - CONTINUATION_INDENT : width
    if (row.cells.length > 0 && getRowWidth(extended) > maxWidth) {
      rows.push(row)
      row = unit.reduce(appendCell, EMPTY_ROW)
    } else {
      row = extended
    }
  }

  const isReversed = isRightToLeft(line.words.map(({ text }) => text).join(''))
  return [...rows, row].map((finishedRow, index) =>
    createRowBlock(finishedRow, {
      width,
      indent: index > 0 ? CONTINUATION_INDENT : 0,
      isReversed,
    }),
  )
}

function createRowBlock(
  row: Row,
  options: { width: number; indent: number; isReversed: boolean },
): Block {
  const { width, indent, isReversed } = options
  const rowWidth = getRowWidth(row)
  const hasChords = row.cells.some((cell) => cell.label)
  const chordHeight = hasChords ? TEXT_STYLES.chord.lineHeight : 0
  const height = chordHeight + TEXT_STYLES.lyric.lineHeight
  return {
    height: height + ROW_GAP,
    items: [
      {
        type: 'lyric',
        cells: row.cells,
        hasChords,
        isRightToLeft: isReversed,
        x: isReversed ? width - indent - rowWidth : indent,
        y: 0,
        width: rowWidth,
        height,
      },
    ],
  }
}
