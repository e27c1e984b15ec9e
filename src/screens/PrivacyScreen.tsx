import Cloud from 'lucide-react-native/icons/cloud'
import Globe from 'lucide-react-native/icons/globe'
import MicVocal from 'lucide-react-native/icons/mic-vocal'
import QrCode from 'lucide-react-native/icons/qr-code'
import ShoppingBag from 'lucide-react-native/icons/shopping-bag'
import Smartphone from 'lucide-react-native/icons/smartphone'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { IconBadge } from '@/components/IconBadge'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScrollContent } from '@/components/ScrollContent'
import type { ScreenProps } from '@/navigation/routes'
import { spacing } from '@/theme/tokens'

const TOPICS = [
  ['onDevice', Smartphone],
  ['onlineLyrics', MicVocal],
  ['sync', Cloud],
  ['sharing', QrCode],
  ['downloads', Globe],
  ['platform', ShoppingBag],
] as const

export function PrivacyScreen({
  navigation,
}: ScreenProps<'Privacy'>): ReactElement {
  const { t } = useTranslation('settings')
  return (
    <Screen>
      <ScreenHeader
        title={t('privacy.title')}
        onBack={() => navigation.goBack()}
      />
      <ScrollContent>
        <AppText color="textMuted">{t('privacy.summary')}</AppText>
        {TOPICS.map(([topic, icon]) => (
          <View key={topic} style={styles.topic}>
            <IconBadge icon={icon} />
            <View style={styles.text}>
              <AppText role="heading" variant="rowTitle">
                {t(`privacy.${topic}.title`)}
              </AppText>
              <AppText color="textMuted">{t(`privacy.${topic}.text`)}</AppText>
            </View>
          </View>
        ))}
      </ScrollContent>
    </Screen>
  )
}

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', gap: spacing.lg },
  text: { flex: 1, gap: 2 },
})
