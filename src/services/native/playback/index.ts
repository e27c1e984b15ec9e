import type { PlaybackServices } from '@/services/playback'
import type { CoreServices } from '@/services/types'

export function createNativePlaybackServices(
  _core: CoreServices,
): PlaybackServices {
  return {}
}
