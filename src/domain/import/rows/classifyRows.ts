import {
  type ChordRow,
  hasChordCandidate,
  isOneRepeatedChord,
  readChordRow,
  type RowChord,
} from '../chords/chordRow'
import type { Notation } from '../chords/spelling'
import type { Row } from '../types'
import { type FieldRow, readFieldRow } from './fields'
import type { InlineRow } from './inlineChords'
import {
  isInstruction,
  isInstructionRow,
  isSungPhrase,
  type LeadingLabel,
  readSectionName,
} from './labels'
import {
  hasSungWords,
  type ScannedRow,
  scanRows,
  type SheetContext,
} from './scanRows'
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
      barCount: number
      remark: string
      canPair: boolean
    }

/** "# remark", "[remark]", "** remark **", "--- remark ---", a lone digit, or the "X" of a copied close button. */
const SET_OFF_NOTE_PATTERN =
  /^(?:#(?!\d)|[\dX]$|\[[^[\]]*\]$|<[^<> ]* [^<>]*>$|\*\* [^*]*\*\*$|[-=]{3,80}[^-=]{1,80}[-=]{3,80}$)/
const ADDRESS_PATTERN = /https?:\/\/|\w@[\w-]{1,40}\.\w/
/** Bar lines and beats without a chord, as in "| / / / |". */
const MARKS_PATTERN = /^[-+|/\\_.:*% ]+$/

function createComments(texts: string[]): ClassifiedRow[] {
  return texts.filter(Boolean).map((text) => ({ kind: 'comment', text }))
}

function createChords(
  row: Row,
  { chords, barCount, remark }: ChordRow,
  canPair: boolean,
): ClassifiedRow {
  return { kind: 'chords', row, chords, barCount, remark, canPair }
}

/** In "G  D    I have decided", the words after the chords are sung. */
function createChordsOrLyric(row: Row, chordRow: ChordRow): ClassifiedRow {
  const { chords, remark } = chordRow
  const isSung =
    /^[A-Z]\S* /.test(remark) &&
    row.text.trimEnd().endsWith(remark) &&
    isSungPhrase(remark)
  if (!isSung) return createChords(row, chordRow, true)
  return {
    kind: 'inline',
    text: remark,
    chords: chords.map(({ symbol }) => ({ symbol, index: 0 })),
  }
}

function readChords(
  text: string,
  { tokenize, notation }: SheetContext,
): ChordRow | null {
  return readChordRow(text, tokenize(text), notation)
}

/** Removes the bar lines between the chords that follow the last word. */
function trimBars(lyric: string): string {
  return lyric.includes('|') ? lyric.replace(/ \|[ |/]{0,80}$/, '') : lyric
}

function classifyInlineRow(
  row: Row,
  inline: InlineRow,
  context: SheetContext,
): ClassifiedRow[] {
  const comments = createComments(inline.annotations)
  const { lyric, chords, unbracketed } = inline
  if (hasSungWords(lyric, context.tokenize)) {
    return [...comments, { kind: 'inline', text: trimBars(lyric), chords }]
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
  const { tokenize, readInlineRow } = context
  if (
    label.rest.trim() === '' ||
    readChords(label.name, context) ||
    label.name[0] === '*'
  )
    return null
  const section: ClassifiedRow = { kind: 'section', text: label.name }
  const restRow = { ...row, text: label.rest }
  const inline = readInlineRow(label.rest)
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
    !isInstructionRow(label.rest.trim()) &&
    !isNote(label.rest.trim())
    ? [section, { kind: 'text', row: restRow }]
    : [section, ...createComments([label.rest.trim()])]
}

function isSungRatherThanPlayed(
  text: string,
  chordRow: ChordRow,
  isBelowChords: boolean,
  context: SheetContext,
): boolean {
  if (chordRow.isCertain) return false
  const { system } = context.notation
  const hasSyllables =
    system === 'solfege' ||
    chordRow.chordTokens.some((token) => !/^[A-H]m?$/.test(token.text))
  // As in "B-A-D".
  const isSpelledOut = chordRow.chords.length > 2 && !/\s/.test(text)
  // As in "A (ooh ooh)".
  const hasSungRemark =
    /^[AE]m? ?[([]/.test(text) && !isInstruction(chordRow.remark)
  const isRefrain = system === 'solfege' && isOneRepeatedChord(chordRow)
  return (
    context.hasMarkedChords ||
    isRefrain ||
    (isBelowChords && (hasSyllables || isSpelledOut || hasSungRemark))
  )
}

/** "Bridge" with a chord over it is sung; "Bridge:" and "BRIDGE" are labels. */
function isSungSectionName(
  { text }: Row,
  previous: ClassifiedRow | undefined,
): boolean {
  return (
    previous?.kind === 'chords' &&
    previous.canPair &&
    previous.chords.length === 1 &&
    previous.chords[0].index < text.trimEnd().length &&
    /^[A-Za-z][a-z]+\.?$/.test(text.trim())
  )
}

/** Text that is about the song, unless chords stand over it. */
function isNote(text: string): boolean {
  return SET_OFF_NOTE_PATTERN.test(text) || ADDRESS_PATTERN.test(text)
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

  const { notation, readInlineRow } = context
  const isBelowChords = previous?.kind === 'chords' && previous.canPair
  const inline = readInlineRow(row.text)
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
  const sectionName =
    inline || isSungSectionName(row, previous) ? null : readSectionName(text)
  if (
    sectionName &&
    (/^(?:verse|chorus) [A-C]$/i.test(text) ||
      !(label && readChords(label.rest, context)))
  ) {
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
    readChordRow(row.text, tokens, notation, row.isTagged)
  if (
    chordRow &&
    (row.isTagged ||
      !isSungRatherThanPlayed(text, chordRow, isBelowChords, context))
  ) {
    return [createChordsOrLyric(row, chordRow)]
  }
  // One word and a colon is a label in any language, unless chords stand over it.
  const isOneWordLabel = !isBelowChords && /^\S+(?: \d)?[:：]$/.test(text)
  if (
    label &&
    (text[0] === '[' || isOneWordLabel) &&
    label.rest.trim() === ''
  ) {
    return [{ kind: 'section', text: label.name }]
  }
  if (
    (!isBelowChords && isNote(text)) ||
    MARKS_PATTERN.test(text) ||
    isInstructionRow(text)
  )
    return [{ kind: 'comment', text }]
  return [{ kind: 'text', row }]
}

export interface Classification {
  rows: ClassifiedRow[]
  /** For each classified row, the index of the row that it came from. */
  sourceIndexes: number[]
  notation: Notation
}

/** Decides what each row is. A row with a label or an annotation yields several. */
export function classifyRows(rows: Row[]): Classification {
  const { scannedRows, context } = scanRows(rows)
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
