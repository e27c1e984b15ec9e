import { deflateSync } from 'node:zlib'
import { act, render, screen, waitFor } from '@testing-library/react-native'
import { App } from '@/App'
import { createDisplayedDraft } from '@/domain/sharing/displayedDraft'
import { decodeSongLink, encodeSongLink } from '@/domain/sharing/songLink'
import { buildSong } from '../../dev/samples/buildSong'
import { createFakeServices } from '../fakes/createFakeServices'
import { buildGeneratedSong } from '../../dev/samples/exportSongs'
import { pressControl, renderApp, restartApp } from '../support/renderApp'

const song = buildSong('[Am]Hello [F]there', { title: 'Greeting', key: 'Am' })
const link = encodeSongLink(createDisplayedDraft(song), 'https://share.test')

async function openShareSheet(document) {
  const services = await renderApp({ seed: { songs: [document] } })
  await pressControl(`More for ${document.song.title}`)
  await pressControl('Share')
  return services
}

async function openLink(text, seed = null) {
  const services = await renderApp({ seed })
  await act(() => services.inbox.sendItems([{ kind: 'text', text }]))
  return services
}

async function openScanner(services = createFakeServices()) {
  await renderApp({ services })
  await pressControl('Scan a song code')
  await screen.findByRole('button', { name: 'Pick image' })
  return services
}

async function pressSave() {
  await screen.findByRole('button', { name: 'Save to library', busy: false })
  await pressControl('Save to library')
}

async function countSongsAfterRestart(services) {
  await restartApp(services)
  return (await screen.findAllByText('Greeting')).length
}

describe('sharing', () => {
  test('shows the song as a code', async () => {
    await openShareSheet(song)

    expect(
      await screen.findByRole('img', { name: 'QR code for this song' }),
    ).toBeOnTheScreen()
  })

  test('copies the link and says so', async () => {
    const { clipboard } = await openShareSheet(song)
    await pressControl('Copy link')

    await screen.findByText('Copied')
    expect(await clipboard.getText()).toBe(link)
  })

  test('a song too long for a code is shared as a link, with a note', async () => {
    const { shareDialog } = await openShareSheet(buildGeneratedSong(120))
    await screen.findByText('Too long for a code')
    await pressControl('Share link')

    expect(decodeSongLink(shareDialog.sharedLinks[0]).status).toBe('decoded')
  })
})

describe('scanning', () => {
  test('a code in front of the camera opens its song', async () => {
    const { codeScanner } = await openScanner()
    await act(() => codeScanner.showCode(link))

    expect(await screen.findByText('Greeting')).toBeOnTheScreen()
    expect(codeScanner.isCameraActive()).toBe(false)
  })

  test('another kind of code is named, and scanning goes on', async () => {
    const { codeScanner } = await openScanner()
    await act(() => codeScanner.showCode('https://example.com/menu'))

    expect(await screen.findByText(/isn’t an Earsheet song/)).toBeOnTheScreen()
    expect(codeScanner.isCameraActive()).toBe(true)
  })

  test('a picked image with several codes opens the song among them', async () => {
    const { sheetPicker } = await openScanner()
    await sheetPicker.chooseFiles({
      'photo.png': `https://example.com\n${link}`,
    })
    await pressControl('Pick image')

    expect(await screen.findByText('Greeting')).toBeOnTheScreen()
  })

  test('a picked image without a code says so', async () => {
    const { sheetPicker } = await openScanner()
    await sheetPicker.chooseFiles({ 'photo.png': '' })
    await pressControl('Pick image')

    expect(await screen.findByText(/No code found/)).toBeOnTheScreen()
  })

  test('leaving while an image is read opens no song', async () => {
    const { codeScanner, sheetPicker } = await openScanner()
    let finishScan
    codeScanner.scanImage = () =>
      new Promise((resolve) => (finishScan = resolve))
    await sheetPicker.chooseFiles({ 'photo.png': link })
    await pressControl('Pick image')
    await waitFor(() => expect(finishScan).toBeDefined())
    await pressControl('Back')
    await act(async () => finishScan([link]))

    expect(screen.queryByText('Greeting')).toBeNull()
  })

  test('a denied camera starts once it is allowed in the system settings', async () => {
    const services = createFakeServices()
    services.codeScanner.isPermissionGranted = false
    await openScanner(services)
    await pressControl('Open Settings')
    services.codeScanner.isPermissionGranted = true
    await act(() => services.device.enterForeground())

    expect(services.appLifecycle.openSystemSettings).toHaveBeenCalled()
    await screen.findByText(/Point the camera/)
    expect(services.codeScanner.isCameraActive()).toBe(true)
  })

  test('a camera that failed can be tried again', async () => {
    const { codeScanner } = await openScanner()
    await act(() => codeScanner.failCamera())
    await pressControl('Try again')

    await screen.findByText(/Point the camera/)
    expect(codeScanner.isCameraActive()).toBe(true)
  })
})

describe('receiving', () => {
  test('a link that starts the app opens its song', async () => {
    const services = createFakeServices()
    services.inbox.sendItems([{ kind: 'text', text: link }])
    await render(<App services={services} />)

    expect(await screen.findByText('Greeting')).toBeOnTheScreen()
  })

  test('saving adds the song and uses one free song', async () => {
    const services = await openLink(link)
    await pressSave()
    await screen.findByRole('button', { name: 'Export' })

    expect(await countSongsAfterRestart(services)).toBe(1)
    await pressControl('Settings', 'tab')
    expect(await screen.findByText('1 of 25 free songs used')).toBeOnTheScreen()
  })

  test('an identical song offers Open in place of Save', async () => {
    await openLink(link, { songs: [song] })
    await screen.findByText('This song is already in your library.')
    expect(screen.queryByRole('button', { name: 'Save to library' })).toBeNull()
    await pressControl('Open')

    expect(
      await screen.findByRole('button', { name: 'Export' }),
    ).toBeOnTheScreen()
  })

  test('at the free limit, the preview survives a declined offer', async () => {
    await openLink(link, { entitlement: { songsCreated: 25 } })
    await pressSave()
    await pressControl('Not now')

    expect(
      await screen.findByRole('button', {
        name: 'Save to library',
        busy: false,
      }),
    ).toBeOnTheScreen()
    expect(screen.getByText('Greeting')).toBeOnTheScreen()
  })

  test('at the free limit, unlocking saves the song', async () => {
    const services = await openLink(link, { entitlement: { songsCreated: 25 } })
    await pressSave()
    await pressControl('Unlock for €14.99')
    await pressControl('Continue')
    await screen.findByRole('button', { name: 'Export' })

    expect(await countSongsAfterRestart(services)).toBe(1)
  })

  test('a failed save says why and keeps the preview', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined)
    const { device } = await openLink(link)
    device.isStorageFull = true
    await pressSave()

    await screen.findByText(/storage is full/)
    expect(screen.getByText('Greeting')).toBeOnTheScreen()
  })

  test('a link that was cut short cannot be read', async () => {
    await openLink(link.slice(0, -10))

    expect(
      await screen.findByText("This song link can't be read"),
    ).toBeOnTheScreen()
  })

  test('a link from a later version asks for an update', async () => {
    await openLink(
      `earsheet://s#${deflateSync('{"v":2}').toString('base64url')}`,
    )

    expect(
      await screen.findByText('Update Earsheet to open this song'),
    ).toBeOnTheScreen()
  })
})
