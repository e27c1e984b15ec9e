import { useEffect, useState } from 'react'
import type { Services } from '@/services/types'
import { createRuntime, type Runtime } from './runtime'

interface Startup {
  /** Null while storage is opening, and after a failure. */
  runtime: Runtime | null
  hasFailed: boolean
  retryStartup: () => void
}

export function useStartup(services: Services): Startup {
  const [runtime, setRuntime] = useState<Runtime | null>(null)
  const [hasFailed, setHasFailed] = useState(false)

  useEffect(() => {
    if (hasFailed) return
    createRuntime(services).then(setRuntime, (error: unknown) => {
      console.warn(error)
      setHasFailed(true)
    })
  }, [services, hasFailed])

  useEffect(() => () => runtime?.queryClient.clear(), [runtime])

  return { runtime, hasFailed, retryStartup: () => setHasFailed(false) }
}
