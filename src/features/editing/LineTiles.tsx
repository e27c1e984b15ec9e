import type { ReactElement, RefCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { type HostInstance, Text, View } from 'react-native'
import { Touchable } from '@/components/Touchable'
import type { ChordTarget } from '@/domain/editing/chords'
import { groupByBar } from '@/domain/sheet/groupByBar'
import { isRightToLeft } from '@/domain/sheet/textDirection'
import { toTypographicSymbol } from '@/domain/music/pitch'
import type { ChordPlacement, Line } from '@/domain/sheet/model'
import {
  getLyricText,
  type LyricUnit,
  splitIntoUnits,
} from '@/features/sheet/lyricUnits'
import type { SheetAppearance } from '@/features/sheet/useSheetAppearance'
import { type Activity, getSelectedPlacementId } from './activity'
import type { EditorController } from './editorController'
import { useTileStyles } from './tileStyles'
import { WordField } from './WordField'

export interface LineTilesProps {
  line: Line
  appearance: SheetAppearance
  editor: EditorController
  /** Null unless the activity is on this line. */
  activity: Activity | null
  /** Every word and slot is a destination for the chord that is being moved. */
  isMoving: boolean
  /** Receives the view of the selected chord or word. */
  markRef: RefCallback<HostInstance>
}

/** The words and chords of a lyric or chord-only line, each as a button. */
export function LineTiles({
  line,
  appearance: { formatChord, describePlacement },
  editor,
  activity,
  isMoving,
  markRef,
}: LineTilesProps): ReactElement {
  const { t } = useTranslation('editing')
  const styles = useTileStyles()
  const isReversed = isRightToLeft(getLyricText(line))
  const rowStyle = [styles.row, isReversed && styles.reversedRow]
  const wordDraft = activity?.kind === 'word' ? activity : null
  const newChord =
    activity?.kind === 'chord' && activity.placementId === null
      ? activity
      : null

  function renderChord(
    placement: ChordPlacement,
    target: ChordTarget,
  ): ReactElement {
    const isSelected = placement.id === getSelectedPlacementId(activity)
    const selectMoveTarget = (): void =>
      isSelected ? editor.endActivity() : editor.selectTarget(target)
    return (
      <Touchable
        key={placement.id}
        aria-label={describePlacement(placement)}
        aria-selected={isSelected}
        onPress={
          isMoving ? selectMoveTarget : () => editor.openChord(placement.id)
        }
        style={styles.target}
      >
        <Text
          ref={isSelected ? markRef : undefined}
          style={[styles.chord, isSelected && styles.selectedChord]}
        >
          {formatChord(placement).label}
        </Text>
      </Touchable>
    )
  }

  function renderSlot(
    target: ChordTarget,
    label: string,
    isDraft: boolean,
  ): ReactElement {
    return (
      <Touchable
        aria-label={label}
        onPress={() => editor.selectTarget(target)}
        style={styles.target}
      >
        <Text
          ref={isDraft ? markRef : undefined}
          style={
            isDraft ? [styles.chord, styles.selectedChord] : styles.emptySlot
          }
        >
          {isDraft ? toTypographicSymbol(newChord?.symbol ?? '') : '+'}
        </Text>
      </Touchable>
    )
  }

  function renderField(): ReactElement | null {
    return (
      wordDraft && (
        <WordField
          key="field"
          draft={wordDraft}
          editor={editor}
          markRef={markRef}
        />
      )
    )
  }

  function renderUnit(unit: LyricUnit): ReactElement | null {
    const { word, text, characterOffset } = unit
    const isEdited = wordDraft?.wordId === word.id
    if (isEdited && characterOffset > 0) return null
    const target = {
      lineId: line.id,
      wordId: word.id,
      characterOffset,
      barIndex: null,
    }
    const placements = unit.segments.flatMap((segment) => segment.placements)
    // A second chord may begin inside the unit, or after the word's last letter.
    const isDraft =
      newChord?.wordId === word.id &&
      newChord.characterOffset >= characterOffset &&
      (unit.isWordEnd ||
        newChord.characterOffset < characterOffset + text.length)
    return (
      <View
        key={unit.key}
        style={[styles.unit, isReversed && styles.reversedUnit]}
      >
        <View style={[rowStyle, styles.chordsOverWord]}>
          {placements.map((placement) => renderChord(placement, target))}
          {(placements.length === 0 || isDraft) &&
            (isMoving ? (
              <View style={styles.target} />
            ) : (
              renderSlot(target, t('chord.addOver', { word: text }), isDraft)
            ))}
        </View>
        {isEdited ? (
          renderField()
        ) : (
          <Touchable
            aria-label={
              isMoving
                ? t('move.toWord', { word: text })
                : t('word.edit', { word: word.text })
            }
            onPress={() =>
              isMoving ? editor.selectTarget(target) : editor.openWord(word.id)
            }
            style={styles.target}
          >
            <Text style={[styles.word, isMoving && styles.moveTarget]}>
              {text}
            </Text>
          </Touchable>
        )}
      </View>
    )
  }

  function renderBar(
    placements: ChordPlacement[],
    barIndex: number | null,
  ): ReactElement {
    const target = {
      lineId: line.id,
      wordId: null,
      characterOffset: 0,
      barIndex,
    }
    const label =
      barIndex === null
        ? t(isMoving ? 'move.toEnd' : 'chord.addAtEnd')
        : t(isMoving ? 'move.toBar' : 'chord.addInBar', { bar: barIndex + 1 })
    return (
      <View
        key={barIndex ?? 'chords'}
        style={[styles.row, barIndex !== null && styles.bar]}
      >
        {placements.map((placement) => renderChord(placement, target))}
        {renderSlot(target, label, newChord?.barIndex === barIndex)}
      </View>
    )
  }

  const units = splitIntoUnits(line)
  const tiles: (ReactElement | null)[] =
    line.kind === 'lyric'
      ? units.map(renderUnit)
      : (groupByBar(line.placements, line.barCount)?.map(renderBar) ?? [
          renderBar(line.placements, null),
        ])
  if (wordDraft?.wordId === null) {
    const position = units.findIndex(
      ({ word }) => word.id === wordDraft.nextWordId,
    )
    tiles.splice(position < 0 ? tiles.length : position, 0, renderField())
  }
  return <View style={[styles.content, rowStyle]}>{tiles}</View>
}
