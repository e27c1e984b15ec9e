import { memo, type ReactElement, type RefCallback } from 'react'
import { type HostInstance, Text, View } from 'react-native'
import { Touchable } from '@/components/Touchable'
import { groupByBar, HELD_BAR_SIGN } from '@/domain/sheet/groupByBar'
import { isRightToLeft } from '@/domain/sheet/textDirection'
import type { ChordPlacement, Line } from '@/domain/sheet/model'
import { describeLine } from './describeLine'
import { getLyricText, type LyricUnit } from './lyricUnits'
import { LyricWords } from './LyricWords'
import { TextLine } from './TextLine'
import type { SheetAppearance } from './useSheetAppearance'

/** Taps on the text itself, for a line that lies within a larger button. */
export interface LineShortcuts {
  onPressChord: (placement: ChordPlacement) => void
  onPressWord: (unit: LyricUnit) => void
}

interface SheetLineProps {
  line: Line
  appearance: SheetAppearance
  /** The chord of this line that sounds, or that is being edited. */
  markedPlacementId?: string
  /** Receives the marked chord's view. */
  markRef?: RefCallback<HostInstance>
  /** Makes each chord a button. */
  onPressChord?: (placementId: string) => void
  shortcuts?: LineShortcuts
}

/** The characters that fit a quarter of a phone's width. */
const MAX_NARROW_BAR_LENGTH = 5

/** One line as a musician reads it. */
export const SheetLine = memo(function SheetLine({
  line,
  appearance,
  markedPlacementId,
  markRef,
  onPressChord,
  shortcuts,
}: SheetLineProps) {
  const { styles, formatChord, describePlacement } = appearance
  if (line.kind !== 'lyric' && line.kind !== 'chords') {
    return <TextLine line={line} styles={styles} />
  }
  const isReversed = isRightToLeft(getLyricText(line))
  const bars =
    line.kind === 'chords' ? groupByBar(line.placements, line.barCount) : null
  // Two bars a row keep the bar lines aligned, where four would wrap as three and one.
  const hasWideBars = bars?.some(
    (bar) =>
      bar.map((placement) => formatChord(placement).label).join(' ').length >
      MAX_NARROW_BAR_LENGTH,
  )

  function renderChord(placement: ChordPlacement): ReactElement {
    const isMarked = placement.id === markedPlacementId
    const label = (
      <Text
        key={placement.id}
        ref={isMarked ? markRef : undefined}
        onPress={shortcuts && (() => shortcuts.onPressChord(placement))}
        style={[
          styles.chord,
          isReversed && styles.reversedChord,
          isMarked && styles.markedChord,
        ]}
      >
        {formatChord(placement).label}
      </Text>
    )
    if (!onPressChord) return label
    return (
      <Touchable
        key={placement.id}
        aria-label={describePlacement(placement)}
        aria-selected={isMarked}
        onPress={() => onPressChord(placement.id)}
        style={[styles.chordTarget, isReversed && styles.reversedChordTarget]}
      >
        {label}
      </Touchable>
    )
  }

  function renderBar(bar: ChordPlacement[], barIndex: number): ReactElement {
    return (
      <View
        key={barIndex}
        style={[styles.row, styles.bar, hasWideBars && styles.wideBar]}
      >
        {bar.map(renderChord)}
        {bar.length === 0 && (
          <Text style={styles.heldBar}>{HELD_BAR_SIGN}</Text>
        )}
      </View>
    )
  }

  // A screen reader takes the line as one element, and its chords as actions.
  return (
    <View
      accessible
      role="group"
      aria-label={describeLine(line, describePlacement)}
      accessibilityActions={
        onPressChord &&
        line.placements.map((placement) => ({
          name: placement.id,
          label: describePlacement(placement),
        }))
      }
      onAccessibilityAction={({ nativeEvent }) =>
        onPressChord?.(nativeEvent.actionName)
      }
      style={[
        styles.line,
        line.kind === 'lyric' &&
          (isReversed ? styles.reversedLyricLine : styles.lyricLine),
        line.kind === 'chords' && (bars ? styles.bars : styles.chordRun),
      ]}
    >
      {line.kind === 'lyric' ? (
        <LyricWords
          line={line}
          appearance={appearance}
          isReversed={isReversed}
          renderChord={renderChord}
          onPressWord={shortcuts?.onPressWord}
        />
      ) : (
        (bars?.map(renderBar) ?? line.placements.map(renderChord))
      )}
    </View>
  )
})
