import { isChordSymbol } from '../../music/chord'
import { parseKey } from '../../music/key'
import type {
  DraftChord,
  DraftLine,
  DraftWord,
  SheetDraft,
} from '../../sheet/draft'
import { MAX_TITLE_LENGTH } from '../../sheet/model'
import { assertSongSize, assertWithinLimit } from '../limits'
import { createBlankLine, createTextLine } from '../rows/buildLines'
import type { SheetMetadata } from '../types'
import { isLayoutDirective } from './directives'
import { readMetadata, splitLines } from './readText'

const DIRECTIVE_PATTERN = /^\{(\w+)(?:: ?(.*))?\}$/
/** An escaped character, a chord, white space or a bar line. */
const SYNTAX_PATTERN = /(\\[\\[\]{}#<|]|\[[^[\]\s\\]{1,40}\]|\s)/

/** Whether Earsheet wrote `text`, in which case no line needs interpreting. */
export function isExportedChordPro(text: string): boolean {
  return text.includes('{x_earsheet: 1}')
}

function unescapeText(text: string): string {
  return text.replace(/\\([\\[\]{}#<|])/g, '$1')
}

function readBars(text: string): DraftLine | null {
  const chords: DraftChord[] = []
  let barIndex = -1
  for (const part of text.trim().split(/ +/)) {
    const symbol = part.slice(1, -1)
    if (part === '|') barIndex += 1
    else if (part === `[${symbol}]` && isChordSymbol(symbol))
      chords.push({ symbol, wordIndex: null, barIndex })
    else return null
  }
  return chords.length > 0
    ? { kind: 'chords', words: [], chords, barCount: barIndex }
    : null
}

/** Reads one line of bracketed chords and words, taking each literally. */
export function readExportedLine(text: string): DraftLine {
  const bars = text.startsWith('|') ? readBars(text) : null
  if (bars) return bars
  const words: DraftWord[] = []
  const chords: DraftChord[] = []
  let word = ''
  for (const part of `${text} `.split(SYNTAX_PATTERN)) {
    const symbol = part.slice(1, -1)
    if (part === `[${symbol}]` && isChordSymbol(symbol)) {
      chords.push({
        symbol,
        wordIndex: words.length,
        characterOffset: word.length,
      })
    } else if (!/^\s$/.test(part)) {
      word += unescapeText(part)
    } else if (word !== '') {
      words.push({ text: word })
      word = ''
    }
  }
  if (words.length === 0) {
    return chords.length === 0
      ? createBlankLine()
      : {
          kind: 'chords',
          words,
          chords: chords.map(({ symbol }) => ({ symbol, wordIndex: null })),
        }
  }
  const lastIndex = words.length - 1
  const lineEnd = {
    wordIndex: lastIndex,
    characterOffset: words[lastIndex].text.length,
  }
  return {
    kind: 'lyric',
    words,
    chords: chords.map((chord) =>
      chord.wordIndex === words.length ? { ...chord, ...lineEnd } : chord,
    ),
  }
}

/** The exact inverse of `writeChordProSong`. */
export function readExportedSong(rows: string[]): SheetDraft {
  let metadata: SheetMetadata = {}
  const lines: DraftLine[] = []
  let isInHeader = true
  let isInTablature = false
  for (const row of rows) {
    const [, name, escapedValue = ''] = DIRECTIVE_PATTERN.exec(row) ?? []
    if (name === undefined) {
      if (isInTablature)
        lines.push(
          createTextLine('tablature', row.replace(/^\\(?=\s*[{#\\])/, '')),
        )
      else if (!isInHeader || row !== '') lines.push(readExportedLine(row))
      isInHeader = false
      continue
    }
    const directive = { name, value: unescapeText(escapedValue) }
    const field = readMetadata(directive)
    isInTablature = name === 'start_of_tab'
    if (field) metadata = { ...metadata, ...field }
    else if (
      isInTablature ||
      name.startsWith('end_of_') ||
      isLayoutDirective(directive)
    )
      continue
    else if (name.startsWith('start_of_'))
      lines.push(createTextLine('section', directive.value))
    else
      lines.push(
        createTextLine('comment', name === 'comment' ? directive.value : row),
      )
  }
  assertSongSize(lines)
  const { title = '', artist = '', key = '', capo = 0, tempo = null } = metadata
  return {
    title: title.slice(0, MAX_TITLE_LENGTH),
    artist: artist.slice(0, MAX_TITLE_LENGTH),
    key: parseKey(key) ? key : null,
    capo,
    tempo,
    lines,
  }
}

/** Returns each song's rows. */
export function splitExportedSongs(text: string): string[][] {
  const songs: string[][] = [[]]
  const rows = splitLines(text.replace(/^\ufeff/, ''))
  if (rows[rows.length - 1] === '') rows.pop()
  for (const row of rows) {
    if (row === '{new_song}') songs.push([])
    else songs[songs.length - 1].push(row)
  }
  assertWithinLimit(songs.length, 'songCount')
  return songs
}
