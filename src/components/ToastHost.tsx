import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { type ReactElement, useEffect } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import Animated, { FadeInUp } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { layout, radii, spacing, TRANSITION_MS } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { hideToast, useToastStore } from './toast'

const CONFIRMATION_DURATION_MS = 2500
const ERROR_DURATION_MS = 6000

/** Toasts appear at the top, where no keyboard, sheet or toolbar covers them. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const toast = useToastStore((state) => state.toast)

  useEffect(() => hideToast, [])
  useEffect(() => {
    if (!toast) return
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timer = setTimeout(
      hideToast,
      toast.isError ? ERROR_DURATION_MS : CONFIRMATION_DURATION_MS,
    )
    return () => clearTimeout(timer)
  }, [toast])

  if (!toast) return null
  return (
    <View style={[styles.container, { top: insets.top + spacing.sm }]}>
      <Animated.View
        role="alert"
        entering={FadeInUp.duration(TRANSITION_MS)}
        style={styles.toast}
      >
        <Icon
          icon={toast.isError ? CircleAlert : CircleCheck}
          color="background"
        />
        <AppText weight="medium" color="background" style={styles.message}>
          {toast.message}
        </AppText>
      </Animated.View>
    </View>
  )
}

const useStyles = createUseStyles((colors) => ({
  container: {
    position: 'absolute',
    left: layout.gutter,
    right: layout.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  message: { flexShrink: 1 },
}))
