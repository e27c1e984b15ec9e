import { MAX_LABEL_LENGTH } from '../limits'
import type { SheetMetadata } from '../types'
import type { ClassifiedRow } from './classifyRows'

const MINOR_WORD_PATTERN =
  /^(?:a|an|and|at|by|d[aeo]s?|for|from|in|la|of|on|or|the|to|with|chords|tabs?)$/
const MAX_SHORT_TITLE_WORD_COUNT = 6
const BYLINE_PATTERN = /^(?:by|de|von|par) (?=[^a-z])(.+)$/i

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
      / \(?(?:(?:guitar|ukulele|piano) )?(?:chords|tabs?)(?: (?:and|&) lyrics)?\)?(?: \(ver \d+\))?$/i,
      '',
    )
    .replace(/^["“]([^"“”]+)["”]$/, '$1')
}

export function cleanArtist(text: string): string {
  return text.replace(/^by:? /i, '').replace(/^\(([^()]+)\)$/, '$1')
}

/** Splits "Title by Artist" or "Title - Artist", but not "Stand by Me". */
export function splitTitle(text: string): SheetMetadata {
  const match =
    /^(.+) by (?!(?:Me|You|My|Your|One|Day|Side|Night|Step)\b)([^a-z].*)$/.exec(
      text,
    ) ?? /^(.+?) [-–—] (.+)$/.exec(text)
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

function getText(row: ClassifiedRow): string {
  return row.kind === 'text' ? row.row.text.trim().replace(/\s+/g, ' ') : ''
}

/** The rows at the top that name the song: the title, then the artist. */
function findNameRows(
  rows: ClassifiedRow[],
  hasChords: boolean,
): ClassifiedRow[] {
  const start = rows.findIndex(
    ({ kind }) => kind !== 'blank' && kind !== 'comment' && kind !== 'fields',
  )
  if (rows[start]?.kind !== 'text') return []
  const end = rows.findIndex(
    (row, index) => index > start && row.kind !== 'text',
  )
  if (end < 0) return []
  const block = rows.slice(start, end)
  const texts = block.map(getText)
  if (texts[0].length > MAX_LABEL_LENGTH) return []
  const followsFields = rows
    .slice(0, start)
    .some(({ kind }) => kind === 'fields')
  const nextKind = rows[end].kind
  if (nextKind === 'fields' && !followsFields) return block.slice(0, 3)

  const touchesSong = nextKind === 'chords' || nextKind === 'inline'
  const [first] = block
  const isLargeType =
    first.kind === 'text' &&
    (first.row.geometry?.fontSize ?? 0) >
      1.2 *
        (rows.reduce(
          (size, row) =>
            row.kind === 'text' ? (row.row.geometry?.fontSize ?? 0) : size,
          0,
        ) || Infinity)
  if (isLargeType)
    return block.slice(0, touchesSong && block.length > 2 ? 2 : 3)
  if (touchesSong || followsFields || block.length > 2) {
    return block.length <= 3 && texts.every(isTitleCase) && texts[0].length > 1
      ? block
      : []
  }
  if (block.length === 2)
    return hasChords && texts.every(isTitleLike) ? block : []

  // An artist may stand alone in the paragraph after the title.
  const next = rows[end + 1]
  const isArtistNext =
    nextKind === 'blank' &&
    next?.kind === 'text' &&
    rows[end + 2]?.kind !== 'text' &&
    hasChords &&
    (isTitleCase(getText(next)) || BYLINE_PATTERN.test(getText(next)))
  return isArtistNext ? [first, next] : block
}

/**
 * Takes the title, artist, key, capo and tempo out of the rows. The first value
 * of each wins; a later one, such as a key change, stays as a comment.
 */
export function extractHeader(
  rows: ClassifiedRow[],
  statedMetadata: SheetMetadata,
): { metadata: SheetMetadata; body: ClassifiedRow[] } {
  const hasChords = rows.some(
    ({ kind }) => kind === 'chords' || kind === 'inline',
  )
  const hasTitle =
    statedMetadata.title !== undefined ||
    rows.some((row) => row.kind === 'fields' && row.fields.metadata.title)
  const nameRows = hasTitle ? [] : findNameRows(rows, hasChords)
  const names = nameRows.slice(0, 2).map(getText)
  let metadata = statedMetadata
  let isInHeader = true

  const body = rows.flatMap((row): ClassifiedRow[] => {
    const nameIndex = nameRows.indexOf(row)
    if (nameIndex >= 0)
      return nameIndex < 2 ? [] : [{ kind: 'comment', text: getText(row) }]
    if (row.kind === 'chords' || row.kind === 'inline') isInHeader = false
    if (row.kind !== 'fields') return [row]
    const { metadata: fields, notes, otherParts } = row.fields
    const isRestated = (Object.keys(fields) as (keyof SheetMetadata)[]).some(
      (name) => metadata[name] !== undefined && metadata[name] !== fields[name],
    )
    metadata = mergeMetadata(metadata, fields)
    const hasOnlyNotes = Object.keys(fields).length === 0
    if (isRestated || hasOnlyNotes) return [{ kind: 'comment', text: row.text }]
    const takesName =
      isInHeader && !hasTitle && names.length < 2 && otherParts.length > 0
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
