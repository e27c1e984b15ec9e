import { randomUUID } from 'node:crypto'
import { expect, test } from '@playwright/test'
import { openApp, setSwitches } from '../../dev/browser/openApp'
import { buildSong } from '../../dev/samples/buildSong'

async function openSyncedProfile(browser, login, songs = []) {
  const page = await browser.newPage()
  await openApp(page, { seed: { songs }, switches: { login } })
  await page.getByRole('tab', { name: 'Settings' }).click()
  await page.getByRole('button', { name: /Sync is off/ }).click()
  await page.getByRole('button', { name: 'Turn on sync' }).click()
  await expect(page.getByRole('heading', { name: 'Up to date' })).toBeVisible()
  await page.getByRole('button', { name: 'Back' }).click()
  await page.getByRole('tab', { name: 'Library' }).click()
  return page
}

async function reconnect(page) {
  await setSwitches(page, { network: 'offline' })
  await setSwitches(page, { network: 'wifi' })
}

let phone
let tablet

test.beforeEach(async ({ browser }) => {
  const login = randomUUID()
  const song = buildSong('[G]Oh Shenandoah', { title: 'River song', key: 'G' })
  phone = await openSyncedProfile(browser, login, [song])
  tablet = await openSyncedProfile(browser, login)
})

test.afterEach(() => Promise.all([phone.close(), tablet.close()]))

test('an edit in one profile updates the open sheet in another', async () => {
  await tablet.getByText('River song').click()
  await phone.getByText('River song').click()
  await expect(tablet.getByText('Key G')).toBeVisible()

  const pushed = phone.waitForResponse(
    (response) => response.request().method() === 'POST',
  )
  await phone.getByRole('button', { name: 'Transpose up' }).click()
  await pushed
  await reconnect(tablet)

  await expect(tablet.getByText('Key A♭')).toBeVisible()
})

test('a song deleted in one profile leaves the other’s library', async () => {
  await tablet.getByRole('button', { name: 'More for River song' }).click()
  await tablet.getByRole('button', { name: /^Delete/ }).click()
  const pushed = tablet.waitForResponse(
    (response) => response.request().method() === 'POST',
  )
  await tablet
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Delete' })
    .click()
  await pushed
  await reconnect(phone)

  await expect(phone.getByText('No songs yet')).toBeVisible()
})
