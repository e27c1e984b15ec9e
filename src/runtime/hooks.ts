import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { createContext, useSyncExternalStore } from 'react'
import { useStore } from 'zustand'
import { loadRecording } from '@/database/recordings'
import { loadSongDocument } from '@/database/songs'
import type { Recording, SongDocument } from '@/domain/sheet/model'
import type { ConnectionType } from '@/services/network'
import type { Services } from '@/services/types'
import { queryKeys } from './queryClient'
import type { Runtime } from './runtime'
import type { Settings } from './settings'
import { useRequiredContext } from './useRequiredContext'

export const RuntimeContext = createContext<Runtime | null>(null)

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext)
}

export function useServices(): Services {
  return useRuntime().services
}

export function useSetting<Name extends keyof Settings>(
  name: Name,
): Settings[Name] {
  return useStore(useRuntime().settings, (settings) => settings[name])
}

export function useConnectionType(): ConnectionType {
  const { network } = useServices()
  return useSyncExternalStore(network.subscribe, network.getConnectionType)
}

function getDocumentQueryKey(songId: string): string[] {
  return [...queryKeys.getSongKey(songId), 'document']
}

/** Follows the stored song. The data is null once the song is deleted. */
export function useSongDocument(
  songId: string,
): UseQueryResult<SongDocument | null> {
  const { database } = useRuntime()
  return useQuery({
    queryKey: getDocumentQueryKey(songId),
    queryFn: () =>
      database.read((connection) => loadSongDocument(connection, songId)),
  })
}

/** The data is null when this device has no audio for the song. */
export function useRecording(songId: string): UseQueryResult<Recording | null> {
  const { database } = useRuntime()
  return useQuery({
    queryKey: [...queryKeys.getSongKey(songId), 'recording'],
    queryFn: () =>
      database.read((connection) => loadRecording(connection, songId)),
  })
}
