import { saveBarTimes } from '@/database/lyricsJobs'
import { insertRecording } from '@/database/recordings'
import { deleteSong, insertSongDocument, updateSong } from '@/database/songs'
import {
  listUnconfirmedSongs,
  markConfirmed,
  markUnconfirmed,
} from '@/database/unconfirmedSongs'
import type { AnalysisResult } from '@/domain/analysis/types'
import type { Song } from '@/domain/sheet/model'
import { createTranscription } from '@/domain/transcription/createTranscription'
import { i18n } from '@/i18n'
import type { Runtime } from '@/runtime/runtime'
import { generateId } from '@/services/generateId'
import type { SongNaming } from '../library/TitlePrompt'
import { countKeptSongs } from '../unlock/useSongAllowance'
import { getRelativePath, type RecordingFile } from './recordingFiles'

export interface AnalyzedRecording {
  file: RecordingFile
  analysis: AnalysisResult
  source: 'listen' | 'file'
}

/** Saves the song as Untitled, with its lyrics pending. It uses no free song until it is kept. */
export async function saveRecordedSong(
  { database }: Runtime,
  { file, analysis, source }: AnalyzedRecording,
): Promise<Song> {
  const transcription = createTranscription(analysis, {
    title: i18n.t('untitled'),
    words: [],
    source,
    createdAt: new Date().toISOString(),
    generateId,
  })
  const song: Song = {
    ...transcription.song,
    recordingId: file.id,
    lyricsStatus: 'pending',
  }
  await database.write(async (transaction) => {
    await insertSongDocument(transaction, { song, lines: transcription.lines })
    await insertRecording(transaction, {
      id: file.id,
      songId: song.id,
      relativePath: getRelativePath(file),
      durationSec: analysis.durationSec,
    })
    await saveBarTimes(transaction, file.id, analysis.barTimesSec)
    await markUnconfirmed(transaction, file.id)
  })
  return song
}

export async function keepRecordedSong(
  runtime: Runtime,
  song: Song,
  naming?: SongNaming,
): Promise<void> {
  const wasUnconfirmed = await runtime.database.write(async (transaction) => {
    if (naming) await updateSong(transaction, song.id, naming)
    return markConfirmed(transaction, song)
  })
  // The song is kept, whether or not its count could be stored.
  if (wasUnconfirmed) await countKeptSongs(runtime, 1).catch(console.warn)
}

/** A user who starts another song has kept those left in the library, so they count. */
export async function keepUnconfirmedSongs(runtime: Runtime): Promise<void> {
  for (const song of await runtime.database.read(listUnconfirmedSongs)) {
    await keepRecordedSong(runtime, song)
  }
}

export function discardRecordedSong(
  { database }: Runtime,
  song: Song,
): Promise<void> {
  return database.write((transaction) => deleteSong(transaction, song.id))
}
