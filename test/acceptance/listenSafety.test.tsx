import { act, screen, waitFor } from '@testing-library/react-native'
import {
  loadDeviceState,
  playMusic,
  recordMusic,
  saveWithTitle,
  startListening,
} from '../support/listening'
import {
  enterText,
  pressControl,
  renderApp,
  restartApp,
} from '../support/renderApp'

const findRecoveredNotice = (duration) =>
  screen.findByText(`Your last recording (${duration}) was recovered.`)
const pressBackButton = ({ device }) => act(() => void device.pressBackButton())

async function killDuringCapture(services) {
  await startListening()
  await playMusic(services, 8)
  await restartApp(services)
}

describe('a kill', () => {
  test('during capture loses no audio or chord', async () => {
    const services = await renderApp()

    await killDuringCapture(services)

    await findRecoveredNotice('0:08')
    expect((await loadDeviceState(services)).songs).toMatchObject([
      { key: 'G', durationSec: 8 },
    ])
  })

  test('during the analysis of a recovered recording recovers it once', async () => {
    const services = await renderApp()
    services.audioDecoder.decodeFile.mockReturnValueOnce(
      new Promise(() => undefined),
    )
    await killDuringCapture(services)
    await screen.findByText('Recovering a recording…')

    await restartApp(services)

    await findRecoveredNotice('0:08')
    expect((await loadDeviceState(services)).songs).toHaveLength(1)
  })

  test('during the save recovers the recording once', async () => {
    const services = await renderApp()
    const { moveFile } = services.fileSystem
    // The file is complete, and its song is never written.
    jest
      .spyOn(services.fileSystem, 'moveFile')
      .mockImplementationOnce((...paths) =>
        moveFile(...paths).then(() => new Promise(() => undefined)),
      )
    await recordMusic(services, 4)

    await restartApp(services)

    await findRecoveredNotice('0:04')
    expect((await loadDeviceState(services)).songs).toHaveLength(1)
  })

  test('at the Title prompt leaves the song to be named from the Library', async () => {
    const services = await renderApp()
    await recordMusic(services, 4)
    await screen.findByLabelText('Title')
    await restartApp(services)

    await pressControl('Review')
    await saveWithTitle('Hymn')

    expect(await loadDeviceState(services)).toMatchObject({
      songs: [{ title: 'Hymn' }],
      songsCreated: 1,
    })
  })

  test('before the first sample leaves no song and no file', async () => {
    const services = await renderApp()
    await startListening()

    await restartApp(services)

    await waitFor(async () =>
      expect(await loadDeviceState(services)).toMatchObject({
        songs: [],
        fileNames: [],
      }),
    )
  })

  test('gives no song beyond the free limit', async () => {
    const services = await renderApp({
      seed: { entitlement: { songsCreated: 24 } },
    })
    await killDuringCapture(services)
    await findRecoveredNotice('0:08')

    await pressControl('Listen', 'tab')
    await pressControl('Start listening')

    expect(await screen.findByText('Unlock unlimited songs')).toBeOnTheScreen()
  })
})

describe('full storage', () => {
  async function fillStorageDuringCapture(services) {
    await startListening()
    await playMusic(services, 6)
    services.device.isStorageFull = true
    await playMusic(services, 2)
    await screen.findByText('The song isn’t saved yet')
    services.device.isStorageFull = false
  }

  test('is reported before a recording starts', async () => {
    const services = await renderApp()
    services.device.isStorageFull = true
    await pressControl('Listen', 'tab')

    await pressControl('Start listening')

    expect(
      await screen.findByText('Your phone’s storage is full'),
    ).toBeOnTheScreen()
  })

  test('stops a recording, which is saved once there is room', async () => {
    await fillStorageDuringCapture(await renderApp())

    await pressControl('Try again')

    expect(
      await screen.findByText(/storage filled up. The first 0:06 was kept/),
    ).toBeOnTheScreen()
  })

  test('leaves an unsaved recording for the next launch', async () => {
    const services = await renderApp()
    await fillStorageDuringCapture(services)

    await restartApp(services)

    expect(await findRecoveredNotice('0:06')).toBeOnTheScreen()
  })
})

test('a call stops and saves the recording, and says how much was kept', async () => {
  const services = await renderApp()
  await startListening()
  await playMusic(services, 5)

  await act(async () => services.microphone.listener.onInterruption())

  expect(
    await screen.findByText(/took the microphone. The first 0:05 was kept/),
  ).toBeOnTheScreen()
})

test('the back button never ends a recording', async () => {
  const services = await renderApp()
  await startListening()

  await pressBackButton(services)
  await screen.findByText('Discard this recording?')
  await pressBackButton(services)

  expect(services.microphone.listener).not.toBeNull()
})

test('the back button at the Title prompt keeps the song and what was typed', async () => {
  const services = await renderApp()
  await recordMusic(services, 4)
  await enterText('Title', 'Hymn')

  await pressBackButton(services)

  expect(await screen.findByRole('heading', { name: 'Hymn' })).toBeOnTheScreen()
})

test('a confirmed Discard removes the recording in progress', async () => {
  const services = await renderApp()
  await startListening()
  await playMusic(services, 3)
  await pressControl('Discard recording')

  await pressControl('Discard')

  await screen.findByRole('button', { name: 'Start listening' })
  expect(await loadDeviceState(services)).toEqual({
    songs: [],
    songsCreated: 0,
    fileNames: [],
  })
})
