import { join } from 'node:path'
import type { Worker } from 'tesseract.js'
import { ImportError } from '@/domain/import/importError'
import type { RecognizedWord } from '@/domain/import/ocr/recognizedWord'
import { getScaledSize, recognizeWords } from './recognizeWords'

export interface NodeRecognizer {
  recognizeImage: (bytes: Uint8Array) => Promise<RecognizedWord[]>
  recognizePdfPage: (
    bytes: Uint8Array,
    pageIndex: number,
  ) => Promise<RecognizedWord[]>
  close: () => Promise<void>
}

const PDF_RENDER_SCALE = 2.5

// Node's own loader, because Jest's cannot load native addons or start workers.
const requireFromProject = process
  .getBuiltinModule('module')
  .createRequire(join(process.cwd(), 'package.json'))

function startWorker(): Promise<Worker> {
  const { createWorker, OEM }: typeof import('tesseract.js') =
    requireFromProject('tesseract.js')
  const languagePath = join(
    requireFromProject.resolve('@tesseract.js-data/eng'),
    '../4.0.0_best_int',
  )
  return createWorker('eng', OEM.LSTM_ONLY, {
    langPath: languagePath,
    cacheMethod: 'none',
  })
}

/** OCR for commands and tests. Tesseract starts at the first image; call `close` to stop it. */
export function createNodeRecognizer(): NodeRecognizer {
  let worker: Promise<Worker> | undefined

  async function recognizeImage(bytes: Uint8Array): Promise<RecognizedWord[]> {
    const { createCanvas, loadImage }: typeof import('@napi-rs/canvas') =
      requireFromProject('@napi-rs/canvas')
    const image = await loadImage(Buffer.from(bytes)).catch((error: Error) => {
      throw new ImportError('unreadableImage', error.message)
    })
    const { width, height } = getScaledSize(image)
    const canvas = createCanvas(width, height)
    const context = canvas.getContext('2d')
    context.drawImage(image, 0, 0, canvas.width, canvas.height)
    worker ??= startWorker()
    return recognizeWords(
      await worker,
      context.getImageData(0, 0, canvas.width, canvas.height),
    )
  }

  return {
    recognizeImage,
    async recognizePdfPage(bytes, pageIndex) {
      const { renderPageAsImage } = await import('unpdf')
      const png = await renderPageAsImage(
        new Uint8Array(bytes),
        pageIndex + 1,
        {
          canvasImport: async () => requireFromProject('@napi-rs/canvas'),
          scale: PDF_RENDER_SCALE,
        },
      )
      return recognizeImage(new Uint8Array(png))
    },
    async close() {
      await (await worker)?.terminate()
      worker = undefined
    },
  }
}
