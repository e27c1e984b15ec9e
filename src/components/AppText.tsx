import type { ReactElement } from 'react'
import { StyleSheet, Text, type TextProps } from 'react-native'
import { type ColorName, fonts, typography } from '@/theme/tokens'
import { useColors } from '@/theme/useTheme'

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typography
  color?: ColorName
  weight?: keyof typeof fonts
  isCentered?: boolean
  /** Digits of equal width, for timers and counters. */
  isTabular?: boolean
}

const variantStyles = StyleSheet.create(typography)

/** Titles are large already; scaling them fully would break single words. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof typography, number>> = {
  screenTitle: 1.3,
  title: 1.5,
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors()
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        styles.base,
        variantStyles[variant],
        { color: colors[color] },
        weight && { fontFamily: fonts[weight] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  base: { includeFontPadding: false },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
})
