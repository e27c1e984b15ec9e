import { deleteLyricsJob, loadLyricsJob } from '@/database/lyricsJobs'
import { loadSongDocument, saveDocumentChanges } from '@/database/songs'
import { mergeTranscripts } from '@/domain/lyrics/mergeTranscripts'
import type { Recording } from '@/domain/sheet/model'
import { arrangeSheet } from '@/domain/transcription/arrangeSheet'
import type { Runtime } from '@/runtime/runtime'
import { generateId } from '@/services/generateId'

/**
 * Adds a finished job's words to its song, and ends the job. Sync can set a song
 * back to pending after that: it then has no job, and only its status changes.
 */
export function applyLyrics(
  { database, editorLock }: Pick<Runtime, 'database' | 'editorLock'>,
  recording: Recording,
): Promise<void> {
  return database.write(async (transaction) => {
    const document = await loadSongDocument(transaction, recording.songId)
    const job = await loadLyricsJob(transaction, recording.id)
    if (!document || editorLock.getState().songId === recording.songId) return
    const words = mergeTranscripts(job?.transcripts ?? [])
    const { song, lines } =
      job && words.length > 0
        ? arrangeSheet(document, {
            words,
            barTimesSec: job.barTimesSec,
            generateId,
          })
        : document
    const lyricsStatus = lines.some((line) => line.words.length > 0)
      ? 'done'
      : 'none'
    await saveDocumentChanges(transaction, document, {
      song: { ...song, lyricsStatus },
      lines,
    })
    await deleteLyricsJob(transaction, recording.id)
  }, 'automatic')
}
