import FolderOpen from 'lucide-react-native/icons/folder-open'
import SearchX from 'lucide-react-native/icons/search-x'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { type ReactElement, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, View } from 'react-native'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import type { LibraryEntry, LibraryFilter } from '@/database/library'
import type { Song } from '@/domain/sheet/model'
import { useLyricsStatusText } from '@/features/lyrics/useLyricsStatusText'
import { layout } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'
import { EmptyLibrary } from './EmptyLibrary'
import { useLibraryEntries } from './queries'
import { SongListSkeleton } from './SongListSkeleton'
import { SongMenu } from './SongMenu'
import { SongRow } from './SongRow'

interface SongListProps {
  filter: LibraryFilter
  selectedSongId: string | null
  onOpenSong: (songId: string) => void
  onShowAll: () => void
}

export function SongList({
  filter,
  selectedSongId,
  onOpenSong,
  onShowAll,
}: SongListProps): ReactElement {
  const { t } = useTranslation(['library', 'common'])
  const {
    data: entries,
    isError,
    isPlaceholderData,
    hasNextPage,
    isFetching,
    fetchNextPage,
    refetch,
  } = useLibraryEntries(filter)
  const getLyricsStatusText = useLyricsStatusText()
  const [menuSong, setMenuSong] = useState<Song | null>(null)
  const list = useRef<FlatList<LibraryEntry>>(null)

  // The best matches come first, and a list keeps its offset when its rows change.
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false })
  }, [filter.folderId, filter.query, filter.sortOrder])

  function renderContent(): ReactElement {
    if (isError) {
      return (
        <EmptyState
          icon={TriangleAlert}
          tone="warning"
          title={t('loadFailed.title')}
          message={t('loadFailed.message')}
        >
          <Button label={t('common:tryAgain')} onPress={() => void refetch()} />
        </EmptyState>
      )
    }
    if (!entries) return <SongListSkeleton />
    if (entries.length === 0 && filter.query !== '') {
      return (
        <EmptyState
          icon={SearchX}
          title={t('search.noResultsTitle')}
          message={t('search.noResultsMessage', { query: filter.query })}
        />
      )
    }
    if (entries.length === 0 && isPlaceholderData) return <SongListSkeleton />
    if (entries.length === 0 && filter.folderId) {
      return (
        <EmptyState
          icon={FolderOpen}
          title={t('folder.emptyTitle')}
          message={t('folder.emptyMessage')}
        >
          <Button
            variant="secondary"
            label={t('folder.showAll')}
            onPress={onShowAll}
          />
        </EmptyState>
      )
    }
    if (entries.length === 0) return <EmptyLibrary />
    return (
      <FlatList
        ref={list}
        data={entries}
        keyExtractor={({ song }) => song.id}
        renderItem={({ item }) => (
          <SongRow
            entry={item}
            query={item.matchingLine ? filter.query : ''}
            lyricsStatusText={getLyricsStatusText(item.song)}
            isSelected={item.song.id === selectedSongId}
            onOpen={onOpenSong}
            onOpenMenu={setMenuSong}
          />
        )}
        ItemSeparatorComponent={Separator}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onEndReached={() => hasNextPage && !isFetching && void fetchNextPage()}
      />
    )
  }

  return (
    <>
      {renderContent()}
      {menuSong && (
        <SongMenu song={menuSong} onClose={() => setMenuSong(null)} />
      )}
    </>
  )
}

function Separator(): ReactElement {
  return <View style={useStyles().separator} />
}

const useStyles = createUseStyles((colors) => ({
  separator: {
    height: 1,
    marginHorizontal: layout.gutter,
    backgroundColor: colors.border,
  },
}))
