import type { LucideIcon } from 'lucide-react-native'
import FileX from 'lucide-react-native/icons/file-x'
import HardDrive from 'lucide-react-native/icons/hard-drive'
import MicOff from 'lucide-react-native/icons/mic-off'
import Timer from 'lucide-react-native/icons/timer'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Dialog, type DialogAction } from '@/components/Dialog'
import { useOpenSystemSettings } from '@/features/settings/useOpenSystemSettings'
import type { ListenProblem } from './listenController'

const PROBLEM_ICONS: Record<ListenProblem, LucideIcon> = {
  microphoneDenied: MicOff,
  microphoneUnavailable: MicOff,
  storageFull: HardDrive,
  fileTooLong: Timer,
  fileUnreadable: FileX,
}

/** Says why no song was started, and what to do. */
export function ProblemDialog({
  problem,
  onClose,
}: {
  problem: ListenProblem
  onClose: () => void
}): ReactElement {
  const { t } = useTranslation(['listen', 'common'])
  const openSystemSettings = useOpenSystemSettings()
  const permissionActions: DialogAction[] = [
    { label: t('common:notNow'), variant: 'secondary', onPress: onClose },
    {
      label: t('common:openSettings'),
      onPress: () => {
        onClose()
        openSystemSettings()
      },
    },
  ]
  return (
    <Dialog
      icon={PROBLEM_ICONS[problem]}
      tone="warning"
      title={t(`problems.${problem}.title`)}
      message={t(`problems.${problem}.message`)}
      onClose={onClose}
      actions={
        problem === 'microphoneDenied'
          ? permissionActions
          : [{ label: t('problems.ok'), onPress: onClose }]
      }
    />
  )
}
