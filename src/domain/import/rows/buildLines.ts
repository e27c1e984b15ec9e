import type { DraftLine } from '../../sheet/draft'
import type { RowChord } from '../chords/chordRow'
import type { ClassifiedRow } from './classifyRows'
import { findIndexesBelow } from './columns'
import { isInstrumentalSection } from './labels'
import { placeChords } from './placeChords'
import { isFretsRow } from './tablature'

const UNLISTED_LABEL_PATTERN = /^(?:[^\s:]{1,20} ){0,2}[^\s:]{1,20}:$/

export function createBlankLine(): DraftLine {
  return { kind: 'blank', words: [], chords: [] }
}

export function createTextLine(
  kind: DraftLine['kind'],
  text: string,
): DraftLine {
  return { kind, text, words: [], chords: [] }
}

function createChordLine(chords: RowChord[], barCount: number): DraftLine {
  const hasHeldEnding = barCount > (chords[chords.length - 1].barIndex ?? 0) + 1
  return {
    ...(hasHeldEnding && { barCount }),
    kind: 'chords',
    words: [],
    chords: chords.map(({ symbol, barIndex }) =>
      barIndex === undefined
        ? { symbol, wordIndex: null }
        : { symbol, wordIndex: null, barIndex },
    ),
  }
}

/** Mail programs and web pages can put a blank line after every line. */
function removeDoubleSpacing(rows: ClassifiedRow[]): ClassifiedRow[] {
  const countByGap = [0, 0, 0, 0]
  rows.forEach((row, index) => {
    if (row.kind !== 'chords' || !row.canPair) return
    const gap = rows
      .slice(index + 1, index + 5)
      .findIndex(({ kind }) => kind !== 'blank')
    const previous = rows[index - 1]
    const isInstrumental =
      previous?.kind === 'section' && isInstrumentalSection(previous.text)
    if (rows[index + 1 + gap]?.kind === 'text' && !isInstrumental)
      countByGap[gap] += 1
  })
  const usualGap = countByGap.indexOf(Math.max(...countByGap))
  if (usualGap === 0) return rows
  let blankCount = 0
  return rows.filter(({ kind }) => {
    blankCount = kind === 'blank' ? blankCount + 1 : 0
    return blankCount === 0 || blankCount > usualGap
  })
}

/** A short row with a colon that opens a paragraph of chords, such as "Theme:". */
function isUnlistedLabel(
  text: string,
  previous?: ClassifiedRow,
  next?: ClassifiedRow,
): boolean {
  if (!UNLISTED_LABEL_PATTERN.test(text)) return false
  const opensParagraph = previous === undefined || previous.kind === 'blank'
  const isInCapitals = /^[A-Z][A-Z\d -]+:$/.test(text)
  return (
    opensParagraph &&
    (isInCapitals || (next?.kind !== 'text' && next?.kind !== 'blank'))
  )
}

/** "[A]" above unbracketed chords names a part of the tune. */
function isPartLetter(text: string, next?: ClassifiedRow): boolean {
  return (
    next?.kind === 'chords' &&
    !next.row.text.includes('[') &&
    /^\[[A-E]\]$/.test(text.trim())
  )
}

/** Pairs each row of chords with the lyric below it, and makes the sheet's lines. */
export function buildLines(classifiedRows: ClassifiedRow[]): DraftLine[] {
  const rows = removeDoubleSpacing(classifiedRows)
  const lines: DraftLine[] = []
  for (let index = 0; index < rows.length; index += 1) {
    const row = rows[index]
    const next: ClassifiedRow | undefined = rows[index + 1]
    if (row.kind === 'blank') {
      const previousKind = lines[lines.length - 1]?.kind ?? 'blank'
      if (previousKind !== 'blank' && previousKind !== 'section') {
        lines.push(createBlankLine())
      }
    } else if (
      row.kind === 'chords' &&
      next?.kind === 'tablature' &&
      isFretsRow(next.text)
    ) {
      lines.push(createTextLine('tablature', row.row.text.trimEnd()))
    } else if (row.kind === 'chords' && isPartLetter(row.row.text, next)) {
      lines.push(createTextLine('section', row.chords[0].symbol))
    } else if (row.kind === 'chords') {
      if (row.canPair && next?.kind === 'text') {
        const indexes = findIndexesBelow(
          row.row,
          row.chords.map((chord) => chord.index),
          next.row,
        )
        const chords = row.chords.map(({ symbol }, position) => ({
          symbol,
          index: indexes[position],
        }))
        lines.push(placeChords(next.row.text, chords))
        index += 1
      } else {
        lines.push(createChordLine(row.chords, row.barCount))
      }
      if (row.remark) lines.push(createTextLine('comment', row.remark))
    } else if (row.kind === 'inline') {
      lines.push(placeChords(row.text, row.chords))
    } else if (row.kind === 'text') {
      const text = row.row.text.trim()
      lines.push(
        isUnlistedLabel(text, rows[index - 1], next)
          ? createTextLine('section', text.slice(0, -1))
          : placeChords(text, []),
      )
    } else {
      lines.push(
        createTextLine(row.kind === 'fields' ? 'comment' : row.kind, row.text),
      )
    }
  }
  if (lines[lines.length - 1]?.kind === 'blank') lines.pop()
  return lines
}
