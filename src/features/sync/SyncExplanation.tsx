import AudioLines from 'lucide-react-native/icons/audio-lines'
import ListMusic from 'lucide-react-native/icons/list-music'
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Section } from '@/components/Section'
import { useServices } from '@/runtime/hooks'

export function SyncExplanation(): ReactElement {
  const { t } = useTranslation('sync', { keyPrefix: 'about' })
  const context = useServices().cloudAccount.provider
  return (
    <Section title={t('title')}>
      <Card>
        <ListRow
          icon={ListMusic}
          title={t('songs.title')}
          subtitle={t('songs.subtitle')}
        />
        <ListRow
          icon={AudioLines}
          title={t('recordings.title')}
          subtitle={t('recordings.subtitle')}
        />
        <ListRow
          icon={TabletSmartphone}
          title={t('devices.title', { context })}
          subtitle={t('devices.subtitle', { context })}
        />
      </Card>
    </Section>
  )
}
