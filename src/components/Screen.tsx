import type { ReactElement, ReactNode } from 'react'
import { KeyboardAvoidingView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { layout } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'

interface ScreenProps {
  children: ReactNode
  /** A full-width `BottomBar` or the tab bar, which pads the bottom inset itself. */
  bottomBar?: ReactNode
  /** Lifts the cap on width, for a screen that lays out its own columns and bottom inset. */
  isFullSize?: boolean
}

/** Keeps content clear of the system bars and the keyboard, and caps its width. */
export function Screen({
  children,
  bottomBar,
  isFullSize,
}: ScreenProps): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  }
  return (
    <View style={[styles.screen, padding]}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <View style={[styles.content, !isFullSize && styles.capped]}>
          {children}
        </View>
      </KeyboardAvoidingView>
      {bottomBar || (!isFullSize && <View style={{ height: insets.bottom }} />)}
    </View>
  )
}

const useStyles = createUseStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1, width: '100%', alignSelf: 'center' },
  capped: { maxWidth: layout.maxContentWidth },
}))
