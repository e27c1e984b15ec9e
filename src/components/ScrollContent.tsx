import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { layout, spacing } from '@/theme/tokens'

/** The scrolling body of a screen, with the gutter and even gaps. */
export function ScrollContent({
  children,
}: {
  children: ReactNode
}): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.xl,
    paddingHorizontal: layout.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl,
  },
})
