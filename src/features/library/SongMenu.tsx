import FileDown from 'lucide-react-native/icons/file-down'
import FolderInput from 'lucide-react-native/icons/folder-input'
import Share2 from 'lucide-react-native/icons/share-2'
import Trash from 'lucide-react-native/icons/trash'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { BottomSheet } from '@/components/BottomSheet'
import { Dialog } from '@/components/Dialog'
import { ListRow } from '@/components/ListRow'
import type { Song } from '@/domain/sheet/model'
import { ExportSheet } from '@/features/export/ExportSheet'
import { ShareSheet } from '@/features/sharing/ShareSheet'
import { useSongDocument } from '@/runtime/hooks'
import { DeleteSongDialog } from './DeleteSongDialog'
import { MoveSongSheet } from './MoveSongSheet'

interface SongMenuProps {
  song: Song
  onClose: () => void
}

/** A library row's menu, and then the action chosen from it. */
export function SongMenu({ song, onClose }: SongMenuProps): ReactElement {
  const { t } = useTranslation(['library', 'sheet', 'common'])
  const [action, setAction] = useState<
    'move' | 'share' | 'export' | 'delete' | null
  >(null)
  const { data: document, isError } = useSongDocument(song.id)

  if (action === 'move') return <MoveSongSheet song={song} onClose={onClose} />
  if (action === 'delete')
    return <DeleteSongDialog song={song} onClose={onClose} />
  if (action === 'share' && document)
    return <ShareSheet document={document} onClose={onClose} />
  if (action === 'export' && document)
    return <ExportSheet document={document} onClose={onClose} />
  if (action !== null && (isError || document === null)) {
    const problem = isError ? 'unreadable' : 'missing'
    return (
      <Dialog
        title={t(`sheet:${problem}.title`)}
        message={t(`sheet:${problem}.message`)}
        actions={[{ label: t('common:close'), onPress: onClose }]}
        onClose={onClose}
      />
    )
  }
  return (
    <BottomSheet title={song.title} onClose={onClose}>
      <View>
        <ListRow
          icon={FolderInput}
          title={t('songMenu.move')}
          onPress={() => setAction('move')}
        />
        <ListRow
          icon={Share2}
          title={t('songMenu.share')}
          onPress={() => setAction('share')}
        />
        <ListRow
          icon={FileDown}
          title={t('songMenu.export')}
          onPress={() => setAction('export')}
        />
        <ListRow
          icon={Trash}
          isDestructive
          title={t('songMenu.delete')}
          onPress={() => setAction('delete')}
        />
      </View>
    </BottomSheet>
  )
}
