import { type ReactElement, useEffect, useRef, useState } from 'react'
import { PixelRatio, StyleSheet, View } from 'react-native'
import type { Page } from '@/domain/export/songbook/page'
import { useServices } from '@/runtime/hooks'
import { PageView } from './PageView'

interface RasterJob {
  page: Page
  pixelsPerPoint: number
  outputPath: string
}

interface PendingJob extends RasterJob {
  resolve: () => void
  reject: (error: unknown) => void
}

interface PageRasterizer {
  /** Must be rendered. It holds the page, off screen, while a job runs. */
  offscreenPage: ReactElement | null
  /** Runs one job at a time. */
  rasterizePage: (job: RasterJob) => Promise<void>
}

const OFFSCREEN_LEFT = -10_000

export function usePageRasterizer(): PageRasterizer {
  const { viewRasterizer } = useServices()
  const viewRef = useRef<View>(null)
  const [job, setJob] = useState<PendingJob | null>(null)

  useEffect(() => {
    const view = viewRef.current
    if (!job || !view) return
    // The native views are mounted by the frame after the commit.
    const frame = requestAnimationFrame(() => {
      viewRasterizer
        .writePng(view, job.outputPath)
        .finally(() => setJob(null))
        .then(job.resolve, job.reject)
    })
    return () => cancelAnimationFrame(frame)
  }, [job, viewRasterizer])

  return {
    offscreenPage: job && (
      <View aria-hidden style={styles.offscreen}>
        <View ref={viewRef} collapsable={false}>
          <PageView
            page={job.page}
            scale={job.pixelsPerPoint / PixelRatio.get()}
          />
        </View>
      </View>
    ),
    rasterizePage: (rasterJob) =>
      new Promise((resolve, reject) =>
        setJob({ ...rasterJob, resolve, reject }),
      ),
  }
}

const styles = StyleSheet.create({
  offscreen: {
    position: 'absolute',
    top: 0,
    left: OFFSCREEN_LEFT,
    alignItems: 'flex-start',
  },
})
