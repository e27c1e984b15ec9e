import CameraOff from 'lucide-react-native/icons/camera-off'
import ImageOff from 'lucide-react-native/icons/image-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Dialog } from '@/components/Dialog'
import { showError } from '@/components/toast'
import { useServices } from '@/runtime/hooks'

export type DeniedSource = 'camera' | 'photos'

interface AccessDeniedDialogProps {
  source: DeniedSource
  onClose: () => void
}

export function AccessDeniedDialog({
  source,
  onClose,
}: AccessDeniedDialogProps): ReactElement {
  const { t } = useTranslation(['import', 'common'])
  const { appLifecycle } = useServices()

  function openSettings(): void {
    onClose()
    appLifecycle
      .openSystemSettings()
      .catch((error) => showError(error, t('denied.settingsFailed')))
  }

  return (
    <Dialog
      icon={source === 'camera' ? CameraOff : ImageOff}
      tone="warning"
      title={t(`denied.${source}.title`)}
      message={t(`denied.${source}.message`)}
      actions={[
        { label: t('common:cancel'), variant: 'neutral', onPress: onClose },
        { label: t('common:openSettings'), onPress: openSettings },
      ]}
      onClose={onClose}
    />
  )
}
