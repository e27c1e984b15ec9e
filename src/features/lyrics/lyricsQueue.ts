import { createStore, type StoreApi } from 'zustand'
import { getRetryAfterMs } from '@/api/lyricsApi'
import {
  deleteLyricsJob,
  listJobsWithoutSong,
  listPendingRecordings,
  loadLyricsJob,
  type LyricsJob,
  saveCrashCount,
} from '@/database/lyricsJobs'
import { updateSong } from '@/database/songs'
import type { SampleSource } from '@/domain/audio/pcm'
import {
  countChunks,
  countCompleteChunks,
  getChunkView,
} from '@/domain/lyrics/chunks'
import {
  mergeTranscripts,
  type SungWord,
} from '@/domain/lyrics/mergeTranscripts'
import {
  CHUNK_SAMPLE_RATE,
  ChunkRejectedError,
  type LyricsRecognizer,
} from '@/domain/lyrics/recognizer'
import type { Recording } from '@/domain/sheet/model'
import { getBackoffDelayMs } from '@/domain/sync/backoff'
import type { Runtime } from '@/runtime/runtime'
import { applyLyrics } from './applyLyrics'
import { readChunk } from './readChunk'
import { getLyricsPath, recognizeNextChunk } from './recognizeNextChunk'

/** A recording in progress. Its chunks go before those of saved songs. */
export interface LiveRecording {
  recordingId: string
  /** The audio so far, at `CHUNK_SAMPLE_RATE`. */
  getSamples: () => Int16Array
  onWords: (words: SungWord[]) => void
}

export interface LyricsQueueState {
  /** The last attempt failed, and the next is scheduled. */
  isBackingOff: boolean
  /** The saved song whose chunks are being recognized. */
  progress: { songId: string; fraction: number } | null
}

export interface LyricsQueue {
  store: StoreApi<LyricsQueueState>
  /** Works until the returned function is called. */
  start: (onDeviceRecognizer: LyricsRecognizer | null) => () => void
  /** Call it again whenever the recording completes a chunk. */
  setLiveRecording: (recording: LiveRecording | null) => void
  /** Ends the backoff. */
  retryNow: () => void
  retryFailedSong: (recording: Recording) => Promise<void>
}

/** Recognizes one chunk at a time. All progress is in the database, so a restart loses none. */
export function createLyricsQueue(runtime: Runtime): LyricsQueue {
  const { database, editorLock, services, settings } = runtime
  const store = createStore<LyricsQueueState>(() => ({
    isBackingOff: false,
    progress: null,
  }))
  let onDeviceRecognizer: LyricsRecognizer | null = null
  let liveRecording: LiveRecording | null = null
  let isStarted = false
  let isRunning = false
  let isPassRequested = false
  let failureCount = 0
  let retryTimer: ReturnType<typeof setTimeout> | undefined
  /** Failed songs go last, so that one which always fails holds up no other. */
  let lastFailedSongId: string | null = null

  const loadJob = (recordingId: string): Promise<LyricsJob | null> =>
    database.read((connection) => loadLyricsJob(connection, recordingId))

  const canRecognize = (): boolean =>
    isStarted &&
    ['device', 'online'].includes(getLyricsPath(runtime, onDeviceRecognizer))

  async function processLiveRecording(recording: LiveRecording): Promise<void> {
    const { recordingId, getSamples, onWords } = recording
    while (liveRecording === recording && canRecognize()) {
      const job = await loadJob(recordingId)
      const transcripts = job?.transcripts ?? []
      const samples = getSamples()
      const chunkCount = countCompleteChunks(samples.length / CHUNK_SAMPLE_RATE)
      if (transcripts.length >= chunkCount) return
      const transcript = await recognizeNextChunk(runtime, {
        recordingId,
        job,
        chunk: getChunkView(samples, transcripts.length),
        onDeviceRecognizer,
      })
      failureCount = 0
      // By now the screen may show another recording.
      if (liveRecording === recording)
        onWords(mergeTranscripts([...transcripts, transcript]))
    }
  }

  async function decodeRecording({
    relativePath,
  }: Recording): Promise<SampleSource> {
    const path = `${services.fileSystem.documentsDirectory}/${relativePath}`
    try {
      return await services.audioDecoder.decodeFile(path, CHUNK_SAMPLE_RATE)
    } catch (error) {
      throw new ChunkRejectedError(
        `Cannot decode ${relativePath}: ${String(error)}`,
      )
    }
  }

  async function isPending({ id }: Recording): Promise<boolean> {
    return (await database.read(listPendingRecordings)).some(
      (recording) => recording.id === id,
    )
  }

  async function processSavedRecording(recording: Recording): Promise<void> {
    const chunkCount = countChunks(recording.durationSec)
    let audio: SampleSource | undefined
    while (isStarted && (await isPending(recording))) {
      const job = await loadJob(recording.id)
      if (!job || job.transcripts.length >= chunkCount)
        return applyLyrics(runtime, recording)
      if (liveRecording || !canRecognize()) return
      store.setState({
        progress: {
          songId: recording.songId,
          fraction: job.transcripts.length / chunkCount,
        },
      })
      audio ??= await decodeRecording(recording)
      await recognizeNextChunk(runtime, {
        recordingId: recording.id,
        job,
        chunk: await readChunk(audio, job.transcripts.length),
        onDeviceRecognizer,
      })
      failureCount = 0
    }
  }

  async function processSavedRecordings(): Promise<void> {
    const recordings = await database.read(listPendingRecordings)
    const getRank = ({ songId }: Recording): number =>
      Number(songId === lastFailedSongId)
    for (const recording of recordings.sort(
      (first, second) => getRank(first) - getRank(second),
    )) {
      try {
        await processSavedRecording(recording)
      } catch (error) {
        if (!(await isPending(recording))) continue
        lastFailedSongId = recording.songId
        if (!(error instanceof ChunkRejectedError)) throw error
        await database.write(
          (transaction) =>
            updateSong(transaction, recording.songId, {
              lyricsStatus: 'failed',
            }),
          'automatic',
        )
      }
    }
  }

  async function deleteAbandonedJobs(): Promise<void> {
    if ((await database.read(listJobsWithoutSong)).length === 0) return
    await database.write(async (transaction) => {
      for (const recordingId of await listJobsWithoutSong(transaction)) {
        if (recordingId !== liveRecording?.recordingId)
          await deleteLyricsJob(transaction, recordingId)
      }
    })
  }

  async function runPasses(): Promise<void> {
    isRunning = true
    while (isStarted && isPassRequested && !store.getState().isBackingOff) {
      isPassRequested = false
      try {
        await deleteAbandonedJobs()
        await (liveRecording
          ? processLiveRecording(liveRecording)
          : processSavedRecordings())
      } catch (error) {
        if (isStarted) scheduleRetry(error)
      }
    }
    isRunning = false
    store.setState({ progress: null })
  }

  function requestPass(): void {
    isPassRequested = true
    if (!isRunning) void runPasses()
  }

  function scheduleRetry(error: unknown): void {
    failureCount++
    store.setState({ isBackingOff: true })
    const delayMs = Math.max(
      getRetryAfterMs(error),
      getBackoffDelayMs(failureCount, Math.random()),
    )
    retryTimer = setTimeout(retryNow, delayMs)
  }

  function retryNow(): void {
    clearTimeout(retryTimer)
    store.setState({ isBackingOff: false })
    requestPass()
  }

  return {
    store,
    retryNow,

    start(recognizer) {
      onDeviceRecognizer = recognizer
      isStarted = true
      const unsubscribers = [
        database.subscribe(
          ({ recordTypes }) => recordTypes.has('song') && requestPass(),
        ),
        editorLock.subscribe(requestPass),
        services.appLifecycle.subscribeToForeground(retryNow),
        services.network.subscribe(retryNow),
        settings.subscribe(
          (next, previous) =>
            next.onlineLyricsConsent !== previous.onlineLyricsConsent &&
            retryNow(),
        ),
      ]
      retryNow()
      return () => {
        isStarted = false
        clearTimeout(retryTimer)
        unsubscribers.forEach((unsubscribe) => unsubscribe())
      }
    },

    setLiveRecording(recording) {
      liveRecording = recording
      // The user is waiting for these lyrics, and Android runs no timer in the background.
      retryNow()
    },

    async retryFailedSong({ id, songId }) {
      await database.write(async (transaction) => {
        if (await loadLyricsJob(transaction, id))
          await saveCrashCount(transaction, id, 0)
        await updateSong(transaction, songId, { lyricsStatus: 'pending' })
      }, 'automatic')
      retryNow()
    },
  }
}
