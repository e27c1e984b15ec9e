import { type ReactElement, useEffect, useRef } from 'react'
import { PixelRatio, StyleSheet, View } from 'react-native'
import { useServices } from '@/runtime/hooks'
import type { PdfPageCapture } from './readInput'

export interface PendingCapture extends PdfPageCapture {
  resolve: () => void
  reject: (error: unknown) => void
}

/** About 190 dpi on A4, at which OCR reads body text well. */
const LONG_SIDE_PIXELS = 2200
const TIMEOUT_MS = 30_000

/** Draws a scanned PDF page behind the screens, where the viewer still renders, and saves it for OCR. */
export function PdfPageCapturer({
  capture,
}: {
  capture: PendingCapture
}): ReactElement {
  const { PdfPageView, viewRasterizer } = useServices()
  const view = useRef<View>(null)
  const { path, pageIndex, aspectRatio, outputPath, resolve, reject } = capture
  const longSide = LONG_SIDE_PIXELS / PixelRatio.get()
  const size = {
    width: longSide * Math.min(1, aspectRatio),
    height: longSide / Math.max(1, aspectRatio),
  }

  useEffect(() => {
    const timer = setTimeout(
      () => reject(new Error(`PDF page was not drawn within ${TIMEOUT_MS} ms`)),
      TIMEOUT_MS,
    )
    return () => clearTimeout(timer)
  }, [reject])

  function writeImage(): void {
    if (view.current)
      viewRasterizer.writePng(view.current, outputPath).then(resolve, reject)
  }

  return (
    <View aria-hidden style={styles.backdrop}>
      <View ref={view} collapsable={false} style={size}>
        <PdfPageView
          path={path}
          pageIndex={pageIndex}
          onRendered={writeImage}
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
