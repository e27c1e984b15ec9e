import { createSongDocument } from '@/domain/sheet/draft'
import type { SongDocument } from '@/domain/sheet/model'
import type { SongNaming } from '@/features/library/TitlePrompt'
import { saveNewSongs } from '@/features/unlock/saveNewSongs'
import type { Runtime } from '@/runtime/runtime'
import { generateId } from '@/services/generateId'
import type { Candidate } from './importSession'

/** Each commit waits for the disk and redraws the lists, which costs more than a song's rows. */
const SONGS_PER_TRANSACTION = 20

function createNamedDocument(
  { draft, source }: Candidate,
  naming: SongNaming,
): SongDocument {
  const { song, lines } = createSongDocument(draft, {
    source,
    createdAt: new Date().toISOString(),
    generateId,
  })
  return { song: { ...song, ...naming }, lines }
}

/** Adds the candidate to the library, and returns the song's ID. */
export async function saveCandidate(
  runtime: Runtime,
  candidate: Candidate,
  naming: SongNaming,
): Promise<string> {
  const document = createNamedDocument(candidate, naming)
  await saveNewSongs(runtime, [document])
  return document.song.id
}

interface BatchOptions {
  getNaming: (candidate: Candidate) => SongNaming
  requestAllowance: () => Promise<number>
  onSaved: (candidates: Candidate[]) => void
}

/**
 * Saves up to the free limit, then asks for the unlock. Resolves with how many
 * were saved; the rest remain for the caller to hold.
 */
export async function saveCandidates(
  runtime: Runtime,
  candidates: Candidate[],
  { getNaming, requestAllowance, onSaved }: BatchOptions,
): Promise<number> {
  let savedCount = 0
  let allowance = 0
  while (savedCount < candidates.length) {
    if (allowance === 0) allowance = await requestAllowance()
    if (allowance === 0) break
    const group = candidates.slice(
      savedCount,
      savedCount + Math.min(allowance, SONGS_PER_TRANSACTION),
    )
    await saveNewSongs(
      runtime,
      group.map((candidate) =>
        createNamedDocument(candidate, getNaming(candidate)),
      ),
    )
    savedCount += group.length
    allowance -= group.length
    onSaved(group)
  }
  return savedCount
}
