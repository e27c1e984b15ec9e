import { useCallback, useRef, useState } from 'react'
import {
  type FlatList,
  type FlatListProps,
  type LayoutChangeEvent,
  useWindowDimensions,
} from 'react-native'
import {
  type AnimatedRef,
  type SharedValue,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated'
import type { Line } from '@/domain/sheet/model'

export interface SheetScroll {
  listRef: AnimatedRef<FlatList<Line>>
  offset: SharedValue<number>
  contentHeight: SharedValue<number>
  /** The list's own size; the window's until it has been laid out. */
  viewport: { width: number; height: number }
  /** For the list. */
  listProps: Pick<
    FlatListProps<Line>,
    | 'onScroll'
    | 'onScrollBeginDrag'
    | 'onContentSizeChange'
    | 'onScrollToIndexFailed'
    | 'onLayout'
  >
  scrollBy: (distance: number) => void
  /** Brings a line into view, unless the user has just scrolled elsewhere. */
  followLine: (index: number) => void
}

/** A followed line stands above the middle, since players read ahead. */
const FOLLOWED_VIEW_POSITION = 0.35
const FOLLOW_PAUSE_MS = 3000

/** The position and size of the list of lines, and the ways to move it. */
export function useSheetScroll(): SheetScroll {
  const listRef = useAnimatedRef<FlatList<Line>>()
  const offset = useSharedValue(0)
  const contentHeight = useSharedValue(0)
  const [viewport, setViewport] = useState<SheetScroll['viewport']>(
    useWindowDimensions(),
  )
  const animated = !useReducedMotion()
  const lastDragMs = useRef(0)
  /** A line beyond those laid out so far, which is approached as the list grows. */
  const pendingIndex = useRef<number | null>(null)

  const followLine = useCallback(
    (index: number) => {
      pendingIndex.current = null
      const list = listRef.current
      if (Date.now() - lastDragMs.current < FOLLOW_PAUSE_MS) return
      if (index >= (list?.props.data?.length ?? 0)) return
      list?.scrollToIndex({
        index,
        viewPosition: FOLLOWED_VIEW_POSITION,
        animated,
      })
    },
    [listRef, animated],
  )
  const scrollBy = useCallback(
    (distance: number) =>
      listRef.current?.scrollToOffset({
        offset: Math.max(0, offset.get() + distance),
        animated,
      }),
    [listRef, offset, animated],
  )

  return {
    listRef,
    offset,
    contentHeight,
    viewport,
    scrollBy,
    followLine,
    listProps: {
      onScroll: useAnimatedScrollHandler(({ contentOffset }) =>
        offset.set(contentOffset.y),
      ),
      onScrollBeginDrag: () => (lastDragMs.current = Date.now()),
      onLayout: ({ nativeEvent }: LayoutChangeEvent) =>
        setViewport(nativeEvent.layout),
      onContentSizeChange(_width, height) {
        contentHeight.set(height)
        if (pendingIndex.current !== null) followLine(pendingIndex.current)
      },
      onScrollToIndexFailed({ index }) {
        pendingIndex.current = index
        listRef.current?.scrollToOffset({
          offset: contentHeight.get(),
          animated: false,
        })
      },
    },
  }
}
