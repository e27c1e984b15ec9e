import Scale from 'lucide-react-native/icons/scale'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScrollContent } from '@/components/ScrollContent'
import { Section } from '@/components/Section'
import { SegmentedControl } from '@/components/SegmentedControl'
import { showError } from '@/components/toast'
import { DIAGRAM_MODES } from '@/domain/music/instrument'
import { OnlineLyricsRow } from '@/features/lyrics/OnlineLyricsRow'
import { LyricsModelRow } from '@/features/lyricsModel/LyricsModelRow'
import { SyncSettingsSection } from '@/features/sync/SyncSettingsSection'
import { UnlockCard } from '@/features/unlock/UnlockCard'
import type { ScreenProps } from '@/navigation/routes'
import { TabBar } from '@/navigation/TabBar'
import { useRuntime, useSetting } from '@/runtime/hooks'

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation(['settings', 'common'])
  const { settings, services } = useRuntime()
  const defaultInstrument = useSetting('defaultInstrument')
  return (
    <Screen bottomBar={<TabBar activeTab="Settings" />}>
      <ScreenHeader title={t('common:tabs.Settings')} />
      <ScrollContent>
        <UnlockCard />
        <Section title={t('lyrics')}>
          <Card>
            <LyricsModelRow />
            <OnlineLyricsRow />
          </Card>
        </Section>
        <SyncSettingsSection />
        <Section title={t('defaultInstrument')}>
          <SegmentedControl
            label={t('defaultInstrument')}
            values={DIAGRAM_MODES}
            selectedValue={defaultInstrument}
            getLabel={(mode) => t(`common:instruments.${mode}`)}
            onChange={(mode) =>
              void settings.update({ defaultInstrument: mode }).catch(showError)
            }
          />
        </Section>
        <Section title={t('about')}>
          <Card>
            <ListRow
              icon={ShieldCheck}
              title={t('privacy.title')}
              hasChevron
              onPress={() => navigation.navigate('Privacy')}
            />
            <ListRow
              icon={Scale}
              title={t('licenses.title')}
              hasChevron
              onPress={() => navigation.navigate('Licenses')}
            />
          </Card>
        </Section>
        <AppText variant="caption" color="textMuted" isCentered>
          {t('version', { version: services.deviceInfo.appVersion })}
        </AppText>
      </ScrollContent>
    </Screen>
  )
}
