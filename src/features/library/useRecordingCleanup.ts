import { useEffect } from 'react'
import {
  deleteRecording,
  listRecordingsOfDeletedSongs,
} from '@/database/recordings'
import type { Runtime } from '@/runtime/runtime'

async function removeRecordingsOfDeletedSongs({
  database,
  services,
}: Runtime): Promise<void> {
  const { fileSystem } = services
  for (const recording of await database.read(listRecordingsOfDeletedSongs)) {
    await fileSystem.remove(
      `${fileSystem.documentsDirectory}/${recording.relativePath}`,
    )
    await database.write((transaction) =>
      deleteRecording(transaction, recording.id),
    )
  }
}

/** Removes the audio of songs deleted here or on another device. */
export function useRecordingCleanup(runtime: Runtime): void {
  useEffect(() => {
    // The row stays after a failure, so the next change or launch tries again.
    const startCleanup = (): void =>
      void removeRecordingsOfDeletedSongs(runtime).catch(console.warn)
    startCleanup()
    return runtime.database.subscribe(({ recordTypes }) => {
      if (recordTypes.has('song')) startCleanup()
    })
  }, [runtime])
}
