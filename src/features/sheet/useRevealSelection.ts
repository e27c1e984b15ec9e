import {
  type RefCallback,
  type RefObject,
  useCallback,
  useEffect,
  useRef,
} from 'react'
import type { HostInstance, View } from 'react-native'
import type { SheetScroll } from './useSheetScroll'

/** Room for the word under a selected chord. */
const MARGIN_BELOW = 56
const MARGIN_ABOVE = 8

interface SelectionRefs {
  /** For the view around the list. */
  viewportRef: RefObject<View | null>
  /** For the selected chord, word or line. */
  markRef: RefCallback<HostInstance>
}

/**
 * Scrolls the selection clear of the editor and the keyboard, when
 * `selectionKey` or the free space changes.
 */
export function useRevealSelection(
  { viewport, scrollBy }: SheetScroll,
  selectionKey: string | null,
  coveredHeight: number,
): SelectionRefs {
  const viewportRef = useRef<View>(null)
  const mark = useRef<HostInstance | null>(null)
  const markRef = useCallback((view: HostInstance | null) => {
    mark.current = view
  }, [])

  useEffect(() => {
    if (selectionKey === null) return
    const frame = requestAnimationFrame(() =>
      viewportRef.current?.measureInWindow((_x, top, _width, height) =>
        mark.current?.measureInWindow(
          (_markX, markTop, _markWidth, markHeight) => {
            const distanceToTop = markTop - top - MARGIN_ABOVE
            const bottomOverflow =
              markTop +
              markHeight +
              MARGIN_BELOW -
              (top + height - coveredHeight)
            if (distanceToTop < 0 || bottomOverflow > 0) {
              scrollBy(Math.min(distanceToTop, Math.max(0, bottomOverflow)))
            }
          },
        ),
      ),
    )
    return () => cancelAnimationFrame(frame)
  }, [selectionKey, coveredHeight, viewport.height, scrollBy])

  return { viewportRef, markRef }
}
