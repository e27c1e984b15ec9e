import type { ImportServices } from '@/services/import'
import { createPageFetcher } from '@/services/import/pageFetcher'
import type { CoreServices } from '@/services/types'
import { createPdfPageView } from './PdfPageView'
import { createSheetPicker } from './sheetPicker'
import { createTextRecognizer } from './textRecognizer'

export function createPreviewImportServices({
  fileSystem,
}: CoreServices): ImportServices {
  return {
    // Unlike a phone, a browser reads only pages that allow cross-origin requests.
    pageFetcher: createPageFetcher(),
    PdfPageView: createPdfPageView(fileSystem),
    sheetPicker: createSheetPicker(fileSystem),
    textRecognizer: createTextRecognizer(fileSystem),
  }
}
