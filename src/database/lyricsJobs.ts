import type { Transcript } from '@/domain/lyrics/recognizer'
import type { Recording } from '@/domain/sheet/model'
import type { SqlConnection } from '@/services/sqlConnection'
import { insertRows, selectRows } from './sql'
import type { Transaction } from './transaction'

/** The progress of one recording's lyrics. It is deleted when they are applied. */
export interface LyricsJob {
  barTimesSec: number[]
  /** How often in a row the app ended while the on-device model was running. */
  crashCount: number
  /** The results of chunks 0, 1, 2... so far. */
  transcripts: Transcript[]
}

/** The recordings on this device whose songs wait for lyrics, newest first. */
export function listPendingRecordings(
  connection: SqlConnection,
): Promise<Recording[]> {
  return selectRows<Recording>(
    connection,
    `SELECT recordings.* FROM recordings JOIN songs ON songs.id = recordings.songId
     WHERE songs.deleted = 0 AND songs.lyricsStatus = 'pending' ORDER BY songs.createdAt DESC`,
  )
}

export async function loadLyricsJob(
  connection: SqlConnection,
  recordingId: string,
): Promise<LyricsJob | null> {
  const [job] = await selectRows<{ barTimesJson: string; crashCount: number }>(
    connection,
    'SELECT barTimesJson, crashCount FROM lyrics_jobs WHERE recordingId = ?',
    [recordingId],
  )
  if (!job) return null
  const chunks = await selectRows<{ transcriptJson: string }>(
    connection,
    'SELECT transcriptJson FROM lyrics_chunks WHERE recordingId = ? ORDER BY chunkIndex',
    [recordingId],
  )
  return {
    barTimesSec: JSON.parse(job.barTimesJson) as number[],
    crashCount: job.crashCount,
    transcripts: chunks.map(
      ({ transcriptJson }) => JSON.parse(transcriptJson) as Transcript,
    ),
  }
}

/** Creates the job, or updates the one that began during capture. */
export async function saveBarTimes(
  transaction: Transaction,
  recordingId: string,
  barTimesSec: number[],
): Promise<void> {
  await insertRows(
    transaction,
    'lyrics_jobs',
    [{ recordingId, barTimesJson: JSON.stringify(barTimesSec) }],
    'ON CONFLICT DO UPDATE SET barTimesJson = excluded.barTimesJson',
  )
}

/** Creates the job when it is absent. */
export async function saveCrashCount(
  transaction: Transaction,
  recordingId: string,
  crashCount: number,
): Promise<void> {
  await insertRows(
    transaction,
    'lyrics_jobs',
    [{ recordingId, crashCount }],
    'ON CONFLICT DO UPDATE SET crashCount = excluded.crashCount',
  )
}

/** Creates the job when it is absent. */
export async function insertTranscript(
  transaction: Transaction,
  recordingId: string,
  chunkIndex: number,
  transcript: Transcript,
): Promise<void> {
  await insertRows(
    transaction,
    'lyrics_jobs',
    [{ recordingId }],
    'ON CONFLICT DO NOTHING',
  )
  await insertRows(
    transaction,
    'lyrics_chunks',
    [{ recordingId, chunkIndex, transcriptJson: JSON.stringify(transcript) }],
    'ON CONFLICT DO NOTHING',
  )
}

export async function deleteLyricsJob(
  transaction: Transaction,
  recordingId: string,
): Promise<void> {
  await transaction.execute('DELETE FROM lyrics_jobs WHERE recordingId = ?', [
    recordingId,
  ])
}

/** The jobs of recordings that were discarded or deleted, or are not saved yet. */
export async function listJobsWithoutSong(
  connection: SqlConnection,
): Promise<string[]> {
  const rows = await selectRows<{ recordingId: string }>(
    connection,
    `SELECT recordingId FROM lyrics_jobs WHERE recordingId NOT IN (
       SELECT recordings.id FROM recordings JOIN songs ON songs.id = recordings.songId WHERE songs.deleted = 0
     )`,
  )
  return rows.map(({ recordingId }) => recordingId)
}
