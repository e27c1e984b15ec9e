import { AppState, BackHandler, Linking } from 'react-native'
import BootSplash from 'react-native-bootsplash'
import type { AppLifecycle } from '@/services/appLifecycle'

export const appLifecycle: AppLifecycle = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener()
    })
    return () => subscription.remove()
  },
  subscribeToBackButton(listener) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        listener()
        // Stops older listeners, and the default action of leaving the app.
        return true
      },
    )
    return () => subscription.remove()
  },
  hideSplashScreen: () => BootSplash.hide({ fade: true }),
  openSystemSettings: () => Linking.openSettings(),
}
