import {
  type ChordRow,
  hasChordCandidate,
  isOneRepeatedChord,
  readChordRow,
  type RowChord,
} from '../chords/chordRow'
import { detectNotation, type NotationSample } from '../chords/notation'
import type { Notation } from '../chords/spelling'
import { createTokenizer, type Tokenizer } from '../chords/tokenize'
import type { Row } from '../types'
import { type FieldRow, readFieldRow } from './fields'
import {
  BRACKET_PATTERN,
  type InlineRow,
  PARENTHESIS_PATTERN,
  readInlineRow,
} from './inlineChords'
import {
  isInstruction,
  isInstructionRow,
  type LeadingLabel,
  readLeadingLabel,
  readSectionName,
} from './labels'
import { isRule, isTablature } from './tablature'

export type ClassifiedRow =
  | { kind: 'blank' }
  | { kind: 'section' | 'comment' | 'tablature'; text: string }
  | { kind: 'fields'; text: string; fields: FieldRow }
  | { kind: 'text'; row: Row }
  | { kind: 'inline'; text: string; chords: RowChord[] }
  | {
      kind: 'chords'
      row: Row
      chords: RowChord[]
      remark: string
      canPair: boolean
    }

interface SheetContext {
  tokenize: Tokenizer
  notation: Notation
  /** Matches the brackets, or in some songbooks the parentheses, of inline chords. */
  inlinePattern: RegExp
  /** Chords stand inside the lyrics, so a row of chords has no lyric below it. */
  hasInlineLyrics: boolean
  /** Chords are bracketed or tagged, so an unmarked "A" is a lyric. */
  hasMarkedChords: boolean
}

interface ScannedRow extends NotationSample {
  row: Row
  label: LeadingLabel | null
}

const MIN_PARENTHESIZED_CHORD_COUNT = 3

function createComments(texts: string[]): ClassifiedRow[] {
  return texts.filter(Boolean).map((text) => ({ kind: 'comment', text }))
}

function createChords(
  row: Row,
  { chords, remark }: ChordRow,
  canPair: boolean,
): ClassifiedRow {
  return { kind: 'chords', row, chords, remark, canPair }
}

function readChords(
  text: string,
  { tokenize, notation }: SheetContext,
): ChordRow | null {
  return readChordRow(text, tokenize(text), notation)
}

function hasSungWords(lyric: string, tokenize: Tokenizer): boolean {
  const unsung = lyric.replace(/\([^()]{1,40}\)/g, (remark) =>
    isInstruction(remark) ? '' : remark,
  )
  return tokenize(unsung).some(({ kind }) => kind === 'word')
}

function classifyInlineRow(
  row: Row,
  inline: InlineRow,
  context: SheetContext,
): ClassifiedRow[] {
  const comments = createComments(inline.annotations)
  const { lyric, chords, unbracketed } = inline
  if (hasSungWords(lyric, context.tokenize)) {
    return [...comments, { kind: 'inline', text: lyric, chords }]
  }
  const chordRow = readChords(unbracketed, context)
  return chordRow
    ? [...comments, createChords(row, chordRow, !context.hasInlineLyrics)]
    : [...comments, ...createComments([lyric.trim()])]
}

/** Classifies "Intro: G D" or "[Chorus] Sing it" as a label and what follows it. */
function classifyLabeledRow(
  row: Row,
  label: LeadingLabel,
  context: SheetContext,
): ClassifiedRow[] | null {
  const { tokenize, notation, inlinePattern } = context
  if (
    label.rest.trim() === '' ||
    readChords(label.name, context) ||
    label.name[0] === '*'
  )
    return null
  const section: ClassifiedRow = { kind: 'section', text: label.name }
  const restRow = { ...row, text: label.rest }
  const inline = readInlineRow(label.rest, inlinePattern, tokenize, notation)
  const hasLyric = inline !== null && hasSungWords(inline.lyric, tokenize)
  const chordRow = hasLyric
    ? null
    : readChords(inline?.unbracketed ?? label.rest, context)
  const isKnownName = readSectionName(label.name) !== null
  if (
    chordRow &&
    (isKnownName || (chordRow.chords.length > 1 && !inline?.lyric.trim()))
  ) {
    return [section, createChords(restRow, chordRow, false)]
  }
  if (!label.isCertain) return null
  if (inline) return [section, ...classifyInlineRow(restRow, inline, context)]
  return hasSungWords(label.rest, tokenize) &&
    !isInstructionRow(label.rest.trim())
    ? [section, { kind: 'text', row: restRow }]
    : [section, ...createComments([label.rest.trim()])]
}

function isSungRatherThanPlayed(
  chordRow: ChordRow,
  isBelowChords: boolean,
  context: SheetContext,
): boolean {
  if (chordRow.isCertain) return false
  const { system } = context.notation
  const hasSyllables =
    system === 'solfege' ||
    chordRow.chordTokens.some(({ text }) => !/^[A-H]m?$/.test(text))
  const isRefrain = system === 'solfege' && isOneRepeatedChord(chordRow)
  return context.hasMarkedChords || isRefrain || (isBelowChords && hasSyllables)
}

function classifyRow(
  { row, tokens, label }: ScannedRow,
  previous: ClassifiedRow | undefined,
  context: SheetContext,
): ClassifiedRow[] {
  const text = row.text.trim()
  if (row.kind === 'tablature')
    return [{ kind: 'tablature', text: row.text.trimEnd() }]
  if (text === '' || isRule(text)) return [{ kind: 'blank' }]
  if (row.kind) return [{ kind: row.kind, text }]
  if (isTablature(text))
    return [{ kind: 'tablature', text: row.text.trimEnd() }]

  const { tokenize, notation, inlinePattern } = context
  const isBelowChords = previous?.kind === 'chords' && previous.canPair
  const inline = readInlineRow(row.text, inlinePattern, tokenize, notation)
  const fields = readFieldRow(text, notation)
  const isLyricLikeField =
    isBelowChords &&
    fields?.metadata.capo === undefined &&
    !fields?.metadata.key
  if (
    fields &&
    !isLyricLikeField &&
    (!inline || fields.metadata.key || /^chords/i.test(text))
  ) {
    return [{ kind: 'fields', text, fields }]
  }
  const sectionName = readSectionName(text)
  if (sectionName && !inline && !(label && readChords(label.rest, context))) {
    return [{ kind: 'section', text: sectionName }]
  }
  const labeled = label && classifyLabeledRow(row, label, context)
  if (labeled) return labeled
  if (
    inline &&
    (inline.chords.length > 0 ||
      !readChordRow(row.text, tokens, notation)?.isCertain)
  ) {
    return classifyInlineRow(row, inline, context)
  }

  const chordRow =
    (row.isTagged || hasChordCandidate(tokens)) &&
    readChordRow(row.text, tokens, notation)
  if (
    chordRow &&
    (row.isTagged || !isSungRatherThanPlayed(chordRow, isBelowChords, context))
  ) {
    return [createChords(row, chordRow, true)]
  }
  if (label && text[0] === '[' && label.rest.trim() === '') {
    return [{ kind: 'section', text: label.name }]
  }
  const isHashComment = text[0] === '#' && !isBelowChords
  const isBracketedNote =
    !isBelowChords && /^(?:\[[^[\]]*\]|<[^<>]* [^<>]*>)$/.test(text)
  if (isHashComment || isBracketedNote || isInstructionRow(text))
    return [{ kind: 'comment', text }]
  return [{ kind: 'text', row }]
}

function getEnclosedSamples(
  rows: ScannedRow[],
  pattern: RegExp,
  tokenize: Tokenizer,
): NotationSample[] {
  return rows.flatMap(({ text }) =>
    text
      .split(pattern)
      .filter((_, position) => position % 2 === 1)
      .map((part) => ({ text: part, tokens: tokenize(part), isMarked: true }))
      .filter(
        ({ tokens }) =>
          tokens.length > 0 && tokens.every((token) => token.spellings),
      ),
  )
}

function createContext(
  scannedRows: ScannedRow[],
  tokenize: Tokenizer,
): SheetContext {
  const rows = scannedRows.filter(({ row }) => !row.kind)
  const bracketRows = rows.filter(({ text }) => text.includes('['))
  const bracketed = getEnclosedSamples(bracketRows, BRACKET_PATTERN, tokenize)
  const parenthesisRows = rows.filter(
    ({ text, tokens }) =>
      text.includes('(') &&
      tokens.some((token) => token.kind === 'word' && !token.spellings),
  )
  const parenthesized = getEnclosedSamples(
    parenthesisRows,
    PARENTHESIS_PATTERN,
    tokenize,
  ).filter(({ text }) => /^[A-G]/.test(text))
  const usesParentheses =
    bracketed.length === 0 &&
    parenthesized.length >= MIN_PARENTHESIZED_CHORD_COUNT &&
    parenthesized.length >
      rows.filter(
        ({ tokens }) =>
          tokens.length > 0 && tokens.every((token) => token.spellings),
      ).length
  const inlinePattern = usesParentheses ? PARENTHESIS_PATTERN : BRACKET_PATTERN
  const notation = detectNotation([
    ...rows
      .filter(
        ({ text, tokens }) =>
          hasChordCandidate(tokens) &&
          !text.includes('[') &&
          !isTablature(text.trim()),
      )
      .filter(({ label }) => !label),
    ...rows.flatMap(({ label }) =>
      label && readSectionName(label.name)
        ? { text: label.rest, tokens: tokenize(label.rest), isMarked: false }
        : [],
    ),
    ...(usesParentheses ? parenthesized : bracketed),
  ])
  const hasInlineLyrics = (
    usesParentheses ? parenthesisRows : bracketRows
  ).some(({ text, label }) => {
    const inline = readInlineRow(
      label?.isCertain ? label.rest : text,
      inlinePattern,
      tokenize,
      notation,
    )
    return (
      inline !== null &&
      inline.chords.length > 0 &&
      !/^\s*key/i.test(text) &&
      hasSungWords(inline.lyric, tokenize)
    )
  })
  return {
    tokenize,
    notation,
    inlinePattern,
    hasInlineLyrics,
    hasMarkedChords: hasInlineLyrics || rows.some(({ row }) => row.isTagged),
  }
}

export interface Classification {
  rows: ClassifiedRow[]
  /** For each classified row, the index of the row that it came from. */
  sourceIndexes: number[]
  notation: Notation
}

/** Decides what each row is. A row with a label or an annotation yields several. */
export function classifyRows(rows: Row[]): Classification {
  const tokenize = createTokenizer()
  const scannedRows = rows.map((row) => ({
    row,
    text: row.text,
    tokens: row.kind ? [] : tokenize(row.text),
    isMarked: row.isTagged === true,
    label: readLeadingLabel(row.text),
  }))
  const context = createContext(scannedRows, tokenize)
  const classified: ClassifiedRow[] = []
  const sourceIndexes: number[] = []
  scannedRows.forEach((scannedRow, index) => {
    const previous = classified[classified.length - 1]
    for (const row of classifyRow(scannedRow, previous, context)) {
      classified.push(row)
      sourceIndexes.push(index)
    }
    // In "Chorus: Sing it" below a row of chords, the label belongs above both.
    const [above, label, lyric] = classified.slice(-3)
    if (
      above === previous &&
      above?.kind === 'chords' &&
      above.canPair &&
      label?.kind === 'section' &&
      lyric?.kind === 'text'
    ) {
      classified.splice(-3, 2, label, above)
    }
  })
  return { rows: classified, sourceIndexes, notation: context.notation }
}
