import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/theme/tokens'
import { AppText } from './AppText'

interface SectionProps {
  title: string
  children: ReactNode
}

export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="label" color="textMuted">
        {title}
      </AppText>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } })
