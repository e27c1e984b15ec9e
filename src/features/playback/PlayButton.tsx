import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import type { ReactElement } from 'react'
import { ActivityIndicator } from 'react-native'
import { Icon } from '@/components/Icon'
import { Touchable } from '@/components/Touchable'
import { radii } from '@/theme/tokens'
import { createUseStyles, useColors } from '@/theme/useTheme'

interface PlayButtonProps {
  label: string
  isPlaying?: boolean
  isBusy?: boolean
  onPress: () => void
}

export const BAR_CONTROL_SIZE = 48

export function PlayButton({
  label,
  isPlaying,
  isBusy,
  onPress,
}: PlayButtonProps): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={onPress}
      style={styles.button}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.onAccent} />
      ) : (
        <Icon icon={isPlaying ? Pause : Play} color="onAccent" isFilled />
      )}
    </Touchable>
  )
}

const useStyles = createUseStyles((colors) => ({
  button: {
    width: BAR_CONTROL_SIZE,
    height: BAR_CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}))
