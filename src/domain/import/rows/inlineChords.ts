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

/** Alternates the text outside the brackets with their contents, beginning outside. */
export function splitEnclosed(text: string, pattern: RegExp): string[] {
  // `String.split` tries its pattern at every index on Hermes, which is several times slower.
  const parts: string[] = []
  let index = 0
  pattern.lastIndex = 0
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    parts.push(text.slice(index, match.index), match[1])
    index = pattern.lastIndex
  }
  parts.push(text.slice(index))
  return parts
}

/** What one pair of brackets holds, when it is not part of the lyric. */
interface Enclosure {
  symbols: string[]
  annotation: string
  /** The content for `unbracketed`, as wide as the brackets were. */
  text: string
}

export type InlineReader = (text: string) => InlineRow | null

function readEnclosure(
  content: string,
  tokenize: Tokenizer,
  notation: Notation,
): Enclosure | null {
  const spaces = ' '.repeat(content.length + 2)
  if (content.startsWith('*'))
    return { symbols: [], annotation: content.slice(1), text: spaces }
  const tokens = tokenize(content)
  // Brackets mark a chord, so a stray "[Bm]" among "[Re]" and "[Sol]" is one too.
  const chordRow =
    readChordRow(content, tokens, notation) ??
    readChordRow(content, tokens, {
      system: notation.system === 'letters' ? 'solfege' : 'letters',
      isGerman: false,
      lowerCase: 'word',
    })
  if (chordRow) {
    const symbols = chordRow.chords.map(({ symbol }) => symbol)
    return { symbols, annotation: chordRow.remark, text: `${content}  ` }
  }
  if (content === '...' || tokens.some(({ kind }) => kind === 'word'))
    return null
  const repeat = tokens.find(({ kind }) => kind === 'repeat')
  return {
    symbols: [],
    annotation: repeat?.text ?? '',
    text: repeat ? spaces : `${content}  `,
  }
}

/**
 * Returns a reader that takes the chords out of "[Am]Hello [F]there". Brackets
 * that hold anything else stay in the lyric. It returns null when there is
 * nothing to take out.
 */
export function createInlineReader(
  pattern: RegExp,
  tokenize: Tokenizer,
  notation: Notation,
): InlineReader {
  const [opening, closing] = pattern === BRACKET_PATTERN ? '[]' : '()'
  const enclosures = new Map<string, Enclosure | null>()

  function getEnclosure(content: string): Enclosure | null {
    if (!enclosures.has(content))
      enclosures.set(content, readEnclosure(content, tokenize, notation))
    return enclosures.get(content) ?? null
  }

  return (text) => {
    if (!text.includes(opening)) return null
    const row: InlineRow = {
      lyric: '',
      chords: [],
      unbracketed: '',
      annotations: [],
    }
    splitEnclosed(text, pattern).forEach((part, position) => {
      const isEnclosed = position % 2 === 1
      const enclosure = isEnclosed ? getEnclosure(part) : null
      if (enclosure) {
        for (const symbol of enclosure.symbols)
          row.chords.push({ symbol, index: row.lyric.length })
        if (enclosure.annotation) row.annotations.push(enclosure.annotation)
        row.unbracketed += enclosure.text
      } else {
        const source = isEnclosed ? opening + part + closing : part
        row.lyric += source
        row.unbracketed += source
      }
    })
    return row.lyric.length < text.length ? row : null
  }
}
