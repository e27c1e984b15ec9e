import { writeLine } from '../export/chordPro'
import type { DraftLine, SheetDraft } from '../sheet/draft'
import { inferKey } from '../music/inferKey'
import { listSymbols } from './buildSheet'
import { readSpellings, toCanonicalSymbol } from './chords/spelling'
import { createBlankLine, createTextLine } from './rows/buildLines'
import { placeChords } from './rows/placeChords'
import { readExportedLine } from './text/readExportedChordPro'

export const CORRECTION_KINDS = [
  'lyric',
  'section',
  'comment',
  'tablature',
] as const
export type CorrectionKind = (typeof CORRECTION_KINDS)[number]

/** A line as the user types it. A lyric has its chords in brackets. */
export interface Correction {
  kind: CorrectionKind
  text: string
}

export type CorrectionResult = { lines: DraftLine[] } | { unknownChord: string }

/** The lines from `start` up to `end`, which are corrected together. */
export interface LineRange {
  start: number
  end: number
}

/** One range a line, except that the strings of a tablature stay together. */
export function listLineRanges(lines: DraftLine[]): LineRange[] {
  const ranges: LineRange[] = []
  lines.forEach(({ kind }, index) => {
    if (kind === 'tablature' && lines[index - 1]?.kind === kind)
      ranges[ranges.length - 1].end += 1
    else ranges.push({ start: index, end: index + 1 })
  })
  return ranges
}

export function toCorrection(
  draft: SheetDraft,
  { start, end }: LineRange,
): Correction {
  const lines = draft.lines.slice(start, end)
  const { kind } = lines[0]
  return kind === 'section' || kind === 'comment' || kind === 'tablature'
    ? { kind, text: lines.map(({ text }) => text).join('\n') }
    : { kind: 'lyric', text: writeLine(lines[0]) }
}

function readTypedChord(text: string): string | null {
  const spellings = readSpellings(text.trim())
  const system = spellings?.letters ? 'letters' : 'solfege'
  return toCanonicalSymbol(spellings, {
    system,
    isGerman: false,
    lowerCase: 'major',
  })
}

/** Each row of the text becomes a line. Chords may be typed in any usual spelling. */
export function readCorrection({ kind, text }: Correction): CorrectionResult {
  if (kind !== 'lyric') {
    return {
      lines: text
        .split('\n')
        .map((row) =>
          row.trim() === ''
            ? createBlankLine()
            : createTextLine(kind, kind === 'tablature' ? row : row.trim()),
        ),
    }
  }
  const unknownChords: string[] = []
  const canonicalText = text.replace(
    /\\.|\[([^[\]\n]{0,40})\]/g,
    (match, typed?: string) => {
      if (typed === undefined) return match
      const symbol = readTypedChord(typed)
      if (!symbol) unknownChords.push(typed)
      return `[${symbol}]`
    },
  )
  return unknownChords.length > 0
    ? { unknownChord: unknownChords[0] }
    : { lines: canonicalText.split('\n').map(readExportedLine) }
}

export function replaceLines(
  draft: SheetDraft,
  { start, end }: LineRange,
  replacement: DraftLine[],
): SheetDraft {
  const lines = [
    ...draft.lines.slice(0, start),
    ...replacement,
    ...draft.lines.slice(end),
  ]
  return { ...draft, lines, key: draft.key ?? inferKey(listSymbols(lines)) }
}

/** Joins the pages of one song. A later page's "title" was its first lyric, so it is kept. */
export function joinDrafts([first, ...rest]: SheetDraft[]): SheetDraft {
  const laterLines = rest.flatMap(({ title, artist, lines }) => [
    createBlankLine(),
    ...[title, artist]
      .filter(
        (text) => text !== '' && text !== first.title && text !== first.artist,
      )
      .map((text) => placeChords(text, [])),
    ...lines,
  ])
  const end = first.lines.length
  return replaceLines(first, { start: end, end }, laterLines)
}
