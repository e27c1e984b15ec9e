import ScanText from 'lucide-react-native/icons/scan-text'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { ProgressBar } from '@/components/ProgressBar'
import { spacing } from '@/theme/tokens'
import { useColors } from '@/theme/useTheme'
import type { Progress } from './importSession'
import { shortenName } from './shortenName'

interface ReadingStateProps {
  progress: Progress
  onCancel: () => void
}

export function ReadingState({
  progress,
  onCancel,
}: ReadingStateProps): ReactElement {
  const { t } = useTranslation(['import', 'common'])
  const { accent } = useColors()
  const { name, index, count, fraction } = progress
  const title =
    count > 1
      ? t('reading.several', { number: index + 1, total: count })
      : t('reading.one')
  return (
    <EmptyState
      icon={ScanText}
      title={title}
      message={shortenName(name) || t('reading.message')}
    >
      <View style={styles.indicator}>
        {count > 1 || fraction > 0 ? (
          <ProgressBar fraction={(index + fraction) / count} label={title} />
        ) : (
          <ActivityIndicator aria-label={title} color={accent} />
        )}
      </View>
      <Button
        variant="secondary"
        label={t('common:cancel')}
        onPress={onCancel}
      />
    </EmptyState>
  )
}

const styles = StyleSheet.create({
  indicator: {
    height: spacing.xxl,
    justifyContent: 'center',
    marginBottom: spacing.lg,
  },
})
