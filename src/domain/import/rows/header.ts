import { TITLE_SIZE_RATIO } from '../layout/fragment'
import { MAX_LABEL_LENGTH } from '../limits'
import type { SheetMetadata } from '../types'
import type { ClassifiedRow } from './classifyRows'
import {
  findNoteRows,
  getFontSize,
  getLyricFontSize,
  getText,
  holdsChords,
  isSmallPrint,
  UNLISTED_FIELD_PATTERN,
} from './notes'
import { isArrangement, isExplanation } from './remarks'

const MINOR_WORD_PATTERN =
  /^(?:a|an|and|at|by|d[aeo]s?|for|from|in|la|of|on|or|the|to|with|chords|tabs?)$/
const MAX_SHORT_TITLE_WORD_COUNT = 6
/** An artist's name has no date, as an arranger's initials do. */
const DATE_PATTERN = /\d\/\d\d/
const BYLINE_PATTERN = /^(?:by|de|von|par) (?=[^a-z])(.+)$/i
/** What follows "by" in "Stand by Me", "Stay by My Side" or "London by Night". */
const NON_ARTIST_PATTERN = /^(?:(?:Me|You)\b.*|(?:My|Your) \S+|Day|Night)$/

function isTitleCase(text: string): boolean {
  return text
    .split(' ')
    .every(
      (word) =>
        word[0] === word[0].toUpperCase() || MINOR_WORD_PATTERN.test(word),
    )
}

function isTitleLike(text: string): boolean {
  if (text.length > MAX_LABEL_LENGTH || text.endsWith(',')) return false
  return (
    isTitleCase(text) || text.split(' ').length <= MAX_SHORT_TITLE_WORD_COUNT
  )
}

export function cleanTitle(text: string): string {
  return text
    .replace(/^[#*=_ ]{1,8}|[*=_ ]{1,8}$/g, '')
    .replace(
      / (?:[-–—] )?\(?(?:(?:guitar|ukulele|piano) )?(?:(?:lyrics (?:and |& )?)?chords|lyrics|tabs?|cifra|acordes|accordi|akkorde|аккорды)(?: (?:and|&) lyrics)?\)?(?: \(ver \d+\))?$/i,
      '',
    )
    .replace(/^["“]([^"“”]+)["”]$/, '$1')
}

export function cleanArtist(text: string): string {
  return text.replace(/^by:? /i, '').replace(/^\(([^()]+)\)$/, '$1')
}

function matchByline(text: string): RegExpExecArray | null {
  const match = /^(.+) by ([^a-z].*)$/.exec(
    text.replace(/ (?:as )?(?:performed|recorded|sung) by /, ' by '),
  )
  if (!match) return null
  const [, title, artist] = match
  // As in "Step by Step".
  const isWordRepeated = title.split(' ').pop() === artist.split(' ')[0]
  return isWordRepeated || NON_ARTIST_PATTERN.test(artist) ? null : match
}

/** Splits "Title by Artist" or "Title - Artist", but not "Stand by Me". */
export function splitTitle(text: string): SheetMetadata {
  const match =
    /^(["“].+["”]) by (.+)$/.exec(text) ??
    matchByline(text) ??
    /^(.+?) [-–—] (.+)$/.exec(cleanTitle(text))
  return match
    ? { title: cleanTitle(match[1]), artist: cleanTitle(match[2]) }
    : { title: cleanTitle(text) }
}

export function mergeMetadata(
  preferred: SheetMetadata,
  fallback: SheetMetadata,
): SheetMetadata {
  return {
    title: preferred.title ?? fallback.title,
    artist: preferred.artist ?? fallback.artist,
    key: preferred.key ?? fallback.key,
    capo: preferred.capo ?? fallback.capo,
    tempo: preferred.tempo ?? fallback.tempo,
  }
}

/** Unlike "Start note: G" or a sentence about the song. Below "Title - Artist", only a plain name can. */
function canBeArtist(text: string, title = ''): boolean {
  if (splitTitle(title).artist && (text[0] === '(' || !isTitleCase(text)))
    return BYLINE_PATTERN.test(text)
  return (
    !UNLISTED_FIELD_PATTERN.test(text) &&
    !DATE_PATTERN.test(text) &&
    !text.endsWith(':') &&
    (isTitleLike(text) || BYLINE_PATTERN.test(text))
  )
}

/** Whether `rows` are a blank row and then a name on its own, as an artist below a title is. */
function isLoneName([blank, name, next]: ClassifiedRow[]): boolean {
  if (blank?.kind !== 'blank' || name?.kind !== 'text' || next?.kind === 'text')
    return false
  const text = getText(name)
  return (
    next?.kind === 'fields' || isTitleCase(text) || BYLINE_PATTERN.test(text)
  )
}

/** The rows at the top that name the song: the title, the artist, and at most one more. */
function findNameRows(
  rows: ClassifiedRow[],
  lyricFontSize: number,
): ClassifiedRow[] {
  const start = rows.findIndex(
    (row) =>
      !['blank', 'comment', 'fields'].includes(row.kind) &&
      !isSmallPrint(row, lyricFontSize),
  )
  const end = rows.findIndex(
    (row, index) =>
      index > start && (row.kind !== 'text' || isExplanation(getText(row))),
  )
  if (rows[start]?.kind !== 'text' || end < 0) return []
  const block = rows.slice(start, end)
  const texts = block.map(getText)
  if (texts[0].length > MAX_LABEL_LENGTH) return []
  if (!isTitleCase(texts[0]) && isExplanation(cleanTitle(texts[0]))) return []

  const hasChords = rows.some(holdsChords)
  const followsFields = rows
    .slice(0, start)
    .some(({ kind }) => kind === 'fields')
  const touchesChords = holdsChords(rows[end])
  if (
    block.length === 1 &&
    hasChords &&
    !followsFields &&
    isLoneName(rows.slice(end, end + 3))
  ) {
    return [block[0], rows[end + 1]]
  }
  const precedesFields =
    rows[end].kind === 'fields' ||
    (rows[end].kind === 'blank' &&
      rows[end + 1]?.kind === 'fields' &&
      block.length <= 3 &&
      isTitleLike(texts[0]))
  if (precedesFields && !followsFields) return block.slice(0, 3)
  if (getFontSize(block[0]) > TITLE_SIZE_RATIO * lyricFontSize)
    return block.slice(0, block.length > 3 ? 1 : 3)
  // Here the rows could as well be the first lyrics, so they must look like names.
  if (touchesChords || followsFields || block.length > 2) {
    return block.length <= 3 &&
      texts.every(isTitleCase) &&
      /\S{3}/.test(texts[0]) &&
      !(followsFields && UNLISTED_FIELD_PATTERN.test(texts[0]))
      ? block
      : []
  }
  return block.length === 1 || (hasChords && texts.every(isTitleLike))
    ? block
    : []
}

function findTitleField(rows: ClassifiedRow[]): string | undefined {
  for (const row of rows)
    if (row.kind === 'fields' && row.fields.metadata.title)
      return row.fields.metadata.title
  return undefined
}

/** The first text, when it only repeats `title`. A lyric would run on into the next row. */
function findRepeatedTitle(
  rows: ClassifiedRow[],
  title: string,
): ClassifiedRow | undefined {
  const index = rows.findIndex(
    (row) => row.kind === 'text' || row.kind === 'section' || holdsChords(row),
  )
  const isAlone = ['blank', 'fields', 'section'].includes(rows[index + 1]?.kind)
  const isTitle =
    splitTitle(getText(rows[index])).title?.toLowerCase() ===
    title.toLowerCase()
  return rows[index]?.kind === 'text' && isAlone && isTitle
    ? rows[index]
    : undefined
}

/** "Solo over verse:" heads what follows it. */
function createNote(text: string): ClassifiedRow {
  return text.endsWith(':') && isArrangement(text)
    ? { kind: 'section', text: text.slice(0, -1) }
    : { kind: 'comment', text }
}

/**
 * Takes the title, artist, key, capo and tempo out of the rows. The first value
 * of each wins; a later one, such as a key change, stays as a comment.
 */
export function extractHeader(
  rows: ClassifiedRow[],
  statedMetadata: SheetMetadata,
): { metadata: SheetMetadata; body: ClassifiedRow[] } {
  const statedTitle = statedMetadata.title ?? findTitleField(rows)
  const hasTitle = statedTitle !== undefined
  const repeatedTitle = hasTitle && findRepeatedTitle(rows, statedTitle)
  const lyricFontSize = getLyricFontSize(rows)
  const nameRows = hasTitle ? [] : findNameRows(rows, lyricFontSize)
  const names = nameRows
    .slice(0, 2)
    .map(getText)
    .filter((text, index, [title]) => index === 0 || canBeArtist(text, title))
  const nameRowCount = names.length
  const noteRows = findNoteRows(rows, lyricFontSize)
  let metadata = statedMetadata
  let isInHeader = true

  const body = rows.flatMap((row): ClassifiedRow[] => {
    if (row === repeatedTitle) return []
    const nameIndex = nameRows.indexOf(row)
    if (nameIndex >= 0)
      return nameIndex < nameRowCount
        ? []
        : [{ kind: 'comment', text: getText(row) }]
    if (holdsChords(row)) isInHeader = false
    if (noteRows.has(row)) return [createNote(getText(row))]
    if (row.kind !== 'fields') return [row]
    const { metadata: fields, notes, otherParts } = row.fields
    const isRestated = (Object.keys(fields) as (keyof SheetMetadata)[]).some(
      (name) => metadata[name] !== undefined && metadata[name] !== fields[name],
    )
    metadata = mergeMetadata(metadata, fields)
    const hasOnlyNotes = Object.keys(fields).length === 0
    if (isRestated || hasOnlyNotes) return [{ kind: 'comment', text: row.text }]
    const takesName =
      isInHeader &&
      !hasTitle &&
      names.length < 2 &&
      otherParts.length > 0 &&
      // A name opens the row; later parts belong to the field before them.
      row.text.indexOf(otherParts[0]) <= 1 &&
      canBeArtist(otherParts[0], names[0])
    if (takesName) names.push(otherParts[0])
    return [...otherParts.slice(takesName ? 1 : 0), ...notes].map((text) => ({
      kind: 'comment',
      text,
    }))
  })

  const [title, artist] = names
  if (title === undefined) return { metadata, body }
  const named =
    artist === undefined && metadata.artist === undefined
      ? splitTitle(title)
      : { title: cleanTitle(title), artist: artist && cleanArtist(artist) }
  const isArtistReplaced = artist !== undefined && metadata.artist !== undefined
  return {
    metadata: mergeMetadata(metadata, named),
    body: isArtistReplaced
      ? [{ kind: 'comment', text: artist }, ...body]
      : body,
  }
}
