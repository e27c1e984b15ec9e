import {
  type AudioBuffer,
  type AudioBufferSourceNode,
  AudioContext,
  AudioManager,
  decodeAudioData,
} from 'react-native-audio-api'
import type {
  AudioPlayer,
  RecordingRequest,
} from '@/services/playback/audioPlayer'
import { convertPathToFileUri } from '../fileUri'
import NativeAudioRoute from '../specs/NativeAudioRouteAndroid'
import { subscribeToInterruptions } from './interruptions'

/** The recording is held decoded: at this rate five minutes take 38 MB for each channel. */
const SAMPLE_RATE = 32_000
const POSITION_INTERVAL_MS = 50
const IDLE_TIMEOUT_MS = 1000

interface Output {
  context: AudioContext
  unsubscribe: () => void
}

function openOutput(onInterruption: () => void): Output {
  return {
    context: new AudioContext({ sampleRate: SAMPLE_RATE }),
    unsubscribe: subscribeToInterruptions(
      AudioManager,
      NativeAudioRoute,
      onInterruption,
    ),
  }
}

function disposeSource(source: AudioBufferSourceNode | null): void {
  if (!source) return
  source.onEnded = null
  source.onPositionChanged = null
  // A stopped source would keep the samples in memory until it is garbage collected.
  source.buffer = null
  source.stop()
  source.disconnect()
}

export function createNativeAudioPlayer(): AudioPlayer {
  let output: Output | null = null
  let decoded: { path: string; buffer: Promise<AudioBuffer> } | null = null
  let activeRequest: RecordingRequest | null = null
  let recordingSource: AudioBufferSourceNode | null = null
  let sampleSource: AudioBufferSourceNode | null = null
  /** Grows with each stop, so that a sound that was still starting stays silent. */
  let stopCount = 0
  let idleTimer: ReturnType<typeof setTimeout> | undefined
  let suspension: Promise<void> | undefined

  /** A running context renders silence, which keeps a locked phone awake. */
  function suspendWhenIdle(): void {
    clearTimeout(idleTimer)
    if (!output) return
    idleTimer = setTimeout(() => {
      suspension = output?.context.suspend().catch(console.warn)
    }, IDLE_TIMEOUT_MS)
  }

  function stop(): void {
    stopCount++
    suspendWhenIdle()
    disposeSource(recordingSource)
    disposeSource(sampleSource)
    activeRequest = recordingSource = sampleSource = null
  }

  function handleInterruption(): void {
    const request = activeRequest
    stop()
    request?.onInterruption()
  }

  /** Listening leaves the session in its recording category, so each sound claims it anew. */
  async function activateOutput(): Promise<AudioContext> {
    clearTimeout(idleTimer)
    AudioManager.setAudioSessionOptions({
      iosCategory: 'playback',
      iosMode: 'default',
    })
    AudioManager.observeAudioInterruptions(true)
    output ??= openOutput(handleInterruption)
    const { context } = output
    await suspension
    await AudioManager.setAudioSessionActivity(true)
    if (output?.context === context) await context.resume()
    return context
  }

  function decodeRecording(path: string): Promise<AudioBuffer> {
    if (decoded?.path === path) return decoded.buffer
    const buffer = decodeAudioData(convertPathToFileUri(path), SAMPLE_RATE)
    buffer.catch(() => (decoded = null))
    decoded = { path, buffer }
    return buffer
  }

  return {
    sampleRate: SAMPLE_RATE,
    stop,

    async playRecording(request) {
      const { path, startSec, rate, loop } = request
      stop()
      activeRequest = request
      const [context, buffer] = await Promise.all([
        activateOutput(),
        decodeRecording(path),
      ])
      if (activeRequest !== request) return

      const source = context.createBufferSource({ pitchCorrection: rate !== 1 })
      // Setting the buffer resets the loop's end, so it comes first.
      source.buffer = buffer
      source.playbackRate.value = rate
      if (loop) {
        source.loop = true
        source.loopStart = loop.startSec
        source.loopEnd = loop.endSec
      }
      // An event may already be on its way when the source is stopped.
      source.onPositionChangedInterval = POSITION_INTERVAL_MS
      source.onPositionChanged = ({ value }) => {
        if (activeRequest === request) request.onPosition(value)
      }
      source.onEnded = () => {
        if (activeRequest === request) request.onEnd()
      }
      source.connect(context.destination)
      source.start(context.currentTime, startSec)
      recordingSource = source
    },

    async playSamples(samples) {
      const initialStopCount = stopCount
      const context =
        recordingSource && output ? output.context : await activateOutput()
      if (stopCount !== initialStopCount) return
      const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE)
      buffer.copyToChannel(samples, 0)
      disposeSource(sampleSource)
      sampleSource = context.createBufferSource()
      sampleSource.buffer = buffer
      sampleSource.onEnded = () => {
        if (!activeRequest) suspendWhenIdle()
      }
      sampleSource.connect(context.destination)
      sampleSource.start(context.currentTime)
    },

    async release() {
      stop()
      clearTimeout(idleTimer)
      decoded = null
      if (!output) return
      const { context, unsubscribe } = output
      output = null
      unsubscribe()
      AudioManager.observeAudioInterruptions(false)
      await context.close()
      if (!output) await AudioManager.setAudioSessionActivity(false)
    },
  }
}
