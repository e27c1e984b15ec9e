import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/AppText'
import { BottomSheet } from '@/components/BottomSheet'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScrollContent } from '@/components/ScrollContent'
import { Section } from '@/components/Section'
import { CREDITS } from '@/features/settings/credits'
import licenses from '@/features/settings/licenses.generated.json'
import type { ScreenProps } from '@/navigation/routes'

export function LicensesScreen({
  navigation,
}: ScreenProps<'Licenses'>): ReactElement {
  const { t } = useTranslation('settings')
  const [openLicense, setOpenLicense] = useState<
    (typeof licenses)[number] | null
  >(null)
  return (
    <Screen>
      <ScreenHeader
        title={t('licenses.title')}
        onBack={() => navigation.goBack()}
      />
      <ScrollContent>
        <Section title={t('licenses.credits')}>
          <Card>
            {CREDITS.map(({ name, credit }) => (
              <ListRow key={name} title={name} subtitle={credit} />
            ))}
          </Card>
        </Section>
        <Section title={t('licenses.software')}>
          <Card>
            {licenses.map((entry) => (
              <ListRow
                key={entry.name}
                title={entry.name}
                subtitle={entry.license}
                hasChevron
                onPress={() => setOpenLicense(entry)}
              />
            ))}
          </Card>
        </Section>
      </ScrollContent>
      {openLicense && (
        <BottomSheet
          title={openLicense.name}
          onClose={() => setOpenLicense(null)}
        >
          <AppText variant="caption" color="textMuted">
            {openLicense.text}
          </AppText>
        </BottomSheet>
      )}
    </Screen>
  )
}
