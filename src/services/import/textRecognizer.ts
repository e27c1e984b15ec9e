import type { RecognizedWord } from '@/domain/import/ocr/recognizedWord'

/** OCR on the device. */
export interface TextRecognizer {
  /** Rejects when the file is not an image that the device can decode. */
  recognizeImage: (path: string) => Promise<RecognizedWord[]>
}
