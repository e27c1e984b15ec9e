import { type ReactElement, useState } from 'react'
import { ScrollView, View } from 'react-native'
import { getDiagramSize } from '@/domain/diagrams/layout'
import { NO_CHORD } from '@/domain/music/chord'
import type { Instrument } from '@/domain/music/instrument'
import type { DisplayedChord } from '@/domain/sheet/display'
import { radii, spacing } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'
import { ChordDiagram } from './ChordDiagram'

interface DiagramStripProps {
  /** In playing order. Repeats and N.C. are skipped. */
  chords: DisplayedChord[]
  instrument: Instrument
  onPressChord?: (chord: DisplayedChord) => void
}

const MIN_GAPS = { guitar: 0, ukulele: 0, piano: spacing.xs }

/** Spaces a row that overflows so that its edge cuts a diagram in half, to show that it scrolls. */
function getColumnGap(
  instrument: Instrument,
  diagramCount: number,
  cardWidth: number,
): number {
  const { width } = getDiagramSize(instrument)
  const minGap = MIN_GAPS[instrument]
  const rowWidth = cardWidth - spacing.xs
  if (diagramCount * (width + minGap) <= rowWidth) return minGap
  const wholeCount = Math.floor((rowWidth - width / 2) / (width + minGap))
  return wholeCount < 1 ? minGap : (rowWidth - width / 2) / wholeCount - width
}

export function DiagramStrip({
  chords,
  instrument,
  onPressChord,
}: DiagramStripProps): ReactElement | null {
  const styles = useStyles()
  const [cardWidth, setCardWidth] = useState(0)
  const labelsBySymbol = new Map(
    chords.map(({ symbol, label }) => [symbol, label]),
  )
  labelsBySymbol.delete(NO_CHORD)
  if (labelsBySymbol.size === 0) return null

  // Keyed by position, so that a transpose updates the native views and replaces none.
  const diagrams = Array.from(labelsBySymbol, ([symbol, label], index) => (
    <ChordDiagram
      key={index}
      symbol={symbol}
      label={label}
      instrument={instrument}
      onPress={onPressChord}
    />
  ))
  return (
    <View
      onLayout={({ nativeEvent }) => setCardWidth(nativeEvent.layout.width)}
      style={styles.card}
    >
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[
          styles.row,
          { columnGap: getColumnGap(instrument, diagrams.length, cardWidth) },
        ]}
      >
        {diagrams}
      </ScrollView>
    </View>
  )
}

const useStyles = createUseStyles((colors) => ({
  card: {
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  row: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}))
