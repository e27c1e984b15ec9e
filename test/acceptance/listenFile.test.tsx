import { act, screen, waitFor } from '@testing-library/react-native'
import { encodeWav } from '@/domain/audio/wav'
import { encodeSampleWav } from '../../dev/samples/sampleAudio'
import { loadDeviceState } from '../support/listening'
import { pressControl, renderApp, restartApp } from '../support/renderApp'

const SONG_BYTES = encodeSampleWav(8)

async function openFile(services, file, source = /^Files/) {
  services.mediaPicker.nextFile = file
  await pressControl('Listen', 'tab')
  await pressControl('Open audio/video file')
  await pressControl(source)
}

/** Resolves during the analysis, with the function that lets it go on. */
async function openSlowFile(services) {
  let resolveDuration
  services.audioDecoder.getDurationSec = () =>
    new Promise((resolve) => (resolveDuration = resolve))
  await openFile(services, { name: 'Song.wav', bytes: SONG_BYTES })
  await screen.findByText('Reading the file…')
  return () => act(async () => resolveDuration(8))
}

async function expectNothingSaved(services) {
  await waitFor(async () =>
    expect(await services.fileSystem.listDirectory('/cache')).toEqual([]),
  )
  expect(await loadDeviceState(services)).toEqual({
    songs: [],
    songsCreated: 0,
    fileNames: [],
  })
}

test('an audio file becomes a song named after it', async () => {
  const services = await renderApp()
  await openFile(services, { name: 'Rehearsal.mp3', bytes: SONG_BYTES })

  await pressControl('Save song')

  await screen.findByRole('heading', { name: 'Rehearsal' })
  expect(await loadDeviceState(services)).toMatchObject({
    songs: [{ source: 'file', key: 'G', tempo: 120 }],
    fileNames: [expect.stringMatching(/\.mp3$/)],
  })
})

test('only the sound of a video is kept', async () => {
  const services = await renderApp()

  await openFile(
    services,
    { name: 'IMG_0001.MOV', bytes: SONG_BYTES },
    /^Photo library/,
  )

  await screen.findByLabelText('Title')
  expect(await loadDeviceState(services)).toMatchObject({
    songs: [{ key: 'G', durationSec: 8 }],
    fileNames: [expect.stringMatching(/\.wav$/)],
  })
})

test('a file over 5 minutes is rejected before it is decoded', async () => {
  const services = await renderApp()

  await openFile(services, {
    name: 'Concert.wav',
    bytes: encodeWav(new Int16Array(3005), 10),
  })

  await screen.findByText('Songs can be up to 5 minutes')
  expect(services.audioDecoder.decodeFile).not.toHaveBeenCalled()
  await expectNothingSaved(services)
})

test('a file that rounds to 5 minutes is accepted', async () => {
  const services = await renderApp()
  services.audioDecoder.getDurationSec = async () => 300.4

  await openFile(services, { name: 'Song.wav', bytes: SONG_BYTES })

  expect(await screen.findByLabelText('Title')).toBeOnTheScreen()
})

test('an unreadable file is explained, and nothing is saved', async () => {
  const services = await renderApp()

  await openFile(services, { name: 'Notes.mp3', bytes: Uint8Array.of(1, 2, 3) })

  await screen.findByText('This file can’t be read')
  await expectNothingSaved(services)
})

test('Cancel ends the analysis, and nothing is saved', async () => {
  const services = await renderApp()
  const finishReading = await openSlowFile(services)

  await pressControl('Cancel')
  await finishReading()

  await screen.findByRole('button', { name: 'Start listening' })
  await expectNothingSaved(services)
})

test('the screen stays awake during the analysis', async () => {
  const services = await renderApp()

  await openSlowFile(services)

  expect(services.display.isAwake).toBe(true)
})

test('a kill during the analysis leaves no copy of the file', async () => {
  const services = await renderApp()
  await openSlowFile(services)

  await restartApp(services)

  await expectNothingSaved(services)
})

test('a file whose save meets full storage is saved once there is room', async () => {
  const services = await renderApp()
  const finishReading = await openSlowFile(services)
  services.device.isStorageFull = true
  await finishReading()
  await screen.findByText(/storage is full/)
  services.device.isStorageFull = false

  await pressControl('Try again')

  expect(await screen.findByLabelText('Title')).toBeOnTheScreen()
})

test('a file with no chords suggests another file', async () => {
  const services = await renderApp()

  await openFile(services, {
    name: 'Memo.wav',
    bytes: encodeWav(new Int16Array(32_000), 16_000),
  })

  expect(
    await screen.findByText(/^Try a file in which an instrument plays/),
  ).toBeOnTheScreen()
})
