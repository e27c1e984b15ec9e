import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native'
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
  // A layer ends at the keyboard, whose rounded corners would show an undimmed screen.
  const { height } = useWindowDimensions()
  const fade = useAnimatedStyle(() => ({ opacity: progress.get() }))
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        { minHeight: height, backgroundColor },
        fade,
      ]}
    >
      <Pressable
        role="button"
        aria-label={t('dismiss')}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  )
}
