import Gauge from 'lucide-react-native/icons/gauge'
import Repeat from 'lucide-react-native/icons/repeat'
import X from 'lucide-react-native/icons/x'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { AppText } from '@/components/AppText'
import { BottomBar } from '@/components/BottomBar'
import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { findLineAt, listLinesIn } from '@/domain/playback/timeline'
import { formatDuration } from '@/domain/sheet/duration'
import { layout, spacing } from '@/theme/tokens'
import { BarSlider } from './BarSlider'
import { PlayButton } from './PlayButton'
import type { SongPlayback } from './useSongPlayback'

interface PlaybackBarProps {
  playback: SongPlayback
  isNarrow: boolean
}

export function PlaybackBar({
  playback,
  isNarrow,
}: PlaybackBarProps): ReactElement {
  const { t } = useTranslation('sheet')
  const { controller, timeline } = playback
  const { status, rate, loop } = useStore(
    controller.store,
    useShallow((state) => ({
      status: state.status,
      rate: state.rate,
      loop: state.loop,
    })),
  )
  const loopedLineCount = listLinesIn(timeline, loop).length
  const isPaused = status === 'paused'

  function toggleLoop(): void {
    const { positionSec } = controller.store.getState()
    controller.setLoop(
      loop ? null : (findLineAt(timeline, positionSec) ?? timeline.lines[0]),
    )
  }

  return (
    <BottomBar contentStyle={styles.bar}>
      {loopedLineCount === 1 && (
        <AppText
          variant="caption"
          color="accent"
          isCentered
          maxFontSizeMultiplier={layout.maxBarFontScale}
          style={styles.hint}
        >
          {t('playback.loopHint')}
        </AppText>
      )}
      <PositionSlider playback={playback} />
      <View style={styles.row}>
        <Button
          variant={rate === 1 ? 'neutral' : 'secondary'}
          isCompact
          icon={isNarrow ? undefined : Gauge}
          label={t('playback.rate', { rate })}
          aria-label={t('playback.rateLabel', { rate })}
          onPress={controller.cycleRate}
        />
        <View style={styles.loop}>
          <Button
            variant={loop ? 'secondary' : 'neutral'}
            isCompact
            icon={isNarrow ? undefined : Repeat}
            label={
              loopedLineCount > 1
                ? t('playback.loopRange', { count: loopedLineCount })
                : t('playback.loop')
            }
            aria-selected={loop !== null}
            disabled={timeline.lines.length === 0}
            onPress={toggleLoop}
          />
        </View>
        <IconButton
          variant="neutral"
          icon={X}
          label={t('playback.close')}
          onPress={controller.close}
        />
        <PlayButton
          label={isPaused ? t('playback.play') : t('playback.pause')}
          isPlaying={!isPaused}
          isBusy={status === 'loading'}
          onPress={isPaused ? playback.playRecording : controller.pause}
        />
      </View>
    </BottomBar>
  )
}

/** Renders once a second, apart from the rest of the bar. */
function PositionSlider({
  playback,
}: {
  playback: SongPlayback
}): ReactElement {
  const { t } = useTranslation('sheet')
  const { controller, durationSec } = playback
  const positionSec = useStore(controller.store, (state) =>
    Math.floor(state.positionSec),
  )
  const [drag, setDrag] = useState<{
    startSec: number
    currentSec: number
  } | null>(null)
  const renderTime = (timeSec: number): ReactElement => (
    <AppText
      variant="caption"
      color="textMuted"
      isTabular
      maxFontSizeMultiplier={layout.maxBarFontScale}
    >
      {formatDuration(timeSec)}
    </AppText>
  )

  function seekTo(timeSec: number): void {
    setDrag(null)
    controller.seek(timeSec)
  }

  return (
    <View style={styles.row}>
      {renderTime(drag?.currentSec ?? positionSec)}
      <BarSlider
        accessibilityLabel={t('playback.position')}
        maximumValue={durationSec}
        step={1}
        // A new value would pull the thumb from under the finger.
        value={drag?.startSec ?? positionSec}
        onSlidingStart={() =>
          setDrag({ startSec: positionSec, currentSec: positionSec })
        }
        // A screen reader changes the value without a drag.
        onValueChange={(currentSec) =>
          drag ? setDrag({ ...drag, currentSec }) : seekTo(currentSec)
        }
        onSlidingComplete={seekTo}
      />
      {renderTime(durationSec)}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { gap: 0, paddingTop: 2 },
  hint: { paddingTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  loop: { flex: 1, alignItems: 'flex-start' },
})
