import { writeFile } from 'node:fs/promises'
import { createCanvas, loadImage } from '@napi-rs/canvas'
import {
  type Browser,
  chromium,
  expect,
  type Page,
  test,
} from '@playwright/test'
import { getLaunchOptions } from '../../dev/browser/chromium'
import { openApp } from '../../dev/browser/openApp'
import { DEVICE_SIZES } from '../../dev/preview/deviceSizes'
import {
  buildGeneratedSong,
  buildRisingSun,
} from '../../dev/samples/exportSongs'

/** The whole of the short song. A longer sheet renders its later lines only on scrolling. */
const COMPARED_LINE_COUNT = 13

/** A browser context has its own storage, so each is a separate device. */
async function openDevice(browser: Browser, songs = []) {
  const page = await browser.newPage({
    viewport: DEVICE_SIZES.phone,
    deviceScaleFactor: 3,
    colorScheme: 'dark',
  })
  await openApp(page, { seed: { songs } })
  return page
}

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click()
}

/** The first lines as a screen reader hears them, each chord before its word. */
async function readLines(page: Page) {
  const lines = page
    .getByRole('group', { name: /major|minor/ })
    .filter({ visible: true })
  await expect(lines.nth(COMPARED_LINE_COUNT - 1)).toBeAttached()
  const labels = await lines.evaluateAll((elements) =>
    elements.map((element) => element.ariaLabel),
  )
  return labels.slice(0, COMPARED_LINE_COUNT)
}

async function shareSong(browser: Browser, document) {
  const page = await openDevice(browser, [document])
  await page.getByText(document.song.title).click()
  const lines = await readLines(page)
  await pressButton(page, 'Share')
  const code = page.getByRole('img', { name: 'QR code for this song' })
  await code.locator('path').waitFor()
  return { lines, picture: await code.screenshot() }
}

async function expectSavedCopy(page: Page, title: string, lines: string[]) {
  await expect(page.getByRole('heading', { name: 'Shared song' })).toBeVisible()
  expect(await readLines(page)).toEqual(lines)
  await pressButton(page, 'Save to library')
  await expect(page.getByRole('button', { name: 'Export' })).toBeVisible()
  expect(await readLines(page)).toEqual(lines)
  await expect(page.getByRole('button', { name: /^Play/ })).toHaveCount(0)
  await page.reload()
  await expect(page.getByText(title)).toBeVisible()
}

const SONGS = {
  'a recorded song': buildRisingSun({
    source: 'listen',
    recordingId: 'recording',
    durationSec: 60,
  }),
  'a transposed song with a capo': buildRisingSun({ transpose: 3, capo: 2 }),
  'a song of 350 words and 150 chords': buildGeneratedSong(50),
}

for (const [name, document] of Object.entries(SONGS)) {
  test(`${name} reaches a second device through a picture of its code`, async ({
    browser,
  }) => {
    const { lines, picture } = await shareSong(browser, document)

    const recipient = await openDevice(browser)
    await pressButton(recipient, 'Scan a song code')
    const chooser = recipient.waitForEvent('filechooser')
    await pressButton(recipient, 'Pick image')
    await (
      await chooser
    ).setFiles({ name: 'code.png', mimeType: 'image/png', buffer: picture })

    await expectSavedCopy(recipient, document.song.title, lines)
  })
}

test('a second device scans the code with its camera', async ({
  browser,
}, testInfo) => {
  const document = SONGS['a transposed song with a capo']
  const { lines, picture } = await shareSong(browser, document)
  const frame = createCanvas(1920, 1080)
  frame.getContext('2d').rotate(0.08)
  frame.getContext('2d').drawImage(await loadImage(picture), 600, 40, 800, 800)
  const videoPath = testInfo.outputPath('camera.mjpeg')
  await writeFile(videoPath, await frame.encode('jpeg'))

  const options = getLaunchOptions()
  const cameraBrowser = await chromium.launch({
    ...options,
    args: [...options.args, `--use-file-for-fake-video-capture=${videoPath}`],
  })
  try {
    const recipient = await openDevice(cameraBrowser)
    await pressButton(recipient, 'Scan a song code')

    await expectSavedCopy(recipient, document.song.title, lines)
    await recipient.getByText(document.song.title).click()
    await expect(
      recipient.getByText(/Key\sB♭m.*Capo\s2.*sounds\sin\sCm/),
    ).toBeVisible()
  } finally {
    await cameraBrowser.close()
  }
})
