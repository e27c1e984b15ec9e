import type { ComponentType } from 'react'
import type { PageFetcher } from './pageFetcher'
import type { PdfPageViewProps } from './pdfPageView'
import type { SheetPicker } from './sheetPicker'
import type { TextRecognizer } from './textRecognizer'

export interface ImportServices {
  pageFetcher: PageFetcher
  /** Draws one page of a PDF file, filling its parent. */
  PdfPageView: ComponentType<PdfPageViewProps>
  sheetPicker: SheetPicker
  textRecognizer: TextRecognizer
}
