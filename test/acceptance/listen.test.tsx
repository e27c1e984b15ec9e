import { act, screen, waitFor } from '@testing-library/react-native'
import { installLyricsServer } from '../fakes/capture/lyricsServer'
import { createFakeServices } from '../fakes/createFakeServices'
import { installLyricsModel, offerLyricsModel } from '../fakes/speech'
import {
  loadDeviceState,
  playChords,
  playMusic,
  playSilence,
  recordMusic,
  saveWithTitle,
  startListening,
} from '../support/listening'
import { pressControl, renderApp } from '../support/renderApp'

const WITH_CONSENT = { settings: { onlineLyricsConsent: true } }
const WITHOUT_CONSENT = { settings: { onlineLyricsConsent: false } }
const FIRST_LINE = /^D major, Amazing grace how sweet, E minor, the/

describe('listening', () => {
  test('a minute of music becomes a sheet with chords over its lyrics, listed in the Library', async () => {
    const services = await renderApp()
    installLyricsServer(services)
    await startListening()
    await pressControl('Allow')
    await playMusic(services, 60)
    await pressControl('Stop listening')

    await saveWithTitle('Hymn')

    expect(await screen.findByLabelText(FIRST_LINE)).toBeOnTheScreen()
    await pressControl('Back')
    expect(
      await screen.findByRole('button', { name: /^Hymn/ }),
    ).toBeOnTheScreen()
  })

  test('stops by itself at 5:00 and asks for a title', async () => {
    const services = await renderApp()
    await startListening()

    await playSilence(services, 294)
    await playMusic(services, 8)

    expect(
      await screen.findByRole('heading', { name: 'Name this song' }),
    ).toBeOnTheScreen()
    expect(services.microphone.listener).toBeNull()
    expect((await loadDeviceState(services)).songs[0].durationSec).toBe(300)
  })

  test('a sheet shows the bars through which its last chord is held', async () => {
    const services = await renderApp({ seed: WITHOUT_CONSENT })
    await startListening()
    await playChords(services, ['G', 'D', 'Em', 'C', 'G', 'G', 'G', 'G'])
    await pressControl('Stop listening')

    await saveWithTitle('Hymn')

    expect(await screen.findAllByText('%')).toHaveLength(3)
  })

  test('shows the chord that is sounding', async () => {
    const services = await renderApp()
    await startListening()

    await playMusic(services, 6)

    expect(screen.getByLabelText('Current chord: E minor')).toBeOnTheScreen()
  })

  test('shows lyric lines after 30 seconds, and more with each chunk', async () => {
    const services = await renderApp({ seed: WITH_CONSENT })
    installLyricsServer(services)
    await startListening()

    await playMusic(services, 31)
    expect(await screen.findByLabelText(/Amazing/)).toBeOnTheScreen()

    await playMusic(services, 28)
    expect(await screen.findByLabelText(/wretch/)).toBeOnTheScreen()
  })

  test('does not send a chunk again after Stop', async () => {
    const services = await renderApp({ seed: WITH_CONSENT })
    const server = installLyricsServer(services)
    await recordMusic(services, 36)

    await saveWithTitle('Hymn')

    await screen.findByLabelText(/wretch/)
    expect(server.requests.map(({ params }) => params.index)).toEqual([0, 1])
  })

  test('keeps the screen awake until Stop', async () => {
    const services = await renderApp()
    await startListening()
    expect(services.display.isAwake).toBe(true)

    await pressControl('Stop listening')

    await waitFor(() => expect(services.display.isAwake).toBe(false))
  })

  test('says when it hears no sound', async () => {
    const services = await renderApp({ seed: WITHOUT_CONSENT })
    await startListening()

    await playSilence(services, 4)

    expect(screen.getByText('No sound')).toBeOnTheScreen()
  })

  test('a denied microphone leads to the system settings', async () => {
    const services = await renderApp()
    services.microphone.isAllowed = false
    await pressControl('Listen', 'tab')
    await pressControl('Start listening')

    await pressControl('Open Settings')

    expect(services.appLifecycle.openSystemSettings).toHaveBeenCalled()
  })

  test('a busy microphone is explained, and leaves no file', async () => {
    const services = await renderApp()
    services.microphone.open.mockRejectedValueOnce(new Error('In use'))
    await pressControl('Listen', 'tab')

    await pressControl('Start listening')

    await screen.findByText('The microphone is busy')
    expect((await loadDeviceState(services)).fileNames).toEqual([])
  })
})

describe('the free limit', () => {
  test.each(['Start listening', 'Open audio/video file'])(
    '%s shows the offer after 25 songs',
    async (label) => {
      const services = await renderApp({
        seed: { entitlement: { songsCreated: 25 } },
      })
      await pressControl('Listen', 'tab')

      await pressControl(label)

      expect(
        await screen.findByText('Unlock unlimited songs'),
      ).toBeOnTheScreen()
      expect(services.microphone.open).not.toHaveBeenCalled()
    },
  )

  test('a song counts when it is kept, and not at the automatic save', async () => {
    const services = await renderApp()
    await recordMusic(services, 4)
    await screen.findByLabelText('Title')
    expect(await loadDeviceState(services)).toMatchObject({
      songs: [{ title: 'Untitled' }],
      songsCreated: 0,
    })

    await saveWithTitle('Hymn')

    expect((await loadDeviceState(services)).songsCreated).toBe(1)
  })

  test('discarding a recording with no chords uses no free song', async () => {
    const services = await renderApp()
    await startListening()
    await playSilence(services, 4)
    await pressControl('Stop listening')
    await screen.findByText('No chords heard')

    await pressControl('Discard')

    await waitFor(async () =>
      expect(await loadDeviceState(services)).toEqual({
        songs: [],
        songsCreated: 0,
        fileNames: [],
      }),
    )
  })
})

describe('lyrics', () => {
  test('a song recorded offline without consent gets its lyrics once online with consent', async () => {
    const services = await renderApp({
      seed: WITHOUT_CONSENT,
      services: createFakeServices({ connectionType: 'offline' }),
    })
    installLyricsServer(services)
    await recordMusic(services, 8)
    await saveWithTitle('Hymn')
    expect((await loadDeviceState(services)).songs).toMatchObject([
      { key: 'G', lyricsStatus: 'pending' },
    ])

    await pressControl('Add lyrics')
    await pressControl('Allow')
    await screen.findByText('Lyrics will be added when you’re online.')
    await act(() => services.device.setConnectionType('wifi'))

    expect(await screen.findByLabelText(FIRST_LINE)).toBeOnTheScreen()
  })

  test('no audio leaves the phone while the consent question is unanswered', async () => {
    const services = await renderApp()
    const server = installLyricsServer(services)
    await recordMusic(services, 31)

    await saveWithTitle('Hymn')

    await screen.findByRole('button', { name: 'Add lyrics' })
    expect(server.requests).toEqual([])
  })

  test('the consent question is not asked again after "Chords only"', async () => {
    await renderApp()
    await startListening()
    await pressControl('Chords only')
    await pressControl('Stop listening')

    await pressControl('Start listening')

    expect(
      await screen.findByText('Chords only. You can add the lyrics later.'),
    ).toBeOnTheScreen()
  })

  test('a phone with the model finds the lyrics offline', async () => {
    const services = await installLyricsModel(
      createFakeServices({ connectionType: 'offline' }),
    )
    await renderApp({ services })
    await recordMusic(services, 8)

    await saveWithTitle('River')

    expect(await screen.findByLabelText(/Shenandoah/)).toBeOnTheScreen()
  })

  test('a finished model download completes the pending songs', async () => {
    const services = await renderApp({
      seed: WITHOUT_CONSENT,
      services: offerLyricsModel(createFakeServices()),
    })
    await recordMusic(services, 8)
    await saveWithTitle('River')
    await pressControl('Back')
    await screen.findByText('Lyrics need your permission')
    await pressControl('Settings', 'tab')

    await pressControl(/^Download/)

    await waitFor(async () =>
      expect((await loadDeviceState(services)).songs[0].lyricsStatus).toBe(
        'done',
      ),
    )
  })
})
