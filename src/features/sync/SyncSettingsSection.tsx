import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Section } from '@/components/Section'
import type { SyncStatus } from '@/domain/sync/status'
import { useAppNavigation } from '@/navigation/routes'
import { useStatusPresentation } from './useStatusPresentation'
import { useSyncView } from './useSync'

export function SyncSettingsSection(): ReactElement {
  const { t } = useTranslation('sync')
  const { status } = useSyncView()
  return (
    <Section title={t('title')}>
      <Card>{status && <StatusRow status={status} />}</Card>
    </Section>
  )
}

function StatusRow({ status }: { status: SyncStatus }): ReactElement {
  const navigation = useAppNavigation()
  const { title, summary, icon, color } = useStatusPresentation(status)
  return (
    <ListRow
      title={title}
      subtitle={summary}
      icon={icon}
      iconColor={color}
      hasChevron
      onPress={() => navigation.navigate('Sync')}
    />
  )
}
