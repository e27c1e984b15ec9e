import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
} from 'react'
import { useStore } from 'zustand'
import { useServices } from '@/runtime/hooks'
import { useRequiredContext } from '@/runtime/useRequiredContext'
import { getModelPaths } from './modelFiles'
import { createModelManager, type ModelManager } from './modelManager'
import { createOnDeviceRecognizer } from './onDeviceRecognizer'
import { createSharedModel } from './sharedModel'
import { OnDeviceRecognizerContext } from './useOnDeviceRecognizer'

const ModelManagerContext = createContext<ModelManager | null>(null)

/** Keeps the model's download running whichever screen is open, and offers the ready model. */
export function LyricsModelProvider({
  children,
}: {
  children: ReactNode
}): ReactElement {
  const services = useServices()
  const manager = useMemo(() => createModelManager(services), [services])
  useEffect(() => manager.start(), [manager])

  const isReady = useStore(manager.store, ({ status }) => status === 'ready')
  const model = useMemo(() => {
    const { config, fileSystem, speechEngine } = services
    return isReady && config.lyricsModel
      ? createSharedModel(
          speechEngine,
          getModelPaths(fileSystem, config.lyricsModel).model,
        )
      : null
  }, [isReady, services])
  useEffect(() => () => void model?.release(), [model])
  const recognizer = useMemo(
    () => model && createOnDeviceRecognizer(model),
    [model],
  )

  return (
    <ModelManagerContext value={manager}>
      <OnDeviceRecognizerContext value={recognizer}>
        {children}
      </OnDeviceRecognizerContext>
    </ModelManagerContext>
  )
}

export function useModelManager(): ModelManager {
  return useRequiredContext(ModelManagerContext)
}
