import { type ReactElement, useCallback, useEffect } from 'react'
import { I18nextProvider } from 'react-i18next'
import { StatusBar } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context'
import { AppContent } from './AppContent'
import { ErrorBoundary } from './components/ErrorBoundary'
import { ToastHost } from './components/ToastHost'
import { i18n } from './i18n'
import { useStartup } from './runtime/useStartup'
import { StartupFailureScreen } from './screens/StartupFailureScreen'
import type { Services } from './services/types'
import { ThemeProvider } from './theme/ThemeProvider'
import { createUseStyles, useIsDarkTheme } from './theme/useTheme'

/** After this, a library that is slow to load shows its skeleton. */
const SPLASH_TIMEOUT_MS = 1000

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ThemeProvider>
      <ThemedApp services={services} />
    </ThemeProvider>
  )
}

function ThemedApp({ services }: { services: Services }): ReactElement {
  const styles = useStyles()
  const isDarkTheme = useIsDarkTheme()
  const { runtime, hasFailed, retryStartup } = useStartup(services)
  const hideSplashScreen = useCallback(
    () => void services.appLifecycle.hideSplashScreen(),
    [services],
  )

  useEffect(() => {
    if (hasFailed) hideSplashScreen()
  }, [hasFailed, hideSplashScreen])
  useEffect(() => {
    if (!runtime) return
    const timer = setTimeout(hideSplashScreen, SPLASH_TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [runtime, hideSplashScreen])

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <StatusBar
            barStyle={isDarkTheme ? 'light-content' : 'dark-content'}
          />
          <ErrorBoundary>
            {runtime && (
              <AppContent runtime={runtime} onLoaded={hideSplashScreen} />
            )}
            {hasFailed && <StartupFailureScreen onRetry={retryStartup} />}
          </ErrorBoundary>
          <ToastHost />
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

const useStyles = createUseStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}))
