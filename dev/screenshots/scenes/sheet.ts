import { importText } from '@/domain/import/importText'
import { createSongDocument } from '@/domain/sheet/draft'
import type { Song, SongDocument } from '@/domain/sheet/model'
import { generateId } from '@/services/generateId'
import { setSwitches } from '../../browser/openApp'
import { buildSong } from '../../samples/buildSong'
import { buildTimedSong, createRecordingSeed } from '../../samples/recordedSong'
import { RISING_SUN_TEXT } from '../../samples/sampleLibrary'
import type { Seed } from '../../samples/seed'
import { pressButton } from '../pressButton'
import type { Scene } from '../scene'

const recordedSeed = createRecordingSeed(
  buildTimedSong(RISING_SUN_TEXT, {
    title: 'House of the Rising Sun',
    artist: 'Traditional',
    key: 'Am',
    tempo: 120,
  }),
)

function importSong(
  chordPro: string,
  overrides: Partial<Song> = {},
): SongDocument {
  const { song, lines } = createSongDocument(importText(chordPro)[0].draft, {
    source: 'textFile',
    createdAt: new Date().toISOString(),
    generateId,
  })
  return { song: { ...song, ...overrides }, lines }
}

const importedSong = importSong(`{title: Amazing Grace}
{artist: John Newton}
{key: G}
{capo: 2}
{comment_italic: Slowly, fingerpicked. Let the bass ring.}
{start_of_tab}
e|-----3-------3-------0-------3-------2-------3---|
B|---0---0---0---0---1---1---0---0---3---3---0-----|
G|-0-------0-------0-------0-------2-------0-------|
{end_of_tab}
{start_of_verse: Verse 1}
A[G]mazing [G7/B]grace, how [Cmaj7]sweet the [G]sound
That saved a [Em7]wretch [A7sus4][A7]like [D]me[D7]

I [G]once was [G7]lost, but [C]now am [G]found
Was [Em]blind, but [D7]now I [G]see
{end_of_verse}`)

const longSong = importSong(
  `{title: Song}
{key: C}
[C#m7b5/G]O [F#7#9]a [Bmaj9]day, and on and on the [G]river runs, past every field and [Am]mill and town, until it meets the [F]sea
[C]Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch
[Am]さくらさくら、[E]やよいの空は[Am]見わたす限り、[Dm]かすみか雲か匂いぞ出ずる
[E]הבה נגילה [Am]הבה נגילה [Dm]הבה נגילה [E]ונשמחה
[Dm]طلع البدر [Gm]علينا من [A]ثنيات الوداع`,
  {
    title:
      'The Long and Winding Ballad of the Miller’s Youngest Daughter Who Sailed Around the World and Home Again',
    artist: 'The Upper Valley Community Folk Orchestra and Friends',
    tempo: 96,
  },
)

/** A scene that begins on the sheet of the seed's only song. */
function createScene(name: string, seed: Seed, run: Scene['run']): Scene {
  return {
    name,
    setup: { seed },
    async run(page, capture) {
      await page.getByText(seed.songs?.[0].song.title ?? '').click()
      await page.getByRole('button', { name: 'Display options' }).waitFor()
      await run(page, capture)
    },
  }
}

function createStillScene(name: string, document: SongDocument): Scene {
  return createScene(name, { songs: [document] }, (_page, capture) =>
    capture(`sheet-${name}`),
  )
}

/** A scene in which `sql` changes the database between listing the song and opening it. */
function createDamagedScene(name: string, sql: string): Scene {
  return {
    name,
    setup: { seed: { songs: [importedSong] } },
    async run(page, capture) {
      const row = page.getByText(importedSong.song.title)
      await row.waitFor()
      await page.evaluate(async (statement) => {
        const connection = await window.preview.services.openSqlConnection()
        await connection.execute(statement)
      }, sql)
      await row.click()
      await capture(`sheet-${name}`)
    },
  }
}

export const scenes: Scene[] = [
  createScene('display', recordedSeed, async (page, capture) => {
    await capture('sheet-transcribed')
    await pressButton(page, 'No capo')
    await capture('sheet-capo-picker')
    await page.getByRole('radio', { name: 'Capo 5' }).click()
    await pressButton(page, 'Transpose up')
    await pressButton(page, 'Display options')
    await capture('sheet-display-options')
    await page.getByRole('radio', { name: 'Ukulele' }).click()
    await page.keyboard.press('Escape')
    await capture('sheet-ukulele')
    await pressButton(page, 'Display options')
    await page.getByRole('radio', { name: 'Piano' }).click()
    await page.getByRole('switch', { name: 'Numbers' }).click()
    await page.keyboard.press('Escape')
    await capture('sheet-piano-numbers')
    await page.getByRole('button', { name: /piano/i }).first().click()
    await capture('sheet-enlarged-diagram')
  }),
  createScene('playing', recordedSeed, async (page, capture) => {
    await pressButton(page, 'Autoscroll')
    await capture('sheet-autoscroll')
    await pressButton(page, 'Stop autoscroll')
    await pressButton(page, 'Play recording')
    await pressButton(page, 'Playback speed 1×')
    await page
      .getByRole('button', { name: 'Play from 0:16' })
      .dispatchEvent('click')
    await pressButton(page, 'Loop line')
    await capture('sheet-playing')
  }),
  createScene('chord', recordedSeed, async (page, capture) => {
    await page
      .getByRole('button', { name: 'D major', exact: true })
      .nth(2)
      .click()
    // A real click would scroll the suggestions while the editor is still opening.
    await page
      .getByRole('button', { name: 'Dm', exact: true })
      .dispatchEvent('click')
    await capture('sheet-chord-editor')
    await pressButton(page, 'Move')
    await capture('sheet-moving-chord')
  }),
  createScene('editing', recordedSeed, async (page, capture) => {
    await pressButton(page, 'Edit')
    await page
      .getByRole('button', { name: /^Edit line 4:/ })
      .dispatchEvent('click')
    await capture('sheet-edit-mode')
    await pressButton(page, 'Edit “house”')
    await capture('sheet-word-editor')
    await pressButton(page, 'Add a chord over “There”')
    await capture('sheet-add-chord')
    await pressButton(page, 'Add chord')
    await pressButton(page, 'Options for line 4')
    await capture('sheet-line-menu')
    await pressButton(page, 'Add a section label above')
    await capture('sheet-new-section')
  }),
  createScene('details', { songs: [importedSong] }, async (page, capture) => {
    await capture('sheet-imported')
    await pressButton(page, 'More')
    await capture('sheet-menu')
    await pressButton(page, 'Song details')
    await capture('sheet-song-details')
    await page.getByRole('textbox', { name: 'Tempo (BPM)' }).fill('72')
    await setSwitches(page, { storage: 'full' })
    await pressButton(page, 'Save')
    await capture('sheet-save-failed')
  }),
  createDamagedScene('deleted', 'UPDATE songs SET deleted = 1'),
  createDamagedScene('unreadable', 'ALTER TABLE words RENAME TO lost_words'),
  {
    name: 'listening',
    setup: {
      seed: { ...recordedSeed, settings: { onlineLyricsConsent: false } },
    },
    async run(page, capture) {
      await page.getByRole('tab', { name: 'Listen' }).click()
      // The tabs show only until the microphone has opened.
      await page.evaluate(() => {
        window.preview.services.microphone.open = () =>
          new Promise(() => undefined)
      })
      await pressButton(page, 'Start listening')
      await page.getByRole('tab', { name: 'Library' }).click()
      await page.getByText('House of the Rising Sun').click()
      await pressButton(page, 'Play recording')
      await capture('sheet-play-refused')
    },
  },
  createStillScene('long-lines', longSong),
  createStillScene(
    'chords-only-elsewhere',
    buildTimedSong('[D] [G] [Bm] [A]\n[D] [F#m] [G] [A7]\n[Bm] [G] [D]', {
      title: 'Kitchen idea',
      key: 'D',
      tempo: 120,
      lyricsStatus: 'none',
    }),
  ),
  createStillScene('empty', {
    ...buildSong('', { title: 'Voice memo', key: null }),
    lines: [],
  }),
]
