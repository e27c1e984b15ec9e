import type { Instrument } from '../music/instrument'
import type { DraftChord, DraftLine, SheetDraft } from '../sheet/draft'
import { writeChordDefinition } from './chordProDefinitions'
import { groupByBar } from '../sheet/groupByBar'

/** Tells Earsheet's importer that every line is exactly what it appears to be. */
const GENERATOR_DIRECTIVE = '{x_earsheet: 1}'

function toSingleLine(text: string): string {
  return text.replace(/[\r\n\v\f\u0085\u2028\u2029]/g, ' ')
}

/** Escapes chords, directives and markup tags, and the escape character itself. */
function escapeText(text: string): string {
  return toSingleLine(text).replace(/[\\[\]{}<]/g, '\\$&')
}

function writeDirective(name: string, value: string | number): string {
  return `{${name}: ${escapeText(String(value))}}`
}

function writeChord({ symbol }: DraftChord): string {
  return `[${symbol}]`
}

function writeWord(text: string, chords: DraftChord[]): string {
  let result = ''
  let start = 0
  for (const chord of chords) {
    const offset = Math.max(start, chord.characterOffset ?? 0)
    result += escapeText(text.slice(start, offset)) + writeChord(chord)
    start = offset
  }
  return result + escapeText(text.slice(start))
}

function writeLyricLine({ words, chords }: DraftLine): string {
  const chordsByWord = words.map((): DraftChord[] => [])
  for (const chord of chords) chordsByWord[chord.wordIndex ?? 0].push(chord)
  // A leading # would make the line a remark, and a leading | a row of bars.
  return words
    .map((word, index) => writeWord(word.text, chordsByWord[index]))
    .join(' ')
    .replace(/^((?:\[[^\]]*\])*)([#|])/, '$1\\$2')
}

function writeChordLine({ chords, barCount }: DraftLine): string {
  const bars = groupByBar(chords, barCount)
  if (!bars) return chords.map(writeChord).join(' ')
  return ['|', ...bars.flatMap((bar) => [...bar.map(writeChord), '|'])].join(
    ' ',
  )
}

function getEnvironment(sectionLabel: string): string {
  if (/^(chorus|refrain)/i.test(sectionLabel)) return 'chorus'
  return /^bridge/i.test(sectionLabel) ? 'bridge' : 'verse'
}

export function writeLine(line: DraftLine): string {
  const text = line.text ?? ''
  if (line.kind === 'comment') return writeDirective('comment', text)
  if (line.kind === 'tablature') {
    return toSingleLine(text).replace(/^\s*[{#\\]/, '\\$&')
  }
  return line.words.length > 0 ? writeLyricLine(line) : writeChordLine(line)
}

/** Environments do not nest, so a tab block or the next section ends a section. */
function writeBody(lines: DraftLine[]): string[] {
  const rows: string[] = []
  let openEnvironment: string | null = null

  const switchEnvironment = (environment: string | null): void => {
    if (openEnvironment) {
      // Blank lines go after the end, where other apps expect them.
      let index = rows.length
      while (openEnvironment !== 'tab' && rows[index - 1] === '') index--
      rows.splice(index, 0, `{end_of_${openEnvironment}}`)
    }
    openEnvironment = environment
  }

  for (const line of lines) {
    if (line.kind === 'section') {
      const label = line.text ?? ''
      const environment = getEnvironment(label)
      switchEnvironment(environment)
      rows.push(writeDirective(`start_of_${environment}`, label))
      continue
    }
    const isTablature = line.kind === 'tablature'
    if (isTablature !== (openEnvironment === 'tab')) {
      switchEnvironment(isTablature ? 'tab' : null)
      if (isTablature) rows.push('{start_of_tab}')
    }
    rows.push(writeLine(line))
  }
  switchEnvironment(null)
  return rows
}

/** One song, with chord diagrams for `instrument` if given. */
export function writeChordProSong(
  draft: SheetDraft,
  instrument: Instrument | null = null,
): string {
  const metadata = {
    artist: draft.artist,
    key: draft.key,
    capo: draft.capo,
    tempo: draft.tempo,
  }
  const symbols = new Set(
    draft.lines.flatMap((line) => line.chords.map((chord) => chord.symbol)),
  )
  const definitions = Array.from(symbols).flatMap(
    (symbol) => (instrument && writeChordDefinition(symbol, instrument)) ?? [],
  )
  return [
    writeDirective('title', draft.title),
    ...Object.entries(metadata).flatMap(([name, value]) =>
      value ? writeDirective(name, value) : [],
    ),
    GENERATOR_DIRECTIVE,
    ...definitions,
    '',
    ...writeBody(draft.lines),
    '',
  ].join('\n')
}
