import type { Database } from '@sqlite.org/sqlite-wasm'
import type { SqlConnection, SqlRow } from '@/services/sqlConnection'

export function createWasmConnection(database: Database): SqlConnection {
  return {
    execute: async (sql, parameters = []) =>
      database.selectObjects(
        sql,
        parameters.length > 0 ? parameters : undefined,
      ) as SqlRow[],
  }
}
