import type { SqlConnection, SqlRow } from '@/services/sqlConnection'
import { insertRows } from './sql'

/** The table of each type of record that syncs. */
export const RECORD_TABLES = {
  song: 'songs',
  line: 'lines',
  word: 'words',
  placement: 'placements',
  folder: 'folders',
  entitlement: 'entitlements',
} as const
export type RecordType = keyof typeof RECORD_TABLES

/** Lines, words and placements are identified by their song as well. */
export type RecordKey = { id: string; songId?: string }

/** `automatic` is a write that no user asked for, such as late lyrics. */
export type WriteOrigin = 'user' | 'automatic' | 'sync'

export interface DatabaseChange {
  origin: WriteOrigin
  recordTypes: Set<RecordType>
  songIds: Set<string>
}

export interface Transaction extends SqlConnection {
  /**
   * Inserts records, or updates the given columns of existing ones, stamps them
   * and adds them to the outbox. All rows have the same columns.
   */
  saveRecords: (type: RecordType, rows: (RecordKey & SqlRow)[]) => Promise<void>
  /** Marks records as deleted, stamps them and adds them to the outbox. */
  deleteRecords: (type: RecordType, keys: RecordKey[]) => Promise<void>
  /** Announces a write made with `execute`, so that screens and search follow it. */
  markChanged: (type: RecordType, songId: string | null) => void
}

/** More than an automatic write's 1 ms, so that an edit wins on a device whose clock is behind. */
const MIN_USER_STAMP_STEP_MS = 10

/** Returns a transaction's interface, which collects what it writes in `change`. */
export function createTransaction(
  connection: SqlConnection,
  change: DatabaseChange,
  nowMs: number,
): Transaction {
  // An automatic write barely advances the stamp, so that a user's edit of the
  // same record on another device wins over it.
  const nextStamp =
    change.origin === 'automatic'
      ? 'updatedAt + 1'
      : `max(excluded.updatedAt, updatedAt + ${MIN_USER_STAMP_STEP_MS})`

  function markChanged(type: RecordType, songId: string | null): void {
    change.recordTypes.add(type)
    if (songId) change.songIds.add(songId)
  }

  async function writeRecords(
    type: RecordType,
    rows: (RecordKey & SqlRow)[],
  ): Promise<void> {
    if (rows.length === 0) return
    const assignments = Object.keys(rows[0])
      .filter((column) => column !== 'id' && column !== 'songId')
      .map((column) => `"${column}" = excluded."${column}"`)
    await insertRows(
      connection,
      RECORD_TABLES[type],
      rows.map((row) => ({ ...row, updatedAt: nowMs })),
      `ON CONFLICT DO UPDATE SET ${assignments.join(', ')}, updatedAt = ${nextStamp}`,
    )
    const outboxRows = rows.map(({ id, songId }) => ({
      type,
      id,
      songId: type === 'song' ? id : (songId ?? null),
    }))
    await insertRows(connection, 'outbox', outboxRows, 'ON CONFLICT DO NOTHING')
    outboxRows.forEach(({ songId }) => markChanged(type, songId))
  }

  return {
    execute: connection.execute,
    saveRecords: (type, rows) =>
      writeRecords(
        type,
        rows.map((row) => ({ ...row, deleted: 0 })),
      ),
    deleteRecords: (type, keys) =>
      writeRecords(
        type,
        keys.map((key) => ({ ...key, deleted: 1 })),
      ),
    markChanged,
  }
}
