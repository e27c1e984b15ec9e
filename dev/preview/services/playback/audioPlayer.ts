import type { FileSystem } from '@/services/fileSystem'
import type {
  AudioPlayer,
  RecordingRequest,
} from '@/services/playback/audioPlayer'

const SAMPLE_RATE = 32_000
const POSITION_INTERVAL_MS = 50

/** An audio element plays the recording, because only it keeps the pitch at a slower rate. */
export function createBrowserAudioPlayer(fileSystem: FileSystem): AudioPlayer {
  const audio = new Audio()
  let loadedPath: string | null = null
  let activeRequest: RecordingRequest | null = null
  let positionTimer: number | undefined
  let context: AudioContext | null = null
  let sampleSource: AudioBufferSourceNode | null = null

  function stop(): void {
    activeRequest = null
    window.clearInterval(positionTimer)
    audio.pause()
    sampleSource?.stop()
  }

  function reportPosition({ loop, onPosition, onEnd }: RecordingRequest): void {
    if (loop && (audio.ended || audio.currentTime >= loop.endSec)) {
      audio.currentTime = loop.startSec
      if (audio.paused) void audio.play()
    }
    if (audio.ended) {
      window.clearInterval(positionTimer)
      onEnd()
    } else {
      onPosition(audio.currentTime)
    }
  }

  return {
    sampleRate: SAMPLE_RATE,
    stop,

    async playRecording(request) {
      stop()
      activeRequest = request
      if (loadedPath !== request.path) {
        audio.src = await fileSystem.getUri(request.path)
        loadedPath = request.path
      }
      if (activeRequest !== request) return
      audio.currentTime = request.startSec
      audio.playbackRate = request.rate
      // A stop rejects the promise of a sound that is still starting.
      await audio.play().catch((error: unknown) => {
        if (activeRequest === request) throw error
      })
      if (activeRequest !== request) return
      positionTimer = window.setInterval(
        () => reportPosition(request),
        POSITION_INTERVAL_MS,
      )
    },

    async playSamples(samples) {
      context ??= new AudioContext()
      const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE)
      buffer.copyToChannel(samples, 0)
      sampleSource?.stop()
      sampleSource = new AudioBufferSourceNode(context, { buffer })
      sampleSource.connect(context.destination)
      sampleSource.start()
    },

    async release() {
      stop()
      const closingContext = context
      context = sampleSource = null
      await closingContext?.close()
    },
  }
}
