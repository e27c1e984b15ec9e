import type { SyncRecord, SyncRecordType } from '@/domain/sync/record'
import type { SqlConnection } from '@/services/sqlConnection'
import { purgeSongContent } from './songs'
import { selectRows } from './sql'
import { RECORD_TABLES, type Transaction } from './transaction'

/** A song comes after its children, so that another device lists it only once it is whole. */
export const RECORD_TYPES: SyncRecordType[] = [
  'folder',
  'entitlement',
  'line',
  'word',
  'placement',
  'song',
]

/** Where each column that is not part of `data` is found in a `SyncRecord`. */
const ENVELOPE_PATHS: Partial<Record<string, string>> = {
  id: '$.id',
  songId: '$.songId',
  updatedAt: '$.updatedAtMs',
  deleted: '$.deleted',
}

interface Column {
  name: string
  type: string
}

/** The SQL expression that reads `column` from `value`, a `SyncRecord` as JSON. */
function formatColumnValue(column: Column, columns: Column[]): string {
  if (column.name !== 'unknownFields') {
    const path = ENVELOPE_PATHS[column.name] ?? `$.data.${column.name}`
    return `CAST(value ->> '${path}' AS ${column.type})`
  }
  const knownPaths = columns.map(({ name }) => `'$.${name}'`).join(', ')
  return `nullif(json_remove(value -> '$.data', ${knownPaths}), '{}')`
}

/**
 * Overwrites whole rows, except those with a change in the outbox and those of
 * a deleted song. No field can make it fail and so block sync: an unknown one is
 * set aside, CAST converts any value, and REPLACE gives a missing one its default.
 */
async function replaceRows(
  connection: SqlConnection,
  type: SyncRecordType,
  records: SyncRecord[],
): Promise<void> {
  const table = RECORD_TABLES[type]
  const columns = await selectRows<Column>(
    connection,
    'SELECT name, type FROM pragma_table_info(?)',
    [table],
  )
  const names = columns.map(({ name }) => `"${name}"`)
  const values = columns.map((column) => formatColumnValue(column, columns))
  await connection.execute(
    `REPLACE INTO ${table} (${names.join(', ')})
     SELECT ${values.join(', ')} FROM json_each(?1)
     WHERE NOT EXISTS (SELECT 1 FROM outbox WHERE outbox.type = ?2 AND outbox.id = value ->> '$.id')
       AND NOT EXISTS (SELECT 1 FROM songs WHERE songs.id = value ->> '$.songId' AND deleted = 1)`,
    [JSON.stringify(records), type],
  )
}

/** Returns the records of each type that occurs. A type that this version does not know is left out. */
export function groupByType(
  records: SyncRecord[],
): [SyncRecordType, SyncRecord[]][] {
  return RECORD_TYPES.map((type): [SyncRecordType, SyncRecord[]] => [
    type,
    records.filter((record) => record.type === type),
  ]).filter(([, group]) => group.length > 0)
}

/** Stores records without announcing them or adding them to the outbox. */
export async function replaceRecords(
  transaction: Transaction,
  records: SyncRecord[],
): Promise<void> {
  for (const [type, group] of groupByType(records)) {
    await replaceRows(transaction, type, group)
  }
}

export async function applyPulledRecords(
  transaction: Transaction,
  records: SyncRecord[],
): Promise<void> {
  for (const { type, id, songId, deleted } of records) {
    // This also empties the song's outbox, so a tombstone beats unsent edits.
    if (type === 'song' && deleted) await purgeSongContent(transaction, id)
    transaction.markChanged(type, type === 'song' ? id : songId)
  }
  await replaceRecords(transaction, records)
}
