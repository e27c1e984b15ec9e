import X from 'lucide-react-native/icons/x'
import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '@/components/AppText'
import { IconButton } from '@/components/IconButton'
import { ProgressBar } from '@/components/ProgressBar'
import { formatDuration } from '@/domain/sheet/duration'
import { MAX_DURATION_SEC } from '@/domain/sheet/model'
import { useServices } from '@/runtime/hooks'
import { layout, radii, spacing } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'
import { useLiveDisplay } from './ListenProvider'

const WARNING_SEC = 15

export function RecordingHeader({
  onDiscard,
}: {
  onDiscard: () => void
}): ReactElement {
  const { t } = useTranslation('listen')
  const styles = useStyles()
  const { haptics } = useServices()
  const elapsedSec = useLiveDisplay((display) => Math.floor(display.elapsedSec))
  const remainingSec = MAX_DURATION_SEC - elapsedSec
  const isEnding = remainingSec <= WARNING_SEC
  const textProps = {
    isTabular: true,
    maxFontSizeMultiplier: layout.maxBarFontScale,
  }

  useEffect(() => {
    if (isEnding) haptics.trigger('warning')
  }, [haptics, isEnding])

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <IconButton
          icon={X}
          label={t('discard.open')}
          variant="neutral"
          onPress={onDiscard}
        />
        <View accessible role="timer" style={styles.timer}>
          <View style={styles.dot} />
          <AppText
            variant="title"
            color={isEnding ? 'danger' : 'text'}
            {...textProps}
          >
            {formatDuration(elapsedSec)}
          </AppText>
          <AppText
            color={isEnding ? 'danger' : 'textMuted'}
            weight={isEnding ? 'semibold' : 'regular'}
            {...textProps}
          >
            {isEnding
              ? t('recording.remaining', { count: remainingSec })
              : `/ ${formatDuration(MAX_DURATION_SEC)}`}
          </AppText>
        </View>
      </View>
      <ProgressBar
        label={t('recording.timeUsed')}
        fraction={elapsedSec / MAX_DURATION_SEC}
        color="danger"
        height={4}
      />
    </View>
  )
}

const useStyles = createUseStyles((colors) => ({
  header: {
    gap: spacing.sm,
    paddingHorizontal: layout.gutter,
    paddingTop: spacing.sm,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: layout.minTouchTarget,
  },
  timer: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: 6,
  },
  dot: {
    width: 8,
    height: 8,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
}))
