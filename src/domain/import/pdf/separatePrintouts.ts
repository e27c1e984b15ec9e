import { decodeSongLink, findPrintedSongLink } from '../../sharing/songLink'
import type { SheetDraft } from '../../sheet/draft'
import type { PdfPage } from './readPdfPages'

function getPageText({ fragments }: PdfPage): string {
  return fragments.map(({ text }) => text).join('')
}

function readPrintedSong(page: PdfPage): SheetDraft | null {
  const link = findPrintedSongLink(getPageText(page))
  const decoded = link ? decodeSongLink(link) : null
  return decoded?.status === 'decoded' ? decoded.draft : null
}

/**
 * A song that Earsheet printed runs from the page that opens with its title to
 * the page with its link, which holds it exactly. A merged PDF has other pages too.
 */
export function separatePrintouts(pages: PdfPage[]): {
  drafts: SheetDraft[]
  otherPages: PdfPage[]
} {
  const drafts: SheetDraft[] = []
  const otherPages: PdfPage[] = []
  let pendingPages: PdfPage[] = []
  for (const page of pages) {
    pendingPages.push(page)
    const draft = readPrintedSong(page)
    if (!draft) continue
    const title = draft.title.replace(/\s/g, '')
    const titleIndex = pendingPages.findIndex((pendingPage) =>
      getPageText(pendingPage).startsWith(title),
    )
    drafts.push(draft)
    otherPages.push(...pendingPages.slice(0, Math.max(0, titleIndex)))
    pendingPages = []
  }
  return { drafts, otherPages: [...otherPages, ...pendingPages] }
}
