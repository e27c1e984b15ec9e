import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { type ColorName, radii } from '@/theme/tokens'
import { useColors } from '@/theme/useTheme'

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number
  label: string
  color?: ColorName
  trackColor?: ColorName
  height?: number
}

export function ProgressBar({
  fraction,
  label,
  color = 'accent',
  trackColor = 'border',
  height = 6,
}: ProgressBarProps): ReactElement {
  const colors = useColors()
  const percent = Math.min(1, Math.max(0, fraction)) * 100
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { height, backgroundColor: colors[trackColor] }]}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
})
