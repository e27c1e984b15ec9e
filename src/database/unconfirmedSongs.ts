import type { Song } from '@/domain/sheet/model'
import type { SqlConnection } from '@/services/sqlConnection'
import { parseSongRow } from './songRows'
import { insertRows } from './sql'
import type { Transaction } from './transaction'

// A song is unconfirmed from its automatic save until the user keeps or discards it.

export async function markUnconfirmed(
  transaction: Transaction,
  recordingId: string,
): Promise<void> {
  await insertRows(transaction, 'unconfirmed_recordings', [{ recordingId }])
}

/** Resolves with whether the song was unconfirmed, so that it is counted once. */
export async function markConfirmed(
  transaction: Transaction,
  song: Song,
): Promise<boolean> {
  const rows = await transaction.execute(
    'DELETE FROM unconfirmed_recordings WHERE recordingId = ? RETURNING recordingId',
    [song.recordingId],
  )
  transaction.markChanged('song', song.id)
  return rows.length > 0
}

export async function listUnconfirmedSongs(
  connection: SqlConnection,
): Promise<Song[]> {
  const rows = await connection.execute(
    `SELECT songs.* FROM unconfirmed_recordings
     JOIN recordings ON recordings.id = unconfirmed_recordings.recordingId
     JOIN songs ON songs.id = recordings.songId
     WHERE songs.deleted = 0 ORDER BY songs.createdAt`,
  )
  return rows.map(parseSongRow)
}
