import type { PlaybackServices } from '@/services/playback'
import { createWakeLock } from '@/services/playback/wakeLock'
import type { CoreServices } from '@/services/types'
import { createBrowserAudioPlayer } from './audioPlayer'

export function createPreviewPlaybackServices({
  fileSystem,
}: CoreServices): PlaybackServices {
  return {
    createAudioPlayer: () => createBrowserAudioPlayer(fileSystem),
    // The preview leaves a developer's display to its own power settings.
    wakeLock: createWakeLock(() => undefined),
  }
}
