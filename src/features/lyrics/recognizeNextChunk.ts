import { createOnlineRecognizer } from '@/api/lyricsApi'
import {
  insertTranscript,
  type LyricsJob,
  saveCrashCount,
} from '@/database/lyricsJobs'
import { isChunkSilent } from '@/domain/lyrics/chunks'
import { filterTranscript } from '@/domain/lyrics/filterTranscript'
import {
  type AudioChunk,
  ChunkRejectedError,
  type LyricsRecognizer,
  type Transcript,
} from '@/domain/lyrics/recognizer'
import { type LyricsPath, selectLyricsPath } from '@/domain/lyrics/selectPath'
import type { Runtime } from '@/runtime/runtime'

/** A model that exhausts memory ends the app. Without a limit it would do so at every launch. */
const MAX_CRASH_COUNT = 2

export function getLyricsPath(
  { settings, services }: Runtime,
  onDeviceRecognizer: LyricsRecognizer | null,
): LyricsPath {
  return selectLyricsPath({
    hasOnDeviceModel: onDeviceRecognizer !== null,
    hasConsent: settings.getState().onlineLyricsConsent === true,
    isConnected: services.network.getConnectionType() !== 'offline',
  })
}

interface ChunkRequest {
  recordingId: string
  /** Null before the first result of a recording in progress. */
  job: LyricsJob | null
  /** The first that has no result. */
  chunk: AudioChunk
  onDeviceRecognizer: LyricsRecognizer | null
}

async function recognizeChunk(
  runtime: Runtime,
  { recordingId, job, chunk, onDeviceRecognizer }: ChunkRequest,
): Promise<Transcript> {
  const { transcripts = [], crashCount = 0 } = job ?? {}
  if (isChunkSilent(chunk)) return { language: null, segments: [] }
  const language =
    transcripts.find((transcript) => transcript.language)?.language ?? null
  const setCrashCount = (count: number): Promise<void> =>
    runtime.database.write((transaction) =>
      saveCrashCount(transaction, recordingId, count),
    )
  // Asked at the last moment, because the user may withdraw consent at any time.
  const canRecognizeOnline = (): boolean =>
    getLyricsPath(runtime, null) === 'online'

  if (onDeviceRecognizer && crashCount < MAX_CRASH_COUNT) {
    await setCrashCount(crashCount + 1)
    try {
      return await onDeviceRecognizer.recognizeChunk(chunk, language)
    } catch (error) {
      if (!canRecognizeOnline()) throw error
    } finally {
      await setCrashCount(0)
    }
  }
  if (canRecognizeOnline()) {
    return createOnlineRecognizer(runtime.services.apiClient).recognizeChunk(
      chunk,
      language,
    )
  }
  throw crashCount >= MAX_CRASH_COUNT
    ? new ChunkRejectedError(
        `The on-device model ended the app ${crashCount} times on chunk ${chunk.index}`,
      )
    : new Error(`No recognizer is available for chunk ${chunk.index}`)
}

/** Recognizes a chunk, and stores and resolves with its filtered result. */
export async function recognizeNextChunk(
  runtime: Runtime,
  request: ChunkRequest,
): Promise<Transcript> {
  const transcript = filterTranscript(await recognizeChunk(runtime, request))
  const { recordingId, chunk } = request
  await runtime.database.write((transaction) =>
    insertTranscript(transaction, recordingId, chunk.index, transcript),
  )
  return transcript
}
