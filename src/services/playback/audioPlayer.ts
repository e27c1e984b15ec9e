import type { TimeRange } from '@/domain/playback/timeline'

export interface RecordingRequest {
  path: string
  startSec: number
  /** The pitch is the same at every rate. */
  rate: number
  loop: TimeRange | null
  /** Called about twenty times a second. */
  onPosition: (positionSec: number) => void
  onEnd: () => void
  /** A call or another app stopped the sound, or headphones disconnected. */
  onInterruption: () => void
}

/** Plays one recording and one synthesised sound, alone or together. It only reads files. */
export interface AudioPlayer {
  /** The rate that `playSamples` expects. */
  sampleRate: number
  /** Replaces whatever plays. Resolves when the sound has started, or was stopped first. */
  playRecording: (request: RecordingRequest) => Promise<void>
  /** Plays mono samples over the recording, in place of earlier ones. */
  playSamples: (samples: Float32Array<ArrayBuffer>) => Promise<void>
  /** Silences both. The request's callbacks are not called again. */
  stop: () => void
  /** Stops, and frees memory and the audio output until the next sound. */
  release: () => Promise<void>
}
