import type { ReactElement } from 'react'
import { Text, View } from 'react-native'
import type { ChordPlacement, Line } from '@/domain/sheet/model'
import { type LyricUnit, splitIntoUnits } from './lyricUnits'
import type { SheetAppearance } from './useSheetAppearance'

interface LyricWordsProps {
  line: Line
  appearance: SheetAppearance
  isReversed: boolean
  renderChord: (placement: ChordPlacement) => ReactElement
  onPressWord?: (unit: LyricUnit) => void
}

/** Unlike a plain trailing space, every platform measures it. */
const WORD_SPACE = '\u00A0'

/** The words of a line under their chords, for a row that wraps. */
export function LyricWords({
  line,
  appearance: { styles },
  isReversed,
  renderChord,
  onPressWord,
}: LyricWordsProps): ReactElement {
  const rowStyle = [
    styles.row,
    styles.chordRow,
    isReversed && styles.reversedRow,
  ]
  const units = splitIntoUnits(line)

  function renderText(unit: LyricUnit, position: number): ReactElement {
    const { text } = unit.segments[position]
    const hasSpace =
      unit.isWordEnd &&
      unit !== units[units.length - 1] &&
      position === unit.segments.length - 1
    // Empty text has no height, so a chord after the last word would sink onto the lyric.
    return (
      <Text
        key={`${unit.key}:${position}`}
        onPress={onPressWord && (() => onPressWord(unit))}
        style={styles.lyric}
      >
        {hasSpace || text === '' ? text + WORD_SPACE : text}
      </Text>
    )
  }

  /** A lone child needs no row, which spares a sheet hundreds of views. */
  function renderRow(children: ReactElement[]): ReactElement {
    return children.length === 1 ? (
      children[0]
    ) : (
      <View key={children[0].key} style={rowStyle}>
        {children}
      </View>
    )
  }

  function renderSegment(unit: LyricUnit, position: number): ReactElement {
    const { placements } = unit.segments[position]
    const text = renderText(unit, position)
    if (placements.length === 0) return text
    return (
      <View
        key={text.key}
        style={[styles.segment, isReversed && styles.reversedSegment]}
      >
        {renderRow(placements.map(renderChord))}
        {text}
      </View>
    )
  }

  return (
    <>
      <View style={styles.outdent} />
      {units.map((unit) =>
        renderRow(
          unit.segments.map((_segment, position) =>
            renderSegment(unit, position),
          ),
        ),
      )}
    </>
  )
}
