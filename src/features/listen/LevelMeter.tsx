import type { ReactElement } from 'react'
import { View } from 'react-native'
import { radii } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'
import { useLiveDisplay } from './ListenProvider'

const BAR_WIDTH = 4
const MAX_BAR_HEIGHT = 48

/** The newest level stands next to the Stop button, and older ones travel outward and shrink. */
export function LevelMeter({ side }: { side: 'left' | 'right' }): ReactElement {
  const styles = useStyles()
  const levels = useLiveDisplay((display) => display.levels)
  return (
    <View
      aria-hidden
      style={[styles.meter, side === 'left' && styles.mirrored]}
    >
      {levels.map((level, age) => {
        const taper = 1 - (age / levels.length) ** 2
        return (
          <View
            key={age}
            style={[
              styles.bar,
              { height: BAR_WIDTH + level ** 2 * taper * MAX_BAR_HEIGHT },
            ]}
          />
        )
      })}
    </View>
  )
}

const useStyles = createUseStyles((colors) => ({
  meter: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  mirrored: { flexDirection: 'row-reverse' },
  bar: {
    width: BAR_WIDTH,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
    opacity: 0.6,
  },
}))
