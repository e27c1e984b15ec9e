import { createDisplayedDraft } from '@/domain/sharing/displayedDraft'
import { getSheetFingerprint } from '@/domain/sharing/fingerprint'
import type { SheetDraft } from '@/domain/sheet/draft'
import type { SqlConnection } from '@/services/sqlConnection'
import { loadLines } from './lines'
import { parseSongRow } from './songRows'

/**
 * A saved song with the same fingerprint, either as it is displayed now or as
 * it was before the user changed its transposition or capo.
 */
export async function findIdenticalSongId(
  connection: SqlConnection,
  draft: SheetDraft,
): Promise<string | null> {
  const rows = await connection.execute(
    'SELECT * FROM songs WHERE deleted = 0 AND title = ? AND artist = ?',
    [draft.title, draft.artist],
  )
  if (rows.length === 0) return null
  const fingerprint = getSheetFingerprint(draft)
  for (const song of rows.map(parseSongRow)) {
    const lines = await loadLines(connection, song.id)
    const isIdentical = [
      song,
      { ...song, transpose: 0, capo: draft.capo },
    ].some(
      (variant) =>
        getSheetFingerprint(createDisplayedDraft({ song: variant, lines })) ===
        fingerprint,
    )
    if (isIdentical) return song.id
  }
  return null
}
