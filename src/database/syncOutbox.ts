import {
  isSongChild,
  purgeDeletedContent,
  type SyncRecord,
  type SyncRecordType,
} from '@/domain/sync/record'
import type { SqlConnection } from '@/services/sqlConnection'
import { selectRows } from './sql'
import { groupByType, RECORD_TYPES, replaceRecords } from './syncRecords'
import { updateSyncState } from './syncState'
import { RECORD_TABLES, type Transaction } from './transaction'

interface StoredRow extends Record<string, unknown> {
  id: string
  songId?: string
  updatedAt: number
  deleted: number
  unknownFields: string | null
}

/** Null stands for the folders and entitlements, and comes first. */
export async function listOutboxSongIds(
  connection: SqlConnection,
): Promise<(string | null)[]> {
  const rows = await selectRows<{ songId: string | null }>(
    connection,
    'SELECT DISTINCT songId FROM outbox ORDER BY songId',
  )
  return rows.map(({ songId }) => songId)
}

function convertRowToRecord(type: SyncRecordType, row: StoredRow): SyncRecord {
  const {
    id,
    songId = null,
    updatedAt,
    deleted,
    unknownFields,
    ...fields
  } = row
  return purgeDeletedContent({
    type,
    id,
    songId,
    updatedAtMs: updatedAt,
    deleted: deleted === 1,
    data: { ...(JSON.parse(unknownFields ?? '{}') as object), ...fields },
  })
}

export async function loadOutboxRecords(
  connection: SqlConnection,
  songId: string | null,
): Promise<SyncRecord[]> {
  const groups: SyncRecord[][] = []
  for (const type of RECORD_TYPES) {
    // CROSS JOIN and INDEXED BY keep the cost to the song's entries, however large the library.
    const rows = await selectRows<StoredRow>(
      connection,
      `SELECT record.* FROM outbox INDEXED BY outbox_by_song CROSS JOIN ${RECORD_TABLES[type]} AS record
       USING (${isSongChild(type) ? 'songId, id' : 'id'})
       WHERE outbox.songId IS ? AND outbox.type = ?`,
      [songId, type],
    )
    groups.push(rows.map((row) => convertRowToRecord(type, row)))
  }
  return groups.flat()
}

/**
 * Removes the outbox entries of records that the server took, and purges the
 * deleted ones. A record edited since it was read has a new stamp, and stays.
 */
export async function acknowledgeRecords(
  transaction: Transaction,
  records: SyncRecord[],
): Promise<void> {
  for (const [type, group] of groupByType(records)) {
    await transaction.execute(
      `DELETE FROM outbox WHERE type = ? AND id IN (
         SELECT record.id FROM json_each(?) CROSS JOIN ${RECORD_TABLES[type]} AS record
         WHERE record.id = value ->> 0 AND record.updatedAt = value ->> 1
           ${isSongChild(type) ? 'AND record.songId = value ->> 2' : ''}
       )`,
      [
        type,
        JSON.stringify(
          group.map(({ id, updatedAtMs, songId }) => [id, updatedAtMs, songId]),
        ),
      ],
    )
  }
  await replaceRecords(
    transaction,
    records.filter((record) => record.deleted),
  )
}

/** Queues every record, tombstones included, and returns the cursor to the start. */
export async function restartSync(transaction: Transaction): Promise<void> {
  for (const type of RECORD_TYPES) {
    const songIdColumn =
      type === 'song' ? 'id' : isSongChild(type) ? 'songId' : 'NULL'
    await transaction.execute(
      `INSERT OR IGNORE INTO outbox (type, id, songId) SELECT ?, id, ${songIdColumn} FROM ${RECORD_TABLES[type]}`,
      [type],
    )
  }
  await updateSyncState(transaction, { cursor: null })
}

/** Counts songs and folders, which is how a user thinks of changes. */
export async function countWaitingChanges(
  connection: SqlConnection,
): Promise<number> {
  const [{ changeCount }] = await selectRows<{ changeCount: number }>(
    connection,
    `SELECT (SELECT count(DISTINCT songId) FROM outbox)
       + (SELECT count(*) FROM outbox WHERE type = 'folder') AS changeCount`,
  )
  return changeCount
}

/** Returns the titles of the songs and the names of the folders among `ids`. */
export async function listRecordNames(
  connection: SqlConnection,
  ids: string[],
): Promise<string[]> {
  const rows = await selectRows<{ name: string }>(
    connection,
    `SELECT name FROM (
       SELECT id, title AS name, deleted FROM songs UNION ALL SELECT id, name, deleted FROM folders
     ) WHERE deleted = 0 AND id IN (SELECT value FROM json_each(?)) ORDER BY name`,
    [JSON.stringify(ids)],
  )
  return rows.map(({ name }) => name)
}
