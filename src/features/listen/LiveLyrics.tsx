import { type ReactElement, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'
import { AppText } from '@/components/AppText'
import { CHUNK_SEC } from '@/domain/lyrics/chunks'
import type { SongDocument } from '@/domain/sheet/model'
import { radii, spacing } from '@/theme/tokens'
import { createUseStyles, useColors } from '@/theme/useTheme'
import { useLyricsActivity } from '../lyrics/useLyricsActivity'
import { SheetLines } from '../sheet/SheetLines'
import { useLiveDisplay } from './ListenProvider'

const NO_SOUND_SEC = 3
const PANEL_HEIGHT_FRACTION = 0.165
const MIN_PANEL_HEIGHT = 88
const FADE_HEIGHT = 32

/** The lyric lines so far, or why there are none. Its height is steady, so the circle never jumps. */
export function LiveLyrics(): ReactElement {
  const styles = useStyles()
  const sheet = useLiveDisplay((display) => display.sheet)
  const isSilent = useLiveDisplay(
    ({ elapsedSec, lastSoundSec }) => elapsedSec - lastSoundSec >= NO_SOUND_SEC,
  )
  const height = Math.max(
    MIN_PANEL_HEIGHT,
    PANEL_HEIGHT_FRACTION * useWindowDimensions().height,
  )
  return sheet && !isSilent ? (
    <View style={[styles.panel, { height }]}>
      <LatestLines sheet={sheet} />
      <TopFade />
    </View>
  ) : (
    <View
      aria-live="polite"
      style={[styles.panel, styles.status, { minHeight: height }]}
    >
      <StatusText isSilent={isSilent} />
    </View>
  )
}

function LatestLines({ sheet }: { sheet: SongDocument }): ReactElement {
  const styles = useStyles()
  const scrollView = useRef<ScrollView>(null)
  const showLastLine = (): void => scrollView.current?.scrollToEnd()
  return (
    <ScrollView
      ref={scrollView}
      nestedScrollEnabled
      onContentSizeChange={showLastLine}
      onLayout={showLastLine}
      contentContainerStyle={styles.lines}
    >
      <SheetLines document={sheet} />
    </ScrollView>
  )
}

/** Softens the edge that earlier lines scroll under. */
function TopFade(): ReactElement {
  const styles = useStyles()
  const { surface } = useColors()
  return (
    <Svg width="100%" height={FADE_HEIGHT} style={styles.fade}>
      <Defs>
        <LinearGradient id="lyricsFade" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.2" stopColor={surface} />
          <Stop offset="1" stopColor={surface} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#lyricsFade)" />
    </Svg>
  )
}

function StatusText({ isSilent }: { isSilent: boolean }): ReactElement {
  const { t } = useTranslation('listen')
  const activity = useLyricsActivity()
  const isFirstChunk = useLiveDisplay(
    ({ elapsedSec }) => elapsedSec < CHUNK_SEC,
  )
  const lyricsStatus =
    activity === 'recognizing' && isFirstChunk ? 'firstChunk' : activity
  return (
    <>
      <AppText
        variant="rowTitle"
        color={isSilent ? 'warning' : 'text'}
        isCentered
      >
        {t(isSilent ? 'recording.silent' : 'recording.listening')}
      </AppText>
      <AppText variant="caption" color="textMuted" isCentered>
        {t(
          isSilent
            ? 'recording.silentAdvice'
            : `recording.lyrics.${lyricsStatus}`,
        )}
      </AppText>
    </>
  )
}

const useStyles = createUseStyles((colors) => ({
  panel: {
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  status: { justifyContent: 'center', gap: spacing.xs, padding: spacing.md },
  lines: {
    paddingHorizontal: spacing.lg,
    paddingTop: FADE_HEIGHT,
    paddingBottom: spacing.sm,
  },
  fade: { position: 'absolute', pointerEvents: 'none' },
}))
