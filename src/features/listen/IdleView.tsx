import FileMusic from 'lucide-react-native/icons/file-music'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { ScreenHeader } from '@/components/ScreenHeader'
import { showError } from '@/components/toast'
import { useRuntime } from '@/runtime/hooks'
import { layout, radii, spacing } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'
import { useSongAllowance } from '../unlock/useSongAllowance'
import { CircleOfFifths } from './CircleOfFifths'
import { ListenLayout } from './ListenLayout'
import { useListenController } from './ListenProvider'
import { MediaSourceSheet } from './MediaSourceSheet'
import { RecordButton } from './RecordButton'
import { keepUnconfirmedSongs } from './recordedSongs'
import { WaveformMark } from './WaveformMark'

export function IdleView({
  isStarting,
}: {
  isStarting: boolean
}): ReactElement {
  const { t } = useTranslation('listen')
  const styles = useStyles()
  const runtime = useRuntime()
  const controller = useListenController()
  const { isUnlocked, remainingCount, requestAllowance } = useSongAllowance()
  const [isChoosingSource, setIsChoosingSource] = useState(false)

  function runWithAllowance(beginSong: () => void): void {
    keepUnconfirmedSongs(runtime)
      .then(requestAllowance)
      .then((allowedCount) => allowedCount > 0 && beginSong())
      .catch(showError)
  }

  return (
    <>
      <ScreenHeader title={t('title')}>
        {!isUnlocked && (
          <View style={styles.counter}>
            <AppText
              variant="caption"
              weight="semibold"
              color="accent"
              maxFontSizeMultiplier={layout.maxBarFontScale}
            >
              {t('freeSongs', { count: remainingCount })}
            </AppText>
          </View>
        )}
      </ScreenHeader>
      <ListenLayout
        circle={
          <CircleOfFifths label={t('circle.idle')}>
            <WaveformMark />
          </CircleOfFifths>
        }
        controls={
          <>
            <RecordButton
              label={t('idle.start')}
              action="start"
              isBusy={isStarting}
              onPress={() =>
                runWithAllowance(() => void controller.startListening())
              }
            />
            <Button
              label={t('idle.openFile')}
              icon={FileMusic}
              variant="link"
              disabled={isStarting}
              onPress={() => runWithAllowance(() => setIsChoosingSource(true))}
            />
          </>
        }
      >
        <View style={styles.text}>
          <AppText variant="rowTitle" isCentered>
            {t('idle.heading')}
          </AppText>
          <AppText color="textMuted" isCentered>
            {t('idle.message')}
          </AppText>
        </View>
      </ListenLayout>
      {isChoosingSource && (
        <MediaSourceSheet onClose={() => setIsChoosingSource(false)} />
      )}
    </>
  )
}

const useStyles = createUseStyles((colors) => ({
  counter: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  text: { gap: spacing.xs, marginBottom: spacing.sm },
}))
