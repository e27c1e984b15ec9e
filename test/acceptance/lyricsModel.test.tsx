import { act, screen } from '@testing-library/react-native'
import { createFakeServices } from '../fakes/createFakeServices'
import {
  installLyricsModel,
  MODEL_BYTES,
  offerLyricsModel,
} from '../fakes/speech'
import { pressControl, renderApp, restartApp } from '../support/renderApp'

const READY_TEXT = 'Ready · 574 kB'

async function openSettings(services) {
  await renderApp({ services })
  await pressControl('Settings', 'tab')
  return services
}

/** Reports 212 kB of the range, and then waits until it is aborted. */
function stallDownload({ modelTransfer }) {
  modelTransfer.downloadRange.mockImplementationOnce(
    ({ signal, onProgress }) => {
      onProgress(212_000, MODEL_BYTES.length)
      return new Promise((_resolve, reject) =>
        signal.addEventListener('abort', reject),
      )
    },
  )
}

test('a phone below 6 GB is told why it has no download', async () => {
  const services = offerLyricsModel(createFakeServices())
  services.deviceInfo.totalMemoryBytes = 3.7 * 2 ** 30
  await openSettings(services)
  expect(await screen.findByText(/This needs 6 GB of memory/)).toBeOnTheScreen()
  expect(
    screen.queryByRole('button', { name: 'Download lyrics model' }),
  ).toBeNull()
})

test('a downloaded model is ready, also after a restart', async () => {
  const services = await openSettings(offerLyricsModel(createFakeServices()))
  await pressControl('Download lyrics model')
  await screen.findByText(READY_TEXT)
  await restartApp(services)
  await pressControl('Settings', 'tab')
  expect(await screen.findByText(READY_TEXT)).toBeOnTheScreen()
})

test('a running download shows its progress', async () => {
  stallDownload(await openSettings(offerLyricsModel(createFakeServices())))
  await pressControl('Download lyrics model')
  expect(
    await screen.findByText('212 kB of 574 kB · Wi-Fi only'),
  ).toBeOnTheScreen()
})

test('a paused download can be resumed', async () => {
  stallDownload(await openSettings(offerLyricsModel(createFakeServices())))
  await pressControl('Download lyrics model')
  await pressControl('Pause download')
  await pressControl('Resume download')
  expect(await screen.findByText(READY_TEXT)).toBeOnTheScreen()
})

test('on mobile data the download waits, and continues on Wi-Fi', async () => {
  const services = offerLyricsModel(
    createFakeServices({ connectionType: 'cellular' }),
  )
  await openSettings(services)
  await pressControl('Download lyrics model')
  await screen.findByText(/You’re on mobile data/)
  await act(async () => services.device.setConnectionType('wifi'))
  expect(await screen.findByText(READY_TEXT)).toBeOnTheScreen()
})

test('a failed download offers a retry', async () => {
  const services = await openSettings(offerLyricsModel(createFakeServices()))
  services.modelTransfer.downloadRange.mockResolvedValueOnce(404)
  await pressControl('Download lyrics model')
  await screen.findByText(/isn’t available right now/)
  await pressControl('Try the download again')
  expect(await screen.findByText(READY_TEXT)).toBeOnTheScreen()
})

test('a full phone is told how much space the model needs', async () => {
  const services = await openSettings(offerLyricsModel(createFakeServices()))
  services.device.isStorageFull = true
  await pressControl('Download lyrics model')
  expect(
    await screen.findByText(/needs 101 MB of free space/),
  ).toBeOnTheScreen()
})

test('the model is removed after a confirmation', async () => {
  const { fileSystem } = await openSettings(
    await installLyricsModel(createFakeServices()),
  )
  await pressControl('Remove lyrics model')
  await pressControl('Remove')
  await screen.findByRole('button', { name: 'Download lyrics model' })
  expect(await fileSystem.listDirectory('/documents/lyrics-model')).toEqual([])
})
