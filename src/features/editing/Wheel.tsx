import { type ReactElement, useEffect } from 'react'
import { View } from 'react-native'
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler'
import Animated, {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { AppText } from '@/components/AppText'
import { layout, radii } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'

interface WheelProps {
  label: string
  options: string[]
  selectedIndex: number
  isDisabled?: boolean
  onChange: (index: number) => void
}

const ROW_HEIGHT = 36
/** A flick travels as far as it would in this time at its final speed. */
const COAST_SEC = 0.14
/** Less than a scroll view needs, so that the wheel wins the drag inside one. */
const DRAG_THRESHOLD = 4
const SETTLE_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) }
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

/** A picker of three visible rows. Android's own picker is a menu, so both phones get this one. */
export function Wheel({
  label,
  options,
  selectedIndex,
  isDisabled = false,
  onChange,
}: WheelProps): ReactElement {
  const styles = useStyles()
  const lastIndex = options.length - 1
  /** The row under the band, fractional during a drag. */
  const position = useSharedValue(selectedIndex)

  useEffect(() => {
    position.set(withTiming(selectedIndex, SETTLE_TIMING))
  }, [position, selectedIndex])

  function selectIndex(index: number): void {
    const isValid = index >= 0 && index <= lastIndex && !isDisabled
    if (isValid && index !== selectedIndex) onChange(index)
  }

  const drag = usePanGesture({
    enabled: !isDisabled,
    activeOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: ({ changeY }) => {
      position.set(
        clamp(position.get() - changeY / ROW_HEIGHT, -0.4, lastIndex + 0.4),
      )
    },
    onDeactivate: ({ velocityY }) => {
      const restPosition = position.get() - (velocityY * COAST_SEC) / ROW_HEIGHT
      const index = clamp(Math.round(restPosition), 0, lastIndex)
      position.set(withTiming(index, SETTLE_TIMING))
      scheduleOnRN(selectIndex, index)
    },
  })
  const tap = useTapGesture({
    onActivate: ({ y }) => {
      scheduleOnRN(selectIndex, selectedIndex + Math.floor(y / ROW_HEIGHT) - 1)
    },
  })
  const gesture = useCompetingGestures(drag, tap)
  const rotation = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - position.get()) * ROW_HEIGHT }],
  }))

  return (
    <View style={[styles.column, isDisabled && styles.disabled]}>
      <AppText
        aria-hidden
        variant="label"
        color="textMuted"
        isCentered
        maxFontSizeMultiplier={layout.maxBarFontScale}
      >
        {label}
      </AppText>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuetext={options[selectedIndex]}
          aria-disabled={isDisabled}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            selectIndex(
              selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1),
            )
          }
          style={styles.window}
        >
          <View style={styles.band} />
          <Animated.View aria-hidden style={rotation}>
            {options.map((option, index) => (
              <View key={index} style={styles.row}>
                <AppText
                  variant={index === selectedIndex ? 'rowTitle' : 'body'}
                  color={index === selectedIndex ? 'text' : 'textMuted'}
                  selectable={false}
                  numberOfLines={1}
                  maxFontSizeMultiplier={layout.maxBarFontScale}
                >
                  {option}
                </AppText>
              </View>
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  )
}

const useStyles = createUseStyles((colors) => ({
  column: { flex: 1 },
  disabled: { opacity: 0.4 },
  window: { height: 3 * ROW_HEIGHT, overflow: 'hidden' },
  band: {
    position: 'absolute',
    top: ROW_HEIGHT,
    width: '100%',
    height: ROW_HEIGHT,
    borderRadius: radii.control,
    backgroundColor: colors.accentTint,
  },
  row: { height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
}))
