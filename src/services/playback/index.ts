import type { AudioPlayer } from './audioPlayer'
import type { WakeLock } from './wakeLock'

export interface PlaybackServices {
  /** A player takes no resources before its first sound. */
  createAudioPlayer: () => AudioPlayer
  wakeLock: WakeLock
}
