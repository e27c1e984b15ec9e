import { decodeSongLink, findPrintedSongLink } from '../sharing/songLink'
import { importPages } from './importPages'
import { toImportedSheet } from './importText'
import type { Page } from './layout/fragment'
import type { RecognizedWord } from './ocr/recognizedWord'
import { toPage } from './ocr/toPage'
import { readPdfPages } from './pdf/readPdfPages'
import type { ImportedSheet } from './types'

export interface PdfOptions {
  /** Runs OCR on a page that has no text layer. `aspectRatio` is width over height. */
  recognizePage?: (
    pageIndex: number,
    aspectRatio: number,
  ) => Promise<RecognizedWord[]>
  /** Runs before each page. It may throw to cancel the import. */
  onProgress?: (fraction: number) => Promise<void> | void
}

/** A scanner app's stamp or a page number is not a text layer. */
const MIN_TEXT_LAYER_WORD_COUNT = 6

/** A PDF that Earsheet exported prints each song's link, which holds the song exactly. */
function readPrintedSongs(pages: Page[]): ImportedSheet[] {
  return pages.flatMap(({ fragments }) => {
    const link = findPrintedSongLink(fragments.map(({ text }) => text).join(''))
    const decoded = link ? decodeSongLink(link) : null
    return decoded?.status === 'decoded' ? toImportedSheet(decoded.draft) : []
  })
}

export async function importPdf(
  bytes: Uint8Array,
  { recognizePage, onProgress }: PdfOptions = {},
): Promise<ImportedSheet[]> {
  const pdfPages = await readPdfPages(bytes, (pageIndex, pageCount) =>
    onProgress?.(pageIndex / pageCount / 2),
  )
  const printedSongs = readPrintedSongs(pdfPages)
  if (printedSongs.length > 0) return printedSongs

  const pages: Page[] = []
  for (const [pageIndex, page] of pdfPages.entries()) {
    if (page.fragments.length >= MIN_TEXT_LAYER_WORD_COUNT || !recognizePage) {
      pages.push(page)
      continue
    }
    await onProgress?.((1 + pageIndex / pdfPages.length) / 2)
    const words = await recognizePage(pageIndex, page.width / page.height)
    pages.push(words.length > page.fragments.length ? toPage(words) : page)
  }
  return importPages(pages)
}
