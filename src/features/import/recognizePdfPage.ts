import type { RecognizedWord } from '@/domain/import/ocr/recognizedWord'

export interface PageImageSource {
  /** Captures the viewer as it is now, and returns the encoded image. */
  captureImage: () => Promise<Uint8Array>
  /** Runs OCR on the latest capture. */
  recognizeImage: () => Promise<RecognizedWord[]>
}

/** The wait before each further capture. */
const CAPTURE_DELAYS_MS = [500, 500, 1000, 2000, 4000]

function areBytesEqual(first: Uint8Array, second: Uint8Array): boolean {
  return (
    first.length === second.length &&
    first.every((byte, index) => byte === second[index])
  )
}

/**
 * The phone's PDF viewer draws tile by tile on a background thread, and reports no
 * end. So a capture counts only if it has text and equals one that is taken after
 * OCR has run, which takes longer on a slower phone. Returns no words if none does.
 */
export async function recognizePdfPage({
  captureImage,
  recognizeImage,
}: PageImageSource): Promise<RecognizedWord[]> {
  let image = await captureImage()
  let words: RecognizedWord[] | null = null
  for (const delayMs of CAPTURE_DELAYS_MS) {
    words ??= await recognizeImage()
    await new Promise<void>((resolve) => setTimeout(resolve, delayMs))
    const nextImage = await captureImage()
    if (!areBytesEqual(image, nextImage)) words = null
    else if (words.length > 0) return words
    image = nextImage
  }
  return []
}
