import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { layout, radii, spacing } from '@/theme/tokens'
import { useColors } from '@/theme/useTheme'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { type Tone, TONE_COLORS } from './tones'
import { Touchable } from './Touchable'

interface NoticeProps {
  icon: LucideIcon
  message: string
  tone?: Tone
  action?: { label: string; onPress: () => void }
}

/** A tinted message within a screen, with at most one action. */
export function Notice({
  icon,
  message,
  tone = 'accent',
  action,
}: NoticeProps): ReactElement {
  const { background, content } = TONE_COLORS[tone]
  const backgroundColor = useColors()[background]
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor }]}>
      <View style={styles.message}>
        <Icon icon={icon} color={content} size={18} />
        <AppText variant="control" color={content} style={styles.text}>
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="control" weight="bold" color={content}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    rowGap: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  message: {
    flexGrow: 1,
    flexBasis: 210,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
  },
  text: { flex: 1 },
  action: {
    minHeight: layout.minTouchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    // The touch target extends into the notice's padding and adds no height.
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
  },
})
