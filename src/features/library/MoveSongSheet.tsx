import Check from 'lucide-react-native/icons/check'
import FolderIcon from 'lucide-react-native/icons/folder'
import FolderPlus from 'lucide-react-native/icons/folder-plus'
import ListMusic from 'lucide-react-native/icons/list-music'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { BottomSheet } from '@/components/BottomSheet'
import { Button } from '@/components/Button'
import { Icon } from '@/components/Icon'
import { ListRow } from '@/components/ListRow'
import { showError, showToast } from '@/components/toast'
import { updateSong } from '@/database/songs'
import type { Song } from '@/domain/sheet/model'
import { useRuntime } from '@/runtime/hooks'
import { FolderNameDialog } from './FolderNameDialog'
import { useFolders } from './queries'

interface MoveSongSheetProps {
  song: Song
  onClose: () => void
}

export function MoveSongSheet({
  song,
  onClose,
}: MoveSongSheetProps): ReactElement {
  const { t } = useTranslation('library')
  const { database } = useRuntime()
  const folders = useFolders()
  const [isCreating, setIsCreating] = useState(false)
  const currentFolderId =
    folders.find(({ id }) => id === song.folderId)?.id ?? null

  function moveSong(folderId: string | null): void {
    database
      .write((transaction) => updateSong(transaction, song.id, { folderId }))
      .then(() => {
        showToast(t('move.done'))
        onClose()
      }, showError)
  }

  return (
    <BottomSheet
      title={t('move.title')}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon={FolderPlus}
          label={t('folder.new')}
          onPress={() => setIsCreating(true)}
        />
      }
    >
      <View role="radiogroup">
        {[{ id: null, name: t('folder.none') }, ...folders].map(
          ({ id, name }) => (
            <ListRow
              key={id}
              role="radio"
              aria-checked={id === currentFolderId}
              icon={id ? FolderIcon : ListMusic}
              title={name}
              trailing={
                id === currentFolderId && <Icon icon={Check} color="accent" />
              }
              onPress={() => moveSong(id)}
            />
          ),
        )}
      </View>
      {isCreating && (
        <FolderNameDialog
          onSaved={moveSong}
          onClose={() => setIsCreating(false)}
        />
      )}
    </BottomSheet>
  )
}
