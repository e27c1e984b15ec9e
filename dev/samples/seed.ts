import { saveFolder } from '@/database/folders'
import { insertRecording } from '@/database/recordings'
import { insertSongDocument } from '@/database/songs'
import type { Folder, Recording, SongDocument } from '@/domain/sheet/model'
import { createRuntime } from '@/runtime/runtime'
import type { Entitlement, Settings } from '@/runtime/settings'
import type { Services } from '@/services/types'

/** What a device holds before the app starts. It survives JSON. */
export interface Seed {
  folders?: Folder[]
  songs?: SongDocument[]
  recordings?: Recording[]
  /** Base64 content by path, relative to the documents directory. */
  files?: Record<string, string>
  settings?: Partial<Settings>
  entitlement?: Partial<Entitlement>
}

export async function applySeed(services: Services, seed: Seed): Promise<void> {
  const { fileSystem } = services
  const { database, settings, entitlement } = await createRuntime(services)
  await settings.update(seed.settings ?? {})
  await entitlement.update(seed.entitlement ?? {})
  for (const [relativePath, base64] of Object.entries(seed.files ?? {})) {
    const bytes = Uint8Array.from(atob(base64), (character) =>
      character.charCodeAt(0),
    )
    await fileSystem.writeBytes(
      `${fileSystem.documentsDirectory}/${relativePath}`,
      bytes,
    )
  }
  await database.write(async (transaction) => {
    for (const folder of seed.folders ?? [])
      await saveFolder(transaction, folder)
    for (const song of seed.songs ?? [])
      await insertSongDocument(transaction, song)
    for (const recording of seed.recordings ?? [])
      await insertRecording(transaction, recording)
  })
}
