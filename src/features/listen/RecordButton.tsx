import Mic from 'lucide-react-native/icons/mic'
import type { ReactElement } from 'react'
import { ActivityIndicator, useWindowDimensions, View } from 'react-native'
import { Icon } from '@/components/Icon'
import { Touchable } from '@/components/Touchable'
import { radii, spacing } from '@/theme/tokens'
import { createUseStyles, useColors } from '@/theme/useTheme'

interface RecordButtonProps {
  label: string
  action: 'start' | 'stop'
  /** Shows a spinner and ignores presses. */
  isBusy: boolean
  onPress: () => void
}

const TALL_WINDOW_HEIGHT = 700

export function RecordButton({
  label,
  action,
  isBusy,
  onPress,
}: RecordButtonProps): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  const size = useWindowDimensions().height >= TALL_WINDOW_HEIGHT ? 88 : 64
  const glyph =
    action === 'start' ? (
      <Icon icon={Mic} color="onAccent" size={size * 0.4} />
    ) : (
      <View style={styles.stopMark} />
    )
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={styles.halo}
    >
      <View style={[styles.disc, { width: size, height: size }]}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.onAccent} />
        ) : (
          glyph
        )}
      </View>
    </Touchable>
  )
}

const useStyles = createUseStyles((colors) => ({
  halo: {
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.dangerTint,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
  stopMark: {
    width: '32%',
    height: '32%',
    borderRadius: 6,
    backgroundColor: colors.onAccent,
  },
}))
