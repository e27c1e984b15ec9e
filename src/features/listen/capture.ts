import type { StoreApi } from 'zustand'
import { createAnalyzer } from '@/domain/analysis/analyzer'
import type { Analyzer } from '@/domain/analysis/types'
import { convertToInt16, type PcmBlock } from '@/domain/audio/pcm'
import { createRateConverter } from '@/domain/audio/rateConverter'
import { countCompleteChunks } from '@/domain/lyrics/chunks'
import { CHUNK_SAMPLE_RATE } from '@/domain/lyrics/recognizer'
import { MAX_DURATION_SEC } from '@/domain/sheet/model'
import { i18n } from '@/i18n'
import { generateId } from '@/services/generateId'
import type { Services } from '@/services/types'
import type { LiveRecording, LyricsQueue } from '../lyrics/lyricsQueue'
import {
  advanceLiveDisplay,
  buildLiveSheet,
  type LiveDisplay,
} from './liveDisplay'
import {
  createWavWriter,
  getAbsolutePath,
  PARTIAL_EXTENSION,
  RECORDING_SAMPLE_RATE,
} from './recordingFiles'

export type StopReason = 'user' | 'limit' | 'interruption' | 'storageFull'

interface CaptureOptions {
  services: Services
  lyricsQueue: LyricsQueue
  liveDisplay: StoreApi<LiveDisplay>
  /** The capture cannot or should not go on. It may be called more than once. */
  onStopNeeded: (reason: StopReason) => void
}

export interface Capture {
  recordingId: string
  path: string
  analyzer: Analyzer
  /** Releases the microphone and writes what it can of the last samples. Never rejects. */
  stop: () => Promise<void>
}

/** The most audio that a kill can lose. */
const FLUSH_INTERVAL_SEC = 1
const MAX_SAMPLE_COUNT = MAX_DURATION_SEC * RECORDING_SAMPLE_RATE

/**
 * Sends the microphone to the disk, the analyzer and the lyrics queue. Blocks
 * drive every step, because Android runs no timer in the background.
 */
export async function startCapture({
  services,
  lyricsQueue,
  liveDisplay,
  onStopNeeded,
}: CaptureOptions): Promise<Capture> {
  const { fileSystem, microphone } = services
  const recordingId = generateId()
  const path = getAbsolutePath(fileSystem, {
    id: recordingId,
    extension: PARTIAL_EXTENSION,
  })
  const writer = await createWavWriter(fileSystem, path)
  const analyzer = createAnalyzer()
  const convertForDisk = createRateConverter(RECORDING_SAMPLE_RATE)
  const convertForAnalysis = createRateConverter(CHUNK_SAMPLE_RATE)
  // Converted block by block, since a whole chunk at once would drop frames.
  const chunkSamples = new Int16Array(MAX_DURATION_SEC * CHUNK_SAMPLE_RATE)
  let chunkSampleCount = 0
  let recordedCount = 0

  const liveRecording: LiveRecording = {
    recordingId,
    getSamples: () => chunkSamples.subarray(0, chunkSampleCount),
    onWords: (words) =>
      liveDisplay.setState({
        sheet: buildLiveSheet(
          analyzer,
          words,
          recordedCount / RECORDING_SAMPLE_RATE,
        ),
      }),
  }

  const getChunkCount = (): number =>
    countCompleteChunks(chunkSampleCount / CHUNK_SAMPLE_RATE)

  function appendChunkSamples(samples: Float32Array): void {
    const previousChunkCount = getChunkCount()
    chunkSamples.set(convertToInt16(samples), chunkSampleCount)
    chunkSampleCount += samples.length
    if (getChunkCount() > previousChunkCount)
      lyricsQueue.setLiveRecording(liveRecording)
  }

  function analyzeSamples(samples: Float32Array): void {
    analyzer.pushSamples(samples, CHUNK_SAMPLE_RATE)
    liveDisplay.setState((display) =>
      advanceLiveDisplay(
        display,
        analyzer.getLiveState(),
        samples,
        recordedCount / RECORDING_SAMPLE_RATE,
      ),
    )
  }

  function handleBlock(block: PcmBlock): void {
    const samples = convertForDisk(block).subarray(
      0,
      MAX_SAMPLE_COUNT - recordedCount,
    )
    recordedCount += samples.length
    if (writer.append(samples) >= FLUSH_INTERVAL_SEC)
      writer.flush().catch(() => onStopNeeded('storageFull'))
    const analysisSamples = convertForAnalysis({
      samples,
      sampleRate: RECORDING_SAMPLE_RATE,
    })
    analyzeSamples(analysisSamples)
    appendChunkSamples(analysisSamples)
    if (recordedCount === MAX_SAMPLE_COUNT) onStopNeeded('limit')
  }

  const stream = await microphone
    .open({
      sampleRate: RECORDING_SAMPLE_RATE,
      onBlock: handleBlock,
      onInterruption: () => onStopNeeded('interruption'),
      onStopRequest: () => onStopNeeded('user'),
      notification: i18n.t('listen:notification', { returnObjects: true }),
    })
    .catch(async (error: unknown) => {
      await fileSystem.remove(path)
      throw error
    })
  lyricsQueue.setLiveRecording(liveRecording)

  return {
    recordingId,
    path,
    analyzer,
    async stop() {
      // Neither failure may keep the audio on the disk from being saved.
      await stream.close().catch(() => undefined)
      await writer.flush().catch(() => undefined)
    },
  }
}
