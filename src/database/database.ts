import { createOperationQueue } from '@/services/operationQueue'
import type { SqlConnection } from '@/services/sqlConnection'
import { migrateDatabase } from './migrate'
import { MIGRATIONS } from './migrations'
import { refreshSearchIndex } from './searchIndex'
import { runInTransaction } from './sql'
import {
  createTransaction,
  type DatabaseChange,
  type Transaction,
  type WriteOrigin,
} from './transaction'

/**
 * Reads and writes run one at a time, so a read never sees half a write. Inside
 * an operation use its argument: a nested `read` or `write` would wait forever.
 */
export interface Database {
  read: <Result>(
    operation: (connection: SqlConnection) => Promise<Result>,
  ) => Promise<Result>
  /** The one way to write: records, outbox and search index commit together. */
  write: <Result>(
    operation: (transaction: Transaction) => Promise<Result>,
    origin?: WriteOrigin,
  ) => Promise<Result>
  /** Calls `listener` after each commit that changed a record. Returns the function that unsubscribes. */
  subscribe: (listener: (change: DatabaseChange) => void) => () => void
}

export async function openDatabase(
  connection: SqlConnection,
  getNowMs: () => number = () => Date.now(),
): Promise<Database> {
  await connection.execute('PRAGMA foreign_keys = ON')
  await migrateDatabase(connection, MIGRATIONS)

  const listeners = new Set<(change: DatabaseChange) => void>()
  const enqueueOperation = createOperationQueue()

  return {
    read: (operation) => enqueueOperation(() => operation(connection)),

    async write(operation, origin = 'user') {
      const change: DatabaseChange = {
        origin,
        recordTypes: new Set(),
        songIds: new Set(),
      }
      const result = await enqueueOperation(() =>
        runInTransaction(connection, async () => {
          const transaction = createTransaction(connection, change, getNowMs())
          const operationResult = await operation(transaction)
          for (const songId of change.songIds) {
            await refreshSearchIndex(connection, songId)
          }
          return operationResult
        }),
      )
      if (change.recordTypes.size > 0) {
        listeners.forEach((listener) => listener(change))
      }
      return result
    },

    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}
