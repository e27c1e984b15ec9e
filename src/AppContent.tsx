import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { QueryClientProvider } from '@tanstack/react-query'
import { type ReactElement, type ReactNode, useMemo, useState } from 'react'
import { ErrorBoundary } from './components/ErrorBoundary'
import { OverlayHost, OverlayProvider } from './components/overlay/OverlayHost'
import { ImportProvider } from './features/import/ImportProvider'
import { InboxHandler } from './features/import/InboxHandler'
import { useRecordingCleanup } from './features/library/useRecordingCleanup'
import { ListenProvider } from './features/listen/ListenProvider'
import { LyricsProvider } from './features/lyrics/LyricsProvider'
import { LyricsModelProvider } from './features/lyricsModel/LyricsModelProvider'
import { SyncProvider } from './features/sync/SyncProvider'
import { UnlockProvider } from './features/unlock/UnlockProvider'
import { RuntimeContext } from './runtime/hooks'
import type { Runtime } from './runtime/runtime'
import { RootStack } from './screens/RootStack'
import { useColors, useIsDarkTheme } from './theme/useTheme'

/** The running app. Long-lived work stands above the boundary, so a failed screen stops no recording. */
export function AppContent({ runtime }: { runtime: Runtime }): ReactElement {
  useRecordingCleanup(runtime)
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <OverlayProvider>
          <FeatureProviders>
            <ErrorBoundary>
              <Navigation />
            </ErrorBoundary>
          </FeatureProviders>
        </OverlayProvider>
      </QueryClientProvider>
    </RuntimeContext>
  )
}

/** Each provider may use those around it. */
function FeatureProviders({ children }: { children: ReactNode }): ReactElement {
  return (
    <UnlockProvider>
      <SyncProvider>
        <LyricsModelProvider>
          <LyricsProvider>
            <ListenProvider>
              <ImportProvider>{children}</ImportProvider>
            </ListenProvider>
          </LyricsProvider>
        </LyricsModelProvider>
      </SyncProvider>
    </UnlockProvider>
  )
}

function Navigation(): ReactElement {
  const [isReady, setIsReady] = useState(false)
  const isDarkTheme = useIsDarkTheme()
  const { background } = useColors()
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDarkTheme,
      colors: { ...DefaultTheme.colors, background },
    }),
    [isDarkTheme, background],
  )
  return (
    <NavigationContainer theme={theme} onReady={() => setIsReady(true)}>
      <OverlayHost>
        <RootStack />
      </OverlayHost>
      {isReady && <InboxHandler />}
    </NavigationContainer>
  )
}
