import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { layout, radii } from '@/theme/tokens'
import { useColors } from '@/theme/useTheme'
import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants'
import { Icon } from './Icon'
import { Touchable, type TouchableProps } from './Touchable'

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon
  /** What a screen reader says. */
  label: string
  variant?: ButtonVariant
  isFilled?: boolean
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  isFilled,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const colors = useColors()
  const { background, content } = BUTTON_VARIANTS[variant]
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon icon={icon} color={content} size={22} isFilled={isFilled} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: layout.minTouchTarget,
    height: layout.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
})
