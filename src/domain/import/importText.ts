import { decodeSongLink, findSongLink } from '../sharing/songLink'
import type { SheetDraft } from '../sheet/draft'
import { buildSheet, removeEmptySheets } from './buildSheet'
import { ImportError } from './importError'
import { assertWithinLimit } from './limits'
import {
  isExportedChordPro,
  readExportedSong,
  splitExportedSongs,
} from './text/readExportedChordPro'
import { readText } from './text/readText'
import type { ImportedSheet, ProgressListener } from './types'

/** About 50 ms of work on a phone. */
const SONGS_PER_STEP = 10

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

/** Splits `text` into songs, and returns for each the function that builds its sheet. */
function createSheetBuilders(text: string): (() => ImportedSheet)[] {
  const isExported = isExportedChordPro(text)
  assertWithinLimit(text.length, isExported ? 'exportLength' : 'textLength')
  if (isExported)
    return splitExportedSongs(text).map(
      (rows) => () => toImportedSheet(readExportedSong(rows)),
    )
  const link = findSongLink(text)
  return link
    ? [() => importSongLink(link)]
    : readText(text).map((source) => () => buildSheet(source))
}

/**
 * Reads plain text, ChordPro, OnSong, `[ch]` markup or a song link: one sheet per
 * song. A text without chords yields a sheet of lyrics. Throws only `ImportError`.
 */
export function importText(text: string): ImportedSheet[] {
  return removeEmptySheets(createSheetBuilders(text).map((build) => build()))
}

/** As `importText`, but waits for `onProgress` every few songs, so that a songbook does not freeze the screen. */
export async function importTextInSteps(
  text: string,
  onProgress?: ProgressListener,
): Promise<ImportedSheet[]> {
  const builders = createSheetBuilders(text)
  const sheets: ImportedSheet[] = []
  for (const build of builders) {
    sheets.push(build())
    if (sheets.length % SONGS_PER_STEP === 0)
      await onProgress?.(sheets.length / builders.length)
  }
  return removeEmptySheets(sheets)
}
