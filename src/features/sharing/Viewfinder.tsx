import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { AppText } from '@/components/AppText'
import { darkColors, layout, radii, spacing } from '@/theme/tokens'

const CORNER_BRACKETS =
  'M1 17V7a6 6 0 0 1 6-6h10M83 1h10a6 6 0 0 1 6 6v10M99 83v10a6 6 0 0 1-6 6H83M17 99H7a6 6 0 0 1-6-6V83'

/** Frames the camera's picture. It is dark in both themes, like the picture before it starts. */
export function Viewfinder({
  children,
}: {
  children: ReactNode
}): ReactElement {
  const { t } = useTranslation('sharing')
  return (
    <View style={styles.viewfinder}>
      {children}
      <View aria-hidden style={styles.target}>
        <Svg
          viewBox="0 0 100 100"
          width="100%"
          height="100%"
          style={StyleSheet.absoluteFill}
        >
          <Path
            d={CORNER_BRACKETS}
            fill="none"
            stroke={darkColors.text}
            strokeWidth={1.4}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View style={styles.hint}>
        <AppText
          isCentered
          maxFontSizeMultiplier={layout.maxBarFontScale}
          style={styles.hintText}
        >
          {t('scan.hint')}
        </AppText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    gap: spacing.lg,
    padding: spacing.xl,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: darkColors.surface,
  },
  target: { flex: 1 },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: darkColors.scrim,
  },
  hintText: { color: darkColors.text },
})
