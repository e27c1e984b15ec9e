import { loadSongDocument } from '@/database/songs'
import { createRuntime } from '@/runtime/runtime'
import { synthesizeSampleAudio } from '../../../dev/samples/sampleAudio'
import { createFakeServices } from '../../../test/fakes/createFakeServices'
import { createLyricsQueue } from '../lyrics/lyricsQueue'
import { createListenController } from './listenController'

const SAMPLE_RATE = 32_000
/** G, D, Em and C, two seconds each. */
const MUSIC = synthesizeSampleAudio(8, SAMPLE_RATE)

let runtime, controller

function playSamples(samples) {
  runtime.services.microphone.listener.onBlock({
    samples,
    sampleRate: SAMPLE_RATE,
  })
}

/** Needs no timer, unlike `waitFor`. */
function waitForPhase(phase) {
  return new Promise((resolve) =>
    controller.store.subscribe(
      (state) => state.phase === phase && resolve(state),
    ),
  )
}

beforeEach(async () => {
  runtime = await createRuntime(createFakeServices())
  controller = createListenController(runtime, createLyricsQueue(runtime))
})

afterEach(() => jest.useRealTimers())

test('the 5:00 stop saves the song while timers stand still, as in Android’s background', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] })
  await controller.startListening()

  playSamples(new Float32Array(301 * SAMPLE_RATE))

  expect(await waitForPhase('naming')).toMatchObject({
    stopReason: 'limit',
    song: { durationSec: 300 },
  })
})

test('a recording that full storage cut short has no chord beyond its end', async () => {
  const { device } = runtime.services
  await controller.startListening()
  playSamples(MUSIC.subarray(0, 3 * SAMPLE_RATE))
  await new Promise(setImmediate)
  device.isStorageFull = true
  playSamples(MUSIC.subarray(3 * SAMPLE_RATE))
  const { retrySave } = await waitForPhase('saveFailed')
  device.isStorageFull = false

  await retrySave()

  const { lines } = await runtime.database.read((connection) =>
    loadSongDocument(connection, controller.store.getState().song.id),
  )
  expect(
    lines.flatMap(({ placements }) => placements.map(({ chord }) => chord)),
  ).toEqual(['G', 'D'])
})
