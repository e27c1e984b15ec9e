import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { type ColorName, spacing } from '@/theme/tokens'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { Touchable, type TouchableProps } from './Touchable'

export interface ListRowProps extends Pick<
  TouchableProps,
  'onPress' | 'disabled' | 'role' | 'aria-checked'
> {
  title: string
  subtitle?: string
  icon?: LucideIcon
  iconColor?: ColorName
  isDestructive?: boolean
  hasChevron?: boolean
  trailing?: ReactNode
}

/** A row of a menu or a settings card. It is a button when it has `onPress`. */
export function ListRow({
  title,
  subtitle,
  icon,
  iconColor = 'textMuted',
  isDestructive,
  hasChevron,
  trailing,
  ...touchableProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && (
        <Icon
          icon={icon}
          color={isDestructive ? 'danger' : iconColor}
          size={22}
        />
      )}
      <View style={styles.text}>
        <AppText variant="rowText" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="textMuted" />}
    </>
  )
  return touchableProps.onPress ? (
    <Touchable {...touchableProps} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
})
