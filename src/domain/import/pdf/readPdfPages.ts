import type { PDFPageProxy } from 'unpdf/pdfjs'
import { ImportError } from '../importError'
import type { Page } from '../layout/fragment'
import { assertWithinLimit } from '../limits'
import {
  DEFAULT_FONT,
  extractFragments,
  type Font,
  type Operation,
} from './extractFragments'
import { createGlyphReader } from './glyphText'

export interface PdfPage extends Page {
  width: number
  height: number
}

async function loadFonts(
  page: PDFPageProxy,
  operations: Operation[],
): Promise<Map<unknown, Font>> {
  const fontIds = new Set(
    operations
      .filter(({ name }) => name === 'setFont')
      .map(({ operands }) => String(operands[0])),
  )
  const fonts = new Map<unknown, Font>()
  for (const fontId of fontIds) {
    const font = await new Promise<{
      name?: string
      isType3Font?: boolean
      fontMatrix?: number[]
    }>((resolve) => {
      page.commonObjs.get(fontId, resolve)
    })
    // A subset's name has a prefix, as in `ABCDEF+Arial`.
    const name = (font.name ?? '').replace(/^[A-Z]{6}\+/, '')
    fonts.set(fontId, {
      name,
      isType3: font.isType3Font === true,
      // Type 3 fonts choose their own glyph units.
      glyphScale: font.fontMatrix?.[0] ?? DEFAULT_FONT.glyphScale,
      readGlyph: createGlyphReader(name),
    })
  }
  return fonts
}

function toImportError(error: unknown): ImportError {
  if (error instanceof ImportError) return error
  const { name, message } = error as Error
  return new ImportError(
    name === 'PasswordException' ? 'encryptedPdf' : 'damagedPdf',
    message,
  )
}

/** Reads the text layer. `onPage` runs before each page, and may throw to stop. */
export async function readPdfPages(
  bytes: Uint8Array,
  onPage: (pageIndex: number, pageCount: number) => Promise<void> | void,
): Promise<PdfPage[]> {
  const { installPolyfills } = await import('./installPolyfills')
  installPolyfills()
  const { AnnotationMode, getDocument, OPS, VerbosityLevel } =
    await import('unpdf/pdfjs')
  const operationNames = new Map(
    Object.entries(OPS).map(([name, code]) => [code, name]),
  )
  const task = getDocument({
    // pdf.js detaches the buffer that it is given.
    data: new Uint8Array(bytes),
    disableFontFace: true,
    // Adds each font's name.
    fontExtraProperties: true,
    useSystemFonts: false,
    useWorkerFetch: false,
    // Skips decoding images, which hold no text layer.
    maxImageSize: 0,
    verbosity: VerbosityLevel.ERRORS,
  })

  async function readPage(page: PDFPageProxy): Promise<PdfPage> {
    const { fnArray, argsArray } = await page.getOperatorList({
      annotationMode: AnnotationMode.DISABLE,
    })
    const operations = fnArray.map((code, index) => ({
      name: operationNames.get(code) ?? '',
      operands: (argsArray[index] as unknown[] | null) ?? [],
    }))
    const { width, height, transform } = page.getViewport({ scale: 1 })
    const fragments = extractFragments(
      operations,
      transform,
      await loadFonts(page, operations),
    )
    return { fragments, width, height }
  }

  try {
    const document = await task.promise.catch((error) =>
      Promise.reject(toImportError(error)),
    )
    assertWithinLimit(document.numPages, 'pdfPageCount')
    const pages: PdfPage[] = []
    for (let pageIndex = 0; pageIndex < document.numPages; pageIndex += 1) {
      await onPage(pageIndex, document.numPages)
      pages.push(
        await document
          .getPage(pageIndex + 1)
          .then(readPage)
          .catch((error) => Promise.reject(toImportError(error))),
      )
    }
    return pages
  } finally {
    await task.destroy()
  }
}
