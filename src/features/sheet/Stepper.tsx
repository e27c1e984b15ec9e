import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { type StyleProp, View, type ViewStyle } from 'react-native'
import { Icon } from '@/components/Icon'
import { Touchable } from '@/components/Touchable'
import { BAR_CONTROL_SIZE } from '@/features/playback/PlayButton'
import { layout, radii } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'
import { ControlValue } from './ControlValue'

interface StepperProps {
  value: string
  caption?: string
  isActive?: boolean
  decreaseLabel: string
  increaseLabel: string
  canDecrease: boolean
  canIncrease: boolean
  onStep: (direction: -1 | 1) => void
  style?: StyleProp<ViewStyle>
}

/** Each half is a button, with the value drawn over both. */
export function Stepper({
  value,
  caption,
  isActive,
  decreaseLabel,
  increaseLabel,
  canDecrease,
  canIncrease,
  onStep,
  style,
}: StepperProps): ReactElement {
  const styles = useStyles()
  const halfStyle = [styles.half, caption ? styles.halfAboveCaption : null]
  return (
    <View style={[styles.stepper, isActive && styles.active, style]}>
      <Touchable
        aria-label={decreaseLabel}
        disabled={!canDecrease}
        onPress={() => onStep(-1)}
        style={halfStyle}
      >
        <Icon icon={Minus} size={18} />
      </Touchable>
      <View aria-live="polite" style={styles.value}>
        <ControlValue value={value} caption={caption} isActive={isActive} />
      </View>
      <Touchable
        aria-label={increaseLabel}
        disabled={!canIncrease}
        onPress={() => onStep(1)}
        style={[halfStyle, styles.trailingHalf]}
      >
        <Icon icon={Plus} size={18} />
      </Touchable>
    </View>
  )
}

const useStyles = createUseStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    minWidth: 100,
    height: BAR_CONTROL_SIZE,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  active: { backgroundColor: colors.accentTint },
  half: {
    flex: 1,
    minWidth: layout.minTouchTarget,
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingHorizontal: 11,
  },
  halfAboveCaption: { paddingBottom: 13 },
  trailingHalf: { alignItems: 'flex-end' },
  value: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
}))
