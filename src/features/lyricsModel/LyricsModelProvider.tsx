import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
} from 'react'
import { useServices } from '@/runtime/hooks'
import { useRequiredContext } from '@/runtime/useRequiredContext'
import { createModelManager, type ModelManager } from './modelManager'

const ModelManagerContext = createContext<ModelManager | null>(null)

/** Keeps the model's download running whichever screen is open. */
export function LyricsModelProvider({
  children,
}: {
  children: ReactNode
}): ReactElement {
  const services = useServices()
  const manager = useMemo(() => createModelManager(services), [services])
  useEffect(() => manager.start(), [manager])
  return <ModelManagerContext value={manager}>{children}</ModelManagerContext>
}

export function useModelManager(): ModelManager {
  return useRequiredContext(ModelManagerContext)
}
