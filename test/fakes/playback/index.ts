import { createWakeLock } from '@/services/playback/wakeLock'

/** `audioOutput` shows what sounds, and its `request` has the callbacks that a test drives. */
export function createFakePlaybackServices({ fileSystem }) {
  const audioOutput = { request: null, samples: null, isUnavailable: false }
  const display = { isAwake: false }

  function stop() {
    audioOutput.request = null
    audioOutput.samples = null
  }

  function assertAvailable() {
    if (audioOutput.isUnavailable) throw new Error('Audio output is in use')
  }

  return {
    audioOutput,
    display,
    wakeLock: createWakeLock((isAwake) => (display.isAwake = isAwake)),
    createAudioPlayer: () => ({
      sampleRate: 8000,
      async playRecording(request) {
        stop()
        assertAvailable()
        audioOutput.request = request
        await fileSystem.readBytes(request.path)
      },
      async playSamples(samples) {
        assertAvailable()
        audioOutput.samples = samples
      },
      stop,
      release: async () => stop(),
    }),
  }
}
