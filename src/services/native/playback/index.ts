import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake'
import type { PlaybackServices } from '@/services/playback'
import { createWakeLock } from '@/services/playback/wakeLock'
import type { CoreServices } from '@/services/types'
import { createNativeAudioPlayer } from './audioPlayer'

export function createNativePlaybackServices(
  _core: CoreServices,
): PlaybackServices {
  return {
    createAudioPlayer: createNativeAudioPlayer,
    wakeLock: createWakeLock((isAwake) =>
      isAwake ? activateKeepAwake() : deactivateKeepAwake(),
    ),
  }
}
