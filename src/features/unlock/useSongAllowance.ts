import { useQuery } from '@tanstack/react-query'
import { createContext } from 'react'
import { useStore } from 'zustand'
import {
  countSongsCreatedElsewhere,
  saveSongsCreated,
} from '@/database/entitlements'
import { getRemainingSongCount } from '@/domain/library/allowance'
import { useRuntime } from '@/runtime/hooks'
import { queryKeys } from '@/runtime/queryClient'
import type { Runtime } from '@/runtime/runtime'
import { useRequiredContext } from '@/runtime/useRequiredContext'

/** Shows the unlock offer, and resolves with whether the app is unlocked when it closes. */
export const ShowOfferContext = createContext<(() => Promise<boolean>) | null>(
  null,
)

export interface SongAllowance {
  isUnlocked: boolean
  /** Summed over the user's synced devices. */
  songsCreated: number
  /** Infinity once unlocked. */
  remainingCount: number
  /**
   * Resolves with how many songs may be created now. At the limit it first
   * shows the offer, and resolves with 0 if the user closes it without buying.
   */
  requestAllowance: () => Promise<number>
}

function loadSongsCreatedElsewhere({
  database,
  entitlement,
}: Runtime): Promise<number> {
  const { installationId } = entitlement.getState()
  return database.read((connection) =>
    countSongsCreatedElsewhere(connection, installationId),
  )
}

async function loadRemainingCount(runtime: Runtime): Promise<number> {
  const songsCreatedElsewhere = await loadSongsCreatedElsewhere(runtime)
  const { songsCreated, unlocked } = runtime.entitlement.getState()
  return getRemainingSongCount(songsCreated + songsCreatedElsewhere, unlocked)
}

/** Counts songs that the user has kept. Deleting them later does not lower the count. */
export async function countKeptSongs(
  { database, entitlement }: Runtime,
  songCount: number,
): Promise<void> {
  const { installationId, songsCreated } = entitlement.getState()
  await entitlement.update({ songsCreated: songsCreated + songCount })
  await database.write((transaction) =>
    saveSongsCreated(
      transaction,
      installationId,
      entitlement.getState().songsCreated,
    ),
  )
}

export function useSongAllowance(): SongAllowance {
  const runtime = useRuntime()
  const showOffer = useRequiredContext(ShowOfferContext)
  const entitlement = useStore(runtime.entitlement)
  const { data: songsCreatedElsewhere = 0 } = useQuery({
    queryKey: queryKeys.entitlements,
    queryFn: () => loadSongsCreatedElsewhere(runtime),
  })
  const songsCreated = entitlement.songsCreated + songsCreatedElsewhere
  return {
    isUnlocked: entitlement.unlocked,
    songsCreated,
    remainingCount: getRemainingSongCount(songsCreated, entitlement.unlocked),
    async requestAllowance() {
      const remainingCount = await loadRemainingCount(runtime)
      if (remainingCount > 0) return remainingCount
      return (await showOffer()) ? Infinity : 0
    },
  }
}
