import { QueryClient } from '@tanstack/react-query'
import type { Database } from '@/database/database'

/** A query under one of these keys reloads when the database changes what it reads. */
export const queryKeys = {
  /** Anything that reads across songs or folders. */
  library: ['library'],
  /** Anything that reads one song. */
  getSongKey: (songId: string): string[] => ['song', songId],
  entitlements: ['entitlements'],
}

export function createQueryClient(database: Database): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Queries read local data, which changes only through `database.write`.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  })

  database.subscribe(({ recordTypes, songIds }) => {
    const changedKeys = [
      recordTypes.has('entitlement') ? [queryKeys.entitlements] : [],
      songIds.size > 0 || recordTypes.has('folder') ? [queryKeys.library] : [],
      [...songIds].map(queryKeys.getSongKey),
    ].flat()
    for (const queryKey of changedKeys) {
      void queryClient.invalidateQueries({ queryKey })
    }
  })
  return queryClient
}
