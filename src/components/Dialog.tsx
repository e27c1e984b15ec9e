import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement, ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { layout, radii, spacing } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'
import { AppText } from './AppText'
import { Button } from './Button'
import { ButtonRow } from './ButtonRow'
import type { ButtonVariant } from './buttonVariants'
import { IconBadge } from './IconBadge'
import { Overlay } from './overlay/Overlay'
import { Scrim } from './overlay/Scrim'
import { useCompactLayout } from './overlay/useCompactLayout'
import { useOverlayTransition } from './overlay/useOverlayTransition'
import type { Tone } from './tones'
import { useAnnouncement } from './useAnnouncement'

export interface DialogAction {
  label: string
  variant?: ButtonVariant
  isBusy?: boolean
  onPress: () => void
}

interface DialogProps {
  title: string
  message?: string
  icon?: LucideIcon
  tone?: Tone
  /** In reading order, with the main action last. */
  actions: DialogAction[]
  /** Called for the scrim and the back button. Unmount the dialog to close it. */
  onClose: () => void
  children?: ReactNode
}

/** Open while mounted. Its content sees the app's contexts, but not the screen's. */
export function Dialog(props: DialogProps): ReactElement {
  return (
    <Overlay isModal>
      <DialogLayer {...props} />
    </Overlay>
  )
}

function DialogLayer({
  title,
  message,
  icon,
  tone,
  actions,
  onClose,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const progress = useOverlayTransition(onClose)
  const { isCompact, onContainerLayout } = useCompactLayout()
  useAnnouncement(title)
  const appearance = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.96 + 0.04 * progress.get() }],
  }))
  const marginVertical = isCompact
    ? spacing.xs
    : Math.max(insets.top, insets.bottom, spacing.lg)
  const buttons = (
    <ButtonRow>
      {actions.map((action) => (
        <Button key={action.label} {...action} />
      ))}
    </ButtonRow>
  )
  return (
    <>
      <Scrim progress={progress} onPress={onClose} />
      <View onLayout={onContainerLayout} style={styles.container}>
        <Animated.View
          role="alertdialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.dialog, { marginVertical }, appearance]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {icon && <IconBadge icon={icon} tone={tone} size={48} />}
            <View style={styles.text}>
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {message ? <AppText color="textMuted">{message}</AppText> : null}
            </View>
            {children}
            {isCompact && buttons}
          </ScrollView>
          {!isCompact && buttons}
        </Animated.View>
      </View>
    </>
  )
}

const useStyles = createUseStyles((colors) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: layout.gutter,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceElevated,
  },
  content: { gap: spacing.lg },
  text: { gap: spacing.sm },
}))
