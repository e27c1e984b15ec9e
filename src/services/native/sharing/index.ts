import type { SharingServices } from '@/services/sharing'
import type { CoreServices } from '@/services/types'
import { codeScanner } from './codeScanner'
import { createPdfPrinter } from './pdfPrinter'
import { shareDialog } from './shareDialog'
import { createViewRasterizer } from './viewRasterizer'

export function createNativeSharingServices({
  fileSystem,
}: CoreServices): SharingServices {
  return {
    codeScanner,
    pdfPrinter: createPdfPrinter(fileSystem),
    shareDialog,
    viewRasterizer: createViewRasterizer(fileSystem),
  }
}
