import { createContext } from 'react'
import { useStore } from 'zustand'
import { useRequiredContext } from '@/runtime/useRequiredContext'
import type { SyncEngine, SyncView } from './syncEngine'

export const SyncContext = createContext<SyncEngine | null>(null)

export function useSyncEngine(): SyncEngine {
  return useRequiredContext(SyncContext)
}

export function useSyncView(): SyncView {
  return useStore(useSyncEngine().store)
}
