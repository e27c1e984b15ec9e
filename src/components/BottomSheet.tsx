import type { ReactElement, ReactNode } from 'react'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { scheduleOnRN } from 'react-native-worklets'
import { layout, radii, spacing } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'
import { AppText } from './AppText'
import { Overlay } from './overlay/Overlay'
import { Scrim } from './overlay/Scrim'
import { useCompactLayout } from './overlay/useCompactLayout'
import { useOverlayTransition } from './overlay/useOverlayTransition'
import { useAnnouncement } from './useAnnouncement'

interface BottomSheetProps {
  /** The sheet's name for screen readers, and its heading unless `isTitleHidden`. */
  title: string
  isTitleHidden?: boolean
  /** False leaves the screen behind visible and usable. */
  isModal?: boolean
  /** Called for the scrim, a drag down and the back button. Unmount the sheet to close it. */
  onClose: () => void
  /** Centres the sheet on a column of this width at the window's trailing edge. */
  columnWidth?: number
  onHeightChange?: (height: number) => void
  /** Stays visible below the scrolling content. */
  footer?: ReactNode
  children: ReactNode
}

const DISMISS_DISTANCE = 80
const DISMISS_VELOCITY = 800

/** Open while mounted. Its content sees the app's contexts, but not the screen's. */
export function BottomSheet({
  isModal = true,
  ...props
}: BottomSheetProps): ReactElement {
  return (
    <Overlay isModal={isModal}>
      <BottomSheetLayer isModal={isModal} {...props} />
    </Overlay>
  )
}

function BottomSheetLayer({
  title,
  isTitleHidden,
  isModal,
  onClose,
  columnWidth,
  onHeightChange,
  footer,
  children,
}: BottomSheetProps): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const windowHeight = useWindowDimensions().height
  const progress = useOverlayTransition(onClose)
  const { isCompact, onContainerLayout } = useCompactLayout()
  useAnnouncement(title)
  const isInColumn = columnWidth !== undefined
  const dragDistance = useSharedValue(0)

  const dragGesture = usePanGesture({
    onUpdate: ({ translationY }) => {
      dragDistance.set(Math.max(0, translationY))
    },
    onDeactivate: ({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose)
      }
      dragDistance.set(withTiming(0))
    },
  })
  const slide = useAnimatedStyle(() => ({
    transform: [
      { translateY: (1 - progress.get()) * windowHeight + dragDistance.get() },
    ],
  }))

  return (
    <>
      {isModal && <Scrim progress={progress} onPress={onClose} />}
      <View
        onLayout={onContainerLayout}
        style={[
          styles.container,
          { paddingTop: insets.top + spacing.sm },
          isInColumn && {
            width: columnWidth,
            alignSelf: 'flex-end',
            marginRight: insets.right,
          },
        ]}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          onLayout={({ nativeEvent }) =>
            onHeightChange?.(nativeEvent.layout.height)
          }
          style={[
            styles.sheet,
            isInColumn && styles.columnSheet,
            { paddingBottom: Math.max(insets.bottom, spacing.lg) },
            slide,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View style={styles.header}>
              <View style={styles.handle} />
              {!isTitleHidden && !isCompact && (
                <AppText role="heading" variant="title" numberOfLines={2}>
                  {title}
                </AppText>
              )}
            </View>
          </GestureDetector>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
            {isCompact && footer}
          </ScrollView>
          {footer && !isCompact ? (
            <View style={styles.footer}>{footer}</View>
          ) : null}
        </Animated.View>
      </View>
    </>
  )
}

const useStyles = createUseStyles((colors) => ({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surfaceElevated,
    boxShadow: `0 -4px 24px ${colors.shadow}`,
  },
  columnSheet: { maxWidth: layout.maxContentWidth },
  header: {
    gap: spacing.lg,
    paddingHorizontal: layout.gutter,
    paddingTop: 10,
    paddingBottom: spacing.md,
  },
  handle: {
    width: 38,
    height: 5,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.controlTrack,
  },
  content: { gap: spacing.lg, paddingHorizontal: layout.gutter },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: layout.gutter,
    paddingTop: spacing.lg,
  },
}))
