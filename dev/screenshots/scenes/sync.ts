import { randomUUID } from 'node:crypto'
import type { Page } from '@playwright/test'
import { setSwitches } from '../../browser/openApp'
import { buildSong } from '../../samples/buildSong'
import { buildSampleLibrary } from '../../samples/sampleLibrary'
import { pressButton } from '../pressButton'
import type { Scene } from '../scene'

const CHANGES_URL = /\/changes/

async function openSyncScreen(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click()
  await page.getByRole('button', { name: /Sync is off/ }).click()
}

function waitForStatus(page: Page, name: string): Promise<void> {
  return page.getByRole('heading', { name }).waitFor()
}

export const scenes: Scene[] = [
  {
    name: 'states',
    setup: { seed: buildSampleLibrary(), switches: { login: 'none' } },
    async run(page, capture) {
      await openSyncScreen(page)
      await capture('sync-off')
      await pressButton(page, 'Turn on sync')
      await waitForStatus(page, 'No Google account')
      await capture('sync-no-account')

      await setSwitches(page, { login: randomUUID(), network: 'offline' })
      await waitForStatus(page, 'Offline')
      await capture('sync-offline')

      await page.route(CHANGES_URL, () => {})
      await setSwitches(page, { network: 'wifi' })
      await waitForStatus(page, 'Syncing')
      await capture('sync-syncing')

      await page.route(CHANGES_URL, (route) => route.abort())
      await setSwitches(page, { network: 'cellular' })
      await waitForStatus(page, 'Couldn’t sync')
      await capture('sync-error')

      await page.unrouteAll()
      await setSwitches(page, { network: 'wifi' })
      await waitForStatus(page, 'Up to date')
      await capture('sync-up-to-date')
      await pressButton(page, 'Delete synced data')
      await capture('sync-delete-confirmation')
      await pressButton(page, 'Cancel')

      await setSwitches(page, { login: randomUUID() })
      await pressButton(page, 'Sync now')
      await waitForStatus(page, 'Your account has changed')
      await capture('sync-account-changed')
      await pressButton(page, 'Back')
      await page
        .getByRole('button', { name: /Your account has changed/ })
        .scrollIntoViewIfNeeded()
      await capture('settings-account-changed')
    },
  },
  {
    name: 'refusals',
    setup: {
      seed: {
        songs: [
          buildSong(`[G]${'la'.repeat(6000)}`, { title: 'The Water Is Wide' }),
        ],
      },
      switches: { login: randomUUID() },
    },
    async run(page, capture) {
      await openSyncScreen(page)
      await pressButton(page, 'Turn on sync')
      await waitForStatus(page, 'Some changes didn’t sync')
      await capture('sync-rejected')

      await page.route(CHANGES_URL, (route) =>
        route.fulfill({ status: 410, json: { code: 'account_deleted' } }),
      )
      await pressButton(page, 'Try again')
      await waitForStatus(page, 'Sync is off')
      await capture('sync-deleted-elsewhere')
    },
  },
]
