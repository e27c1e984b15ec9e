import { type ReactElement, type ReactNode, useEffect, useState } from 'react'
import { useRuntime } from '@/runtime/hooks'
import { createImportSession } from './importSession'
import { type PendingCapture, PdfPageCapturer } from './PdfPageCapturer'
import { ImportSessionContext } from './useImportSession'

export function ImportProvider({
  children,
}: {
  children: ReactNode
}): ReactElement {
  const runtime = useRuntime()
  const [capture, setCapture] = useState<PendingCapture | null>(null)
  const [session] = useState(() =>
    createImportSession(runtime, (request) =>
      new Promise<void>((resolve, reject) =>
        setCapture({ ...request, resolve, reject }),
      ).finally(() =>
        setCapture((current) =>
          current?.outputPath === request.outputPath ? null : current,
        ),
      ),
    ),
  )
  useEffect(() => session.clear, [session])
  return (
    <ImportSessionContext value={session}>
      {capture && (
        <PdfPageCapturer key={capture.outputPath} capture={capture} />
      )}
      {children}
    </ImportSessionContext>
  )
}
