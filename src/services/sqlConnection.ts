export type SqlValue = string | number | null
export type SqlRow = Record<string, SqlValue>

/** One SQLite connection. Statements run in the order of the calls. */
export interface SqlConnection {
  execute: (sql: string, parameters?: SqlValue[]) => Promise<SqlRow[]>
}
