import type { IncomingMessage } from 'node:http'
import path from 'node:path'
import { json as readJson } from 'node:stream/consumers'
import { chromium, type LaunchOptions } from '@playwright/test'
import type { Connect, Plugin } from 'vite'
import type { PaperSize } from '@/domain/export/options'
import { PRINT_PDF_PATH } from './pdfPrinter'

const DOCUMENT_URL = 'http://print.invalid/'
const FONT_DIRECTORY = 'assets/fonts'
const POINTS_PER_INCH = 72

async function printPdf(
  request: IncomingMessage,
  launchOptions: LaunchOptions,
): Promise<Buffer> {
  const { html, paper } = (await readJson(request)) as {
    html: string
    paper: PaperSize
  }
  const browser = await chromium.launch(launchOptions)
  try {
    const page = await browser.newPage({ javaScriptEnabled: false })
    // The document gets the app's fonts, and no access to the network.
    await page.route('**', (route) => {
      const url = route.request().url()
      if (url === DOCUMENT_URL) {
        return route.fulfill({ body: html, contentType: 'text/html' })
      }
      const fileName = path.basename(url)
      return /^Inter-\w+\.ttf$/.test(fileName)
        ? route.fulfill({ path: path.join(FONT_DIRECTORY, fileName) })
        : route.abort()
    })
    await page.goto(DOCUMENT_URL)
    return await page.pdf({
      width: `${paper.width / POINTS_PER_INCH}in`,
      height: `${paper.height / POINTS_PER_INCH}in`,
    })
  } finally {
    await browser.close()
  }
}

/** Prints the preview's PDFs with Chromium, the engine that Android prints with. */
export function createPrintPdfPlugin(launchOptions: LaunchOptions): Plugin {
  const handleRequest: Connect.NextHandleFunction = (
    request,
    response,
    next,
  ) => {
    // Another site cannot send a PUT without the server's consent.
    if (request.method !== 'PUT') return next()
    printPdf(request, launchOptions).then((pdf) => response.end(pdf), next)
  }
  const addRoute = (server: { middlewares: Connect.Server }): void => {
    server.middlewares.use(PRINT_PDF_PATH, handleRequest)
  }
  return {
    name: 'print-pdf',
    configureServer: addRoute,
    configurePreviewServer: addRoute,
  }
}
