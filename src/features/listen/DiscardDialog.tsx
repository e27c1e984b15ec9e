import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Dialog } from '@/components/Dialog'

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
    <Dialog
      icon={Trash}
      tone="danger"
      title={t('discard.title')}
      message={t('discard.message')}
      onClose={onClose}
      actions={[
        { label: keepLabel, variant: 'secondary', onPress: onClose },
        { label: t('discard.confirm'), variant: 'danger', onPress: onDiscard },
      ]}
    />
  )
}
