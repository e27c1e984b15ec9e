import CameraOff from 'lucide-react-native/icons/camera-off'
import ImageOff from 'lucide-react-native/icons/image-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Dialog } from '@/components/Dialog'
import { useOpenSystemSettings } from '@/features/settings/useOpenSystemSettings'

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
  const openSystemSettings = useOpenSystemSettings()

  function openSettings(): void {
    onClose()
    openSystemSettings()
  }

  return (
    <Dialog
      icon={source === 'camera' ? CameraOff : ImageOff}
      tone="warning"
      title={t(`denied.${source}.title`)}
      message={t(`denied.${source}.message`)}
      actions={[
        { label: t('common:notNow'), variant: 'secondary', onPress: onClose },
        { label: t('common:openSettings'), onPress: openSettings },
      ]}
      onClose={onClose}
    />
  )
}
