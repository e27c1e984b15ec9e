import { generatePDF } from 'react-native-html-to-pdf'
import type { FileSystem } from '@/services/fileSystem'
import type { PdfPrinter } from '@/services/sharing/pdfPrinter'

/** Only Android reads it. iOS resolves URLs against the app bundle, where the fonts are. */
const ANDROID_FONT_DIRECTORY_URL = 'file:///android_asset/fonts/'

export function createPdfPrinter(fileSystem: FileSystem): PdfPrinter {
  return {
    async print(html, { width, height }, outputPath) {
      const { filePath } = await generatePDF({
        html,
        width,
        height,
        baseURL: ANDROID_FONT_DIRECTORY_URL,
        // iOS would otherwise add a 10 point border and tint the paper.
        padding: 0,
        bgColor: '#FFFFFF',
        shouldPrintBackgrounds: true,
      })
      await fileSystem.moveFile(filePath, outputPath)
    },
  }
}
