import Pencil from 'lucide-react-native/icons/pencil'
import Smartphone from 'lucide-react-native/icons/smartphone'
import { type ReactElement, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Notice } from '@/components/Notice'
import { listPlacements } from '@/domain/editing/document'
import type { Instrument } from '@/domain/music/instrument'
import type { DisplayedChord } from '@/domain/sheet/display'
import type { SongDocument } from '@/domain/sheet/model'
import { DiagramDetails } from '@/features/diagrams/DiagramDetails'
import { DiagramStrip } from '@/features/diagrams/DiagramStrip'
import { LyricsStatusNotice } from '@/features/lyrics/LyricsStatusNotice'
import type { SongPlayback } from '@/features/playback/useSongPlayback'
import { spacing } from '@/theme/tokens'
import { SheetHeader } from './SheetHeader'
import type { SheetAppearance } from './useSheetAppearance'

interface SheetIntroProps {
  document: SongDocument
  appearance: SheetAppearance
  instrument: Instrument | null
  playback: SongPlayback
}

/** What stands above the first line: the header, any notice, and the diagrams. */
export function SheetIntro({
  document,
  appearance,
  instrument,
  playback,
}: SheetIntroProps): ReactElement {
  const { t } = useTranslation('sheet')
  const { song, lines } = document
  const [enlargedChord, setEnlargedChord] = useState<DisplayedChord | null>(
    null,
  )
  const chords = useMemo(
    () => listPlacements(document).map(appearance.formatChord),
    [document, appearance],
  )
  // The notice about lyrics already says where the recording is.
  const isAwaitingLyrics =
    song.lyricsStatus === 'pending' || song.lyricsStatus === 'failed'
  const capo = instrument === 'piano' ? 0 : song.capo

  return (
    <View style={styles.intro}>
      <SheetHeader song={song} />
      <LyricsStatusNotice song={song} />
      {playback.isRecordingElsewhere && !isAwaitingLyrics && (
        <Notice
          icon={Smartphone}
          tone="neutral"
          message={t('playback.elsewhere')}
        />
      )}
      {lines.length === 0 && <Notice icon={Pencil} message={t('empty')} />}
      {instrument && (
        <DiagramStrip
          chords={chords}
          instrument={instrument}
          onPressChord={setEnlargedChord}
        />
      )}
      {instrument && enlargedChord && (
        <DiagramDetails
          chord={enlargedChord}
          instrument={instrument}
          onPlayPitches={(pitches) =>
            playback.playChord(pitches.map((pitch) => pitch + capo))
          }
          onClose={() => setEnlargedChord(null)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  intro: { gap: spacing.md, paddingBottom: spacing.sm },
})
