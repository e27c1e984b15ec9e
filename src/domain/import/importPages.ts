import { buildSheets } from './buildSheet'
import { ImportError } from './importError'
import type { Page } from './layout/fragment'
import { readPages } from './layout/readPages'
import type { RecognizedWord } from './ocr/recognizedWord'
import { toPage } from './ocr/toPage'
import type { ImportedSheet } from './types'

export function importPages(pages: Page[]): ImportedSheet[] {
  if (pages.every(({ fragments }) => fragments.length === 0)) {
    throw new ImportError('noTextInImage', 'No page has recognizable text')
  }
  return buildSheets(readPages(pages))
}

/** Reads the words that OCR found in one photo or screenshot. */
export function importRecognizedWords(
  words: RecognizedWord[],
): ImportedSheet[] {
  return importPages([toPage(words)])
}
