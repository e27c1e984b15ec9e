import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'
import type { LucideIcon } from 'lucide-react-native'
import Cloud from 'lucide-react-native/icons/cloud'
import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import CloudCheck from 'lucide-react-native/icons/cloud-check'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import UserRound from 'lucide-react-native/icons/user-round'
import UsersRound from 'lucide-react-native/icons/users-round'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { SyncStatus } from '@/domain/sync/status'
import { useServices } from '@/runtime/hooks'
import type { ColorName } from '@/theme/tokens'

interface StatusText {
  title: string
  /** One line, for the row in Settings. */
  summary: string
  message: string
}

interface StatusIcon {
  icon: LucideIcon
  color: ColorName
}

const MINUTE_MS = 60_000

const STATUS_ICONS: Record<SyncStatus['kind'], StatusIcon> = {
  off: { icon: Cloud, color: 'textMuted' },
  deletedElsewhere: { icon: Cloud, color: 'warning' },
  noAccount: { icon: UserRound, color: 'warning' },
  accountChanged: { icon: UsersRound, color: 'warning' },
  syncing: { icon: RefreshCw, color: 'accent' },
  upToDate: { icon: CloudCheck, color: 'success' },
  offline: { icon: CloudOff, color: 'textMuted' },
  failed: { icon: CloudAlert, color: 'danger' },
  rejected: { icon: CloudAlert, color: 'warning' },
}

function useCurrentTimeMs(): number {
  const [nowMs, setNowMs] = useState(Date.now)
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), MINUTE_MS)
    return () => clearInterval(timer)
  }, [])
  return nowMs
}

function useStatusText(status: SyncStatus): StatusText {
  const { t } = useTranslation('sync', { keyPrefix: 'status' })
  const context = useServices().cloudAccount.provider
  const nowMs = useCurrentTimeMs()
  switch (status.kind) {
    case 'upToDate': {
      const summary =
        nowMs - status.syncedAtMs < MINUTE_MS
          ? t('upToDate.justNow')
          : t('upToDate.timeAgo', {
              duration: formatDistanceStrict(status.syncedAtMs, nowMs),
            })
      return { title: t('upToDate.title'), summary, message: summary }
    }
    case 'noAccount':
      return {
        title: t('noAccount.title', { context }),
        summary: t('noAccount.summary'),
        message: t('noAccount.message', { context }),
      }
    case 'offline':
      return {
        title: t('offline.title'),
        summary: t('offline.summary', { count: status.waitingCount }),
        message: t('offline.message', { count: status.waitingCount }),
      }
    case 'failed':
      return {
        title: t('failed.title'),
        summary: t('failed.summary'),
        message: t(`failed.${status.cause}`),
      }
    case 'rejected':
      return {
        title: t('rejected.title'),
        summary: t('rejected.summary'),
        message: t(
          status.isStorageFull ? 'rejected.storageFull' : 'rejected.invalid',
        ),
      }
    default:
      return {
        title: t(`${status.kind}.title`),
        summary: t(`${status.kind}.summary`),
        message: t(`${status.kind}.message`),
      }
  }
}

export function useStatusPresentation(
  status: SyncStatus,
): StatusText & StatusIcon {
  return { ...useStatusText(status), ...STATUS_ICONS[status.kind] }
}
