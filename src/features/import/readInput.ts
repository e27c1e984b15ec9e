import {
  detectFileFormat,
  findPageAddress,
  isHtml,
} from '@/domain/import/detectFormat'
import { importBytes, type ImportResult } from '@/domain/import/importBytes'
import { ImportError } from '@/domain/import/importError'
import { importHtml } from '@/domain/import/importHtml'
import { importTextInSteps, toImportedSheet } from '@/domain/import/importText'
import { assertWithinLimit } from '@/domain/import/limits'
import type { RecognizedWord } from '@/domain/import/ocr/recognizedWord'
import { decodeSongLink, findSongLink } from '@/domain/sharing/songLink'
import { generateId } from '@/services/generateId'
import type { PickedItem } from '@/services/import/sheetPicker'
import type { InboxItem } from '@/services/inbox'
import type { Services } from '@/services/types'
import { recognizePdfPage } from './recognizePdfPage'

export type ImportItem = InboxItem | PickedItem

/** The file that a sheet was read from, to show beside it. */
export interface Original {
  kind: 'image' | 'pdf'
  path: string
}

export interface ReadResult extends ImportResult {
  original: Original | null
}

export interface PdfPageRequest {
  path: string
  pageIndex: number
  aspectRatio: number
}

/** Saves what the viewer shows at the moment as a PNG file. */
export type PdfPageWriter = (outputPath: string) => Promise<void>

export interface ReadContext {
  services: Services
  signal: AbortSignal
  /** Keeps the page open in a hidden viewer until `read` settles. */
  openPdfPage: <Result>(
    request: PdfPageRequest,
    read: (writeImage: PdfPageWriter) => Promise<Result>,
  ) => Promise<Result>
  /** Lets the screen redraw, and throws once the import is cancelled. */
  reportProgress: (fraction: number) => Promise<void>
  /** Registers a file to remove when the import ends. */
  addTemporaryFile: (path: string) => void
}

function createTemporaryPath(
  { services, addTemporaryFile }: ReadContext,
  extension: string,
): string {
  const path = `${services.fileSystem.cacheDirectory}/import/${generateId()}${extension}`
  addTemporaryFile(path)
  return path
}

async function recognizeImage(
  path: string,
  { services }: ReadContext,
): Promise<RecognizedWord[]> {
  try {
    return await services.textRecognizer.recognizeImage(path)
  } catch (error) {
    throw new ImportError('unreadableImage', String(error))
  }
}

function readScannedPage(
  request: PdfPageRequest,
  context: ReadContext,
): Promise<RecognizedWord[]> {
  const imagePath = createTemporaryPath(context, '.png')
  return context.openPdfPage(request, (writeImage) =>
    recognizePdfPage({
      async captureImage() {
        await writeImage(imagePath)
        return context.services.fileSystem.readBytes(imagePath)
      },
      recognizeImage: () => recognizeImage(imagePath, context),
    }),
  )
}

/** The code on an Earsheet printout holds the song exactly, which OCR cannot match. */
async function readSongCodes(
  path: string,
  { services }: ReadContext,
): Promise<ImportResult['sheets']> {
  // An image that the scanner cannot open still goes to OCR, which reports the failure.
  const texts = await services.codeScanner.scanImage(path).catch(() => [])
  return texts.flatMap((text) => {
    const link = findSongLink(text)
    const decoded = link ? decodeSongLink(link) : null
    return decoded?.status === 'decoded' ? toImportedSheet(decoded.draft) : []
  })
}

async function readFile(
  path: string,
  context: ReadContext,
): Promise<ReadResult> {
  const { fileSystem } = context.services
  assertWithinLimit(await fileSystem.getSize(path), 'fileSize')
  const bytes = await fileSystem.readBytes(path)
  const format = detectFileFormat(bytes)
  const original =
    format === 'image' || format === 'pdf' ? { kind: format, path } : null
  const printedSheets =
    format === 'image' ? await readSongCodes(path, context) : []
  if (printedSheets.length > 0)
    return { source: 'photo', sheets: printedSheets, original }

  const result = await importBytes(bytes, {
    onProgress: context.reportProgress,
    recognizeImage: () => recognizeImage(path, context),
    recognizePage: (pageIndex, aspectRatio) =>
      readScannedPage({ path, pageIndex, aspectRatio }, context),
  })
  // Only the first page is shown, and that belongs to the first song.
  return { ...result, original: result.sheets.length === 1 ? original : null }
}

async function readAddress(
  address: string,
  context: ReadContext,
): Promise<ReadResult> {
  const { network, pageFetcher, fileSystem } = context.services
  if (network.getConnectionType() === 'offline') {
    throw new ImportError('offline', 'Fetching a page needs a connection')
  }
  const path = createTemporaryPath(context, '')
  await fileSystem.writeBytes(
    path,
    await pageFetcher.fetchPage(address, context.signal),
  )
  return { ...(await readFile(path, context)), source: 'web' }
}

/** The web address that `item` consists of, unless it is a song link. */
export function getPageAddress(item: ImportItem): string | null {
  return item.kind === 'text' && !findSongLink(item.text)
    ? findPageAddress(item.text)
    : null
}

/** The file name or web address by which the user knows `item`; empty for text. */
export function getInputName(item: ImportItem): string {
  if (item.kind === 'file') return item.file.name
  return 'name' in item ? item.name : (getPageAddress(item) ?? '')
}

export async function readInput(
  item: ImportItem,
  context: ReadContext,
): Promise<ReadResult> {
  if (item.kind === 'unreadableFile')
    throw new ImportError('unreadableFile', 'The file could not be copied')
  if (item.kind === 'oversizedFile')
    throw new ImportError('fileTooLarge', 'The file was too large to copy')
  if (item.kind === 'file') return readFile(item.file.path, context)
  const address = getPageAddress(item)
  if (address) return readAddress(address, context)
  const text = item.kind === 'html' ? item.html : item.text
  return item.kind === 'html' || isHtml(text)
    ? { source: 'web', sheets: importHtml(text), original: null }
    : {
        source: 'paste',
        sheets: await importTextInSteps(text, context.reportProgress),
        original: null,
      }
}
