import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useEffect, useRef, useState } from 'react'
import { useWindowDimensions, type ViewProps } from 'react-native'
import {
  type FrameInfo,
  scrollTo,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { useSetting } from '@/runtime/hooks'
import type { SheetScroll } from './useSheetScroll'

export interface Autoscroll {
  status: 'off' | 'running' | 'paused'
  start: () => void
  pause: () => void
  close: () => void
  /** For the view around the list, unless it is off: a touch pauses, and the next tap resumes. */
  touchProps: ViewProps
}

/** At speed 1 a line with its chords passes in about four seconds, at any text size. */
const TEXT_HEIGHTS_PER_SEC = 0.75
/** A longer gap between frames means that the app was in the background. */
const MAX_FRAME_MS = 100

/** Scrolls on the UI thread, so that work in JavaScript causes no stutter. */
export function useAutoscroll(
  { listRef, offset, contentHeight, viewport }: SheetScroll,
  textSize: number,
): Autoscroll {
  const [status, setStatus] = useState<Autoscroll['status']>('off')
  const speed = useSetting('autoscrollSpeed')
  const { fontScale } = useWindowDimensions()
  const pointsPerSec = speed * textSize * fontScale * TEXT_HEIGHTS_PER_SEC
  const viewportHeight = viewport.height
  /** Kept apart from the list's own offset, which is rounded to whole pixels. */
  const position = useSharedValue(0)
  const wasPausedAtTouch = useRef(false)

  const pause = useCallback(
    () => setStatus((current) => (current === 'running' ? 'paused' : current)),
    [],
  )
  const close = useCallback(() => setStatus('off'), [])
  useFocusEffect(useCallback(() => close, [close]))

  const frameCallback = useFrameCallback(
    useCallback(
      ({ timeSincePreviousFrame }: FrameInfo) => {
        'worklet'
        const elapsedSec =
          Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_MS) / 1000
        position.set(position.get() + pointsPerSec * elapsedSec)
        if (position.get() > contentHeight.get() - viewportHeight)
          scheduleOnRN(pause)
        else scrollTo(listRef, 0, position.get(), false)
      },
      [listRef, position, contentHeight, viewportHeight, pointsPerSec, pause],
    ),
    false,
  )
  useEffect(
    () => frameCallback.setActive(status === 'running'),
    [frameCallback, status],
  )

  /** At the end of the song, it starts again from the top. */
  function startScrolling(): void {
    const isAtEnd = offset.get() >= contentHeight.get() - viewportHeight - 2
    position.set(isAtEnd ? 0 : offset.get())
    setStatus('running')
  }

  return {
    status,
    start: startScrolling,
    pause,
    close,
    touchProps: {
      onStartShouldSetResponderCapture: () => true,
      onResponderGrant() {
        wasPausedAtTouch.current = status === 'paused'
        pause()
      },
      // A drag goes to the list instead, and so never ends here.
      onResponderRelease: () => wasPausedAtTouch.current && startScrolling(),
    },
  }
}
