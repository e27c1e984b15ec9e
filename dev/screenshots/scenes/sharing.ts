import type { Page } from '@playwright/test'
import { createDisplayedDraft } from '@/domain/sharing/displayedDraft'
import { encodeSongLink } from '@/domain/sharing/songLink'
import { deflateSync } from 'node:zlib'
import { buildGeneratedSong, buildRisingSun } from '../../samples/exportSongs'
import { pressButton } from '../pressButton'
import type { Scene } from '../scene'

const risingSun = buildRisingSun()
const longSong = buildGeneratedSong(120)
const link = encodeSongLink(
  createDisplayedDraft(risingSun),
  'https://example.com',
)!
const newerLink = `earsheet://s#${deflateSync('{"v":2}').toString('base64url')}`

async function chooseSongAction(
  page: Page,
  title: string,
  action: string,
): Promise<void> {
  await pressButton(page, `More for ${title}`)
  await pressButton(page, action)
}

async function openLink(page: Page, text: string): Promise<void> {
  await page.evaluate(
    (value) =>
      window.preview.services.inbox.sendItems([{ kind: 'text', text: value }]),
    text,
  )
}

/** Points the camera at a picture that is too blurred to scan, in place of Chromium's test pattern. */
async function showToCamera(page: Page, picture: Buffer): Promise<void> {
  await page.evaluate(async (base64) => {
    const image = Object.assign(new Image(), {
      src: `data:image/png;base64,${base64}`,
    })
    await image.decode()
    const canvas = Object.assign(document.createElement('canvas'), {
      width: 1080,
      height: 1080,
    })
    const context = canvas.getContext('2d')!
    setInterval(() => {
      context.reset()
      context.fillStyle = '#4A3F38'
      context.fillRect(0, 0, canvas.width, canvas.height)
      context.filter = 'blur(4px) brightness(0.75)'
      context.rotate(0.06)
      context.drawImage(image, 375, 160)
    }, 200)
    navigator.mediaDevices.getUserMedia = async () => canvas.captureStream()
  }, picture.toString('base64'))
}

export const scenes: Scene[] = [
  {
    name: 'share',
    setup: { seed: { songs: [risingSun, longSong] } },
    async run(page, capture) {
      await chooseSongAction(page, risingSun.song.title, 'Share')
      await capture('share-code')
      await pressButton(page, 'Copy link')
      await capture('share-link-copied')
      await page.keyboard.press('Escape')
      await chooseSongAction(page, longSong.song.title, 'Share')
      await capture('share-too-long')
    },
  },
  {
    name: 'export',
    setup: { seed: { songs: [risingSun, longSong] } },
    async run(page, capture) {
      await chooseSongAction(page, risingSun.song.title, 'Export')
      await capture('export-pdf')
      await page.getByRole('radio', { name: 'ChordPro' }).click()
      await capture('export-chordpro')
      await page.getByRole('radio', { name: 'Image' }).click()
      await capture('export-image')
      await page.keyboard.press('Escape')

      await chooseSongAction(page, longSong.song.title, 'Export')
      const request = new Promise<() => Promise<void>>((resolve) => {
        void page.route('**/print-pdf', (route) => resolve(() => route.abort()))
      })
      await pressButton(page, 'Export PDF')
      const failRequest = await request
      await capture('export-working')
      await failRequest()
      await page.getByText('The export didn’t finish').waitFor()
      await capture('export-failed')
    },
  },
  {
    name: 'scan',
    setup: {
      seed: { songs: [risingSun] },
      switches: { permissions: 'denied' },
    },
    async run(page, capture) {
      await chooseSongAction(page, risingSun.song.title, 'Share')
      const shareSheet = page.getByRole('dialog', { name: 'Share' })
      await shareSheet.getByRole('img').locator('path').waitFor()
      await showToCamera(page, await shareSheet.screenshot())
      await page.keyboard.press('Escape')
      await pressButton(page, 'Scan a song code')
      await capture('scan-camera-denied')
      await pressButton(page, 'Open Settings')
      await page.getByText('Point the camera').waitFor()
      await capture('scan-scanning')
      const chooser = page.waitForEvent('filechooser')
      await pressButton(page, 'Pick image')
      await (
        await chooser
      ).setFiles({
        name: 'photo.png',
        mimeType: 'image/png',
        buffer: await page.screenshot(),
      })
      await page.getByText('No code found').waitFor()
      await capture('scan-no-code')
    },
  },
  {
    name: 'received',
    async run(page, capture) {
      await openLink(page, link)
      await page.getByRole('button', { name: 'Save to library' }).waitFor()
      await capture('received-preview')
      await pressButton(page, 'Save to library')
      await page.getByRole('button', { name: 'Export' }).waitFor()
      await openLink(page, link)
      await page.getByText('already in your library').waitFor()
      await capture('received-already-saved')
      await openLink(page, link.slice(0, -20))
      await capture('received-unreadable')
      await openLink(page, newerLink)
      await capture('received-newer-version')
    },
  },
]
