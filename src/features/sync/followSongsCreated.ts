import { loadSongsCreated } from '@/database/entitlements'
import type { Runtime } from '@/runtime/runtime'

/**
 * A phone restored from a backup has the installation ID of the phone that made
 * it, and a count from that time. Raising the count to the synced one makes the
 * two share a counter. Returns the function that stops following.
 */
export function followSongsCreated(
  { database, entitlement }: Pick<Runtime, 'database' | 'entitlement'>,
  onError: (error: unknown) => void,
): () => void {
  async function raiseSongsCreated(): Promise<void> {
    const { installationId } = entitlement.getState()
    const songsCreated = await database.read((connection) =>
      loadSongsCreated(connection, installationId),
    )
    if (songsCreated > entitlement.getState().songsCreated)
      await entitlement.update({ songsCreated })
  }

  return database.subscribe(({ origin, recordTypes }) => {
    if (origin === 'sync' && recordTypes.has('entitlement'))
      raiseSongsCreated().catch(onError)
  })
}
