import ListMusic from 'lucide-react-native/icons/list-music'
import { type ReactElement, useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context'
import { EmptyState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { LibraryPane } from '@/features/library/LibraryPane'
import { useSongCount } from '@/features/library/queries'
import { SongSheet } from '@/features/sheet/SongSheet'
import type { ScreenProps } from '@/navigation/routes'
import { TabBar } from '@/navigation/TabBar'
import { layout } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'

export function LibraryScreen({
  navigation,
}: ScreenProps<'Library'>): ReactElement {
  const styles = useStyles()
  const { width, height } = useWindowDimensions()
  const hasSongs = useSongCount() !== 0
  const isSplit = hasSongs && Math.min(width, height) >= layout.tabletMinSize
  const [selectedSongId, setSelectedSongId] = useState<string | null>(null)
  const [isFullScreen, setIsFullScreen] = useState(false)
  const isListHidden = isSplit && isFullScreen
  const insets = useSafeAreaInsets()
  // The tab bar, where it shows, pads the bottom inset.
  const sheetInsets = isListHidden ? insets : { ...insets, bottom: 0 }
  const pushSheet = useCallback(
    (songId: string) => navigation.navigate('Sheet', { songId }),
    [navigation],
  )

  function closeSheet(): void {
    setSelectedSongId(null)
    setIsFullScreen(false)
  }

  // One tree for both layouts, so that resizing the window keeps the search and any open dialog.
  return (
    <Screen
      isFullSize={isSplit}
      bottomBar={!isListHidden && <TabBar activeTab="Library" />}
    >
      <View style={styles.split}>
        <View
          style={[
            isSplit ? styles.listColumn : styles.wideColumn,
            isListHidden && styles.hidden,
          ]}
        >
          <LibraryPane
            selectedSongId={isSplit ? selectedSongId : null}
            onOpenSong={isSplit ? setSelectedSongId : pushSheet}
          />
        </View>
        {isSplit && (
          <View style={styles.wideColumn}>
            <SafeAreaInsetsContext value={sheetInsets}>
              {selectedSongId ? (
                <SongSheet
                  key={selectedSongId}
                  songId={selectedSongId}
                  fullScreen={{
                    isOn: isFullScreen,
                    onToggle: () => setIsFullScreen(!isFullScreen),
                  }}
                  onClose={closeSheet}
                />
              ) : (
                <NoSelection />
              )}
            </SafeAreaInsetsContext>
          </View>
        )}
      </View>
    </Screen>
  )
}

function NoSelection(): ReactElement {
  const { t } = useTranslation('library')
  return (
    <EmptyState
      icon={ListMusic}
      title={t('noSelection.title')}
      message={t('noSelection.message')}
    />
  )
}

const useStyles = createUseStyles((colors) => ({
  split: { flex: 1, flexDirection: 'row' },
  listColumn: {
    width: '32%',
    minWidth: 320,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  wideColumn: { flex: 1 },
  hidden: { display: 'none' },
}))
