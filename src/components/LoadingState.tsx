import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { useColors } from '@/theme/useTheme'

export function LoadingState(): ReactElement {
  const { t } = useTranslation()
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      color={useColors().accent}
      style={styles.indicator}
    />
  )
}

const styles = StyleSheet.create({ indicator: { flex: 1 } })
