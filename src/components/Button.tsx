import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { layout, radii, spacing } from '@/theme/tokens'
import { useColors } from '@/theme/useTheme'
import { AppText } from './AppText'
import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants'
import { Icon } from './Icon'
import { Touchable, type TouchableProps } from './Touchable'

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string
  icon?: LucideIcon
  variant?: ButtonVariant
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean
  isCompact?: boolean
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isBusy,
  isCompact,
  onPress,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const colors = useColors()
  const { background, content } = BUTTON_VARIANTS[variant]
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      {...touchableProps}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && <Icon icon={icon} color={content} size={isCompact ? 18 : 20} />
      )}
      <AppText
        variant={isCompact ? 'body' : 'rowTitle'}
        weight="semibold"
        color={content}
        isCentered
        maxFontSizeMultiplier={isCompact ? layout.maxBarFontScale : 1.6}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: layout.buttonHeight,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: layout.minTouchTarget, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
})
