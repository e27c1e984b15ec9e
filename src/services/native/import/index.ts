import type { ImportServices } from '@/services/import'
import { createPageFetcher } from '@/services/import/pageFetcher'
import type { CoreServices } from '@/services/types'
import { PdfPageView } from './PdfPageView'
import { sheetPicker } from './sheetPicker'
import { textRecognizer } from './textRecognizer'

export function createNativeImportServices(
  _core: CoreServices,
): ImportServices {
  const { fetchPage } = createPageFetcher()
  return {
    pageFetcher: {
      // Both platforms block unencrypted requests in a release build.
      fetchPage: (address, signal) =>
        fetchPage(address.replace(/^http:/i, 'https:'), signal),
    },
    PdfPageView,
    sheetPicker,
    textRecognizer,
  }
}
