import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { ButtonRow } from '@/components/ButtonRow'
import { useSetting } from '@/runtime/hooks'
import { radii, spacing } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'
import { useConsentAnswer } from './useConsentAnswer'
import { useLyricsActivity } from './useLyricsActivity'

/** True until the user answers, unless this phone recognizes lyrics itself. */
export function useIsConsentUnanswered(): boolean {
  const isUnanswered = useSetting('onlineLyricsConsent') === null
  return useLyricsActivity() === 'needsConsent' && isUnanswered
}

/** A card and no dialog, so that it never stands between the user and the Stop button. */
export function ConsentQuestion(): ReactElement {
  const { t } = useTranslation('lyrics')
  const styles = useStyles()
  const answerConsent = useConsentAnswer()
  return (
    <View style={styles.card}>
      <View style={styles.text}>
        <AppText role="heading" variant="rowTitle">
          {t('consent.title')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('consent.message')}
        </AppText>
      </View>
      <ButtonRow>
        <Button
          label={t('consent.decline')}
          variant="secondary"
          isCompact
          onPress={() => answerConsent(false)}
        />
        <Button
          label={t('consent.allow')}
          isCompact
          onPress={() => answerConsent(true)}
        />
      </ButtonRow>
    </View>
  )
}

const useStyles = createUseStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  text: { gap: spacing.xs },
}))
