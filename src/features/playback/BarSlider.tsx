import Slider, { type SliderProps } from '@react-native-community/slider'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { layout } from '@/theme/tokens'
import { useColors } from '@/theme/useTheme'

/** The system's slider in the app's colours, filling the rest of a row. */
export function BarSlider(props: SliderProps): ReactElement {
  const colors = useColors()
  return (
    <Slider
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.controlTrack}
      thumbTintColor={colors.accent}
      {...props}
      style={styles.slider}
    />
  )
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: layout.minTouchTarget },
})
