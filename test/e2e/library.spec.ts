import { expect, test } from '@playwright/test'
import { openApp } from '../../dev/browser/openApp'
import { buildSong } from '../../dev/samples/buildSong'

const seed = {
  songs: Array.from({ length: 40 }, (_, index) =>
    buildSong('[C]Down in the valley', { title: `Song ${index + 10}` }),
  ),
  settings: { sortOrder: 'title' as const },
}

test('a search shows its first result, wherever the list was scrolled to', async ({
  page,
}) => {
  await openApp(page, { seed })
  await page.getByText('Song 40').scrollIntoViewIfNeeded()
  await expect(page.getByText('Song 10')).not.toBeInViewport()

  await page.getByRole('searchbox').fill('valley')

  await expect(page.getByText('Song 10')).toBeInViewport()
})

test('the tab bar keeps its position between tabs on a tablet', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1180, height: 820 })
  await openApp(page, { seed })
  await page.getByText('Choose a song').waitFor()
  const libraryBounds = await page.getByRole('tablist').boundingBox()

  await page.getByRole('tab', { name: 'Settings' }).click()
  await page.getByRole('heading', { name: 'Settings' }).waitFor()

  expect(await page.getByRole('tablist').boundingBox()).toEqual(libraryBounds)
})

test('a dialog shows its whole field in the height above a landscape keyboard', async ({
  page,
}) => {
  await openApp(page)
  await page.getByRole('button', { name: 'New folder' }).click()

  await page.setViewportSize({ width: 844, height: 190 })

  await expect(
    page.getByRole('textbox', { name: 'Folder name' }),
  ).toBeInViewport({ ratio: 1 })
})
