import Trash from 'lucide-react-native/icons/trash'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Dialog } from '@/components/Dialog'
import { ListRow } from '@/components/ListRow'
import { showError, showToast } from '@/components/toast'
import { AccountError } from './syncEngine'
import { useSyncEngine } from './useSync'

export function DeleteSyncedDataRow(): ReactElement {
  const { t } = useTranslation(['sync', 'common'])
  const engine = useSyncEngine()
  const [step, setStep] = useState<'idle' | 'confirming' | 'deleting'>('idle')

  async function deleteSyncedData(): Promise<void> {
    setStep('deleting')
    try {
      await engine.deleteSyncedData()
      showToast(t('delete.done'))
    } catch (error) {
      const needsAccount =
        error instanceof AccountError && error.status.kind !== 'failed'
      showError(
        error,
        t(needsAccount ? 'delete.needsAccount' : 'delete.failed'),
      )
    }
    setStep('idle')
  }

  const closeDialog = (): void => setStep('idle')

  return (
    <>
      <ListRow
        icon={Trash}
        title={t('delete.action')}
        isDestructive
        onPress={() => setStep('confirming')}
      />
      {step !== 'idle' && (
        <Dialog
          icon={Trash}
          tone="danger"
          title={t('delete.title')}
          message={t('delete.message')}
          onClose={closeDialog}
          actions={[
            {
              label: t('common:cancel'),
              variant: 'neutral',
              onPress: closeDialog,
            },
            {
              label: t('common:delete'),
              variant: 'danger',
              isBusy: step === 'deleting',
              onPress: () => void deleteSyncedData(),
            },
          ]}
        />
      )}
    </>
  )
}
