import { createLibraryTables } from './001_library'
import { createSyncTables } from './002_sync'
import { createLyricsTables } from './003_lyrics'

/** The statements of each schema version, in order. A released one never changes. */
export const MIGRATIONS: string[][] = [
  createLibraryTables,
  createSyncTables,
  createLyricsTables,
]
