import type { SqlConnection } from '@/services/sqlConnection'
import { selectRows } from './sql'
import type { Transaction } from './transaction'

/** Publishes an installation's count of created songs to the user's other devices. */
export function saveSongsCreated(
  transaction: Transaction,
  installationId: string,
  songsCreated: number,
): Promise<void> {
  return transaction.saveRecords('entitlement', [
    { id: installationId, songsCreated },
  ])
}

export async function loadSongsCreated(
  connection: SqlConnection,
  installationId: string,
): Promise<number> {
  const [row] = await selectRows<{ songsCreated: number }>(
    connection,
    'SELECT songsCreated FROM entitlements WHERE id = ?',
    [installationId],
  )
  return row?.songsCreated ?? 0
}

export async function countSongsCreatedElsewhere(
  connection: SqlConnection,
  installationId: string,
): Promise<number> {
  const [{ songCount }] = await selectRows<{ songCount: number }>(
    connection,
    `SELECT coalesce(sum(songsCreated), 0) AS songCount FROM entitlements
     WHERE id != ? AND deleted = 0`,
    [installationId],
  )
  return songCount
}
