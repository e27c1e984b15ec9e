import { createStore, type StoreApi } from 'zustand'
import type { AnalysisResult } from '@/domain/analysis/types'
import { getMediaType } from '@/domain/audio/mediaType'
import { MAX_TITLE_LENGTH, type Song } from '@/domain/sheet/model'
import type { Runtime } from '@/runtime/runtime'
import type { LocalFile } from '@/services/fileSystem'
import { isStorageFullError } from '@/services/storageFull'
import type { LyricsQueue } from '../lyrics/lyricsQueue'
import { type Capture, startCapture, type StopReason } from './capture'
import { importMedia, MediaTooLongError } from './importMedia'
import { INITIAL_LIVE_DISPLAY, type LiveDisplay } from './liveDisplay'
import { saveRecordedSong } from './recordedSongs'
import { finalizeCapture } from './recordingFiles'

export type ListenProblem =
  | 'microphoneDenied'
  | 'microphoneUnavailable'
  | 'storageFull'
  | 'fileTooLong'
  | 'fileUnreadable'

export type ListenState =
  | { phase: 'idle'; problem: ListenProblem | null }
  | { phase: 'starting' }
  | { phase: 'recording'; capture: Capture }
  | { phase: 'stopping' }
  | { phase: 'analyzingFile'; fileName: string; fraction: number }
  | {
      phase: 'saveFailed'
      isStorageFull: boolean
      retrySave: () => Promise<void>
    }
  | {
      phase: 'naming'
      song: Song
      suggestedTitle: string
      stopReason: StopReason
    }

export interface ListenController {
  store: StoreApi<ListenState>
  liveDisplay: StoreApi<LiveDisplay>
  startListening: () => Promise<void>
  stopListening: (reason: StopReason) => Promise<void>
  discardRecording: () => Promise<void>
  openFile: (pickFile: () => Promise<LocalFile | null>) => Promise<void>
  cancelFile: () => void
  /** Leaves a problem, a failed save or the Title prompt. */
  returnToIdle: () => void
  /** Releases the microphone and saves nothing. The next launch recovers the audio. */
  abandonWork: () => void
}

/** Five minutes of audio, and room for its song. */
const REQUIRED_FREE_BYTE_COUNT = 25_000_000

/** What to say when a capture ends before its first sample is written. */
const EMPTY_CAPTURE_PROBLEMS: Record<StopReason, ListenProblem | null> = {
  user: null,
  limit: null,
  interruption: 'microphoneUnavailable',
  storageFull: 'storageFull',
}

function classifyFileError(error: unknown): ListenProblem {
  if (error instanceof MediaTooLongError) return 'fileTooLong'
  return isStorageFullError(error) ? 'storageFull' : 'fileUnreadable'
}

/** When storage fills, the analyzer has heard more than the file holds. */
function truncateAnalysis(
  analysis: AnalysisResult,
  durationSec: number,
): AnalysisResult {
  return {
    ...analysis,
    durationSec,
    chords: analysis.chords.filter(({ startSec }) => startSec < durationSec),
  }
}

/** A video is named by the camera, and an audio file usually after its song. */
function suggestTitle({ name, mimeType }: LocalFile): string {
  return getMediaType(name, mimeType).isVideo
    ? ''
    : name.replace(/\.\w+$/, '').slice(0, MAX_TITLE_LENGTH)
}

export function createListenController(
  runtime: Runtime,
  lyricsQueue: LyricsQueue,
): ListenController {
  const { services } = runtime
  const { fileSystem, haptics, microphone } = services
  const store = createStore<ListenState>(() => ({
    phase: 'idle',
    problem: null,
  }))
  const liveDisplay = createStore(() => INITIAL_LIVE_DISPLAY)
  let fileAbortController: AbortController | null = null

  const setState = (state: ListenState): void => store.setState(state, true)
  const setIdle = (problem: ListenProblem | null = null): void =>
    setState({ phase: 'idle', problem })

  /** The audio is on the disk by now, so a failure loses nothing and `saveSong` can run again. */
  async function attemptSave(
    saveSong: () => Promise<ListenState>,
  ): Promise<void> {
    try {
      setState(await saveSong())
    } catch (error) {
      setState({
        phase: 'saveFailed',
        isStorageFull: isStorageFullError(error),
        retrySave: () => attemptSave(saveSong),
      })
    }
  }

  async function startListening(): Promise<void> {
    if (store.getState().phase !== 'idle') return
    setState({ phase: 'starting' })
    try {
      if (!(await microphone.requestPermission()))
        return setIdle('microphoneDenied')
      if ((await fileSystem.getFreeByteCount()) < REQUIRED_FREE_BYTE_COUNT)
        return setIdle('storageFull')
      liveDisplay.setState(INITIAL_LIVE_DISPLAY)
      const onStopNeeded = (reason: StopReason): void =>
        void stopListening(reason)
      setState({
        phase: 'recording',
        capture: await startCapture({
          services,
          lyricsQueue,
          liveDisplay,
          onStopNeeded,
        }),
      })
      haptics.trigger('impact')
    } catch (error) {
      setIdle(
        isStorageFullError(error) ? 'storageFull' : 'microphoneUnavailable',
      )
    }
  }

  /** Resolves with null when another call has ended the capture already. */
  async function endCapture(): Promise<Capture | null> {
    const state = store.getState()
    if (state.phase !== 'recording') return null
    setState({ phase: 'stopping' })
    await state.capture.stop()
    return state.capture
  }

  async function stopListening(stopReason: StopReason): Promise<void> {
    const capture = await endCapture()
    if (!capture) return
    haptics.trigger(stopReason === 'user' ? 'success' : 'warning')
    await attemptSave(async () => {
      const finalized = await finalizeCapture(fileSystem, capture.recordingId)
      if (!finalized)
        return { phase: 'idle', problem: EMPTY_CAPTURE_PROBLEMS[stopReason] }
      const analysis = truncateAnalysis(
        capture.analyzer.finish(),
        finalized.durationSec,
      )
      const song = await saveRecordedSong(runtime, {
        file: finalized.file,
        analysis,
        source: 'listen',
      })
      return { phase: 'naming', song, suggestedTitle: '', stopReason }
    })
    lyricsQueue.setLiveRecording(null)
  }

  async function discardRecording(): Promise<void> {
    const capture = await endCapture()
    if (!capture) return
    lyricsQueue.setLiveRecording(null)
    await fileSystem.remove(capture.path).finally(() => setIdle())
  }

  async function openFile(
    pickFile: () => Promise<LocalFile | null>,
  ): Promise<void> {
    if (store.getState().phase !== 'idle') return
    fileAbortController = new AbortController()
    const { signal } = fileAbortController
    try {
      setState({ phase: 'starting' })
      const picked = await pickFile()
      if (!picked) return setIdle()
      const onProgress = (fraction: number): void => {
        if (!signal.aborted)
          setState({ phase: 'analyzingFile', fileName: picked.name, fraction })
      }
      onProgress(0)
      const recording = await importMedia(services, picked, {
        signal,
        onProgress,
      })
      await attemptSave(async () => ({
        phase: 'naming',
        song: await saveRecordedSong(runtime, { ...recording, source: 'file' }),
        suggestedTitle: suggestTitle(picked),
        stopReason: 'user',
      }))
    } catch (error) {
      if (!signal.aborted) setIdle(classifyFileError(error))
    }
  }

  return {
    store,
    liveDisplay,
    startListening,
    stopListening,
    discardRecording,
    openFile,
    cancelFile() {
      fileAbortController?.abort()
      setIdle()
    },
    returnToIdle: () => setIdle(),
    abandonWork() {
      fileAbortController?.abort()
      void endCapture()
    },
  }
}
