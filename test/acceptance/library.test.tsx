import { act, screen, waitFor } from '@testing-library/react-native'
import { buildSong } from '../../dev/samples/buildSong'
import {
  enterText,
  pressControl,
  renderApp,
  restartApp,
} from '../support/renderApp'

const folder = {
  id: 'gig',
  name: 'Friday gig',
  createdAt: '2026-01-01T00:00:00.000Z',
}
const boatSong = buildSong('Over the [G]bridge to Skye', {
  title: 'Boat Song',
  folderId: folder.id,
  recordingId: 'audio',
})
const seed = {
  folders: [folder],
  songs: [boatSong, buildSong('[C]Down in the valley', { title: 'Valley' })],
  recordings: [
    {
      id: 'audio',
      songId: boatSong.song.id,
      relativePath: 'recordings/audio.wav',
      durationSec: 1,
    },
  ],
  files: { 'recordings/audio.wav': btoa('audio') },
}

const waitUntilAbsent = (text) =>
  waitFor(() => expect(screen.queryByText(text)).toBeNull())

test('a new library offers Listen and Import', async () => {
  await renderApp()
  expect(await screen.findByText('No songs yet')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Listen' })).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Import' })).toBeOnTheScreen()
})

test('searching for a lyric word lists the song that contains it, with the line', async () => {
  await renderApp({ seed })
  await enterText('Search', 'bridge')
  expect(await screen.findByText('Over the bridge to Skye')).toBeOnTheScreen()
  expect(screen.getByText('Boat Song')).toBeOnTheScreen()
  expect(screen.queryByText('Valley')).toBeNull()
})

test('a moved song appears in its folder', async () => {
  await renderApp({ seed })
  await pressControl('More for Valley')
  await pressControl('Move to folder')
  await pressControl('Friday gig', 'radio')
  await screen.findByText('Song moved')
  await pressControl('Friday gig')
  expect(await screen.findByText('Valley')).toBeOnTheScreen()
})

test.each([
  ['  ', 'Give the folder a name.'],
  ['x'.repeat(61), 'Use 60 characters or fewer.'],
  ['friday GIG', 'You already have a folder with this name.'],
])('the folder name "%s" is refused', async (name, message) => {
  await renderApp({ seed })
  await pressControl('New folder')
  await enterText('Folder name', name)
  await pressControl('Create')
  expect(await screen.findByText(message)).toBeOnTheScreen()
})

test('a renamed folder keeps its name after a restart', async () => {
  const services = await renderApp({ seed })
  await pressControl('Friday gig')
  await pressControl('Folder options')
  await pressControl('Rename folder')
  await enterText('Folder name', 'Saturday gig')
  await pressControl('Save')
  await screen.findByText('Saturday gig')
  await restartApp(services)
  expect(
    await screen.findByRole('button', { name: 'Saturday gig' }),
  ).toBeOnTheScreen()
})

test('deleting a folder keeps its songs', async () => {
  await renderApp({ seed })
  await pressControl('Friday gig')
  await pressControl('Folder options')
  await pressControl('Delete folder')
  await pressControl('Delete')
  expect(await screen.findByText('Valley')).toBeOnTheScreen()
  expect(screen.getByText('Boat Song')).toBeOnTheScreen()
})

test('deleting a song says that its recording goes, and removes the file', async () => {
  const { fileSystem } = await renderApp({ seed })
  await pressControl('More for Boat Song')
  await pressControl('Delete song')
  expect(screen.getByText(/its recording are deleted/)).toBeOnTheScreen()
  await pressControl('Delete')
  await waitFor(async () =>
    expect(await fileSystem.exists('/documents/recordings/audio.wav')).toBe(
      false,
    ),
  )
  await screen.findByText('All 1')
})

test('full storage is reported, and the typed name stays', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined)
  const { device } = await renderApp({ seed })
  await pressControl('New folder')
  await enterText('Folder name', 'Band')
  device.isStorageFull = true
  await pressControl('Create')
  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen()
  expect(screen.getByDisplayValue('Band')).toBeOnTheScreen()
})

test('exporting a song that cannot be read says so', async () => {
  const services = await renderApp({ seed })
  await screen.findByText('Valley')
  const connection = await services.openSqlConnection()
  await connection.execute('ALTER TABLE lines RENAME TO unreadable_lines')
  await pressControl('More for Valley')
  await pressControl('Export')
  expect(await screen.findByText('This song won’t open')).toBeOnTheScreen()
})

test('the back button closes only the topmost layer', async () => {
  const { device } = await renderApp({ seed })
  await pressControl('More for Valley')
  await pressControl('Move to folder')
  await pressControl('New folder')
  await act(() => device.pressBackButton())
  await waitUntilAbsent('Create')
  expect(
    screen.getByRole('heading', { name: 'Move to folder' }),
  ).toBeOnTheScreen()
})
