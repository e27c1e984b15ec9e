import { type ReactElement, type ReactNode, useEffect, useState } from 'react'
import { showError } from '@/components/toast'
import { useRuntime } from '@/runtime/hooks'
import { followSongsCreated } from './followSongsCreated'
import { scheduleSync } from './scheduleSync'
import { createSyncEngine } from './syncEngine'
import { SyncContext } from './useSync'

/** Keeps the library in sync for as long as the app runs. */
export function SyncProvider({
  children,
}: {
  children: ReactNode
}): ReactElement {
  const { database, services, entitlement } = useRuntime()
  const [engine] = useState(() =>
    createSyncEngine({
      database,
      services,
      deviceId: entitlement.getState().installationId,
    }),
  )
  useEffect(
    () => followSongsCreated({ database, entitlement }, showError),
    [database, entitlement],
  )
  useEffect(
    () => scheduleSync(engine, database, services),
    [engine, database, services],
  )
  return <SyncContext value={engine}>{children}</SyncContext>
}
