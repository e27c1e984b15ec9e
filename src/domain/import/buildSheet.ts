import { inferKey } from '../music/inferKey'
import { parseKey, transposeKey } from '../music/key'
import { toPitchClass } from '../music/pitch'
import type { DraftLine, SheetDraft } from '../sheet/draft'
import { MAX_TITLE_LENGTH } from '../sheet/model'
import { ImportError } from './importError'
import { assertSongSize, assertWithinLimit } from './limits'
import { buildLines } from './rows/buildLines'
import { classifyRows } from './rows/classifyRows'
import { readKey } from './rows/fields'
import { extractHeader, mergeMetadata } from './rows/header'
import type { ImportedSheet, SheetSource } from './types'

export function listSymbols(lines: DraftLine[]): string[] {
  return lines.flatMap((line) => line.chords.map(({ symbol }) => symbol))
}

export function hasChords({ lines }: SheetDraft): boolean {
  return lines.some((line) => line.chords.length > 0)
}

function getRelativeMajorTonic(keyName: string): number | undefined {
  const key = parseKey(keyName)
  return key ? toPitchClass(key.tonic + (key.isMinor ? 3 : 0)) : undefined
}

/**
 * The key of the written chords. Many sheets with a capo name the key that
 * sounds instead: "Key: Bb, Capo 3" above chords in G.
 */
function resolveWrittenKey(
  statedKey: string | null,
  capo: number,
  lines: DraftLine[],
): string | null {
  if (statedKey && capo === 0) return statedKey
  const inferredKey = inferKey(listSymbols(lines))
  if (!statedKey || !inferredKey) return statedKey ?? inferredKey
  const keyBelowCapo = transposeKey(statedKey, -capo)
  return getRelativeMajorTonic(keyBelowCapo) ===
    getRelativeMajorTonic(inferredKey)
    ? keyBelowCapo
    : statedKey
}

/** The one path from any reader's rows to a sheet. */
export function buildSheet(source: SheetSource): ImportedSheet {
  assertWithinLimit(source.rows.length, 'songLineCount')
  assertWithinLimit(
    source.rows.reduce((length, { text }) => length + text.length, 0),
    'songLength',
  )
  const { rows, notation } = classifyRows(source.rows)
  const { metadata, body } = extractHeader(rows, source.metadata)
  const {
    title = '',
    artist = '',
    key = '',
    capo = 0,
    tempo = null,
  } = mergeMetadata(metadata, source.fallbackMetadata ?? {})
  const lines = buildLines(body)
  assertSongSize(lines)
  const statedKey = readKey(key, notation)
  return {
    statedKey,
    draft: {
      title: title.slice(0, MAX_TITLE_LENGTH),
      artist: artist.slice(0, MAX_TITLE_LENGTH),
      key: resolveWrittenKey(statedKey, capo, lines),
      capo,
      tempo,
      lines,
    },
  }
}

/** Throws when no sheet has any content. */
export function removeEmptySheets(sheets: ImportedSheet[]): ImportedSheet[] {
  const filledSheets = sheets.filter(
    ({ draft }) => draft.lines.length > 0 || draft.title !== '',
  )
  if (filledSheets.length === 0)
    throw new ImportError('empty', 'Input has no text')
  return filledSheets
}

export function buildSheets(sources: SheetSource[]): ImportedSheet[] {
  return removeEmptySheets(sources.map(buildSheet))
}
