import type { Page } from '@playwright/test'
import { setSwitches } from '../../browser/openApp'
import {
  chooseFiles,
  createFile,
  getFixturePath,
} from '../../import/chooseFiles'
import { writePdf } from '../../import/writePdf'
import { pressButton } from '../pressButton'
import type { Scene } from '../scene'

const SHEET = `Amazing Grace
John Newton
Key: G   Tempo: 84

Intro: G  C  G  D

[Verse 1]
 G      G7         C         G
Amazing grace, how sweet the sound
     G                   D
That saved a wretch like me
  G        G7        C      G
I once was lost, but now am found
    Em         D     G
Was blind, but now I see
`
const SONGBOOK = `{title: Scarborough Fair}
{artist: Traditional}
[Am]Are you going to [G]Scarborough [Am]Fair
{new_song}
{title: The Water Is Wide}
{artist: Traditional}
The water is [D]wide, I [G]cannot get [D]o'er
{new_song}
{title: Shenandoah}
{artist: Traditional}
Oh [C]Shenandoah, I [F]long to [C]hear you
`

function openImportTab(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Import' }).click()
}

export const scenes: Scene[] = [
  {
    name: 'sources',
    async run(page, capture) {
      await openImportTab(page)
      await capture('import-sources')
      await setSwitches(page, { permissions: 'denied' })
      await pressButton(page, 'Camera photo')
      await capture('import-camera-denied')
      await pressButton(page, 'Not now')
      await pressButton(page, 'Pick image')
      await capture('import-photos-denied')
    },
  },
  {
    name: 'paste',
    async run(page, capture) {
      await openImportTab(page)
      await pressButton(page, 'Paste')
      await capture('import-paste-empty')
      await page.getByLabel('Chords and lyrics').fill(SHEET)
      await capture('import-paste')
      await pressButton(page, 'Preview')
      await page.getByText(/chords found\. Tap/).waitFor()
      await capture('import-preview')
      await pressButton(page, /^Correct .*saved a wretch/)
      await capture('import-correct-line')
      await pressButton(page, 'Insert Em')
      await pressButton(page, 'Done')
      await pressButton(page, 'Back')
      await capture('import-discard')
      await pressButton(page, 'Leave')
      await page
        .getByLabel('Chords and lyrics')
        .fill('Only the words\nof an old song')
      await pressButton(page, 'Preview')
      await page.getByText('No chords found').waitFor()
      await capture('import-no-chords')
    },
  },
  {
    name: 'photo',
    async run(page, capture) {
      await openImportTab(page)
      await chooseFiles(page, 'Pick image', [
        getFixturePath('photo-monospace-rotated.jpg'),
      ])
      await page.getByText(/chords found\. Tap/).waitFor({ timeout: 120_000 })
      await capture('import-preview-photo')
      await pressButton(page, 'Back')
      await chooseFiles(page, 'Open file', [
        getFixturePath('pdf-chromium-proportional.pdf'),
      ])
      await page.getByText('Telling the Bees').waitFor()
      await capture('import-preview-pdf')
    },
  },
  {
    name: 'batch',
    setup: { seed: { entitlement: { songsCreated: 23 } } },
    async run(page, capture) {
      await openImportTab(page)
      await chooseFiles(page, 'Open file', [
        createFile('Folk night.cho', SONGBOOK),
        createFile('Amazing Grace.txt', SHEET),
        createFile('Amazing Grace copy.txt', SHEET),
        createFile('Set list.txt', 'Tune up\nSay hello'),
        createFile('Hymns.pdf', '%PDF-1.7 cut short'),
      ])
      await page.getByText('6 songs found').waitFor()
      await capture('import-several-files')
      await pressButton(page, 'Save 4 songs')
      await page.getByRole('dialog').waitFor()
      await page.keyboard.press('Escape')
      await page.getByText(/used up your free songs/).waitFor()
      await capture('import-several-limit-reached')
    },
  },
  {
    name: 'unread-page',
    async run(page, capture) {
      await openImportTab(page)
      await chooseFiles(page, 'Open file', [
        createFile('Hymns.pdf', writePdf([SHEET, ''])),
      ])
      await page.getByText('page 2 of 2').waitFor()
      await capture('import-unread-page')
    },
  },
  {
    name: 'failures',
    async run(page, capture) {
      await openImportTab(page)
      await chooseFiles(page, 'Open file', [
        createFile('Hymns.pdf', '%PDF-1.7 cut short'),
      ])
      await page.getByText('This PDF is damaged').waitFor()
      await capture('import-unreadable-file')
      await pressButton(page, 'Back')
      await setSwitches(page, { network: 'offline' })
      await page.evaluate(() =>
        window.preview.services.inbox.sendItems([
          {
            kind: 'text',
            text: 'https://chords.example/traditional/amazing-grace',
          },
        ]),
      )
      await page.getByText('You’re offline').waitFor()
      await capture('import-offline-address')
    },
  },
  {
    name: 'reading',
    async run(page, capture) {
      // OCR stays in progress for as long as its language data does not arrive.
      await page.context().route(/traineddata.*\?\//, () => undefined)
      await openImportTab(page)
      await chooseFiles(page, 'Open file', [
        getFixturePath('header-labelled-fields.txt'),
        getFixturePath('photo-monospace-rotated.jpg'),
        getFixturePath('onsong-inline.onsong'),
      ])
      await page.getByText('Reading 2 of 3').waitFor()
      await capture('import-reading')
    },
  },
]
