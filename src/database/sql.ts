import type { SqlConnection, SqlRow, SqlValue } from '@/services/sqlConnection'

/** Keeps the widest table under SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 500

export function formatPlaceholders(count: number): string {
  return `(${Array<string>(count).fill('?').join(', ')})`
}

/** Runs a query whose row type the STRICT schema guarantees. */
export async function selectRows<Row>(
  connection: SqlConnection,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Row[]> {
  return (await connection.execute(sql, parameters)) as Row[]
}

/** Inserts rows that all have the same columns. `conflictClause` follows VALUES. */
export async function insertRows(
  connection: SqlConnection,
  table: string,
  rows: SqlRow[],
  conflictClause = '',
): Promise<void> {
  if (rows.length === 0) return
  const columns = Object.keys(rows[0])
  const columnList = columns.map((column) => `"${column}"`).join(', ')
  const placeholders = formatPlaceholders(columns.length)
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT)
    await connection.execute(
      `INSERT INTO ${table} (${columnList})
       VALUES ${batch.map(() => placeholders).join(', ')} ${conflictClause}`,
      batch.flatMap((row) => columns.map((column) => row[column])),
    )
  }
}

/** Commits when `operation` resolves, and rolls back when it rejects. */
export async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE')
  try {
    const result = await operation()
    await connection.execute('COMMIT')
    return result
  } catch (error) {
    // After a full disk SQLite has rolled back already, and ROLLBACK then fails.
    await connection.execute('ROLLBACK').catch(() => undefined)
    throw error
  }
}
