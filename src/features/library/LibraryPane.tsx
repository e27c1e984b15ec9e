import Ellipsis from 'lucide-react-native/icons/ellipsis'
import FolderIcon from 'lucide-react-native/icons/folder'
import FolderPlus from 'lucide-react-native/icons/folder-plus'
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Chip } from '@/components/Chip'
import { ChipRow } from '@/components/ChipRow'
import { IconButton } from '@/components/IconButton'
import { ScreenHeader } from '@/components/ScreenHeader'
import { useIsShortWindow } from '@/components/useIsShortWindow'
import type { Folder } from '@/domain/sheet/model'
import { RecoveredRecordingNotice } from '@/features/listen/RecoveredRecordingNotice'
import { useAppNavigation } from '@/navigation/routes'
import { useSetting } from '@/runtime/hooks'
import { layout, spacing } from '@/theme/tokens'
import { FolderNameDialog } from './FolderNameDialog'
import { ListOptions } from './ListOptions'
import { useFolders, useSongCount } from './queries'
import { SearchField } from './SearchField'
import { SongList } from './SongList'

interface LibraryPaneProps {
  selectedSongId: string | null
  onOpenSong: (songId: string) => void
}

export function LibraryPane({
  selectedSongId,
  onOpenSong,
}: LibraryPaneProps): ReactElement {
  const { t } = useTranslation(['library', 'common'])
  const navigation = useAppNavigation()
  const folders = useFolders()
  const songCount = useSongCount() ?? 0
  const sortOrder = useSetting('sortOrder')
  const [query, setQuery] = useState('')
  const [folderId, setFolderId] = useState<string | null>(null)
  const [openLayer, setOpenLayer] = useState<'newFolder' | 'options' | null>(
    null,
  )

  const isShortWindow = useIsShortWindow()
  const isSearching = query.trim() !== ''
  const folder =
    (!isSearching && folders.find(({ id }) => id === folderId)) || null
  const hasContent = songCount > 0 || folders.length > 0 || isSearching
  const closeLayer = (): void => setOpenLayer(null)

  return (
    <>
      <ScreenHeader title={t('common:tabs.Library')}>
        <IconButton
          variant="neutral"
          icon={ScanQrCode}
          label={t('scan')}
          onPress={() => navigation.navigate('Scan')}
        />
        <IconButton
          variant="neutral"
          icon={FolderPlus}
          label={t('folder.new')}
          onPress={() => setOpenLayer('newFolder')}
        />
        {hasContent && (
          <IconButton
            variant="neutral"
            icon={Ellipsis}
            label={folder ? t('folder.menu') : t('options.button')}
            onPress={() => setOpenLayer('options')}
          />
        )}
      </ScreenHeader>
      <View style={styles.controls}>
        {hasContent && (
          <View style={isShortWindow ? styles.filterRow : styles.filterColumn}>
            <View style={isShortWindow && styles.filterCell}>
              <SearchField query={query} onChange={setQuery} />
            </View>
            {folders.length > 0 && !isSearching && (
              <View style={isShortWindow && styles.filterCell}>
                <FolderChips
                  folders={folders}
                  selectedId={folder?.id ?? null}
                  songCount={songCount}
                  onSelect={setFolderId}
                />
              </View>
            )}
          </View>
        )}
        <RecoveredRecordingNotice />
      </View>
      <SongList
        filter={{
          folderId: folder?.id ?? null,
          query: query.trim(),
          sortOrder,
        }}
        selectedSongId={selectedSongId}
        onOpenSong={onOpenSong}
        onShowAll={() => setFolderId(null)}
      />
      {openLayer === 'newFolder' && (
        <FolderNameDialog onSaved={setFolderId} onClose={closeLayer} />
      )}
      {openLayer === 'options' && (
        <ListOptions folder={folder} onClose={closeLayer} />
      )}
    </>
  )
}

interface FolderChipsProps {
  folders: Folder[]
  selectedId: string | null
  songCount: number
  onSelect: (folderId: string | null) => void
}

function FolderChips({
  folders,
  selectedId,
  songCount,
  onSelect,
}: FolderChipsProps): ReactElement {
  const { t } = useTranslation('library')
  return (
    <ChipRow>
      <Chip
        label={t('allSongs', { count: songCount })}
        isSelected={selectedId === null}
        onPress={() => onSelect(null)}
      />
      {folders.map(({ id, name }) => (
        <Chip
          key={id}
          icon={FolderIcon}
          label={name}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipRow>
  )
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: layout.gutter,
    paddingVertical: spacing.xs,
  },
  filterColumn: { gap: spacing.sm },
  filterRow: { flexDirection: 'row', gap: layout.gutter },
  filterCell: { flex: 1 },
})
