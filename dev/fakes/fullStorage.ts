import type { SqlConnection } from '@/services/sqlConnection'

/** Makes each commit fail as SQLite's does on a full disk, while `isFull` holds. */
export function failCommitsWhenFull(
  connection: SqlConnection,
  isFull: () => boolean,
): SqlConnection {
  return {
    async execute(sql, parameters) {
      if (sql === 'COMMIT' && isFull())
        throw new Error('database or disk is full')
      return connection.execute(sql, parameters)
    },
  }
}
