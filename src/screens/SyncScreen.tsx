import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScrollContent } from '@/components/ScrollContent'
import { showError } from '@/components/toast'
import { isSyncOn } from '@/domain/sync/status'
import { DeleteSyncedDataRow } from '@/features/sync/DeleteSyncedDataRow'
import { RejectedList } from '@/features/sync/RejectedList'
import { SyncExplanation } from '@/features/sync/SyncExplanation'
import { SyncStatusCard } from '@/features/sync/SyncStatusCard'
import { useSyncEngine, useSyncView } from '@/features/sync/useSync'
import type { ScreenProps } from '@/navigation/routes'

export function SyncScreen({ navigation }: ScreenProps<'Sync'>): ReactElement {
  const { t } = useTranslation('sync')
  const engine = useSyncEngine()
  const { status, hasSyncedData } = useSyncView()
  const isOn = status !== null && isSyncOn(status)
  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={navigation.goBack} />
      <ScrollContent>
        {status && <SyncStatusCard status={status} />}
        {status?.kind === 'rejected' && <RejectedList names={status.names} />}
        <SyncExplanation />
        {(isOn || hasSyncedData) && (
          <Card>
            {isOn && (
              <ListRow
                icon={CloudOff}
                title={t('actions.turnOff')}
                onPress={() => void engine.turnOff().catch(showError)}
              />
            )}
            {hasSyncedData && <DeleteSyncedDataRow />}
          </Card>
        )}
      </ScrollContent>
    </Screen>
  )
}
