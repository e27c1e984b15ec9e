import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useColors } from '@/theme/useTheme'
import { Icon } from './Icon'
import { type Tone, TONE_COLORS } from './tones'

interface IconBadgeProps {
  icon: LucideIcon
  tone?: Tone
  size?: number
}

/** An icon on a tinted rounded square. */
export function IconBadge({
  icon,
  tone = 'accent',
  size = 44,
}: IconBadgeProps): ReactElement {
  const { background, content } = TONE_COLORS[tone]
  const backgroundColor = useColors()[background]
  return (
    <View
      style={[
        styles.badge,
        {
          backgroundColor,
          width: size,
          height: size,
          borderRadius: size * 0.28,
        },
      ]}
    >
      <Icon icon={icon} color={content} size={Math.round(size * 0.46)} />
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
})
