export type SyncFailureCause = 'server' | 'account' | 'deviceStorage'

export interface SyncRejections {
  /** Names of the songs and folders that stay on this device. */
  names: string[]
  isStorageFull: boolean
}

export type SyncStatus =
  | { kind: 'off' }
  /** Off, because another device deleted the synced data. */
  | { kind: 'deletedElsewhere' }
  | { kind: 'noAccount' }
  | { kind: 'accountChanged' }
  | { kind: 'syncing' }
  | { kind: 'upToDate'; syncedAtMs: number }
  | { kind: 'offline'; waitingCount: number }
  | { kind: 'failed'; cause: SyncFailureCause }
  | ({ kind: 'rejected' } & SyncRejections)

export function isSyncOn({ kind }: SyncStatus): boolean {
  return kind !== 'off' && kind !== 'deletedElsewhere'
}
