import { join } from 'node:path'
import type * as Canvas from '@napi-rs/canvas'
import type * as Tesseract from 'tesseract.js'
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

function loadCanvas(): typeof Canvas {
  return requireFromProject('@napi-rs/canvas') as typeof Canvas
}

function startWorker(): Promise<Tesseract.Worker> {
  const { createWorker, OEM } = requireFromProject(
    'tesseract.js',
  ) as typeof Tesseract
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
  let worker: Promise<Tesseract.Worker> | undefined

  async function recognizeImage(bytes: Uint8Array): Promise<RecognizedWord[]> {
    const { createCanvas, loadImage } = loadCanvas()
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
          canvasImport: async () => loadCanvas(),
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
