import ChevronsDown from 'lucide-react-native/icons/chevrons-down'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { BottomBar } from '@/components/BottomBar'
import { IconButton } from '@/components/IconButton'
import { Touchable } from '@/components/Touchable'
import { MAX_TRANSPOSE, type Song } from '@/domain/sheet/model'
import type { SongSession } from '@/features/editing/songSession'
import { BAR_CONTROL_SIZE, PlayButton } from '@/features/playback/PlayButton'
import { useServices } from '@/runtime/hooks'
import { layout, radii, spacing } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'
import { ControlValue } from './ControlValue'
import type { Panel } from './SheetPanel'
import { Stepper } from './Stepper'

interface SheetToolbarProps {
  song: Song
  session: SongSession
  isNarrow: boolean
  onOpenPanel: (panel: Panel) => void
  onAutoscroll: () => void
  /** Absent when this device has no recording of the song. */
  onPlay?: () => void
}

function formatSemitones(semitones: number): string {
  return semitones < 0
    ? `−${-semitones}`
    : `${semitones > 0 ? '+' : ''}${semitones}`
}

export function SheetToolbar({
  song: { transpose, capo },
  session,
  isNarrow,
  onOpenPanel,
  onAutoscroll,
  onPlay,
}: SheetToolbarProps): ReactElement {
  const { t } = useTranslation('sheet')
  const { haptics } = useServices()
  const styles = useStyles()

  function stepTranspose(direction: number): void {
    haptics.trigger('selection')
    session.updateSettings((song) =>
      Math.abs(song.transpose + direction) > MAX_TRANSPOSE
        ? {}
        : { transpose: song.transpose + direction },
    )
  }

  return (
    <BottomBar
      contentStyle={[styles.bar, isNarrow && onPlay && styles.narrowBar]}
    >
      <Stepper
        value={formatSemitones(transpose)}
        caption={t('transpose.label')}
        isActive={transpose !== 0}
        decreaseLabel={t('transpose.down')}
        increaseLabel={t('transpose.up')}
        canDecrease={transpose > -MAX_TRANSPOSE}
        canIncrease={transpose < MAX_TRANSPOSE}
        onStep={stepTranspose}
        style={styles.stepper}
      />
      <Touchable
        aria-label={capo > 0 ? t('capo.fret', { capo }) : t('capo.none')}
        onPress={() => onOpenPanel('capo')}
        style={[styles.control, styles.capo, capo > 0 && styles.activeCapo]}
      >
        <ControlValue
          value={String(capo)}
          caption={t('capo.label')}
          isActive={capo > 0}
        />
      </Touchable>
      <IconButton
        variant="neutral"
        icon={SlidersHorizontal}
        label={t('display.open')}
        onPress={() => onOpenPanel('display')}
        style={styles.control}
      />
      <IconButton
        variant={onPlay ? 'neutral' : 'primary'}
        icon={ChevronsDown}
        label={t('autoscroll.start')}
        onPress={onAutoscroll}
        style={styles.control}
      />
      {onPlay && <PlayButton label={t('playback.play')} onPress={onPlay} />}
    </BottomBar>
  )
}

const useStyles = createUseStyles((colors) => ({
  bar: { flexDirection: 'row', maxWidth: 480 },
  narrowBar: { gap: 6, paddingHorizontal: spacing.sm },
  stepper: { flexGrow: 3 },
  control: {
    flexGrow: 1,
    width: layout.minTouchTarget,
    height: BAR_CONTROL_SIZE,
  },
  capo: {
    flexGrow: 2,
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  activeCapo: { backgroundColor: colors.accentTint },
}))
