import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { QueryClientProvider, useQueryClient } from '@tanstack/react-query'
import { type ReactElement, type ReactNode, useMemo, useState } from 'react'
import { ErrorBoundary } from './components/ErrorBoundary'
import { OverlayHost, OverlayProvider } from './components/overlay/OverlayHost'
import { ImportProvider } from './features/import/ImportProvider'
import { InboxHandler } from './features/import/InboxHandler'
import { waitForLibraryQueries } from './features/library/queries'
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

interface AppContentProps {
  runtime: Runtime
  /** Called when the first screen has its data. */
  onLoaded: () => void
}

/** The running app. Long-lived work stands above the boundary, so a failed screen stops no recording. */
export function AppContent({
  runtime,
  onLoaded,
}: AppContentProps): ReactElement {
  useRecordingCleanup(runtime)
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <OverlayProvider>
          <FeatureProviders>
            <ErrorBoundary>
              <Navigation onLoaded={onLoaded} />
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

function Navigation({ onLoaded }: { onLoaded: () => void }): ReactElement {
  const queryClient = useQueryClient()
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

  function handleReady(): void {
    setIsReady(true)
    void waitForLibraryQueries(queryClient).then(onLoaded)
  }

  return (
    <NavigationContainer theme={theme} onReady={handleReady}>
      <OverlayHost>
        <RootStack />
      </OverlayHost>
      {isReady && <InboxHandler />}
    </NavigationContainer>
  )
}
