import { getErrorCode, PUSH_LIMITS, type SyncApi } from '@/api/syncApi'
import type { Database } from '@/database/database'
import {
  acknowledgeRecords,
  listOutboxSongIds,
  listRecordNames,
  loadOutboxRecords,
  restartSync,
} from '@/database/syncOutbox'
import { applyPulledRecords } from '@/database/syncRecords'
import { loadSyncState, updateSyncState } from '@/database/syncState'
import { createBatchPacker } from '@/domain/sync/batches'
import type { SyncRecord } from '@/domain/sync/record'
import type { SyncRejections } from '@/domain/sync/status'

interface Rejection {
  record: SyncRecord
  isStorageFull: boolean
}

async function pushBatch(
  database: Database,
  api: SyncApi,
  records: SyncRecord[],
): Promise<Rejection[]> {
  // The packer leaves a record alone when it exceeds a whole request. Sending it would fail every sync.
  if (
    records.length === 1 &&
    JSON.stringify(records[0]).length > PUSH_LIMITS.maxLength
  ) {
    return [{ record: records[0], isStorageFull: false }]
  }
  const state = await database.read(loadSyncState)
  const { cursor, rejected } = await api.pushChanges(state.cursor, records)
  const rejectedIndexes = new Set(rejected.map(({ index }) => index))
  await database.write(async (transaction) => {
    await acknowledgeRecords(
      transaction,
      records.filter((_, index) => !rejectedIndexes.has(index)),
    )
    await updateSyncState(transaction, { cursor })
  }, 'sync')
  return rejected.map(({ index, reason }) => ({
    record: records[index],
    isStorageFull: reason === 'storage_full',
  }))
}

/** Offers each outbox entry once. A rejected one stays there for the next sync. */
async function pushOutbox(
  database: Database,
  api: SyncApi,
): Promise<Rejection[]> {
  const packer = createBatchPacker<SyncRecord>(PUSH_LIMITS)
  const rejections: Rejection[][] = []
  async function pushBatches(batches: SyncRecord[][]): Promise<void> {
    for (const batch of batches)
      rejections.push(await pushBatch(database, api, batch))
  }
  for (const songId of await database.read(listOutboxSongIds)) {
    const records = await database.read((connection) =>
      loadOutboxRecords(connection, songId),
    )
    await pushBatches(packer.addGroup(records))
  }
  await pushBatches(packer.finish())
  return rejections.flat()
}

async function pullAllPages(database: Database, api: SyncApi): Promise<void> {
  for (let hasMore = true; hasMore;) {
    const { cursor } = await database.read(loadSyncState)
    const page = await api.pullChanges(cursor)
    if (page.cursor === cursor) return
    await database.write(async (transaction) => {
      await applyPulledRecords(transaction, page.records)
      await updateSyncState(transaction, { cursor: page.cursor })
    }, 'sync')
    hasMore = page.hasMore
  }
}

async function pushAndPull(
  database: Database,
  api: SyncApi,
): Promise<SyncRejections | null> {
  const rejections = await pushOutbox(database, api)
  await pullAllPages(database, api)
  if (rejections.length === 0) return null
  const ids = [
    ...new Set(rejections.map(({ record }) => record.songId ?? record.id)),
  ]
  return {
    names: await database.read((connection) =>
      listRecordNames(connection, ids),
    ),
    isStorageFull: rejections.some(({ isStorageFull }) => isStorageFull),
  }
}

/**
 * Pushes the outbox, then pulls to the end. Each step commits with its cursor,
 * so the app may be killed at any point. Returns what the server rejected, if anything.
 */
export async function exchangeChanges(
  database: Database,
  api: SyncApi,
): Promise<SyncRejections | null> {
  try {
    return await pushAndPull(database, api)
  } catch (error) {
    if (getErrorCode(error) !== 'cursor_expired') throw error
    await database.write(restartSync, 'sync')
    return pushAndPull(database, api)
  }
}
