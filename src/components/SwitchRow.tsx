import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { lightColors, radii, TRANSITION_MS } from '@/theme/tokens'
import { useColors } from '@/theme/useTheme'
import { ListRow, type ListRowProps } from './ListRow'

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'disabled'
> {
  isOn: boolean
  onChange: (isOn: boolean) => void
}

const THUMB_SIZE = 24
const THUMB_TRAVEL = 20

/** The whole row is the switch, so that it is one large target. */
export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const colors = useColors()
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: TRANSITION_MS,
        }),
      },
    ],
  }))
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          style={[
            styles.track,
            { backgroundColor: isOn ? colors.accent : colors.controlTrack },
          ]}
        >
          <Animated.View
            style={[
              styles.thumb,
              {
                backgroundColor: isOn
                  ? colors.onAccent
                  : lightColors.controlThumb,
              },
              thumbPosition,
            ]}
          />
        </View>
      }
    />
  )
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 6,
    padding: 3,
    borderRadius: radii.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
})
