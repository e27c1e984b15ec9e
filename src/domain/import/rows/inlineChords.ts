import { readChordRow, type RowChord } from '../chords/chordRow'
import type { Notation } from '../chords/spelling'
import type { Tokenizer } from '../chords/tokenize'

export interface InlineRow {
  /** The row without its chords and annotations. */
  lyric: string
  chords: RowChord[]
  /** The row with spaces in place of the brackets around chords. */
  unbracketed: string
  annotations: string[]
}

export const BRACKET_PATTERN = /\[([^[\]]{0,60})\]/g
export const PARENTHESIS_PATTERN = /\(([^()\s]{1,12})\)/g

/**
 * Takes the chords out of "[Am]Hello [F]there". Brackets that hold anything
 * else stay in the lyric. Returns null when there is nothing to take out.
 */
export function readInlineRow(
  text: string,
  pattern: RegExp,
  tokenize: Tokenizer,
  notation: Notation,
): InlineRow | null {
  // With one capture group, the odd parts are the brackets' contents.
  const parts = text.split(pattern)
  if (parts.length === 1) return null
  const row: InlineRow = {
    lyric: '',
    chords: [],
    unbracketed: '',
    annotations: [],
  }
  let sourceIndex = 0
  parts.forEach((part, position) => {
    const isBracketed = position % 2 === 1
    const source = text.slice(
      sourceIndex,
      sourceIndex + part.length + (isBracketed ? 2 : 0),
    )
    sourceIndex += source.length
    const tokens = isBracketed ? tokenize(part) : []
    const chordRow = isBracketed ? readChordRow(part, tokens, notation) : null
    const isMark =
      isBracketed &&
      source[0] === '[' &&
      part !== '...' &&
      tokens.every(({ kind }) => kind !== 'word')
    if (isBracketed && part.startsWith('*')) {
      row.annotations.push(part.slice(1))
      row.unbracketed += ' '.repeat(source.length)
    } else if (chordRow || isMark) {
      for (const { symbol } of chordRow?.chords ?? []) {
        row.chords.push({ symbol, index: row.lyric.length })
      }
      const remark =
        chordRow?.remark ?? tokens.find(({ kind }) => kind === 'repeat')?.text
      if (remark) row.annotations.push(remark)
      row.unbracketed +=
        remark && !chordRow ? ' '.repeat(source.length) : `${part}  `
    } else {
      row.lyric += source
      row.unbracketed += source
    }
  })
  return row.lyric.length < text.length ? row : null
}
