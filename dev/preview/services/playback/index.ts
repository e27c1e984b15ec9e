import type { PlaybackServices } from '@/services/playback'
import type { CoreServices } from '@/services/types'

export function createPreviewPlaybackServices(
  _core: CoreServices,
): PlaybackServices {
  return {}
}
