import { type ReactElement, type ReactNode, useEffect, useState } from 'react'
import { useRuntime } from '@/runtime/hooks'
import { generateId } from '@/services/generateId'
import { createImportSession } from './importSession'
import { type PendingCapture, PdfPageCapturer } from './PdfPageCapturer'
import type { PdfPageWriter } from './readInput'
import { ImportSessionContext } from './useImportSession'

export function ImportProvider({
  children,
}: {
  children: ReactNode
}): ReactElement {
  const runtime = useRuntime()
  const [capture, setCapture] = useState<PendingCapture | null>(null)
  const [session] = useState(() =>
    createImportSession(runtime, (request, read) => {
      const id = generateId()
      return new Promise<PdfPageWriter>((resolve, reject) =>
        setCapture({ ...request, id, resolve, reject }),
      )
        .then(read)
        .finally(() =>
          setCapture((current) => (current?.id === id ? null : current)),
        )
    }),
  )
  useEffect(() => session.clear, [session])
  return (
    <ImportSessionContext value={session}>
      {capture && <PdfPageCapturer key={capture.id} capture={capture} />}
      {children}
    </ImportSessionContext>
  )
}
