import { open } from '@op-engineering/op-sqlite'
import type { SqlConnection, SqlRow } from '@/services/sqlConnection'

export async function openSqlConnection(): Promise<SqlConnection> {
  // Each op-sqlite connection has one worker thread, which keeps statements in order.
  const database = open({ name: 'earsheet.sqlite' })
  // When Android recreates the activity, the previous connection may still be writing.
  await database.execute('PRAGMA busy_timeout = 10000')
  await database.execute('PRAGMA journal_mode = WAL')
  return {
    async execute(sql, parameters) {
      const { rows } = await database.execute(sql, parameters)
      // The schema has no BLOB column, and SQLite has no boolean.
      return rows as SqlRow[]
    },
  }
}
