import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { type ReactElement, useEffect, useRef } from 'react'
import { renderHtml } from '@/domain/export/songbook/renderHtml'
import { useServices } from '@/runtime/hooks'
import type { ExportContent } from './exportContent'
import { FILE_TYPES, getExportPaths } from './exportFiles'
import { usePageRasterizer } from './usePageRasterizer'

interface SongExport {
  mutation: UseMutationResult<void, Error, ExportContent>
  /** Must be rendered, for an image to be captured. */
  offscreenPage: ReactElement | null
}

/** Writes an export's files and opens the system share sheet. Unmounting cancels it. */
export function useSongExport(title: string): SongExport {
  const { fileSystem, pdfPrinter, shareDialog } = useServices()
  const { offscreenPage, rasterizePage } = usePageRasterizer()
  const isMountedRef = useRef(false)
  useEffect(() => {
    isMountedRef.current = true
    return () => {
      isMountedRef.current = false
    }
  }, [])

  async function writeFiles(content: ExportContent): Promise<string[]> {
    if (content.format === 'image') {
      const { pages, pixelsPerPoint } = content
      const paths = getExportPaths(fileSystem, title, 'image', pages.length)
      for (const [index, page] of pages.entries()) {
        await rasterizePage({ page, pixelsPerPoint, outputPath: paths[index] })
      }
      return paths
    }
    const [path] = getExportPaths(fileSystem, title, content.format, 1)
    if (content.format === 'pdf') {
      await pdfPrinter.print(
        renderHtml(title, content.pages, content.paper),
        content.paper,
        path,
      )
    } else {
      await fileSystem.writeText(path, content.text)
    }
    return [path]
  }

  const mutation = useMutation({
    async mutationFn(content: ExportContent) {
      const paths = await writeFiles(content)
      if (!isMountedRef.current) return
      await shareDialog.shareFiles(paths, FILE_TYPES[content.format].mimeType)
    },
  })
  return { mutation, offscreenPage }
}
