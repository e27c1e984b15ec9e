import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { layout, spacing } from '@/theme/tokens'

interface ListenLayoutProps {
  circle: ReactNode
  children: ReactNode
  /** Always in reach: it never scrolls. */
  controls: ReactNode
}

const MIN_CIRCLE_SIZE = 170
const MAX_CIRCLE_SIZE = 520
/** Under this height a landscape window has no room for the circle above the rest. */
const MIN_STACKED_HEIGHT = 520

/** The circle takes the room that is left. It stands beside the rest on a phone in landscape. */
export function ListenLayout({
  circle,
  children,
  controls,
}: ListenLayoutProps): ReactElement {
  const { width, height } = useWindowDimensions()
  const isSideBySide = width > height && height < MIN_STACKED_HEIGHT
  const maxHeight = Math.min(MAX_CIRCLE_SIZE, width - 2 * layout.gutter)
  return (
    <View style={styles.row}>
      {isSideBySide && <View style={styles.sideCircle}>{circle}</View>}
      <View style={styles.column}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {!isSideBySide && (
            <View style={[styles.stackedCircle, { maxHeight }]}>{circle}</View>
          )}
          {children}
        </ScrollView>
        <View
          style={[
            styles.controls,
            isSideBySide
              ? styles.sideControls
              : { paddingBottom: height * 0.02 },
          ]}
        >
          {controls}
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  sideCircle: {
    width: '42%',
    marginLeft: layout.gutter,
    marginVertical: spacing.sm,
  },
  stackedCircle: { flexGrow: 1, minHeight: MIN_CIRCLE_SIZE },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: layout.gutter,
    paddingVertical: spacing.sm,
  },
  controls: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: layout.gutter,
  },
  sideControls: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingBottom: spacing.sm,
  },
})
