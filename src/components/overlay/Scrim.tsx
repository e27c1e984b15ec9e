import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet } from 'react-native'
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated'
import { useColors } from '@/theme/useTheme'

interface ScrimProps {
  progress: SharedValue<number>
  onPress: () => void
}

export function Scrim({ progress, onPress }: ScrimProps): ReactElement {
  const { t } = useTranslation()
  const backgroundColor = useColors().scrim
  const fade = useAnimatedStyle(() => ({ opacity: progress.get() }))
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor }, fade]}>
      <Pressable
        role="button"
        aria-label={t('dismiss')}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  )
}
