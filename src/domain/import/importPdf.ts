import { importPages } from './importPages'
import { toImportedSheet } from './importText'
import type { Page } from './layout/fragment'
import type { RecognizedWord } from './ocr/recognizedWord'
import { toPage } from './ocr/toPage'
import { readPdfPages } from './pdf/readPdfPages'
import { separatePrintouts } from './pdf/separatePrintouts'
import type { ImportedSheet, ProgressListener } from './types'

export interface PdfOptions {
  /** Runs OCR on a page that has no text layer. `aspectRatio` is width over height. */
  recognizePage?: (
    pageIndex: number,
    aspectRatio: number,
  ) => Promise<RecognizedWord[]>
  onProgress?: ProgressListener
}

export interface PagePosition {
  pageIndex: number
  pageCount: number
}

/** A scanner app's stamp or a page number is not a text layer. */
const MIN_TEXT_LAYER_WORD_COUNT = 6

export async function importPdf(
  bytes: Uint8Array,
  { recognizePage, onProgress }: PdfOptions = {},
): Promise<{ sheets: ImportedSheet[]; unreadPages: PagePosition[] }> {
  const pdfPages = await readPdfPages(bytes, (pageIndex, pageCount) =>
    onProgress?.(pageIndex / pageCount / 2),
  )
  const { drafts, otherPages } = separatePrintouts(pdfPages)

  const pages: Page[] = []
  const unreadPages: PagePosition[] = []
  for (const page of otherPages) {
    if (page.fragments.length >= MIN_TEXT_LAYER_WORD_COUNT || !recognizePage) {
      pages.push(page)
      continue
    }
    const pageIndex = pdfPages.indexOf(page)
    await onProgress?.((1 + pageIndex / pdfPages.length) / 2)
    const words = await recognizePage(pageIndex, page.width / page.height)
    if (words.length === 0)
      unreadPages.push({ pageIndex, pageCount: pdfPages.length })
    pages.push(words.length > page.fragments.length ? toPage(words) : page)
  }
  const printedSheets = drafts.map(toImportedSheet)
  const hasOtherText = pages.some(({ fragments }) => fragments.length > 0)
  const sheets =
    printedSheets.length > 0 && !hasOtherText
      ? printedSheets
      : [...printedSheets, ...importPages(pages)]
  return { sheets, unreadPages }
}
