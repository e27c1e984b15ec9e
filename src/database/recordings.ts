import type { Recording } from '@/domain/sheet/model'
import type { SqlConnection } from '@/services/sqlConnection'
import { insertRows, selectRows } from './sql'
import type { Transaction } from './transaction'

export async function insertRecording(
  transaction: Transaction,
  recording: Recording,
): Promise<void> {
  await insertRows(transaction, 'recordings', [{ ...recording }])
  transaction.markChanged('song', recording.songId)
}

/** Null when the song has no recording, or when another device holds it. */
export async function loadRecording(
  connection: SqlConnection,
  songId: string,
): Promise<Recording | null> {
  const [recording] = await selectRows<Recording>(
    connection,
    'SELECT * FROM recordings WHERE songId = ?',
    [songId],
  )
  return recording ?? null
}

export function listRecordings(
  connection: SqlConnection,
): Promise<Recording[]> {
  return selectRows<Recording>(connection, 'SELECT * FROM recordings')
}

/** A row outlives its song until its file is removed, so the file is never mistaken for an orphan. */
export function listRecordingsOfDeletedSongs(
  connection: SqlConnection,
): Promise<Recording[]> {
  return selectRows<Recording>(
    connection,
    `SELECT recordings.* FROM recordings
     JOIN songs ON songs.id = recordings.songId WHERE songs.deleted = 1`,
  )
}

export async function deleteRecording(
  transaction: Transaction,
  recordingId: string,
): Promise<void> {
  await transaction.execute('DELETE FROM recordings WHERE id = ?', [
    recordingId,
  ])
}
