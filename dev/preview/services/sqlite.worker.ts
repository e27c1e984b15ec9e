import initializeSqlite from '@sqlite.org/sqlite-wasm'
import { expose } from 'comlink'
import type { SqlConnection } from '@/services/sqlConnection'
import { createWasmConnection } from '../../sqlite/wasmConnection'

// Browsers give synchronous file access to workers only.
async function openPersistentConnection(): Promise<SqlConnection> {
  const sqlite = await initializeSqlite()
  const pool = await sqlite.installOpfsSAHPoolVfs({})
  return createWasmConnection(new pool.OpfsSAHPoolDb('/earsheet.sqlite'))
}

const connectionReady = openPersistentConnection()

expose({
  execute: async (sql, parameters) =>
    (await connectionReady).execute(sql, parameters),
} satisfies SqlConnection)
