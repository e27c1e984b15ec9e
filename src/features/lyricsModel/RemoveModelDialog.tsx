import prettyBytes from 'pretty-bytes'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmationDialog } from '@/components/ConfirmationDialog'
import type { ModelState } from '@/domain/lyricsModel/modelState'

interface RemoveModelDialogProps {
  state: ModelState
  onRemove: () => void
  onClose: () => void
}

export function RemoveModelDialog({
  state,
  onRemove,
  onClose,
}: RemoveModelDialogProps): ReactElement {
  const { t } = useTranslation('lyricsModel')
  const subject = state.status === 'ready' ? 'model' : 'download'
  function confirmRemoval(): void {
    onRemove()
    onClose()
  }
  return (
    <ConfirmationDialog
      title={t(`removal.${subject}Title`)}
      message={t(`removal.${subject}Message`, {
        size: prettyBytes(state.bytesDone),
      })}
      cancelLabel={t('removal.keep')}
      confirmLabel={t('removal.remove')}
      onConfirm={confirmRemoval}
      onClose={onClose}
    />
  )
}
