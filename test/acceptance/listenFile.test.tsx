import { act, screen, waitFor } from '@testing-library/react-native'
import { encodeWav } from '@/domain/audio/wav'
import { encodeSampleWav } from '../../dev/samples/sampleAudio'
import { loadDeviceState } from '../support/listening'
import { pressControl, renderApp } from '../support/renderApp'

const SONG_BYTES = encodeSampleWav(8)

async function openFile(services, file, source = /^Files/) {
  services.mediaPicker.nextFile = file
  await pressControl('Listen', 'tab')
  await pressControl('Open audio/video file')
  await pressControl(source)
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
  let finishReading
  services.audioDecoder.getDurationSec = () =>
    new Promise((resolve) => (finishReading = resolve))
  await openFile(services, { name: 'Song.wav', bytes: SONG_BYTES })

  await pressControl('Cancel')
  await act(async () => finishReading(8))

  await screen.findByRole('button', { name: 'Start listening' })
  await expectNothingSaved(services)
})
