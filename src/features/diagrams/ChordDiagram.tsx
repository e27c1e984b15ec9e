import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Touchable } from '@/components/Touchable'
import { getDiagramSize } from '@/domain/diagrams/layout'
import type { Instrument } from '@/domain/music/instrument'
import { getDefaultVoicing } from '@/domain/music/voicings/voicings'
import type { DisplayedChord } from '@/domain/sheet/display'
import { layout, spacing } from '@/theme/tokens'
import { describeVoicing } from './describeVoicing'
import { VoicingFigure } from './VoicingFigure'

interface ChordDiagramProps extends DisplayedChord {
  instrument: Instrument
  onPress?: (chord: DisplayedChord) => void
}

/** A chord's name over its usual voicing. Renders nothing for N.C. */
export const ChordDiagram = memo(function ChordDiagram({
  symbol,
  label,
  instrument,
  onPress,
}: ChordDiagramProps) {
  const { t } = useTranslation('diagrams')
  const voicing = getDefaultVoicing(symbol, instrument)
  if (!voicing) return null

  const description = describeVoicing(t, symbol, voicing)
  const content = (
    <>
      <AppText
        variant="control"
        weight="bold"
        color="accent"
        maxFontSizeMultiplier={layout.maxBarFontScale}
        style={styles.label}
      >
        {label}
      </AppText>
      <VoicingFigure
        symbol={symbol}
        voicing={voicing}
        width={getDiagramSize(instrument).width}
      />
    </>
  )
  return onPress ? (
    <Touchable
      aria-label={description}
      accessibilityHint={t('enlargeHint')}
      onPress={() => onPress({ symbol, label })}
      style={styles.diagram}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={description} style={styles.diagram}>
      {content}
    </View>
  )
})

const styles = StyleSheet.create({
  diagram: { alignItems: 'center' },
  label: { paddingHorizontal: spacing.xs },
})
