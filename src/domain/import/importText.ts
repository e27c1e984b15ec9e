import { decodeSongLink, findSongLink } from '../sharing/songLink'
import type { SheetDraft } from '../sheet/draft'
import { buildSheets } from './buildSheet'
import { ImportError } from './importError'
import { assertWithinLimit } from './limits'
import {
  isExportedChordPro,
  readExportedChordPro,
} from './text/readExportedChordPro'
import { readText } from './text/readText'
import type { ImportedSheet } from './types'

export function toImportedSheet(draft: SheetDraft): ImportedSheet {
  return { draft, statedKey: draft.key }
}

function importSongLink(link: string): ImportedSheet {
  const decoded = decodeSongLink(link)
  if (decoded.status === 'decoded') return toImportedSheet(decoded.draft)
  throw new ImportError(
    decoded.status === 'newerVersion' ? 'newerLink' : 'unreadableLink',
    `Song link is ${decoded.status}`,
  )
}

/**
 * Reads plain text, ChordPro, OnSong, `[ch]` markup or a song link: one sheet per
 * song. A text without chords yields a sheet of lyrics. Throws only `ImportError`.
 */
export function importText(text: string): ImportedSheet[] {
  const isExported = isExportedChordPro(text)
  assertWithinLimit(text.length, isExported ? 'exportLength' : 'textLength')
  if (isExported) return readExportedChordPro(text).map(toImportedSheet)
  const link = findSongLink(text)
  return link ? [importSongLink(link)] : buildSheets(readText(text))
}
