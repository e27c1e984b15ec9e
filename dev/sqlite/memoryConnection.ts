import type initializeSqlite from '@sqlite.org/sqlite-wasm'
import type { SqlConnection } from '@/services/sqlConnection'
import { createWasmConnection } from './wasmConnection'

// Node's own loader, because Jest's cannot load an ES module that reads a .wasm file.
const requireNatively = process
  .getBuiltinModule('module')
  .createRequire(__filename)
const sqliteModule = requireNatively('@sqlite.org/sqlite-wasm') as {
  default: typeof initializeSqlite
}
const sqliteReady = sqliteModule.default()

/** An empty SQLite database in Node, for tests, simulations and benchmarks. */
export async function openMemoryConnection(): Promise<SqlConnection> {
  const sqlite = await sqliteReady
  return createWasmConnection(new sqlite.oo1.DB(':memory:'))
}
