import type { PaperSize } from '@/domain/export/options'

export interface PdfPrinter {
  /** Prints without margins. Relative URLs in `html` name the app's font files. */
  print: (html: string, paper: PaperSize, outputPath: string) => Promise<void>
}
