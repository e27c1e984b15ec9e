import languageUrl from '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz?url'
import type { Worker } from 'tesseract.js'
import corePath from 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js?url'
import workerPath from 'tesseract.js/dist/worker.min.js?url'
import type { FileSystem } from '@/services/fileSystem'
import type { TextRecognizer } from '@/services/import/textRecognizer'
import {
  getScaledSize,
  recognizeWords,
} from '../../../import/ocr/recognizeWords'

/** Vite serves the engine and its language from node_modules, so nothing is downloaded. */
async function startWorker(): Promise<Worker> {
  const { createWorker, OEM } = await import('tesseract.js')
  return createWorker('eng', OEM.LSTM_ONLY, {
    corePath,
    workerPath,
    // Tesseract appends the file's name to this; the query makes that harmless.
    langPath: `${new URL(languageUrl, location.href).href}?`,
    cacheMethod: 'none',
  })
}

export function createTextRecognizer(fileSystem: FileSystem): TextRecognizer {
  let worker: Promise<Worker> | undefined
  return {
    async recognizeImage(path) {
      const bytes = await fileSystem.readBytes(path)
      const image = await createImageBitmap(new Blob([bytes.slice()]))
      const { width, height } = getScaledSize(image)
      const context = new OffscreenCanvas(width, height).getContext('2d')
      if (!context) throw new Error('Canvas has no 2D context')
      context.drawImage(image, 0, 0, width, height)
      worker ??= startWorker()
      return recognizeWords(
        await worker,
        context.getImageData(0, 0, width, height),
      )
    },
  }
}
