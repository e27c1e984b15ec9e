import type { SharingServices } from '@/services/sharing'
import type { CoreServices } from '@/services/types'
import { createCodeScanner } from './codeScanner'
import { createPdfPrinter } from './pdfPrinter'
import { createShareDialog } from './shareDialog'
import { createViewRasterizer } from './viewRasterizer'

export function createPreviewSharingServices({
  fileSystem,
}: CoreServices): SharingServices {
  return {
    codeScanner: createCodeScanner(fileSystem),
    pdfPrinter: createPdfPrinter(fileSystem),
    shareDialog: createShareDialog(fileSystem),
    viewRasterizer: createViewRasterizer(fileSystem),
  }
}
