import Volume2 from 'lucide-react-native/icons/volume-2'
import { type ReactElement, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { BottomSheet } from '@/components/BottomSheet'
import { Button } from '@/components/Button'
import { Section } from '@/components/Section'
import { spellChordNote } from '@/domain/music/chordTones'
import type { Instrument } from '@/domain/music/instrument'
import { toTypographicSymbol } from '@/domain/music/pitch'
import { getOmittedNotes, listVoicings } from '@/domain/music/voicings/voicings'
import type { DisplayedChord } from '@/domain/sheet/display'
import { layout, spacing } from '@/theme/tokens'
import { describeVoicing } from './describeVoicing'
import { VoicingFigure } from './VoicingFigure'
import { VoicingPicker } from './VoicingPicker'

interface DiagramDetailsProps {
  chord: DisplayedChord
  instrument: Instrument
  /** Receives the MIDI pitches of the shape as drawn, without the capo. */
  onPlayPitches: (pitches: number[]) => void
  onClose: () => void
}

const FIGURE_WIDTHS = { guitar: 240, ukulele: 240, piano: 380 }
/** Keeps the whole figure in view on a small or landscape screen. */
const MAX_FIGURE_WIDTH_PER_WINDOW_HEIGHT = {
  guitar: 0.34,
  ukulele: 0.34,
  piano: 0.6,
}

/** The enlarged diagram, with the chord's other voicings. Renders nothing for N.C. */
export function DiagramDetails({
  chord: { symbol, label },
  instrument,
  onPlayPitches,
  onClose,
}: DiagramDetailsProps): ReactElement | null {
  const { t } = useTranslation('diagrams')
  const window = useWindowDimensions()
  const voicings = useMemo(
    () => listVoicings(symbol, instrument),
    [symbol, instrument],
  )
  const [selectedIndex, setSelectedIndex] = useState(0)
  if (voicings.length === 0) return null

  const voicing = voicings[selectedIndex] ?? voicings[0]
  const name = toTypographicSymbol(symbol)
  const omittedNotes = getOmittedNotes(symbol, voicing).map((pitchClass) =>
    toTypographicSymbol(spellChordNote(symbol, pitchClass)),
  )
  const figureWidth = Math.min(
    FIGURE_WIDTHS[instrument],
    window.width - 2 * layout.gutter,
    window.height * MAX_FIGURE_WIDTH_PER_WINDOW_HEIGHT[instrument],
  )

  return (
    <BottomSheet
      title={
        label === name ? name : t('titleWithNumber', { name, number: label })
      }
      onClose={onClose}
      footer={
        <Button
          label={t('hearIt')}
          icon={Volume2}
          onPress={() => onPlayPitches(voicing.pitches)}
        />
      }
    >
      <View style={styles.figure}>
        <View
          accessible
          role="img"
          aria-label={describeVoicing(t, symbol, voicing, { hasFingers: true })}
        >
          <VoicingFigure
            symbol={symbol}
            voicing={voicing}
            width={figureWidth}
            isDetailed
          />
        </View>
        {omittedNotes.length > 0 && (
          <AppText variant="caption" color="textMuted" isCentered>
            {t('omittedNotes', { notes: omittedNotes.join(', ') })}
          </AppText>
        )}
      </View>
      {voicings.length > 1 && (
        <Section title={t('otherVoicings')}>
          <VoicingPicker
            symbol={symbol}
            voicings={voicings}
            selectedIndex={voicings.indexOf(voicing)}
            onSelect={setSelectedIndex}
          />
        </Section>
      )}
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  figure: { alignItems: 'center', gap: spacing.xs },
})
