import { readFile } from 'node:fs/promises'
import { createCanvas, loadImage } from '@napi-rs/canvas'
import { expect, type Page, test } from '@playwright/test'
import { extractText, renderPageAsImage } from 'unpdf'
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader'
import { importBytes } from '@/domain/import/importBytes'
import { installPolyfills } from '@/domain/import/pdf/installPolyfills'
import { createDisplayedDraft } from '@/domain/sharing/displayedDraft'
import { decodeSongLink, findPrintedSongLink } from '@/domain/sharing/songLink'
import { openApp } from '../../dev/browser/openApp'
import { buildSong } from '../../dev/samples/buildSong'
import {
  buildGeneratedSong,
  buildRisingSun,
} from '../../dev/samples/exportSongs'

const DOTS_PER_POINT = 150 / 72

test.beforeAll(async () => {
  installPolyfills()
  const wasmBinary = await readFile(
    require.resolve('zxing-wasm/reader/zxing_reader.wasm'),
  )
  prepareZXingModule({ overrides: { wasmBinary } })
})

async function exportFile(
  page: Page,
  document,
  format: string,
  { hasLyrics = true } = {},
) {
  await openApp(page, { seed: { songs: [document] } })
  await page.getByRole('button', { name: /^More for/ }).click()
  await page.getByRole('button', { name: 'Export', exact: true }).click()
  await page.getByRole('radio', { name: format }).click()
  if (!hasLyrics) await page.getByRole('switch', { name: 'Lyrics' }).click()
  const pendingDownload = page.waitForEvent('download')
  await page.getByRole('button', { name: `Export ${format}` }).click()
  const download = await pendingDownload
  const path = test.info().outputPath(download.suggestedFilename())
  await download.saveAs(path)
  return readFile(path)
}

/** pdf.js takes over the array that it is given, so each call gets a copy. */
async function readPageTexts(pdf: Buffer) {
  return (await extractText(new Uint8Array(pdf))).text
}

async function scanLastPage(pdf: Buffer) {
  const pageCount = (await readPageTexts(pdf)).length
  const picture = await renderPageAsImage(new Uint8Array(pdf), pageCount, {
    scale: DOTS_PER_POINT,
    canvasImport: () => import('@napi-rs/canvas'),
  })
  return (await readBarcodes(picture, { formats: ['QRCode'] })).map(
    (code) => code.text,
  )
}

const SONGS = {
  'a transposed song with a capo': buildRisingSun({ transpose: 3, capo: 2 }),
  'a song that nearly fills the largest code': buildGeneratedSong(70),
  'a numbered song with awkward text': buildSong(
    '[Cmaj7]<b>שלום</b> [G7/B]🎸 {x}\n[Am]مرحبا [F]بالعالم',
    { title: '<i>Tom & "Jerry"', simplify: true, showNumbers: true },
  ),
}

for (const [name, document] of Object.entries(SONGS)) {
  test(`the last page of the PDF of ${name} scans at 150 dpi`, async ({
    page,
  }) => {
    const links = await scanLastPage(await exportFile(page, document, 'PDF'))

    expect(links.map(decodeSongLink)).toEqual([
      { status: 'decoded', draft: createDisplayedDraft(document) },
    ])
  })
}

for (const [name, document] of Object.entries({
  ...SONGS,
  'a song too long for a code': buildGeneratedSong(500),
})) {
  test(`the PDF of ${name} imports as the same song`, async ({ page }) => {
    const { sheets } = await importBytes(
      new Uint8Array(await exportFile(page, document, 'PDF')),
    )

    expect(sheets.map((sheet) => sheet.draft)).toEqual([
      createDisplayedDraft(document),
    ])
  })
}

test('without lyrics, the hidden link of the PDF holds no word', async ({
  page,
}) => {
  const pdf = await exportFile(page, buildRisingSun(), 'PDF', {
    hasLyrics: false,
  })
  const link = findPrintedSongLink((await readPageTexts(pdf)).join(''))

  expect(
    decodeSongLink(link).draft.lines.flatMap((line) => line.words),
  ).toEqual([])
})

test('the PDF has selectable text and a number on each page', async ({
  page,
}) => {
  const texts = await readPageTexts(
    await exportFile(page, buildGeneratedSong(50), 'PDF'),
  )

  expect(texts).toEqual([
    expect.stringMatching(/^The Long Road North.*VERSE 1.*1 \/ 2$/s),
    expect.stringMatching(/VERSE 10.*2 \/ 2$/s),
  ])
})

test('the image of a very long song is drawn down to its last line', async ({
  page,
}) => {
  const image = await loadImage(
    await exportFile(page, buildGeneratedSong(300), 'Image'),
  )
  const stripHeight = 80
  const context = createCanvas(image.width, stripHeight).getContext('2d')
  context.drawImage(image, 0, stripHeight - image.height)
  const { data } = context.getImageData(0, 0, image.width, stripHeight)
  const darkPixelCount = data.filter(
    (value, index) => index % 4 === 0 && value < 100,
  ).length

  expect(image.height).toBeGreaterThan(16_000)
  expect(image.height).toBeLessThanOrEqual(16_384)
  expect(darkPixelCount).toBeGreaterThan(200)
  expect(darkPixelCount).toBeLessThan((image.width * stripHeight) / 4)
})
