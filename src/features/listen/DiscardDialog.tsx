import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmationDialog } from '@/components/ConfirmationDialog'

interface DiscardDialogProps {
  keepLabel: string
  onDiscard: () => void
  onClose: () => void
}

export function DiscardDialog({
  keepLabel,
  onDiscard,
  onClose,
}: DiscardDialogProps): ReactElement {
  const { t } = useTranslation('listen')
  return (
    <ConfirmationDialog
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={keepLabel}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  )
}
