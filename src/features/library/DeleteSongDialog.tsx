import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Dialog } from '@/components/Dialog'
import { showError } from '@/components/toast'
import { deleteSong } from '@/database/songs'
import type { Song } from '@/domain/sheet/model'
import { useRuntime } from '@/runtime/hooks'

interface DeleteSongDialogProps {
  song: Song
  onDeleted?: () => void
  onClose: () => void
}

export function DeleteSongDialog({
  song,
  onDeleted,
  onClose,
}: DeleteSongDialogProps): ReactElement {
  const { t } = useTranslation(['library', 'common'])
  const { database } = useRuntime()

  function confirmDeletion(): void {
    database
      .write((transaction) => deleteSong(transaction, song.id))
      .then(() => {
        onClose()
        onDeleted?.()
      }, showError)
  }

  return (
    <Dialog
      icon={Trash}
      tone="danger"
      title={t('deleteSong.title', { title: song.title })}
      message={
        song.recordingId
          ? t('deleteSong.messageWithRecording')
          : t('deleteSong.message')
      }
      onClose={onClose}
      actions={[
        { label: t('common:cancel'), variant: 'secondary', onPress: onClose },
        {
          label: t('common:delete'),
          variant: 'danger',
          onPress: confirmDeletion,
        },
      ]}
    />
  )
}
