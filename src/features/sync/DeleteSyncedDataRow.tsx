import Trash from 'lucide-react-native/icons/trash'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmationDialog } from '@/components/ConfirmationDialog'
import { ListRow } from '@/components/ListRow'
import { showError, showToast } from '@/components/toast'
import { AccountError } from './syncEngine'
import { useSyncEngine } from './useSync'

export function DeleteSyncedDataRow(): ReactElement {
  const { t } = useTranslation('sync')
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

  // The dialog closes on confirmation, because the request cannot be cancelled.
  const isDeleting = step === 'deleting'
  return (
    <>
      <ListRow
        icon={Trash}
        title={t(isDeleting ? 'delete.inProgress' : 'delete.action')}
        isDestructive
        onPress={isDeleting ? undefined : () => setStep('confirming')}
      />
      {step === 'confirming' && (
        <ConfirmationDialog
          title={t('delete.title')}
          message={t('delete.message')}
          onConfirm={() => void deleteSyncedData()}
          onClose={() => setStep('idle')}
        />
      )}
    </>
  )
}
