import type { SongSource } from '../sheet/model'
import { detectFileFormat, isHtml } from './detectFormat'
import { ImportError } from './importError'
import { importHtml } from './importHtml'
import { importRecognizedWords } from './importPages'
import { importPdf, type PagePosition, type PdfOptions } from './importPdf'
import { importTextInSteps } from './importText'
import { assertWithinLimit } from './limits'
import type { RecognizedWord } from './ocr/recognizedWord'
import { decodeText } from './text/decodeText'
import type { ImportedSheet } from './types'

export interface ImportResult {
  source: SongSource
  sheets: ImportedSheet[]
  /** The pages of a PDF in which OCR found nothing. */
  unreadPages?: PagePosition[]
}

export interface ImportOptions extends PdfOptions {
  /** Runs OCR on the file, when it is an image. */
  recognizeImage?: () => Promise<RecognizedWord[]>
}

/** Reads a file of any supported format, which is detected from its content. */
export async function importBytes(
  bytes: Uint8Array,
  options: ImportOptions = {},
): Promise<ImportResult> {
  assertWithinLimit(bytes.length, 'fileSize')
  const format = detectFileFormat(bytes)
  if (format === 'pdf')
    return { source: 'pdf', ...(await importPdf(bytes, options)) }
  if (format === 'image') {
    return {
      source: 'photo',
      sheets: importRecognizedWords((await options.recognizeImage?.()) ?? []),
    }
  }
  if (format === 'wordProcessor') {
    throw new ImportError('wordProcessor', 'Input is a word processor document')
  }
  // The largest limit for text is checked before decoding, the exact one after.
  assertWithinLimit(bytes.length, 'exportLength')
  const text = await decodeText(bytes)

  return isHtml(text)
    ? { source: 'web', sheets: importHtml(text) }
    : {
        source: 'textFile',
        sheets: await importTextInSteps(text, options.onProgress),
      }
}
