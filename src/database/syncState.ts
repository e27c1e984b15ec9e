import type { SqlConnection } from '@/services/sqlConnection'
import { selectRows } from './sql'
import type { Transaction } from './transaction'

export interface SyncState {
  mode: 'on' | 'off' | 'deletedElsewhere'
  /** The cloud account that holds this library. Null when none does. */
  accountId: string | null
  /** The position in that account's history. Null before the first sync. */
  cursor: string | null
}

export async function loadSyncState(
  connection: SqlConnection,
): Promise<SyncState> {
  const [state] = await selectRows<SyncState>(
    connection,
    'SELECT mode, accountId, cursor FROM sync_state',
  )
  return state
}

export async function updateSyncState(
  transaction: Transaction,
  changes: Partial<SyncState>,
): Promise<void> {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`)
  await transaction.execute(
    `UPDATE sync_state SET ${assignments.join(', ')}`,
    Object.values(changes),
  )
}
