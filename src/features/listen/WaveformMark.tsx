import type { ReactElement } from 'react'
import { Path } from 'react-native-svg'
import { useColors } from '@/theme/useTheme'

/** Stands in the middle of the circle while there is no chord. */
export function WaveformMark(): ReactElement {
  return (
    <Path
      d="M-18 -3v6 M-9 -11v22 M0 -17v34 M9 -8v16 M18 -3v6"
      stroke={useColors().textMuted}
      strokeWidth={4}
      strokeLinecap="round"
    />
  )
}
