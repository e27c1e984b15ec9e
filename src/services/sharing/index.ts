import type { CodeScanner } from './codeScanner'
import type { PdfPrinter } from './pdfPrinter'
import type { ShareDialog } from './shareDialog'
import type { ViewRasterizer } from './viewRasterizer'

export interface SharingServices {
  codeScanner: CodeScanner
  pdfPrinter: PdfPrinter
  shareDialog: ShareDialog
  viewRasterizer: ViewRasterizer
}
