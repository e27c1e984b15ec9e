import { expect, test } from '@playwright/test'
import { openApp } from '../../dev/browser/openApp'
import { buildSong } from '../../dev/samples/buildSong'

const seed = { songs: [buildSong('[C]Down in the valley')] }

test('a tap while a sheet slides in leaves the sheet open', async ({
  page,
}) => {
  await page.clock.install()
  await openApp(page, { seed })
  const menuButton = page.getByRole('button', { name: /^More for/ })
  await menuButton.waitFor()
  await page.clock.pauseAt(Date.now() + 60_000)
  await menuButton.click()
  await page.getByRole('dialog').waitFor()

  await page.mouse.click(100, 100)
  await page.clock.runFor(1000)

  await expect(page.getByRole('dialog')).toBeInViewport()
})

test('a tap outside an open sheet closes it', async ({ page }) => {
  await openApp(page, { seed })
  await page.getByRole('button', { name: /^More for/ }).click()

  await page.getByRole('button', { name: 'Dismiss' }).click()

  await expect(page.getByRole('dialog')).toBeHidden()
})
