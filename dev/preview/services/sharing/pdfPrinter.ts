import type { FileSystem } from '@/services/fileSystem'
import type { PdfPrinter } from '@/services/sharing/pdfPrinter'

export const PRINT_PDF_PATH = '/print-pdf'

/** A page cannot print itself to a file, so the preview's server does it. */
export function createPdfPrinter(fileSystem: FileSystem): PdfPrinter {
  return {
    async print(html, paper, outputPath) {
      const response = await fetch(PRINT_PDF_PATH, {
        method: 'PUT',
        body: JSON.stringify({ html, paper }),
      })
      if (!response.ok) {
        throw new Error(`${PRINT_PDF_PATH} returned status ${response.status}`)
      }
      const bytes = new Uint8Array(await response.arrayBuffer())
      await fileSystem.writeBytes(outputPath, bytes)
    },
  }
}
