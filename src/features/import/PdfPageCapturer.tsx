import { type ReactElement, useEffect, useRef } from 'react'
import { PixelRatio, StyleSheet, View } from 'react-native'
import { useServices } from '@/runtime/hooks'
import type { PdfPageRequest, PdfPageWriter } from './readInput'

export interface PendingCapture extends PdfPageRequest {
  id: string
  /** Called once the viewer has opened the page. */
  resolve: (writeImage: PdfPageWriter) => void
  reject: (error: unknown) => void
}

/** About 190 dpi on A4, at which OCR reads body text well. */
const LONG_SIDE_PIXELS = 2200
const TIMEOUT_MS = 30_000

/** Draws a scanned PDF page behind the screens, where the viewer still renders, so that it can be saved for OCR. */
export function PdfPageCapturer({
  capture,
}: {
  capture: PendingCapture
}): ReactElement {
  const { PdfPageView, viewRasterizer } = useServices()
  const view = useRef<View>(null)
  const { path, pageIndex, aspectRatio, resolve, reject } = capture
  const longSide = LONG_SIDE_PIXELS / PixelRatio.get()
  const size = {
    width: longSide * Math.min(1, aspectRatio),
    height: longSide / Math.max(1, aspectRatio),
  }

  useEffect(() => {
    const timer = setTimeout(
      () => reject(new Error(`PDF page did not open within ${TIMEOUT_MS} ms`)),
      TIMEOUT_MS,
    )
    return () => clearTimeout(timer)
  }, [reject])

  async function writeImage(outputPath: string): Promise<void> {
    if (!view.current) throw new Error(`PDF page ${pageIndex} is unmounted`)
    await viewRasterizer.writePng(view.current, outputPath)
  }

  return (
    <View aria-hidden style={styles.backdrop}>
      <View ref={view} collapsable={false} style={size}>
        <PdfPageView
          path={path}
          pageIndex={pageIndex}
          onLoaded={() => resolve(writeImage)}
          onError={reject}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
})
