import type { SqlConnection } from '@/services/sqlConnection'
import { runInTransaction, selectRows } from './sql'

/** Applies each migration that the database lacks, one transaction each. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: string[][],
): Promise<void> {
  const [{ user_version: version }] = await selectRows<{
    user_version: number
  }>(connection, 'PRAGMA user_version')
  if (version > migrations.length) {
    throw new Error(
      `Database version ${version} is newer than the supported version ${migrations.length}`,
    )
  }
  for (let index = version; index < migrations.length; index++) {
    await runInTransaction(connection, async () => {
      for (const statement of migrations[index]) {
        await connection.execute(statement)
      }
      await connection.execute(`PRAGMA user_version = ${index + 1}`)
    })
  }
}
