import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { layout, spacing } from '@/theme/tokens'

/** Chips that scroll sideways, through the gutter of their container. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -layout.gutter },
  content: { gap: spacing.sm, paddingHorizontal: layout.gutter },
})
