import { useMutation } from '@tanstack/react-query'
import HardDrive from 'lucide-react-native/icons/hard-drive'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Dialog } from '@/components/Dialog'

interface SaveFailedDialogProps {
  isStorageFull: boolean
  onRetry: () => Promise<void>
  onClose: () => void
}

export function SaveFailedDialog({
  isStorageFull,
  onRetry,
  onClose,
}: SaveFailedDialogProps): ReactElement {
  const { t } = useTranslation(['listen', 'common'])
  const retry = useMutation({ mutationFn: onRetry })
  return (
    <Dialog
      icon={HardDrive}
      tone="warning"
      title={t('saveFailed.title')}
      message={t(isStorageFull ? 'saveFailed.storageFull' : 'saveFailed.other')}
      onClose={onClose}
      actions={[
        {
          label: t('saveFailed.later'),
          variant: 'secondary',
          onPress: onClose,
        },
        {
          label: t('common:tryAgain'),
          isBusy: retry.isPending,
          onPress: () => retry.mutate(),
        },
      ]}
    />
  )
}
