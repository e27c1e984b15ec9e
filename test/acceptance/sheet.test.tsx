import { screen, within } from '@testing-library/react-native'
import { buildSong } from '../../dev/samples/buildSong'
import {
  openSheet,
  openSong,
  pressBackButton,
  readLines,
} from '../support/openSheet'
import { pressControl, renderApp, restartApp } from '../support/renderApp'

const openSongText = (text, overrides = {}) =>
  openSheet({ songs: [buildSong(text, overrides)] })
const getFirstLine = () => within(screen.getAllByRole('group')[0])

async function toggleDisplayOption(services, name) {
  await pressControl('Display options')
  await pressControl(name, 'switch')
  await pressBackButton(services)
}

test('transposing up two semitones shows G as A', async () => {
  await openSongText('[G]Hello', { key: 'G' })
  await pressControl('Transpose up')
  await pressControl('Transpose up')
  expect(getFirstLine().getByText('A')).toBeOnTheScreen()
})

test('capo 2 shows G as F, and the header names both keys', async () => {
  await openSongText('[G]Hello', { key: 'G' })
  await pressControl('No capo')
  await pressControl('Capo 2', 'radio')
  expect(getFirstLine().getByText('F')).toBeOnTheScreen()
  expect(screen.getByText('Key F · Capo 2 · sounds in G')).toBeOnTheScreen()
})

test('simplify shows Cmaj7 as C until it is turned off', async () => {
  const services = await openSongText('[Cmaj7]Hello')
  await toggleDisplayOption(services, /Simplify/)
  expect(getFirstLine().getByText('C')).toBeOnTheScreen()
  await toggleDisplayOption(services, /Simplify/)
  expect(getFirstLine().getByText('Cmaj7')).toBeOnTheScreen()
})

test('numbers replace letters', async () => {
  const services = await openSongText('[Am]Hello')
  await toggleDisplayOption(services, /Numbers/)
  expect(getFirstLine().getByText('6m')).toBeOnTheScreen()
})

test('transposing stops at eleven semitones', async () => {
  await openSongText('[C]Hello', { transpose: 11 })
  expect(screen.getByRole('button', { name: 'Transpose up' })).toBeDisabled()
})

test('the suggested capo gives open shapes', async () => {
  await openSongText('[Ab]one [Db]two [Eb]three [Fm]four', { key: 'Ab' })
  await pressControl('No capo')
  await pressControl(/Capo 1 is easiest/)
  expect(readLines()).toEqual([
    'G major, one, C major, two, D major, three, E minor, four',
  ])
})

test('a song remembers its settings after a restart', async () => {
  const services = await openSongText('[C]Hello')
  await pressControl('Transpose down')
  await pressControl('Display options')
  await pressControl('Ukulele', 'radio')
  await pressControl('Larger text')
  await restartApp(services)
  await openSong()
  expect(getFirstLine().getByText('B')).toBeOnTheScreen()
  expect(screen.getByText('Hello')).toHaveStyle({ fontSize: 20 })
  expect(screen.getByRole('button', { name: /ukulele/i })).toBeOnTheScreen()
})

test('a screen reader hears a line as words with their chords', async () => {
  await openSongText('There [Am]is a [F#m7]house')
  expect(readLines()).toEqual(['There, A minor, is a, F sharp minor 7, house'])
})

test('a right-to-left line runs from the right', async () => {
  await openSongText('[Am]הבה נגילה')
  expect(screen.getByRole('group')).toHaveStyle({
    flexDirection: 'row-reverse',
  })
})

test('a long song mounts only its first lines on opening', async () => {
  await openSongText('[C]la\n'.repeat(300))
  expect(readLines().length).toBeLessThan(60)
})

test('the screen stays awake until the sheet is left', async () => {
  const { display } = await openSongText('[C]Hello')
  expect(display.isAwake).toBe(true)
  await pressControl('Back')
  expect(display.isAwake).toBe(false)
})

describe('a listed song that cannot be loaded', () => {
  /** Returns the connection on which `sql` ran, before the song was tapped. */
  async function openSongAfter(sql) {
    const services = await renderApp({
      seed: { songs: [buildSong('[C]Hello')] },
    })
    await screen.findByRole('button', { name: /^Test song/ })
    const connection = await services.openSqlConnection()
    await connection.execute(sql)
    await pressControl(/^Test song/)
    return connection
  }

  test('says so when it was deleted', async () => {
    await openSongAfter('UPDATE songs SET deleted = 1')
    expect(await screen.findByText('This song was deleted')).toBeOnTheScreen()
  })

  test('opens on a second try once the database answers', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined)
    const connection = await openSongAfter(
      'ALTER TABLE words RENAME TO lost_words',
    )
    await screen.findByText('This song won’t open')
    await connection.execute('ALTER TABLE lost_words RENAME TO words')
    await pressControl('Try again')
    expect(await screen.findByText('Hello')).toBeOnTheScreen()
  })
})

test('deleting the song returns to the library', async () => {
  await openSongText('[C]Hello')
  await pressControl('More')
  await pressControl('Delete song')
  await pressControl('Delete')
  expect(await screen.findByText('No songs yet')).toBeOnTheScreen()
})
