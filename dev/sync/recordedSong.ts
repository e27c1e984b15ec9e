import { createStore } from 'zustand/vanilla'
import type { Database } from '@/database/database'
import { insertTranscript, saveBarTimes } from '@/database/lyricsJobs'
import { insertRecording } from '@/database/recordings'
import { insertSongDocument } from '@/database/songs'
import type { Transcript } from '@/domain/lyrics/recognizer'
import type { Recording } from '@/domain/sheet/model'
import { createTranscription } from '@/domain/transcription/createTranscription'
import { applyLyrics } from '@/features/lyrics/applyLyrics'
import type { RandomSource } from './randomSource'

const CHORDS = ['G', 'C', 'D', 'G', 'Em', 'C']
const BAR_SEC = 2
const BAR_TIMES_SEC = CHORDS.map((_, index) => index * BAR_SEC)
const DURATION_SEC = CHORDS.length * BAR_SEC

const TRANSCRIPT: Transcript = {
  language: 'en',
  segments: [
    [0, 0.7, 1.4],
    [4, 4.7, 5.4],
  ].map((startsSec) => ({
    words: startsSec.map((startSec) => ({
      text: `word${startSec}`,
      startSec,
      endSec: startSec + 0.6,
    })),
  })),
}

/** Saves a short song with chords only, and lyrics that are recognized but not applied. */
export async function saveRecordedSong(
  database: Database,
  random: RandomSource,
): Promise<Recording> {
  const chords = CHORDS.map((chord, index) => ({
    chord,
    startSec: index * BAR_SEC,
    endSec: (index + 1) * BAR_SEC,
    alternatives: [],
  }))
  const { song, lines } = createTranscription(
    {
      chords,
      key: 'G',
      tempo: 120,
      barTimesSec: BAR_TIMES_SEC,
      durationSec: DURATION_SEC,
    },
    {
      title: random.createLabel(),
      words: [],
      source: 'listen',
      createdAt: new Date(0).toISOString(),
      generateId: random.createLabel,
    },
  )
  const recording = {
    id: random.createLabel(),
    songId: song.id,
    relativePath: 'unused.wav',
    durationSec: DURATION_SEC,
  }
  await database.write(async (transaction) => {
    await insertSongDocument(transaction, {
      song: { ...song, recordingId: recording.id, lyricsStatus: 'pending' },
      lines,
    })
    await insertRecording(transaction, recording)
    await saveBarTimes(transaction, recording.id, BAR_TIMES_SEC)
    await insertTranscript(transaction, recording.id, 0, TRANSCRIPT)
  })
  return recording
}

/** Applies the lyrics as the app does when no editor is open. */
export function applyLateLyrics(
  database: Database,
  recording: Recording,
): Promise<void> {
  const editorLock = createStore<{
    songId: string | null
  }>(() => ({ songId: null }))
  return applyLyrics({ database, editorLock }, recording)
}
