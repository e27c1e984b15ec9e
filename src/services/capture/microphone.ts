import type { PcmBlock } from '@/domain/audio/pcm'

export interface MicrophoneOptions {
  /** A preference: each block states its own rate. */
  sampleRate: number
  /** Receives about ten blocks a second, also while the app is in the background. */
  onBlock: (block: PcmBlock) => void
  /** A call took the microphone, or the input was lost. */
  onInterruption: () => void
  /** The user pressed Stop in the system's notification. */
  onStopRequest: () => void
  notification: { title: string; message: string; stopLabel: string }
}

export interface MicrophoneStream {
  /** Releases the microphone. No callback follows once it resolves. */
  close: () => Promise<void>
}

export interface Microphone {
  /** Asks the user if they have not answered yet. Resolves with whether recording is allowed. */
  requestPermission: () => Promise<boolean>
  /** Rejects when the microphone is absent or in use. */
  open: (options: MicrophoneOptions) => Promise<MicrophoneStream>
}
