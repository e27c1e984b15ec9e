import type { Page } from '@playwright/test'
import { buildSong } from '../../samples/buildSong'
import type { Scene } from '../scene'

const song = buildSong(
  `# Verse 1
  Oh [C]Shenandoah, I [F]long to [C#m7]hear you
  A[Bb9]way, you [D/F#]rolling [G13b9]river`,
  { title: 'Shenandoah', artist: 'Traditional' },
)

async function showDetails(page: Page, spokenName: string): Promise<void> {
  await page
    .getByRole('button', { name: new RegExp(`^${spokenName} on `) })
    .click()
  await page.getByRole('button', { name: 'Hear it' }).waitFor()
}

async function selectInstrument(page: Page, name: string): Promise<void> {
  await page.keyboard.press('Escape')
  await page.getByRole('button', { name: /^Display/ }).click()
  await page.getByRole('radio', { name }).click()
  await page.keyboard.press('Escape')
}

export const scenes: Scene[] = [
  {
    name: 'details',
    setup: { seed: { songs: [song] } },
    async run(page, capture) {
      await page.getByText('Shenandoah').click()
      await capture('diagram-strip')
      await showDetails(page, 'C sharp minor 7')
      await capture('diagram-guitar')
      await selectInstrument(page, 'Ukulele')
      await showDetails(page, 'B flat 9')
      await capture('diagram-ukulele')
      await selectInstrument(page, 'Piano')
      await showDetails(page, 'D major over F sharp')
      await capture('diagram-piano')
    },
  },
]
