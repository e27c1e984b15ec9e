import { insertSongDocument } from '@/database/songs'
import type { SongDocument } from '@/domain/sheet/model'
import type { Runtime } from '@/runtime/runtime'
import { countKeptSongs } from './useSongAllowance'

/** Adds a song to the library and counts it. Ask `requestAllowance` first. */
export async function saveNewSong(
  runtime: Runtime,
  document: SongDocument,
): Promise<void> {
  await runtime.database.write((transaction) =>
    insertSongDocument(transaction, document),
  )
  // The song is saved: reporting a failed count would invite a second copy.
  await countKeptSongs(runtime, 1).catch(console.warn)
}
