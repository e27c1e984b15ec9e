import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { layout, radii, spacing } from '@/theme/tokens'
import { useColors } from '@/theme/useTheme'
import { AppText } from './AppText'
import { BUTTON_VARIANTS } from './buttonVariants'
import { Icon } from './Icon'
import { Touchable, type TouchableProps } from './Touchable'

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string
  icon?: LucideIcon
  isSelected?: boolean
}

export function Chip({
  label,
  icon,
  isSelected = false,
  ...touchableProps
}: ChipProps): ReactElement {
  const { background, content } =
    BUTTON_VARIANTS[isSelected ? 'primary' : 'neutral']
  const backgroundColor = useColors()[background]
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      {...touchableProps}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor }]}>
        {icon && <Icon icon={icon} color={content} size={16} />}
        <AppText
          variant="control"
          color={content}
          numberOfLines={1}
          maxFontSizeMultiplier={1.6}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: {
    minHeight: layout.minTouchTarget,
    minWidth: layout.minTouchTarget,
    maxWidth: 240,
    justifyContent: 'center',
    // Separates wrapped rows once large text makes a chip as tall as its target.
    paddingVertical: spacing.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
})
