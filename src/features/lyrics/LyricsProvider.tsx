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
import { useModelManager } from '../lyricsModel/LyricsModelProvider'
import { useOnDeviceRecognizer } from '../lyricsModel/useOnDeviceRecognizer'
import { createLyricsQueue, type LyricsQueue } from './lyricsQueue'

const LyricsQueueContext = createContext<LyricsQueue | null>(null)

/** Keeps lyrics recognition running whichever screen is open. */
export function LyricsProvider({
  children,
}: {
  children: ReactNode
}): ReactElement {
  const runtime = useRuntime()
  const queue = useMemo(() => createLyricsQueue(runtime), [runtime])
  const onDeviceRecognizer = useOnDeviceRecognizer()
  const isCheckingModel = useStore(
    useModelManager().store,
    ({ status }) => status === 'checking',
  )

  useEffect(() => {
    // A phone that has the model must upload nothing while it looks for it.
    if (!isCheckingModel) return queue.start(onDeviceRecognizer)
  }, [queue, onDeviceRecognizer, isCheckingModel])

  return <LyricsQueueContext value={queue}>{children}</LyricsQueueContext>
}

export function useLyricsQueue(): LyricsQueue {
  return useRequiredContext(LyricsQueueContext)
}
