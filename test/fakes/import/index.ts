import { useEffect } from 'react'
import { ImportError } from '@/domain/import/importError'
import { createNodeRecognizer } from '../../../dev/import/ocr/nodeRecognizer'

/** Every picker returns `nextResult`; `chooseFiles` sets it from file names and contents. */
function createFakeSheetPicker(fileSystem) {
  let fileCount = 0
  const getResult = async () => sheetPicker.nextResult
  const sheetPicker = {
    nextResult: { status: 'cancelled' },
    takePhoto: getResult,
    pickImages: getResult,
    pickFiles: getResult,
    async chooseFiles(contentByName) {
      const items = []
      for (const [name, content] of Object.entries(contentByName)) {
        const path = `${fileSystem.cacheDirectory}/picked/${fileCount++}`
        await fileSystem.writeBytes(path, new Uint8Array(Buffer.from(content)))
        items.push({ kind: 'file', file: { path, name, mimeType: null } })
      }
      sheetPicker.nextResult = { status: 'picked', items }
      return items
    },
  }
  return sheetPicker
}

function createFakePageFetcher() {
  const pageFetcher = {
    contentByAddress: {},
    async fetchPage(address) {
      const content = pageFetcher.contentByAddress[address]
      if (!content) throw new ImportError('pageUnavailable', 'Status 404')
      return new Uint8Array(Buffer.from(content))
    },
  }
  return pageFetcher
}

function PdfPageView({ onLoaded }) {
  useEffect(() => void onLoaded?.(), [onLoaded])
  return null
}

export function createFakeImportServices({ fileSystem }) {
  return {
    pageFetcher: createFakePageFetcher(),
    PdfPageView,
    sheetPicker: createFakeSheetPicker(fileSystem),
    textRecognizer: {
      /** Real OCR, by Tesseract. */
      async recognizeImage(path) {
        const recognizer = createNodeRecognizer()
        try {
          return await recognizer.recognizeImage(
            await fileSystem.readBytes(path),
          )
        } finally {
          await recognizer.close()
        }
      },
    },
  }
}
