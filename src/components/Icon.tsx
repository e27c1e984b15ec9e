import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { ColorName } from '@/theme/tokens'
import { useColors } from '@/theme/useTheme'

interface IconProps {
  icon: LucideIcon
  color?: ColorName
  size?: number
  isFilled?: boolean
}

/** Decorative: the control that holds it carries the label. */
export function Icon({
  icon: Glyph,
  color = 'text',
  size = 20,
  isFilled,
}: IconProps): ReactElement {
  const colorValue = useColors()[color]
  return (
    <View aria-hidden>
      <Glyph
        color={colorValue}
        fill={isFilled ? colorValue : 'none'}
        size={size}
      />
    </View>
  )
}
