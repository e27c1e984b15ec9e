import prettyBytes from 'pretty-bytes'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Dialog } from '@/components/Dialog'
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
  function confirmRemoval() {
    onRemove()
    onClose()
  }
  return (
    <Dialog
      title={t(`removal.${subject}Title`)}
      message={t(`removal.${subject}Message`, {
        size: prettyBytes(state.bytesDone),
      })}
      actions={[
        { label: t('removal.keep'), variant: 'neutral', onPress: onClose },
        {
          label: t('removal.remove'),
          variant: 'danger',
          onPress: confirmRemoval,
        },
      ]}
      onClose={onClose}
    />
  )
}
