import type { Folder } from '@/domain/sheet/model'
import type { SqlConnection } from '@/services/sqlConnection'
import { selectRows } from './sql'
import type { Transaction } from './transaction'

export function listFolders(connection: SqlConnection): Promise<Folder[]> {
  return selectRows<Folder>(
    connection,
    `SELECT id, name, createdAt FROM folders WHERE deleted = 0
     ORDER BY name COLLATE NOCASE, id`,
  )
}

/** Creates or renames a folder. */
export function saveFolder(
  transaction: Transaction,
  { id, name, createdAt }: Folder,
): Promise<void> {
  return transaction.saveRecords('folder', [{ id, name, createdAt }])
}

/**
 * The folder's songs move to the top level, because an unknown folder reads as
 * none. Rewriting them could overwrite another device's edit of a title.
 */
export function deleteFolder(
  transaction: Transaction,
  folderId: string,
): Promise<void> {
  return transaction.deleteRecords('folder', [{ id: folderId }])
}
