import { type ComponentProps, memo } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Touchable } from '@/components/Touchable'
import type { TimedLine } from '@/domain/playback/timeline'
import { formatDuration } from '@/domain/sheet/duration'
import { radii } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'
import { SheetLine } from './SheetLine'

interface PlayableLineProps extends ComponentProps<typeof SheetLine> {
  /** The line's place in the recording, while the player is open. */
  timedLine?: TimedLine
  isCurrent: boolean
  isLooped: boolean
  onSelect: (timedLine: TimedLine) => void
}

/** A line over the background that marks it and seeks to it during playback. */
export const PlayableLine = memo(function PlayableLine({
  timedLine,
  isCurrent,
  isLooped,
  onSelect,
  ...lineProps
}: PlayableLineProps) {
  const { t } = useTranslation('sheet')
  const styles = useStyles()
  const selectLine = timedLine && (() => onSelect(timedLine))
  // The background is the button, but a tap on a word reaches only the word's ancestors.
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={selectLine}>
      {timedLine && (
        <Touchable
          aria-label={t('playback.playFrom', {
            time: formatDuration(timedLine.startSec),
          })}
          aria-selected={isCurrent}
          hitSlop={5}
          onPress={selectLine}
          style={[styles.background, isCurrent && styles.current]}
        />
      )}
      {isLooped && <View style={styles.loopRule} />}
      <SheetLine {...lineProps} />
    </Pressable>
  )
})

const useStyles = createUseStyles((colors) => ({
  background: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -10,
    right: -10,
    borderRadius: radii.control,
  },
  current: { backgroundColor: colors.accentTint },
  loopRule: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -16,
    width: 3,
    backgroundColor: colors.accent,
  },
}))
