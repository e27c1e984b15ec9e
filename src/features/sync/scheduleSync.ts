import type { Database } from '@/database/database'
import { getBackoffDelayMs } from '@/domain/sync/backoff'
import type { SyncStatus } from '@/domain/sync/status'
import type { CoreServices } from '@/services/types'
import type { SyncEngine } from './syncEngine'

/** Long enough for a run of edits to share one request. */
export const EDIT_DELAY_MS = 2_000
/** Brings another device's edits to an open sheet. Timers pause in the background. */
export const POLL_INTERVAL_MS = 60_000

/** A full account is not polled, because each sync would offer it the whole outbox again. */
function shouldPoll(status: SyncStatus): boolean {
  return (
    status.kind === 'upToDate' ||
    (status.kind === 'rejected' && !status.isStorageFull)
  )
}

/**
 * Syncs now, on each return to the foreground, on a change of connection, after
 * an edit and at intervals. Returns the function that stops it.
 */
export function scheduleSync(
  engine: Pick<SyncEngine, 'store' | 'syncLibrary' | 'abortSync'>,
  database: Pick<Database, 'subscribe'>,
  { appLifecycle, network }: Pick<CoreServices, 'appLifecycle' | 'network'>,
): () => void {
  let failureCount = 0
  let editTimer: ReturnType<typeof setTimeout> | undefined
  /** Either the next poll or the next retry. */
  let repeatTimer: ReturnType<typeof setTimeout> | undefined

  function syncNow(): void {
    void engine.syncLibrary()
  }

  function syncAfterEdit(): void {
    // After a failure the edit waits for the retry, or editing would defeat the backoff.
    const hasFailed = engine.store.getState().status?.kind === 'failed'
    if (editTimer !== undefined || hasFailed) return
    editTimer = setTimeout(() => {
      editTimer = undefined
      syncNow()
    }, EDIT_DELAY_MS)
  }

  const unsubscribers = [
    appLifecycle.subscribeToForeground(syncNow),
    network.subscribe(() => {
      // A request on the old connection would hang until its timeout.
      engine.abortSync()
      syncNow()
    }),
    database.subscribe(({ origin }) => {
      if (origin !== 'sync') syncAfterEdit()
    }),
    // Follows the store, so that a sync that the user started counts too.
    engine.store.subscribe(({ status }, previous) => {
      if (status === null || status === previous.status) return
      clearTimeout(repeatTimer)
      if (status.kind === 'syncing') return
      failureCount = status.kind === 'failed' ? failureCount + 1 : 0
      if (status.kind === 'failed') {
        repeatTimer = setTimeout(
          syncNow,
          getBackoffDelayMs(failureCount, Math.random()),
        )
      } else if (shouldPoll(status)) {
        repeatTimer = setTimeout(
          () => void engine.syncLibrary({ isSilent: true }),
          POLL_INTERVAL_MS,
        )
      }
    }),
  ]
  syncNow()

  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe())
    clearTimeout(editTimer)
    clearTimeout(repeatTimer)
    engine.abortSync()
  }
}
