import { createStore, type StoreApi } from 'zustand/vanilla'
import { createSyncApi, getErrorCode, type SyncApi } from '@/api/syncApi'
import type { Database } from '@/database/database'
import { countWaitingChanges, restartSync } from '@/database/syncOutbox'
import {
  loadSyncState,
  type SyncState,
  updateSyncState,
} from '@/database/syncState'
import type { SyncStatus } from '@/domain/sync/status'
import { createOperationQueue } from '@/services/operationQueue'
import { isStorageFullError } from '@/services/storageFull'
import type { CoreServices } from '@/services/types'
import { exchangeChanges } from './exchangeChanges'

export interface SyncView {
  /** Null until the stored state has been read. */
  status: SyncStatus | null
  /** Whether an account holds a copy of this library, which the user could delete. */
  hasSyncedData: boolean
}

/** Its operations run one at a time. It has no timers: see `scheduleSync`. */
export interface SyncEngine {
  store: StoreApi<SyncView>
  /** Never rejects: a failure is a status. A silent sync does not show as `syncing`. */
  syncLibrary: (options?: { isSilent: boolean }) => Promise<SyncStatus>
  /** May show the platform's account chooser. */
  turnOn: () => Promise<void>
  turnOff: () => Promise<void>
  /** Agrees to upload this library to the account that is signed in now. */
  acceptChangedAccount: () => Promise<void>
  /** Empties the account and turns sync off. Local songs stay. */
  deleteSyncedData: () => Promise<void>
  /** Cuts the running sync short, which loses nothing. */
  abortSync: () => void
}

interface SyncEngineOptions {
  database: Database
  services: Pick<CoreServices, 'apiClient' | 'cloudAccount' | 'network'>
  deviceId: string
}

/** The platform gave no token for the account that holds this library. */
export class AccountError extends Error {
  constructor(readonly status: SyncStatus) {
    super(`Cloud account is unusable: ${status.kind}`)
  }
}

function describeFailure(error: unknown): SyncStatus {
  if (error instanceof AccountError) return error.status
  if (getErrorCode(error) === 'unauthorized')
    return { kind: 'failed', cause: 'account' }
  return {
    kind: 'failed',
    cause: isStorageFullError(error) ? 'deviceStorage' : 'server',
  }
}

export function createSyncEngine({
  database,
  services,
  deviceId,
}: SyncEngineOptions): SyncEngine {
  const { apiClient, cloudAccount, network } = services
  const store = createStore<SyncView>(() => ({
    status: null,
    hasSyncedData: false,
  }))
  const enqueueOperation = createOperationQueue()
  let abortController = new AbortController()
  /** A sync that has not started yet serves every request made until it does. */
  let waitingSync: Promise<SyncStatus> | null = null

  function abortSync(): void {
    abortController.abort()
    abortController = new AbortController()
    waitingSync = null
  }

  function saveState(changes: Partial<SyncState>): Promise<void> {
    return database.write(
      (transaction) => updateSyncState(transaction, changes),
      'sync',
    )
  }

  function adoptAccount(accountId: string): Promise<void> {
    return database.write(async (transaction) => {
      await updateSyncState(transaction, { accountId })
      await restartSync(transaction)
    }, 'sync')
  }

  /** The first account that signs in after sync is turned on becomes the library's. */
  async function fetchToken(): Promise<string> {
    const credentials = await cloudAccount.getCredentials().catch(() => {
      throw new AccountError({ kind: 'failed', cause: 'account' })
    })
    if (!credentials) throw new AccountError({ kind: 'noAccount' })
    const { accountId } = await database.read(loadSyncState)
    if (accountId === null) {
      await adoptAccount(credentials.accountId)
      store.setState({ hasSyncedData: true })
    } else if (accountId !== credentials.accountId) {
      throw new AccountError({ kind: 'accountChanged' })
    }
    return credentials.token
  }

  async function connectToServer(signal?: AbortSignal): Promise<SyncApi> {
    const { provider } = cloudAccount
    return createSyncApi({
      apiClient,
      provider,
      deviceId,
      token: await fetchToken(),
      renewToken: fetchToken,
      signal,
    })
  }

  async function runSync(
    isSilent: boolean,
    signal: AbortSignal,
  ): Promise<SyncStatus> {
    const { mode, accountId } = await database.read(loadSyncState)
    store.setState({ hasSyncedData: accountId !== null })
    if (mode !== 'on') return { kind: mode }
    if (network.getConnectionType() === 'offline') {
      return {
        kind: 'offline',
        waitingCount: await database.read(countWaitingChanges),
      }
    }
    if (!isSilent) store.setState({ status: { kind: 'syncing' } })
    try {
      const rejections = await exchangeChanges(
        database,
        await connectToServer(signal),
      )
      return rejections
        ? { kind: 'rejected', ...rejections }
        : { kind: 'upToDate', syncedAtMs: Date.now() }
    } catch (error) {
      if (getErrorCode(error) !== 'account_deleted') throw error
      // Carrying on would upload the library that the user just deleted.
      await saveState({
        mode: 'deletedElsewhere',
        accountId: null,
        cursor: null,
      })
      return runSync(isSilent, signal)
    }
  }

  function syncLibrary(
    { isSilent } = { isSilent: false },
  ): Promise<SyncStatus> {
    const { signal } = abortController
    waitingSync ??= enqueueOperation(async () => {
      if (!signal.aborted) waitingSync = null
      const status = await runSync(isSilent, signal).catch(describeFailure)
      if (!signal.aborted) store.setState({ status })
      return status
    })
    return waitingSync
  }

  /** Interrupts any sync for `change`, and then syncs in the state that it leaves. */
  async function changeSetup(change: () => Promise<void>): Promise<void> {
    abortSync()
    const changed = enqueueOperation(change)
    const synced = syncLibrary()
    await changed
    await synced
  }

  return {
    store,
    syncLibrary,
    abortSync,

    async turnOn() {
      // Offline, the platform cannot sign in, and the first sync asks it again.
      if (network.getConnectionType() !== 'offline')
        await cloudAccount.requestCredentials()
      await changeSetup(() => saveState({ mode: 'on' }))
    },

    turnOff: () => changeSetup(() => saveState({ mode: 'off' })),

    acceptChangedAccount: () =>
      changeSetup(() => saveState({ accountId: null, cursor: null })),

    deleteSyncedData: () =>
      changeSetup(async () => {
        await (await connectToServer()).deleteAccount()
        await saveState({ mode: 'off', accountId: null, cursor: null })
      }),
  }
}
