import { type ComponentType, useEffect, useEffectEvent, useRef } from 'react'
import type { FileSystem } from '@/services/fileSystem'
import type { PdfPageViewProps } from '@/services/import/pdfPageView'

const RENDER_SCALE = 2.5

async function drawPage(
  bytes: Uint8Array,
  pageIndex: number,
  canvas: HTMLCanvasElement,
): Promise<void> {
  const { getDocument } = await import('unpdf/pdfjs')
  const task = getDocument({ data: bytes.slice() })
  try {
    const page = await (await task.promise).getPage(pageIndex + 1)
    const viewport = page.getViewport({ scale: RENDER_SCALE })
    canvas.width = viewport.width
    canvas.height = viewport.height
    await page.render({ canvas, viewport }).promise
  } finally {
    await task.destroy()
  }
}

export function createPdfPageView(
  fileSystem: FileSystem,
): ComponentType<PdfPageViewProps> {
  return function PdfPageView({ path, pageIndex, onLoaded, onError }) {
    const canvas = useRef<HTMLCanvasElement>(null)
    const handleLoaded = useEffectEvent(() => onLoaded?.())
    const handleError = useEffectEvent((error: unknown) => onError?.(error))
    useEffect(() => {
      let isCurrent = true
      fileSystem
        .readBytes(path)
        .then(async (bytes) => {
          if (!isCurrent || !canvas.current) return
          await drawPage(bytes, pageIndex, canvas.current)
          handleLoaded()
        })
        .catch((error) => handleError(error))
      return () => {
        isCurrent = false
      }
    }, [path, pageIndex])
    return (
      <canvas
        ref={canvas}
        style={{
          width: '100%',
          height: '100%',
          objectFit: 'contain',
          background: 'white',
        }}
      />
    )
  }
}
