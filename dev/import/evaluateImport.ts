/**
 * Usage: npx tsx dev/import/evaluateImport.ts [SHEET_COUNT] [SEED]
 * Prints random sheets with Chromium, as PDFs and as simulated photos, and scores the importer.
 */
import { chromium, type Page } from '@playwright/test'
import { isDeepStrictEqual } from 'node:util'
import { importBytes } from '@/domain/import/importBytes'
import { createRandom } from '../samples/random'
import { getLaunchOptions } from '../browser/chromium'
import {
  type GeneratedLine,
  generateLines,
  writeChordsAbove,
} from './generateSheet'
import { createNodeRecognizer } from './ocr/nodeRecognizer'
import {
  countPlacedChords,
  type SummaryLine,
  summarizeSheet,
} from './summarizeSheet'

interface Layout {
  name: string
  font: string
  lineCount: number
  columnCount?: number
  hasDiagrams?: boolean
}

const PDF_LAYOUTS: Layout[] = [
  { name: 'monospace', font: 'monospace', lineCount: 10 },
  { name: 'serif', font: 'serif', lineCount: 10 },
  { name: 'sans-serif', font: 'sans-serif', lineCount: 10 },
  {
    name: 'two columns, monospace',
    font: 'monospace',
    lineCount: 14,
    columnCount: 2,
  },
  { name: 'two columns, serif', font: 'serif', lineCount: 14, columnCount: 2 },
  { name: 'three pages', font: 'monospace', lineCount: 50 },
  { name: 'diagrams', font: 'sans-serif', lineCount: 4, hasDiagrams: true },
]
const PHOTO_LAYOUTS = PDF_LAYOUTS.slice(0, 3)

function writeLineHtml(line: GeneratedLine, font: string): string {
  if (font === 'monospace') {
    const [chords, lyric] = writeChordsAbove(line).split('\n')
    return `<pre><b>${chords}</b>\n${lyric}</pre>`
  }
  const lyric = line.chords.reduceRight(
    (text, { symbol, index }) =>
      `${text.slice(0, index)}<b class="chord">${symbol}</b>${text.slice(index)}`,
    line.lyric,
  )
  return `<p>${lyric}</p>`
}

function writeHtml(
  lines: GeneratedLine[],
  { font, columnCount = 1, hasDiagrams }: Layout,
): string {
  const symbols = new Set(
    lines.flatMap(({ chords }) => chords.map(({ symbol }) => symbol)),
  )
  const diagrams = [...symbols].map(
    (symbol) => `<figure>${symbol}<div>x 0 2</div></figure>`,
  )
  const body = lines.map(
    (line, index) =>
      (index % 4 === 0 ? `<h3>Verse ${index / 4 + 1}</h3>` : '') +
      writeLineHtml(line, font),
  )
  return `<title>Paper Boats</title><style>
    body { font: 16px ${font} } h3 { font: italic 16px ${font}; margin: 20px 0 2px }
    pre, p { font: inherit; line-height: 1.35; margin: 0; break-inside: avoid; white-space: pre }
    p { padding-top: 1.2em } .chord { position: absolute; margin-top: -1.1em; font-size: 0.9em }
    figure { display: inline-block; width: 70px; margin: 8px; text-align: center }
    figure div { height: 60px; font-size: 9px } main { columns: ${columnCount} }
    </style><h1>Paper Boats</h1><div>The Spare Oars<br>Key: G</div>
    ${hasDiagrams ? diagrams.join('') : ''}<main>${body.join('')}</main>`
}

async function printPdf(page: Page, html: string): Promise<Buffer> {
  await page.setContent(html)
  return page.pdf({
    format: 'A4',
    displayHeaderFooter: true,
    margin: { top: '2cm', bottom: '2cm', left: '2cm', right: '2cm' },
  })
}

/** Rotates the page by up to 5° in perspective, with a shadow, blur and JPEG artefacts. */
async function takePhoto(
  page: Page,
  html: string,
  random: () => number,
): Promise<Buffer> {
  const getAngle = (maxDegrees: number): string =>
    `${(2 * random() - 1) * maxDegrees}deg`
  await page.setContent(`${html}<style>
    html { background: #654 }
    body { width: 560px; margin: 50px; padding: 40px; filter: blur(0.45px);
      background: linear-gradient(${getAngle(180)}, #f2eee2 45%, #8f8c85 55%);
      transform: perspective(2000px) rotateZ(${getAngle(5)}) rotateX(${getAngle(6)}) rotateY(${getAngle(6)}) }
    </style>`)
  return page.screenshot({ type: 'jpeg', quality: 60, fullPage: true })
}

async function evaluateImport(sheetCount: number, seed: number): Promise<void> {
  const random = createRandom(seed)
  const recognizer = createNodeRecognizer()
  const browser = await chromium.launch(getLaunchOptions())
  const page = await browser.newPage({
    viewport: { width: 760, height: 600 },
    deviceScaleFactor: 1.75,
  })

  async function scoreLayout(
    kind: string,
    layout: Layout,
    render: (html: string) => Promise<Buffer>,
  ): Promise<void> {
    const score = { exactCount: 0, placedCount: 0, chordCount: 0 }
    for (let index = 0; index < sheetCount; index += 1) {
      const lines = generateLines(
        layout.lineCount,
        random,
        layout.columnCount ? 3 : 7,
      )
      const bytes = await render(writeHtml(lines, layout))
      const { sheets } = await importBytes(bytes, {
        recognizeImage: () => recognizer.recognizeImage(bytes),
      })
      const { title, artist, lines: actual = [] } = summarizeSheet(sheets[0])
      const expected: SummaryLine[] = lines.map((line) => line.expected)
      if (
        isDeepStrictEqual(
          [title, artist, actual],
          ['Paper Boats', 'The Spare Oars', expected],
        )
      )
        score.exactCount += 1
      score.placedCount += countPlacedChords(expected, actual)
      score.chordCount += expected.flatMap(({ chords }) => chords).length
    }
    console.log(
      `${kind}, ${layout.name}: ${score.exactCount} of ${sheetCount} sheets exact, ${score.placedCount} of ${score.chordCount} chords on the right word`,
    )
  }

  try {
    for (const layout of PDF_LAYOUTS)
      await scoreLayout('PDF', layout, (html) => printPdf(page, html))
    for (const layout of PHOTO_LAYOUTS)
      await scoreLayout('Photo', layout, (html) =>
        takePhoto(page, html, random),
      )
  } finally {
    await Promise.all([browser.close(), recognizer.close()])
  }
}

const [sheetCount = 10, seed = 1] = process.argv.slice(2).map(Number)
void evaluateImport(sheetCount, seed)
