import type { Page } from '@playwright/test'
import { setSwitches } from '../../browser/openApp'
import { FAKE_MODEL_PATH } from '../../preview/services/speech/fakeModel'
import { pressButton } from '../pressButton'
import type { Scene } from '../scene'

const MODEL_ROUTE = `**${FAKE_MODEL_PATH}*`

async function openSettings(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click()
  // Keeps the row in view at 200% text.
  await page
    .getByRole('heading', { name: 'Lyrics' })
    .evaluate((heading) => heading.scrollIntoView())
}

export const scenes: Scene[] = [
  {
    name: 'unsupported',
    async run(page, capture) {
      await openSettings(page)
      await capture('model-not-supported')
    },
  },
  {
    name: 'download',
    setup: { switches: { memory: '8 GB' } },
    async run(page, capture) {
      await openSettings(page)
      await capture('model-not-downloaded')
      await pressButton(page, 'Download lyrics model')
      await page.getByText(/^[2-7]\.\d+\sMB of/).waitFor()
      // The first range is already in flight, so only the second is slow.
      await setSwitches(page, { modelDownload: 'slow' })
      await page.getByText(/^8\.[5-9]\d*\sMB of/).waitFor()
      await capture('model-downloading')
      await setSwitches(page, { network: 'cellular' })
      await capture('model-paused-on-cellular')
      await setSwitches(page, { network: 'offline' })
      await capture('model-paused-offline')
      await setSwitches(page, { network: 'wifi' })
      await pressButton(page, 'Pause download')
      await capture('model-paused')
      await setSwitches(page, { modelDownload: 'failing' })
      await pressButton(page, 'Resume download')
      await page.getByText('The connection was lost').waitFor()
      await capture('model-failed-connection')
      await setSwitches(page, { modelDownload: 'normal' })
      await pressButton(page, 'Try the download again')
      await page.getByText('Ready ·').waitFor()
      await capture('model-ready')
      await pressButton(page, 'Remove lyrics model')
      await capture('model-remove')
    },
  },
  {
    name: 'failures',
    setup: { switches: { memory: '8 GB' } },
    async run(page, capture) {
      await openSettings(page)
      await setSwitches(page, { storage: 'full' })
      await pressButton(page, 'Download lyrics model')
      await capture('model-failed-storage')

      await setSwitches(page, { storage: 'available' })
      await page.route(MODEL_ROUTE, (route) => route.fulfill({ status: 404 }), {
        times: 1,
      })
      await pressButton(page, 'Try the download again')
      await capture('model-failed-server')

      const pendingDigest = await page.evaluateHandle(`(() => {
        const digest = Promise.withResolvers()
        window.preview.services.modelTransfer.computeSha256 = () => digest.promise
        return digest
      })()`)
      await pressButton(page, 'Try the download again')
      await page.getByText('Checking the download').waitFor()
      await capture('model-verifying')
      await pendingDigest.evaluate((digest) =>
        (digest as { resolve: (sha256: string) => void }).resolve(
          '0'.repeat(64),
        ),
      )
      await capture('model-failed-checksum')
    },
  },
]
