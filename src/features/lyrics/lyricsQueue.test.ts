import { waitFor } from '@testing-library/react-native'
import { AxiosError } from 'axios'
import { listJobsWithoutSong } from '@/database/lyricsJobs'
import { loadRecording } from '@/database/recordings'
import { deleteSong, loadSongDocument, updateSong } from '@/database/songs'
import { encodeWav } from '@/domain/audio/wav'
import { createRuntime } from '@/runtime/runtime'
import { generateId } from '@/services/generateId'
import { installLyricsServer } from '../../../test/fakes/capture/lyricsServer'
import { createFakeServices } from '../../../test/fakes/createFakeServices'
import {
  buildTranscript,
  joinWords,
  singPhrase,
} from '../../../test/support/sungWords'
import { saveRecordedSong } from '../listen/recordedSongs'
import { createLyricsQueue } from './lyricsQueue'

const ALL_LYRICS =
  'Amazing grace how sweet the sound That saved a wretch like me I once was lost'

let runtime, device, server, queue, stopQueue, songId

async function addSong(amplitude = 1000) {
  const file = { id: generateId(), extension: 'wav' }
  const bytes = encodeWav(new Int16Array(60 * 1000).fill(amplitude), 1000)
  await runtime.services.fileSystem.writeBytes(
    `/documents/recordings/${file.id}.wav`,
    bytes,
  )
  const chords = [{ startSec: 2, endSec: 60, chord: 'G', alternatives: [] }]
  const analysis = {
    durationSec: 60,
    chords,
    key: 'G',
    tempo: 120,
    beatTimesSec: [],
    barTimesSec: [],
  }
  return (await saveRecordedSong(runtime, { file, analysis, source: 'listen' }))
    .id
}

function startQueue(onDeviceRecognizer = null) {
  stopQueue?.()
  queue = createLyricsQueue(runtime)
  stopQueue = queue.start(onDeviceRecognizer)
}

const createDeviceRecognizer = () => ({
  recognizeChunk: jest.fn(async ({ index }) =>
    index === 0
      ? buildTranscript(singPhrase('Oh Shenandoah', 2))
      : buildTranscript(),
  ),
})
const loadDocument = (id = songId) =>
  runtime.database.read((connection) => loadSongDocument(connection, id))
const loadStatus = async (id = songId) =>
  (await loadDocument(id)).song.lyricsStatus
const loadLyrics = async () =>
  joinWords((await loadDocument()).lines.flatMap(({ words }) => words))
const waitForStatus = (status, id = songId) =>
  waitFor(async () => expect(await loadStatus(id)).toBe(status))
const waitForBackoff = () =>
  waitFor(() => expect(queue.store.getState().isBackingOff).toBe(true))
const listSentIndexes = () => server.requests.map(({ params }) => params.index)
const setConsent = (onlineLyricsConsent) =>
  runtime.settings.update({ onlineLyricsConsent })
const runQueueToIdle = () => jest.advanceTimersByTimeAsync(100)

beforeEach(async () => {
  runtime = await createRuntime(createFakeServices())
  device = runtime.services.device
  server = installLyricsServer(runtime.services)
  await setConsent(true)
  songId = await addSong()
  jest.useFakeTimers()
})

afterEach(() => {
  stopQueue()
  jest.useRealTimers()
})

describe('online', () => {
  test('adds the words of every chunk', async () => {
    startQueue()

    await waitForStatus('done')
    expect(await loadLyrics()).toBe(ALL_LYRICS)
  })

  test('sends 30 s of 16 kHz WAV every 28 s', async () => {
    startQueue()

    await waitForStatus('done')
    expect(
      server.requests.map(({ params, data }) => [
        params.offsetSec,
        (data.byteLength - 44) / 32_000,
      ]),
    ).toEqual([
      [0, 30],
      [28, 30],
      [56, 4],
    ])
  })

  test('detects the language until a chunk has lyrics, and then keeps it', async () => {
    server.overrideResponse = (index) =>
      index === 0
        ? { status: 200, data: buildTranscript(singPhrase('[Music]', 0)) }
        : null
    startQueue()

    await waitForStatus('done')
    expect(server.requests.map(({ params }) => params.language)).toEqual([
      undefined,
      undefined,
      'en',
    ])
  })

  test.each([null, false])(
    'sends nothing while consent is %s',
    async (consent) => {
      await setConsent(consent)
      startQueue()

      await runQueueToIdle()
      expect([await loadStatus(), server.requests]).toEqual(['pending', []])
    },
  )

  test('stops sending when consent is withdrawn', async () => {
    server.overrideResponse = () => setConsent(false)
    startQueue()

    await runQueueToIdle()
    expect(listSentIndexes()).toEqual([0])
  })

  test.each([
    ['refuses', () => ({ status: 502 })],
    [
      'times out',
      () => Promise.reject(new AxiosError('timeout', AxiosError.ECONNABORTED)),
    ],
  ])(
    'leaves the song pending with chords only when the server %s',
    async (_, getResponse) => {
      server.overrideResponse = (index) => (index === 1 ? getResponse() : null)
      startQueue()

      await waitForBackoff()
      expect([await loadStatus(), await loadLyrics()]).toEqual(['pending', ''])
    },
  )

  test('marks the song as failed when the server rejects a chunk', async () => {
    server.overrideResponse = () => ({ status: 400 })
    startQueue()

    await waitForStatus('failed')
  })
})

describe('after a failure', () => {
  async function failSecondChunkOnce(response = { status: 503 }) {
    server.overrideResponse = (index) => (index === 1 ? response : null)
    startQueue()
    await waitForBackoff()
    server.overrideResponse = () => null
  }

  test.each([
    ['the backoff ends', () => jest.advanceTimersByTimeAsync(5000)],
    ['the connection changes', () => device.setConnectionType('cellular')],
    ['the app returns to the foreground', () => device.enterForeground()],
    ['the app restarts', () => startQueue()],
  ])('sends only the missing chunks when %s', async (_, triggerRetry) => {
    await failSecondChunkOnce()

    await triggerRetry()

    await waitForStatus('done')
    expect(listSentIndexes()).toEqual([0, 1, 1, 2])
  })

  test('waits as long as the server asks', async () => {
    await failSecondChunkOnce({ status: 429, headers: { 'retry-after': '60' } })

    await jest.advanceTimersByTimeAsync(50_000)

    expect(listSentIndexes()).toEqual([0, 1])
  })

  test('Retry completes a failed song', async () => {
    server.overrideResponse = () => ({ status: 400 })
    startQueue()
    await waitForStatus('failed')
    server.overrideResponse = () => null

    await queue.retryFailedSong(
      await runtime.database.read((connection) =>
        loadRecording(connection, songId),
      ),
    )

    await waitForStatus('done')
  })

  test('deleting the song deletes its stored words', async () => {
    await failSecondChunkOnce()
    await runtime.database.write((transaction) =>
      deleteSong(transaction, songId),
    )

    await jest.advanceTimersByTimeAsync(5000)

    expect(await runtime.database.read(listJobsWithoutSong)).toEqual([])
  })
})

describe('on the device', () => {
  /** The model never answers, and the app starts again. */
  async function crashInModel() {
    const recognizer = {
      recognizeChunk: jest.fn(() => new Promise(() => undefined)),
    }
    startQueue(recognizer)
    await waitFor(() => expect(recognizer.recognizeChunk).toHaveBeenCalled())
  }

  test('sends nothing, although it may', async () => {
    startQueue(createDeviceRecognizer())

    await waitForStatus('done')
    expect([await loadLyrics(), server.requests]).toEqual(['Oh Shenandoah', []])
  })

  test('goes online with consent when the model fails', async () => {
    startQueue({
      recognizeChunk: () => Promise.reject(new Error('Out of memory')),
    })

    await waitForStatus('done')
    expect(await loadLyrics()).toBe(ALL_LYRICS)
  })

  test('stays pending without consent when the model fails', async () => {
    await setConsent(false)
    startQueue({
      recognizeChunk: () => Promise.reject(new Error('Out of memory')),
    })

    await waitForBackoff()
    expect([await loadStatus(), server.requests]).toEqual(['pending', []])
  })

  test('stops running a model that has ended the app twice', async () => {
    await setConsent(false)
    await crashInModel()
    await crashInModel()
    const recognizer = createDeviceRecognizer()

    startQueue(recognizer)

    await waitForStatus('failed')
    expect(recognizer.recognizeChunk).not.toHaveBeenCalled()
  })
})

describe('the result', () => {
  test('is "none" for silence, which is never sent', async () => {
    await runtime.database.write((transaction) =>
      deleteSong(transaction, songId),
    )
    const silentId = await addSong(0)
    startQueue()

    await waitForStatus('none', silentId)
    expect(server.requests).toEqual([])
  })

  test('is "failed" when the audio file is missing', async () => {
    await runtime.services.fileSystem.remove('/documents/recordings')
    startQueue()

    await waitForStatus('failed')
  })

  test('waits until the editor closes', async () => {
    runtime.editorLock.setState({ songId })
    startQueue()
    await runQueueToIdle()
    expect(await loadStatus()).toBe('pending')

    runtime.editorLock.setState({ songId: null })

    await waitForStatus('done')
  })

  test('advances the song’s stamp by 1 ms, so that an edit on another device wins', async () => {
    const loadStamp = async () =>
      (
        await runtime.database.read((connection) =>
          connection.execute('SELECT updatedAt FROM songs'),
        )
      )[0].updatedAt
    const previousStamp = await loadStamp()
    jest.advanceTimersByTime(60_000)
    startQueue()

    await waitForStatus('done')
    expect(await loadStamp()).toBe(previousStamp + 1)
  })

  test('is not added twice when sync sets the song back to pending', async () => {
    startQueue()
    await waitForStatus('done')

    await runtime.database.write(
      (transaction) =>
        updateSong(transaction, songId, { lyricsStatus: 'pending' }),
      'sync',
    )

    await waitForStatus('done')
    expect(await loadLyrics()).toBe(ALL_LYRICS)
  })

  test('is left to the device that holds the recording', async () => {
    await runtime.database.write((transaction) =>
      transaction.execute('DELETE FROM recordings'),
    )
    startQueue()

    await runQueueToIdle()
    expect([await loadStatus(), server.requests]).toEqual(['pending', []])
  })
})
