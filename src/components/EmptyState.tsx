import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { layout, spacing } from '@/theme/tokens'
import { AppText } from './AppText'
import { IconBadge } from './IconBadge'
import type { Tone } from './tones'
import { useIsShortWindow } from './useIsShortWindow'

interface EmptyStateProps {
  title: string
  message: string
  icon?: LucideIcon
  tone?: Tone
  illustration?: ReactNode
  /** The buttons that say what to do next. */
  children?: ReactNode
}

/** Fills a screen that has no content: empty, denied or failed. It scrolls by itself. */
export function EmptyState({
  title,
  message,
  icon,
  tone,
  illustration,
  children,
}: EmptyStateProps): ReactElement {
  // In a short window the badge would push the buttons out of view.
  const isShortWindow = useIsShortWindow()
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      {illustration}
      {icon && !isShortWindow && (
        <IconBadge icon={icon} tone={tone} size={72} />
      )}
      <View style={styles.column}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      </View>
      {children ? <View style={styles.column}>{children}</View> : null}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: layout.gutter,
  },
  column: { width: '100%', maxWidth: 320, gap: spacing.sm },
})
