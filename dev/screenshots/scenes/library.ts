import { buildSong } from '../../samples/buildSong'
import { buildSampleLibrary } from '../../samples/sampleLibrary'
import { setSwitches } from '../../browser/openApp'
import type { Scene } from '../scene'

const sampleLibrary = buildSampleLibrary()
const pendingSong = buildSong('[D] [G] [A]', {
  title: 'Kitchen idea',
  key: 'D',
  source: 'listen',
  durationSec: 64,
  recordingId: 'kitchen',
  lyricsStatus: 'pending',
})

export const scenes: Scene[] = [
  {
    name: 'empty',
    async run(page, capture) {
      await page.getByText('No songs yet').waitFor()
      await capture('library-empty')
      await setSwitches(page, { database: 'slow' })
      await page.reload()
      await page.locator('#splash').waitFor({ state: 'detached' })
      await capture('library-loading')
    },
  },
  {
    name: 'browse',
    setup: {
      seed: {
        ...sampleLibrary,
        songs: [...(sampleLibrary.songs ?? []), pendingSong],
      },
    },
    async run(page, capture) {
      await page.getByText('Amazing Grace').waitFor()
      await capture('library-list')
      await page.getByRole('searchbox').fill('true love')
      await page.getByText('Amazing Grace').waitFor({ state: 'detached' })
      await capture('library-search')
      await page.getByRole('searchbox').fill('yodel')
      await capture('library-no-results')
      await page.getByRole('button', { name: 'Clear search' }).click()
      await page.getByRole('button', { name: 'More for Amazing Grace' }).click()
      await capture('library-row-menu')
      await page.getByRole('button', { name: 'Move to folder' }).click()
      await capture('library-move')
      await page.keyboard.press('Escape')
      await page.getByRole('button', { name: 'More for Kitchen idea' }).click()
      await page.getByRole('button', { name: 'Delete song' }).click()
      await capture('library-delete-song')
      await page.keyboard.press('Escape')
      await page.getByRole('button', { name: 'Sort and export' }).click()
      await capture('library-options')
      await page.keyboard.press('Escape')
      await page.setViewportSize({ width: 1180, height: 820 })
      await page.getByRole('button', { name: /^Amazing Grace/ }).click()
      await capture('library-selected')
    },
  },
  {
    name: 'unreadable-song',
    setup: { seed: sampleLibrary },
    async run(page, capture) {
      await page.getByText('Amazing Grace').waitFor()
      await setSwitches(page, { database: 'broken' })
      await page.getByRole('button', { name: 'More for Amazing Grace' }).click()
      await page.getByRole('button', { name: 'Export', exact: true }).click()
      await page.getByRole('alertdialog').waitFor()
      await capture('library-unreadable-song')
    },
  },
  {
    name: 'folders',
    setup: { seed: sampleLibrary },
    async run(page, capture) {
      await page.getByRole('button', { name: 'Friday gig' }).click()
      await capture('library-folder')
      await page.getByRole('button', { name: 'New folder' }).click()
      await page.getByRole('button', { name: 'Create' }).click()
      await capture('library-new-folder')
      await page.getByRole('textbox', { name: 'Folder name' }).fill('Band')
      await page.getByRole('button', { name: 'Create' }).click()
      await page.getByText('This folder is empty').waitFor()
      await capture('library-empty-folder')
      await page.getByRole('button', { name: 'Folder options' }).click()
      await page.getByRole('button', { name: 'Rename folder' }).click()
      await capture('library-rename-folder')
      await page.keyboard.press('Escape')
      await page.getByRole('button', { name: 'Folder options' }).click()
      await page.getByRole('button', { name: 'Delete folder' }).click()
      await capture('library-delete-folder')
    },
  },
]
