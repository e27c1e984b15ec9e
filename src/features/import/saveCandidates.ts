import { createSongDocument } from '@/domain/sheet/draft'
import type { SongNaming } from '@/features/library/TitlePrompt'
import { saveNewSong } from '@/features/unlock/saveNewSong'
import type { Runtime } from '@/runtime/runtime'
import { generateId } from '@/services/generateId'
import type { Candidate } from './importSession'

/** Adds the candidate to the library, and returns the song's ID. */
export async function saveCandidate(
  runtime: Runtime,
  { draft, source }: Candidate,
  naming: SongNaming,
): Promise<string> {
  const { song, lines } = createSongDocument(draft, {
    source,
    createdAt: new Date().toISOString(),
    generateId,
  })
  await saveNewSong(runtime, { song: { ...song, ...naming }, lines })
  return song.id
}

interface BatchOptions {
  getNaming: (candidate: Candidate) => SongNaming
  requestAllowance: () => Promise<number>
  onSaved: (candidate: Candidate) => void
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
  let allowance = 0
  for (const [index, candidate] of candidates.entries()) {
    if (allowance === 0) allowance = await requestAllowance()
    if (allowance === 0) return index
    await saveCandidate(runtime, candidate, getNaming(candidate))
    allowance -= 1
    onSaved(candidate)
  }
  return candidates.length
}
