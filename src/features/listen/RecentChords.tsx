import type { ReactElement } from 'react'
import { View } from 'react-native'
import { AppText } from '@/components/AppText'
import { toTypographicSymbol } from '@/domain/music/pitch'
import { layout, radii, spacing } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'
import { useLiveDisplay } from './ListenProvider'

/** The circle announces the live chord, so screen readers skip this row. */
export function RecentChords(): ReactElement {
  const styles = useStyles()
  const recentChords = useLiveDisplay((display) => display.recentChords)
  const isSounding = useLiveDisplay((display) => display.chord !== null)
  return (
    <View aria-hidden style={styles.row}>
      {recentChords.map((chord, index) => {
        const isLive = isSounding && index === recentChords.length - 1
        return (
          <View key={index} style={[styles.chord, isLive && styles.liveChord]}>
            <AppText
              variant="control"
              weight="bold"
              color={isLive ? 'onAccent' : 'textMuted'}
              maxFontSizeMultiplier={layout.maxBarFontScale}
            >
              {toTypographicSymbol(chord)}
            </AppText>
          </View>
        )
      })}
    </View>
  )
}

const useStyles = createUseStyles((colors) => ({
  row: {
    height: 34,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  chord: {
    minWidth: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  liveChord: { backgroundColor: colors.accent },
}))
