import { createFakePlaybackServices } from '../../../test/fakes/playback'
import { createPlaybackController } from './playbackController'

function createController() {
  const { audioOutput, createAudioPlayer } = createFakePlaybackServices({
    fileSystem: { readBytes: async () => new Uint8Array() },
  })
  const controller = createPlaybackController(createAudioPlayer(), jest.fn())
  return { controller, audioOutput, getState: controller.store.getState }
}

const waitUntilIdle = () => new Promise((resolve) => setImmediate(resolve))

test('a pause during loading stays paused', async () => {
  const { controller, getState } = createController()
  controller.play('song.wav')
  controller.pause()
  await waitUntilIdle()
  expect(getState().status).toBe('paused')
})

test('an interruption pauses and keeps the position', () => {
  const { controller, audioOutput, getState } = createController()
  controller.play('song.wav')
  audioOutput.request.onPosition(7)
  audioOutput.request.onInterruption()
  expect(getState()).toMatchObject({ status: 'paused', positionSec: 7 })
})

test('the end of the recording rewinds it', () => {
  const { controller, audioOutput, getState } = createController()
  controller.play('song.wav')
  audioOutput.request.onPosition(7)
  audioOutput.request.onEnd()
  expect(getState()).toMatchObject({ status: 'paused', positionSec: 0 })
})

test('seeking out of a loop ends it', () => {
  const { controller, audioOutput } = createController()
  controller.play('song.wav')
  controller.setLoop({ startSec: 0, endSec: 4 })
  controller.seek(9)
  expect(audioOutput.request).toMatchObject({ startSec: 9, loop: null })
})

test('a preview stops at the end of its excerpt without moving the player', () => {
  const { controller, audioOutput, getState } = createController()
  controller.playChord([60], { path: 'song.wav', startSec: 4, endSec: 6 })
  audioOutput.request.onPosition(6.05)
  expect([audioOutput.request, getState().positionSec]).toEqual([null, 0])
})
