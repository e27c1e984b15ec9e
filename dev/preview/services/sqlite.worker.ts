import initializeSqlite from '@sqlite.org/sqlite-wasm'
import { expose } from 'comlink'
import type { SqlConnection } from '@/services/sqlConnection'
import { createWasmConnection } from '../../sqlite/wasmConnection'

// Browsers give synchronous file access to workers only.
async function openPersistentConnection(): Promise<SqlConnection> {
  const sqlite = await initializeSqlite()
  const pool = await sqlite.installOpfsSAHPoolVfs({})
  const database = new pool.OpfsSAHPoolDb('/earsheet.sqlite')
  // A browser's flush is slow, and the journal already covers a closed tab.
  database.exec('PRAGMA synchronous = OFF')
  return createWasmConnection(database)
}

const connectionReady = openPersistentConnection()

expose({
  execute: async (sql, parameters) =>
    (await connectionReady).execute(sql, parameters),
} satisfies SqlConnection)
