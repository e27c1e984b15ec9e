import { ENGLISH_NOTATION } from '../chords/notation'
import { assertWithinLimit } from '../limits'
import { readCapo, readFieldRow, readTempo } from '../rows/fields'
import { readSectionName } from '../rows/labels'
import type { Row, SheetMetadata, SheetSource } from '../types'
import { hasInlineTags, readTaggedRow } from './chordTags'
import {
  type Directive,
  hasDirective,
  isEmptyField,
  isLayoutDirective,
  readLabel,
  splitDirectives,
} from './directives'
import {
  hasMarkdownHeadings,
  isCodeFence,
  readHeading,
  splitFrontMatter,
} from './markdown'

interface SongState extends SheetSource {
  subtitle?: string
  /** The name of the open `start_of_` directive, such as `chorus`. */
  environment: string | null
  lastChorus: Row[]
  choruses: Map<string, Row[]>
  hasContent: boolean
}

const OTHER_LINE_BREAK_PATTERN = /\r{1,2}\n|[\r\f\v\u0085\u2028\u2029]/g
/** Terminal colour codes, control characters and zero-width spaces. */
const INVISIBLE_PATTERN =
  // eslint-disable-next-line no-control-regex -- removing control characters is the purpose
  /\u001b\[[\d;]{0,20}m|[\u0000-\u0008\u000e-\u001f\u007f\u200b\u2060\ufeff]/g
const MARKUP_PATTERN =
  /<\/?(?:[biu]|tt|big|small|su[bp]|span(?: [^<>]{0,200})?)>/g
const INLINE_CHORD_PATTERN = /\[[A-G](?:[#bm\d/][^\s[\]]{0,8})?\][^\s[]/
/** A backslash at the end of a line continues it on the next, indented one. */
const CONTINUATION_PATTERN = / \\\r?\n[ \t]+/g
const VERBATIM_ENVIRONMENTS = ['tab', 'abc', 'ly', 'svg']

export function removeInvisible(text: string): string {
  return text.replace(INVISIBLE_PATTERN, '')
}

export function splitLines(text: string): string[] {
  return text.replace(OTHER_LINE_BREAK_PATTERN, '\n').split('\n')
}

function createSongState(): SongState {
  return {
    rows: [],
    metadata: {},
    environment: null,
    lastChorus: [],
    choruses: new Map(),
    hasContent: false,
  }
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1)
}

function addRow(song: SongState, row: Row): void {
  song.rows.push(row)
  if (song.environment === 'chorus') song.lastChorus.push(row)
  if (!row.kind && row.text.trim() !== '') song.hasContent = true
}

function openEnvironment(song: SongState, directive: Directive): void {
  const environment = directive.name.slice('start_of_'.length)
  const isNamed =
    environment === 'chorus' ||
    environment === 'bridge' ||
    environment === 'intro' ||
    environment === 'outro'
  const label =
    readLabel(directive) || (isNamed ? capitalizeText(environment) : '')
  const isLabeledAbove =
    song.rows[song.rows.length - 1]?.kind === 'section' && !readLabel(directive)
  if (label && !isLabeledAbove) song.rows.push({ kind: 'section', text: label })
  song.environment = environment
  if (environment === 'chorus') {
    song.lastChorus = []
    song.choruses.set(label, song.lastChorus)
  }
}

function recallChorus(song: SongState, directive: Directive): void {
  const label = readLabel(directive)
  song.environment = null
  song.rows.push({ kind: 'section', text: label || 'Chorus' })
  for (const row of song.choruses.get(label) ?? song.lastChorus)
    song.rows.push(row)
}

export function readMetadata({ name, value }: Directive): SheetMetadata | null {
  if (name === 'title' || name === 'artist' || name === 'key')
    return { [name]: value }
  const capo = name === 'capo' ? readCapo(value) : undefined
  if (capo !== undefined) return { capo }
  const tempo = name === 'tempo' ? readTempo(value) : undefined
  return tempo === undefined ? null : { tempo }
}

function addComment(song: SongState, { name, value }: Directive): void {
  const isPlain = name === 'comment'
  if (
    isPlain &&
    readFieldRow(value, ENGLISH_NOTATION)?.metadata.capo !== undefined
  ) {
    song.rows.push({ text: value })
    return
  }
  const sectionName = name === 'comment_italic' ? null : readSectionName(value)
  const previous = song.rows[song.rows.length - 1]
  if (
    sectionName &&
    previous?.kind === 'section' &&
    previous.text === sectionName
  )
    return
  addRow(
    song,
    sectionName
      ? { kind: 'section', text: sectionName }
      : { kind: 'comment', text: value },
  )
}

function applyDirective(song: SongState, directive: Directive): void {
  const { name, value } = directive
  if (name.startsWith('start_of_')) return openEnvironment(song, directive)
  if (name === 'chorus') return recallChorus(song, directive)
  if (name.startsWith('end_of_')) {
    song.environment = null
    return
  }
  if (isLayoutDirective(directive) || isEmptyField(directive)) return
  if (name.startsWith('comment') || name === 'highlight') {
    addComment(song, directive)
    return
  }
  const metadata = readMetadata(directive)
  if (metadata && !(name in song.metadata)) {
    song.metadata = { ...song.metadata, ...metadata }
  } else if (name === 'subtitle' && song.subtitle === undefined) {
    song.subtitle = value
  } else {
    addRow(song, {
      kind: 'comment',
      text: value ? `${capitalizeText(name)}: ${value}` : `{${name}}`,
    })
  }
}

function addText(song: SongState, text: string, isSheetInline: boolean): void {
  if (VERBATIM_ENVIRONMENTS.includes(song.environment ?? '')) {
    addRow(song, { kind: 'tablature', text })
  } else if (song.environment === 'grid') {
    addRow(song, { text, isTagged: true })
  } else {
    addRow(song, readTaggedRow(text, isSheetInline))
  }
}

/** ChordPro files usually give the artist as the subtitle. */
function toSource({ rows, metadata, subtitle }: SongState): SheetSource {
  if (!subtitle) return { rows, metadata }
  const isField = readFieldRow(subtitle, ENGLISH_NOTATION) !== null
  if (isField) return { rows: [{ text: subtitle }, ...rows], metadata }
  return metadata.artist === undefined
    ? { rows, metadata: { ...metadata, artist: subtitle } }
    : { rows: [{ kind: 'comment', text: subtitle }, ...rows], metadata }
}

function removeMarkup(line: string): string {
  if (!line.includes('<') && !line.includes('\\')) return line
  return line
    .replace(MARKUP_PATTERN, '')
    .replace(/\\u([0-9a-f]{4})/gi, (_, hex: string) =>
      String.fromCharCode(parseInt(hex, 16)),
    )
}

/** Reads plain text, ChordPro, OnSong or `[ch]` markup as one source per song. */
export function readText(text: string): SheetSource[] {
  const hasDirectives = hasDirective(text)
  const isMarkdown = !hasDirectives && hasMarkdownHeadings(text)
  const isChordPro =
    hasDirectives ||
    (INLINE_CHORD_PATTERN.test(text) && !text.includes('[/ch]'))
  let recalledRowCount = 0
  const visibleText = removeInvisible(text)
  const joinedText = isChordPro
    ? visibleText.replace(CONTINUATION_PATTERN, ' ')
    : visibleText
  const { propertyRows, bodyLines } = splitFrontMatter(splitLines(joinedText))
  const isSheetInline = hasInlineTags(bodyLines)
  const splitParts = (line: string): (Directive | string)[] =>
    isChordPro ? splitDirectives(removeMarkup(line)) : [line]
  const songs = [{ ...createSongState(), rows: propertyRows }]
  for (const rawLine of bodyLines) {
    if (isCodeFence(rawLine)) continue
    const isHashLine =
      rawLine.startsWith('#') && songs[songs.length - 1].environment !== 'tab'
    if (isHashLine && isChordPro && !isMarkdown) continue
    const parts =
      isHashLine && isMarkdown ? readHeading(rawLine) : splitParts(rawLine)
    for (const part of parts) {
      let song = songs[songs.length - 1]
      if (typeof part === 'string') {
        addText(song, part, isSheetInline)
        continue
      }
      const isSecondTitle =
        part.name === 'title' && song.hasContent && 'title' in song.metadata
      if (part.name === 'new_song' || isSecondTitle) {
        song = createSongState()
        songs.push(song)
      }
      const rowCount = song.rows.length
      if (part.name !== 'new_song') applyDirective(song, part)
      recalledRowCount += song.rows.length - rowCount
      assertWithinLimit(recalledRowCount, 'recalledLineCount')
      assertWithinLimit(songs.length, 'songCount')
    }
  }
  return songs.map(toSource)
}
