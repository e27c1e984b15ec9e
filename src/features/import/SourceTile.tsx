import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Icon } from '@/components/Icon'
import { IconBadge } from '@/components/IconBadge'
import { Touchable } from '@/components/Touchable'
import { layout, radii, spacing } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'

interface SourceTileProps {
  icon: LucideIcon
  title: string
  description: string
  /** A full-width row with a chevron, in place of half a row. */
  isWide?: boolean
  onPress: () => void
}

export function SourceTile({
  icon,
  title,
  description,
  isWide,
  onPress,
}: SourceTileProps): ReactElement {
  const styles = useStyles()
  const isRow =
    useWindowDimensions().fontScale > layout.maxBarFontScale || isWide
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={description}
      onPress={onPress}
      style={[styles.tile, isRow ? styles.row : styles.square]}
    >
      <IconBadge icon={icon} />
      <View style={isRow && styles.rowText}>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {description}
        </AppText>
      </View>
      {isWide && <Icon icon={ChevronRight} color="textMuted" />}
    </Touchable>
  )
}

const useStyles = createUseStyles((colors) => ({
  tile: {
    flexGrow: 1,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  square: { flexBasis: '40%', gap: spacing.xl, paddingRight: spacing.sm },
  row: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  rowText: { flex: 1 },
}))
