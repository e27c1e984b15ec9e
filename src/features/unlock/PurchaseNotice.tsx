import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Clock from 'lucide-react-native/icons/clock'
import Info from 'lucide-react-native/icons/info'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '@/components/Notice'
import { useAnnouncement } from '@/components/useAnnouncement'
import type { PurchaseOutcome } from './usePurchase'

const NOTICE_PROPS = {
  pending: { icon: Clock, tone: 'warning' },
  nothingToRestore: { icon: Info, tone: 'neutral' },
  purchaseFailed: { icon: CircleAlert, tone: 'danger' },
  restoreFailed: { icon: CircleAlert, tone: 'danger' },
} as const

export function PurchaseNotice({
  outcome,
}: {
  outcome: PurchaseOutcome
}): ReactElement {
  const { t } = useTranslation('unlock')
  const message = t(`outcomes.${outcome}`)
  useAnnouncement(message)
  return <Notice {...NOTICE_PROPS[outcome]} message={message} />
}
