import { expect, test } from '@playwright/test'

const PAYLOAD = 'eJyrVipT-_8'

const openSharePage = (page, fragment) =>
  page.goto(`${process.env.PREVIEW_URL}/s${fragment}`)

test('the share page hands the song on to the app', async ({ page }) => {
  await openSharePage(page, `#${PAYLOAD}`)

  await expect(
    page.getByRole('link', { name: 'Open in Earsheet' }),
  ).toHaveAttribute('href', `earsheet://s#${PAYLOAD}`)
})

test('the share page explains a link that lost its song', async ({ page }) => {
  await openSharePage(page, '')

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(
    'This link has no song in it',
  )
})
