import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
} from 'react'
import { useStore } from 'zustand'
import { useRuntime } from '@/runtime/hooks'
import { useRequiredContext } from '@/runtime/useRequiredContext'
import { useLyricsQueue } from '../lyrics/LyricsProvider'
import {
  createListenController,
  type ListenController,
} from './listenController'
import type { LiveDisplay } from './liveDisplay'
import { IsListeningContext } from './useIsListening'
import { IsRecoveringContext, useRecovery } from './useRecovery'

const ListenControllerContext = createContext<ListenController | null>(null)

/** Holds the recording in progress, so that it outlives any screen. */
export function ListenProvider({
  children,
}: {
  children: ReactNode
}): ReactElement {
  const runtime = useRuntime()
  const lyricsQueue = useLyricsQueue()
  const controller = useMemo(
    () => createListenController(runtime, lyricsQueue),
    [runtime, lyricsQueue],
  )
  const isListening = useStore(
    controller.store,
    ({ phase }) => phase !== 'idle',
  )
  const isRecovering = useRecovery(runtime)
  const isWorking = useStore(
    controller.store,
    ({ phase }) => phase === 'recording' || phase === 'analyzingFile',
  )

  useEffect(() => controller.abandonWork, [controller])
  useEffect(() => {
    if (isWorking) return runtime.services.wakeLock.acquire()
  }, [runtime, isWorking])

  return (
    <ListenControllerContext value={controller}>
      <IsListeningContext value={isListening}>
        <IsRecoveringContext value={isRecovering}>
          {children}
        </IsRecoveringContext>
      </IsListeningContext>
    </ListenControllerContext>
  )
}

export function useListenController(): ListenController {
  return useRequiredContext(ListenControllerContext)
}

/** The display changes ten times a second, so each component selects only what it draws. */
export function useLiveDisplay<Value>(
  selectValue: (display: LiveDisplay) => Value,
): Value {
  return useStore(useListenController().liveDisplay, selectValue)
}
