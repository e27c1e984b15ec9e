import { readFile } from 'node:fs/promises'
import { expect, test } from '@playwright/test'
import { openApp } from '../../dev/browser/openApp'
import { chooseFiles, getFixturePath } from '../../dev/import/chooseFiles'

const PHOTO_PATH = getFixturePath('photo-proportional-shadow.png')
const OCR_TIMEOUT = { timeout: 90_000 }

test.slow()

test('a photo is read and saved with no request leaving the device', async ({
  page,
  context,
}) => {
  const hosts = new Set()
  context.on(
    'request',
    (request) =>
      request.url().startsWith('http') &&
      hosts.add(new URL(request.url()).host),
  )
  await openApp(page, { switches: { network: 'offline' } })
  await page.getByRole('tab', { name: 'Import' }).click()
  await chooseFiles(page, 'Camera photo', [PHOTO_PATH])
  await expect(
    page.getByRole('button', { name: /\[Dm\]Skim a stone and \[Bb\]count/ }),
  ).toBeVisible(OCR_TIMEOUT)
  await page.getByRole('button', { name: 'Save', exact: true }).click()
  await page.getByRole('button', { name: 'Save song' }).click()
  await expect(
    page.getByRole('button', { name: 'Share', exact: true }),
  ).toBeVisible()
  expect([...hosts]).toEqual([new URL(page.url()).host])
})

test('a PDF without a text layer is read by OCR', async ({ page }) => {
  const photo = await readFile(PHOTO_PATH, 'base64')
  await page.setContent(
    `<img width="100%" src="data:image/png;base64,${photo}">`,
  )
  const buffer = await page.pdf({ format: 'A4' })
  await openApp(page)
  await page.getByRole('tab', { name: 'Import' }).click()
  await chooseFiles(page, 'Open file', [
    { name: 'scan.pdf', mimeType: 'application/pdf', buffer },
  ])
  await expect(
    page.getByRole('button', { name: /\[Dm\]Skim a stone and \[Bb\]count/ }),
  ).toBeVisible(OCR_TIMEOUT)
})
