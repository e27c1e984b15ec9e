import type { TFunction } from 'i18next'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { AppText } from '@/components/AppText'
import { Touchable } from '@/components/Touchable'
import { getDiagramSize } from '@/domain/diagrams/layout'
import { spellChordNote } from '@/domain/music/chordTones'
import { toTypographicSymbol } from '@/domain/music/pitch'
import { getFretRange } from '@/domain/music/voicings/fretboard'
import type { Voicing } from '@/domain/music/voicings/voicings'
import { layout, radii, spacing } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'
import { describeVoicing } from './describeVoicing'
import { VoicingFigure } from './VoicingFigure'

interface VoicingPickerProps {
  symbol: string
  voicings: Voicing[]
  selectedIndex: number
  onSelect: (index: number) => void
}

const HIGHEST_OPEN_FRET = 4

function getCaption(
  t: TFunction<'diagrams'>,
  symbol: string,
  voicing: Voicing,
): string {
  if (voicing.instrument === 'piano') {
    const noteNames = voicing.pitches.map((pitch) =>
      spellChordNote(symbol, pitch),
    )
    return toTypographicSymbol(noteNames.join(' '))
  }
  const [lowestFret, highestFret] = getFretRange(voicing.frets)
  return voicing.frets.includes(0) && highestFret <= HIGHEST_OPEN_FRET
    ? t('position.open')
    : t('position.fret', { fret: lowestFret })
}

export function VoicingPicker({
  symbol,
  voicings,
  selectedIndex,
  onSelect,
}: VoicingPickerProps): ReactElement {
  const { t } = useTranslation('diagrams')
  const styles = useStyles()
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {voicings.map((voicing, index) => {
        const isSelected = index === selectedIndex
        return (
          <Touchable
            key={index}
            role="radio"
            aria-checked={isSelected}
            aria-label={describeVoicing(t, symbol, voicing)}
            onPress={() => onSelect(index)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <VoicingFigure
              symbol={symbol}
              voicing={voicing}
              width={getDiagramSize(voicing.instrument).width}
            />
            <AppText
              variant="caption"
              weight="medium"
              color={isSelected ? 'accent' : 'textMuted'}
              maxFontSizeMultiplier={layout.maxBarFontScale}
            >
              {getCaption(t, symbol, voicing)}
            </AppText>
          </Touchable>
        )
      })}
    </ScrollView>
  )
}

const useStyles = createUseStyles((colors) => ({
  scroller: { marginHorizontal: -layout.gutter },
  row: { gap: spacing.sm, paddingHorizontal: layout.gutter },
  option: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  selectedOption: {
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
}))
