import { useTranslation } from 'react-i18next'
import { showError } from '@/components/toast'
import { useServices } from '@/runtime/hooks'

/** Returns the function that opens the system settings, and shows a toast if that fails. */
export function useOpenSystemSettings(): () => void {
  const { t } = useTranslation()
  const { appLifecycle } = useServices()
  return () => {
    appLifecycle
      .openSystemSettings()
      .catch((error) => showError(error, t('errors.openSettingsFailed')))
  }
}
