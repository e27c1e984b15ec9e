import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmationDialog } from '@/components/ConfirmationDialog'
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
  const { t } = useTranslation('library')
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
    <ConfirmationDialog
      title={t('deleteSong.title', { title: song.title })}
      message={
        song.recordingId
          ? t('deleteSong.messageWithRecording')
          : t('deleteSong.message')
      }
      onClose={onClose}
      onConfirm={confirmDeletion}
    />
  )
}
