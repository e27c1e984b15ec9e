import { expect, test } from '@playwright/test'
import { rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { getLaunchOptions } from '../../dev/browser/chromium'
import { openApp } from '../../dev/browser/openApp'
import { encodeSampleWav, SAMPLE_CHORDS } from '../../dev/samples/sampleAudio'

const MICROPHONE_PATH = path.join(
  tmpdir(),
  `earsheet-microphone-${process.pid}.wav`,
)

test.use({ launchOptions: getLaunchOptions(MICROPHONE_PATH) })
test.beforeAll(() => writeFileSync(MICROPHONE_PATH, encodeSampleWav(8, 48_000)))
test.afterAll(() => rmSync(MICROPHONE_PATH))

test('a progression played into the microphone becomes a sheet with the server’s lyrics', async ({
  page,
}) => {
  await openApp(page)
  await page.getByRole('tab', { name: 'Listen' }).click()
  await page.getByRole('button', { name: 'Start listening' }).click()
  await page.getByRole('button', { name: 'Allow' }).click()
  await expect(
    page.getByRole('img', { name: 'Current chord: E minor' }),
  ).toBeVisible()
  await expect(page.getByText('wretch')).toBeAttached({ timeout: 60_000 })

  await page.getByRole('button', { name: 'Stop listening' }).click()
  await page.getByRole('textbox', { name: 'Title' }).fill('Hymn')
  await page.getByRole('button', { name: 'Save song' }).click()

  await expect(page.getByRole('heading', { name: 'Hymn' })).toBeVisible()
  await expect(page.getByText('wretch')).toBeVisible()
  await expect(page.getByText('Key G')).toBeVisible()
  const chords = await page
    .getByRole('button')
    .filter({ hasText: /^[A-G][^a-z]?(m|maj|sus|dim)?\d?$/ })
    .allInnerTexts()
  expect(chords.join(' ')).toContain(
    [...SAMPLE_CHORDS, ...SAMPLE_CHORDS, ...SAMPLE_CHORDS].join(' '),
  )
})
