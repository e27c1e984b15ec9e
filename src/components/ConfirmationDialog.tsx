import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Dialog } from './Dialog'

interface ConfirmationDialogProps {
  title: string
  message: string
  /** "Delete" by default. */
  confirmLabel?: string
  /** "Cancel" by default. */
  cancelLabel?: string
  isBusy?: boolean
  onConfirm: () => void
  onClose: () => void
}

/** Asks before something is deleted or discarded. */
export function ConfirmationDialog({
  confirmLabel,
  cancelLabel,
  isBusy,
  onConfirm,
  ...dialogProps
}: ConfirmationDialogProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Dialog
      {...dialogProps}
      icon={Trash}
      tone="danger"
      actions={[
        {
          label: cancelLabel ?? t('cancel'),
          variant: 'secondary',
          onPress: dialogProps.onClose,
        },
        {
          label: confirmLabel ?? t('delete'),
          variant: 'danger',
          isBusy,
          onPress: onConfirm,
        },
      ]}
    />
  )
}
