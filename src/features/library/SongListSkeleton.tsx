import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { layout, radii, spacing } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'

const TITLE_WIDTHS = ['70%', '52%', '64%', '45%', '58%'] as const

export function SongListSkeleton(): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={styles.list}
    >
      {TITLE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <View style={styles.badge} />
          <View style={styles.text}>
            <View style={[styles.bar, { width }]} />
            <View style={styles.bar} />
          </View>
        </View>
      ))}
    </View>
  )
}

const useStyles = createUseStyles((colors) => ({
  list: { flex: 1, overflow: 'hidden', paddingHorizontal: layout.gutter },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  badge: {
    width: 48,
    height: 48,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, gap: spacing.sm },
  bar: {
    width: '32%',
    height: 12,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}))
