import type { ReactElement, ReactNode } from 'react'
import { Text, View } from 'react-native'
import type { ChordPlacement, Line } from '@/domain/sheet/model'
import type { LineStyles } from './lineStyles'
import {
  extendUnderChords,
  type LyricSegment,
  type LyricUnit,
  splitIntoUnits,
} from './lyricUnits'

interface LyricWordsProps {
  line: Line
  styles: LineStyles
  isReversed: boolean
  renderChord: (placement: ChordPlacement) => ReactNode
}

/** Unlike a plain trailing space, every platform measures it. */
const WORD_SPACE = '\u00A0'

/** The words of a line under their chords, for a row that wraps. */
export function LyricWords({
  line,
  styles,
  isReversed,
  renderChord,
}: LyricWordsProps): ReactElement[] {
  const rowStyle = [styles.row, isReversed && styles.reversedRow]

  function renderSegment(
    { text, placements }: LyricSegment,
    hasSpace: boolean,
    key: string | number,
  ): ReactElement {
    // Empty text has no height, so a chord after the last word would sink onto the lyric.
    const lyric = (
      <Text key={key} style={styles.lyric}>
        {hasSpace || text === '' ? text + WORD_SPACE : text}
      </Text>
    )
    if (placements.length === 0) return lyric
    return (
      <View
        key={key}
        style={[styles.segment, isReversed && styles.reversedSegment]}
      >
        {placements.length === 1 ? (
          renderChord(placements[0])
        ) : (
          <View style={[rowStyle, styles.chordStack]}>
            {placements.map(renderChord)}
          </View>
        )}
        {lyric}
      </View>
    )
  }

  const units = extendUnderChords(splitIntoUnits(line))
  const isSpaced = (unit: LyricUnit): boolean =>
    unit.isWordEnd && unit !== units[units.length - 1]
  return units.map((unit) =>
    unit.segments.length === 1 ? (
      renderSegment(unit.segments[0], isSpaced(unit), unit.key)
    ) : (
      <View key={unit.key} style={rowStyle}>
        {unit.segments.map((segment, position, { length }) =>
          renderSegment(
            segment,
            isSpaced(unit) && position === length - 1,
            position,
          ),
        )}
      </View>
    ),
  )
}
