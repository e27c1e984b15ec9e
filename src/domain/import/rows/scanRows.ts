import { hasChordCandidate } from '../chords/chordRow'
import { detectNotation, type NotationSample } from '../chords/notation'
import type { Notation } from '../chords/spelling'
import { createTokenizer, type Token, type Tokenizer } from '../chords/tokenize'
import type { Row } from '../types'
import {
  BRACKET_PATTERN,
  createInlineReader,
  type InlineReader,
  PARENTHESIS_PATTERN,
  splitEnclosed,
} from './inlineChords'
import {
  isInstruction,
  type LeadingLabel,
  readLeadingLabel,
  readSectionName,
} from './labels'
import { isTablature } from './tablature'

/** What is decided once for the whole sheet. */
export interface SheetContext {
  tokenize: Tokenizer
  notation: Notation
  readInlineRow: InlineReader
  /** Chords stand inside the lyrics, so a row of chords has no lyric below it. */
  hasInlineLyrics: boolean
  /** Chords are bracketed or tagged, so an unmarked "A" is a lyric. */
  hasMarkedChords: boolean
}

export interface ScannedRow {
  row: Row
  /** Empty for a row that cannot be a row of unbracketed chords. */
  tokens: Token[]
  label: LeadingLabel | null
}

const MIN_PARENTHESIZED_CHORD_COUNT = 3
const ATTACHED_BRACKET_PATTERN = /\][A-Za-z]/
const LEADING_CHORD_PATTERN = /^\s*\[[A-H](?:[#bm\d/][^\s\]]{0,8})?\][A-Za-z]/
/** Words and single spaces only, with a letter that no chord symbol has. */
const PROSE_PATTERN = /^ ?(?:[A-Za-z'’,.?!]{1,30} ){5,}[A-Za-z'’,.?!]{1,30} ?$/
const PROSE_LETTER_PATTERN = /[ktwy]/

/** Spares most lyric rows the cost of tokenizing. */
function isPlainlyLyric(text: string): boolean {
  return (
    ATTACHED_BRACKET_PATTERN.test(text) ||
    (text.length < 200 &&
      PROSE_LETTER_PATTERN.test(text) &&
      PROSE_PATTERN.test(text))
  )
}

export function hasSungWords(lyric: string, tokenize: Tokenizer): boolean {
  if (/^\s*[A-Za-z]{2}/.test(lyric)) return true
  const unsung = lyric.replace(/\([^()]{1,40}\)|\bx \d\b/g, (remark) =>
    isInstruction(remark) ? '' : remark,
  )
  return tokenize(unsung).some(({ kind }) => kind === 'word')
}

function scanRow(row: Row, tokenize: Tokenizer): ScannedRow {
  const { text, kind, isTagged } = row
  if (kind || text === '') return { row, tokens: [], label: null }
  return {
    row,
    tokens: !isTagged && isPlainlyLyric(text) ? [] : tokenize(text),
    label: LEADING_CHORD_PATTERN.test(text) ? null : readLeadingLabel(text),
  }
}

function listEnclosed(rows: ScannedRow[], pattern: RegExp): string[] {
  return rows.flatMap(({ row }) =>
    splitEnclosed(row.text, pattern).filter(
      (_, position) => position % 2 === 1,
    ),
  )
}

function toMarkedSamples(
  texts: string[],
  tokenize: Tokenizer,
): NotationSample[] {
  return Array.from(new Set(texts), (text) => ({
    text,
    tokens: tokenize(text),
    isMarked: true,
  })).filter(({ tokens }) => isAllChords(tokens))
}

function isAllChords(tokens: Token[]): boolean {
  return tokens.length > 0 && tokens.every(({ spellings }) => spellings)
}

function toRowSample(
  { row, tokens, label }: ScannedRow,
  tokenize: Tokenizer,
): NotationSample[] {
  const isMarked = row.isTagged === true
  if (label) {
    return readSectionName(label.name)
      ? [{ text: label.rest, tokens: tokenize(label.rest), isMarked }]
      : []
  }
  const isCandidate =
    hasChordCandidate(tokens) &&
    !row.text.includes('[') &&
    !isTablature(row.text.trim())
  return isCandidate ? [{ text: row.text, tokens, isMarked }] : []
}

function createContext(rows: ScannedRow[], tokenize: Tokenizer): SheetContext {
  const bracketRows = rows.filter(({ row }) => row.text.includes('['))
  const bracketed = toMarkedSamples(
    listEnclosed(bracketRows, BRACKET_PATTERN),
    tokenize,
  )
  // Some songbooks write "(G)Hello (C)there".
  const parenthesisRows = rows.filter(
    ({ row, tokens }) =>
      row.text.includes('(') &&
      tokens.some(({ kind, spellings }) => kind === 'word' && !spellings),
  )
  const parenthesized = listEnclosed(
    parenthesisRows,
    PARENTHESIS_PATTERN,
  ).filter((text) => /^[A-G]/.test(text) && isAllChords(tokenize(text)))
  const usesParentheses =
    bracketed.length === 0 &&
    parenthesized.length >= MIN_PARENTHESIZED_CHORD_COUNT &&
    parenthesized.length >
      rows.filter(({ tokens }) => isAllChords(tokens)).length

  const notation = detectNotation([
    ...rows.flatMap((row) => toRowSample(row, tokenize)),
    ...(usesParentheses ? toMarkedSamples(parenthesized, tokenize) : bracketed),
  ])
  const readInlineRow = createInlineReader(
    usesParentheses ? PARENTHESIS_PATTERN : BRACKET_PATTERN,
    tokenize,
    notation,
  )
  const hasInlineLyrics = (
    usesParentheses ? parenthesisRows : bracketRows
  ).some(({ row, label }) => {
    const inline = readInlineRow(label?.isCertain ? label.rest : row.text)
    return (
      inline !== null &&
      inline.chords.length > 0 &&
      !/^\s*key/i.test(row.text) &&
      hasSungWords(inline.lyric, tokenize)
    )
  })
  return {
    tokenize,
    notation,
    readInlineRow,
    hasInlineLyrics,
    hasMarkedChords: hasInlineLyrics || rows.some(({ row }) => row.isTagged),
  }
}

export function scanRows(rows: Row[]): {
  scannedRows: ScannedRow[]
  context: SheetContext
} {
  const tokenize = createTokenizer()
  const scannedRows = rows.map((row) => scanRow(row, tokenize))
  return {
    scannedRows,
    context: createContext(
      scannedRows.filter(({ row }) => !row.kind),
      tokenize,
    ),
  }
}
