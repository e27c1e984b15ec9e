import type { ReactElement } from 'react'
import { ScrollView, View } from 'react-native'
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
  /** Lays the diagrams out in rows, in place of one row that scrolls. */
  wrap?: boolean
}

export function DiagramStrip({
  chords,
  instrument,
  onPressChord,
  wrap = false,
}: DiagramStripProps): ReactElement | null {
  const styles = useStyles()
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
    <View style={styles.card}>
      {wrap ? (
        <View style={[styles.row, styles.wrapped]}>{diagrams}</View>
      ) : (
        <ScrollView
          horizontal
          alwaysBounceHorizontal={false}
          contentContainerStyle={styles.row}
        >
          {diagrams}
        </ScrollView>
      )}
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
  wrapped: { flexWrap: 'wrap', rowGap: spacing.sm },
}))
