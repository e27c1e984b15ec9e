import { createContext, useEffect, useState } from 'react'
import { showError } from '@/components/toast'
import { i18n } from '@/i18n'
import type { Runtime } from '@/runtime/runtime'
import { removeUnfinishedImports } from './importMedia'
import { listOrphanRecordings, recoverRecording } from './recoverRecordings'

export const IsRecoveringContext = createContext(false)

/** Recovers orphan recordings at launch, and returns whether it is at work. */
export function useRecovery(runtime: Runtime): boolean {
  const [isRecovering, setIsRecovering] = useState(false)

  useEffect(() => {
    const abortController = new AbortController()
    const { signal } = abortController
    const reportFailure = (error: unknown): void => {
      if (!signal.aborted) showError(error, i18n.t('listen:recovered.failed'))
    }
    async function recoverOrphans(): Promise<void> {
      for (const orphan of await listOrphanRecordings(runtime)) {
        setIsRecovering(true)
        await recoverRecording(runtime, orphan, signal).catch(reportFailure)
        setIsRecovering(false)
      }
    }
    recoverOrphans().catch(reportFailure)
    removeUnfinishedImports(runtime.services.fileSystem).catch(showError)
    return () => abortController.abort()
  }, [runtime])

  return isRecovering
}
