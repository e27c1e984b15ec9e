import type { QueryClient } from '@tanstack/react-query'
import { createStore, type StoreApi } from 'zustand'
import { type Database, openDatabase } from '@/database/database'
import { generateId } from '@/services/generateId'
import type { Services } from '@/services/types'
import { loadPersistedStore, type PersistedStore } from './persistedStore'
import { createQueryClient } from './queryClient'
import {
  type Entitlement,
  entitlementSchema,
  type Settings,
  settingsSchema,
} from './settings'

/** The state of one running app, which every feature shares. */
export interface Runtime {
  services: Services
  database: Database
  queryClient: QueryClient
  settings: PersistedStore<Settings>
  entitlement: PersistedStore<Entitlement>
  /** The song whose editor is open. Late lyrics wait until it closes. */
  editorLock: StoreApi<{ songId: string | null }>
}

export async function createRuntime(services: Services): Promise<Runtime> {
  const { keyValueStorage } = services
  const [database, settings, entitlement] = await Promise.all([
    services.openSqlConnection().then((connection) => openDatabase(connection)),
    loadPersistedStore(keyValueStorage, 'settings', settingsSchema),
    loadPersistedStore(keyValueStorage, 'entitlement', entitlementSchema),
  ])
  if (!entitlement.getState().installationId) {
    await entitlement.update({ installationId: generateId() })
  }
  return {
    services,
    database,
    queryClient: createQueryClient(database),
    settings,
    entitlement,
    editorLock: createStore<{ songId: string | null }>(() => ({
      songId: null,
    })),
  }
}
