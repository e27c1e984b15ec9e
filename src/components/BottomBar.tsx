import type { ReactElement, ReactNode } from 'react'
import { type StyleProp, View, type ViewStyle } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { layout, spacing } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'

interface BottomBarProps {
  children: ReactNode
  contentStyle?: StyleProp<ViewStyle>
}

/** Controls fixed to the bottom of a screen, clear of the home indicator. */
export function BottomBar({
  children,
  contentStyle,
}: BottomBarProps): ReactElement {
  const styles = useStyles()
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.sm)
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <View style={[styles.content, contentStyle]}>{children}</View>
    </View>
  )
}

const useStyles = createUseStyles((colors) => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  content: {
    width: '100%',
    maxWidth: layout.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingTop: 10,
    paddingHorizontal: layout.gutter,
  },
}))
