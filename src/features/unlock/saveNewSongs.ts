import { insertSongDocument } from '@/database/songs'
import type { SongDocument } from '@/domain/sheet/model'
import type { Runtime } from '@/runtime/runtime'
import { countKeptSongs } from './useSongAllowance'

/** Adds songs to the library in one transaction, and counts them. Ask `requestAllowance` first. */
export async function saveNewSongs(
  runtime: Runtime,
  documents: SongDocument[],
): Promise<void> {
  await runtime.database.write(async (transaction) => {
    for (const document of documents)
      await insertSongDocument(transaction, document)
  })
  // The songs are saved: reporting a failed count would invite second copies.
  await countKeptSongs(runtime, documents.length).catch(console.warn)
}
