import type { AudioManager } from 'react-native-audio-api'
import type { Spec as AudioRoute } from '../specs/NativeAudioRouteAndroid'

/**
 * Calls `listener` when a call or another app takes the sound, or headphones
 * disconnect. `audioRoute` is null on iOS. Returns the function that unsubscribes.
 */
export function subscribeToInterruptions(
  audioManager: Pick<typeof AudioManager, 'addSystemEventListener'>,
  audioRoute: AudioRoute | null,
  listener: () => void,
): () => void {
  const subscriptions = [
    audioManager.addSystemEventListener('interruption', ({ type }) => {
      if (type === 'began') listener()
    }),
    audioManager.addSystemEventListener('routeChange', ({ reason }) => {
      if (reason === 'OldDeviceUnavailable') listener()
    }),
    audioRoute?.onOutputDisconnected(listener),
  ]
  audioRoute?.startObserving()
  return () => subscriptions.forEach((subscription) => subscription?.remove())
}
