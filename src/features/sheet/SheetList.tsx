import { type ReactElement, useEffect, useMemo } from 'react'
import {
  type ListRenderItemInfo,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native'
import Animated from 'react-native-reanimated'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import {
  getMarkAt,
  listLinesIn,
  type PlaybackMark,
} from '@/domain/playback/timeline'
import type { Line } from '@/domain/sheet/model'
import {
  type Activity,
  getSelectedPlacementId,
} from '@/features/editing/activity'
import { AddLineButtons } from '@/features/editing/AddLineButtons'
import { EditableLine } from '@/features/editing/EditableLine'
import type { EditorController } from '@/features/editing/editorController'
import type { SongPlayback } from '@/features/playback/useSongPlayback'
import { layout, spacing } from '@/theme/tokens'
import { DEFAULT_TEXT_SIZE } from './lineStyles'
import { mergeTablature } from './mergeTablature'
import { PlayableLine } from './PlayableLine'
import { useRevealSelection } from './useRevealSelection'
import type { SheetAppearance } from './useSheetAppearance'
import type { SheetScroll } from './useSheetScroll'

interface SheetListProps {
  lines: Line[]
  appearance: SheetAppearance
  header: ReactElement
  editor: EditorController
  playback: Pick<SongPlayback, 'controller' | 'timeline'>
  scroll: SheetScroll
  /** The height of the chord editor, which lies over the list. */
  coveredHeight: number
  /** Takes every touch during autoscroll. */
  autoscrollProps?: ViewProps
}

/** Two screens each side stay mounted, so that a transpose costs the same in any song. */
const WINDOW_SCREEN_COUNT = 5
const INITIAL_LINE_COUNT = 16
/** Keeps the reader's place when lines change height, as on entering edit mode. */
const KEEP_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: 0 }
const NO_MARK: PlaybackMark = {}

function getSelectionKey(
  activity: Activity | null,
  openLineId: string | null,
): string | null {
  if (!activity) return openLineId
  const wordId = 'wordId' in activity ? activity.wordId : null
  return [
    activity.kind,
    openLineId,
    wordId,
    getSelectedPlacementId(activity),
  ].join()
}

export function SheetList({
  lines,
  appearance,
  header,
  editor,
  playback: { controller, timeline },
  scroll,
  coveredHeight,
  autoscrollProps,
}: SheetListProps): ReactElement {
  const { listRef, listProps, followLine, viewport } = scroll
  const rows = useMemo(() => mergeTablature(lines), [lines])
  const { isEditMode, openLineId, activity } = useStore(editor.store)
  const { viewportRef, markRef } = useRevealSelection(
    scroll,
    isEditMode || activity ? getSelectionKey(activity, openLineId) : null,
    coveredHeight,
  )
  const isMoving = activity?.kind === 'move'
  // The cap is on the length of a line, so larger text gets more of a tablet's width.
  const { fontScale } = useWindowDimensions()
  const textScale =
    (fontScale * appearance.styles.lyric.fontSize) / DEFAULT_TEXT_SIZE
  const maxWidth = layout.maxContentWidth * Math.max(1, textScale)

  const isPlayerShown =
    useStore(controller.store, ({ status }) => status !== 'closed') &&
    !isEditMode
  const loop = useStore(controller.store, (state) => state.loop)
  const mark = useStore(
    controller.store,
    useShallow(({ positionSec }) =>
      isPlayerShown ? getMarkAt(timeline, positionSec) : NO_MARK,
    ),
  )
  const timedLines = useMemo(
    () => new Map(timeline.lines.map((line) => [line.lineId, line])),
    [timeline],
  )
  const loopedLines = listLinesIn(timeline, loop)

  const markedIndex = rows.findIndex(({ id }) => id === mark.lineId)
  useEffect(() => {
    if (markedIndex >= 0) followLine(markedIndex)
  }, [markedIndex, followLine, viewport.height])

  function renderLine({
    item: line,
    index,
  }: ListRenderItemInfo<Line>): ReactElement {
    const lineActivity = activity?.lineId === line.id ? activity : null
    // Only tiles can show a chord that is not on the sheet yet, or a word's field.
    const needsTiles = lineActivity && !getSelectedPlacementId(lineActivity)
    if (isEditMode || isMoving || needsTiles) {
      return (
        <EditableLine
          line={line}
          lineNumber={index + 1}
          isOpen={line.id === openLineId}
          appearance={appearance}
          editor={editor}
          activity={lineActivity}
          isMoving={isMoving}
          markRef={markRef}
        />
      )
    }
    const timedLine = isPlayerShown ? timedLines.get(line.id) : undefined
    const soundingId =
      mark.chordLineId === line.id ? mark.placementId : undefined
    return (
      <PlayableLine
        line={line}
        appearance={appearance}
        markedPlacementId={
          activity ? getSelectedPlacementId(lineActivity) : soundingId
        }
        markRef={markRef}
        onPressChord={autoscrollProps ? undefined : editor.openChord}
        timedLine={timedLine}
        isCurrent={mark.lineId === line.id}
        isLooped={timedLine !== undefined && loopedLines.includes(timedLine)}
        onSelect={controller.selectLine}
      />
    )
  }

  return (
    <View
      ref={viewportRef}
      collapsable={false}
      style={styles.viewport}
      {...autoscrollProps}
    >
      <Animated.FlatList
        ref={listRef}
        {...listProps}
        data={rows}
        renderItem={renderLine}
        ListHeaderComponent={header}
        ListFooterComponent={
          isEditMode && !isMoving ? <AddLineButtons editor={editor} /> : null
        }
        ListFooterComponentStyle={styles.footer}
        initialNumToRender={INITIAL_LINE_COUNT}
        windowSize={WINDOW_SCREEN_COUNT}
        maintainVisibleContentPosition={KEEP_POSITION}
        // Clipping would detach a focused field, and the lines overhang their cells.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={[
          styles.content,
          { maxWidth, paddingBottom: coveredHeight + 2 * spacing.xxl },
        ]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: {
    width: '100%',
    alignSelf: 'center',
    paddingHorizontal: layout.gutter,
  },
  footer: { paddingTop: spacing.lg },
})
