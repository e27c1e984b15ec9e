import { createSampleSource } from '@/domain/audio/pcm'
import { WAV_HEADER_BYTE_COUNT } from '@/domain/audio/wav'

/** Reads mono 16-bit WAV under any name, and trusts its header as a real decoder does. */
function parseWav(bytes) {
  if (String.fromCharCode(...bytes.subarray(0, 4)) !== 'RIFF')
    throw new Error('The file has no RIFF header')
  const view = new DataView(bytes.buffer, bytes.byteOffset)
  return {
    sampleRate: view.getUint32(24, true),
    samples: new Int16Array(
      bytes.buffer,
      bytes.byteOffset + WAV_HEADER_BYTE_COUNT,
      view.getUint32(40, true) / 2,
    ),
  }
}

function createFakeDecoder(fileSystem) {
  return {
    async getDurationSec(path) {
      const { samples, sampleRate } = parseWav(await fileSystem.readBytes(path))
      return samples.length / sampleRate
    },
    decodeFile: jest.fn(async (path, outputRate) => {
      const { samples, sampleRate } = parseWav(await fileSystem.readBytes(path))
      const step = sampleRate / outputRate
      const output = new Float32Array(samples.length / step)
      for (let index = 0; index < output.length; index++)
        output[index] = samples[(index * step) | 0] / 32768
      return createSampleSource([output])
    }),
  }
}

function createFakeMicrophone() {
  const microphone = {
    isAllowed: true,
    /** The app's callbacks while the microphone is open, and otherwise null. */
    listener: null,
    requestPermission: async () => microphone.isAllowed,
    open: jest.fn(async (options) => {
      microphone.listener = options
      return { close: async () => void (microphone.listener = null) }
    }),
  }
  return microphone
}

function createFakePicker(fileSystem) {
  const picker = {
    /** `{ name, bytes, mimeType }`, or null when the user cancels. */
    nextFile: null,
    pickFromFiles: pickFile,
    pickFromPhotoLibrary: pickFile,
  }
  async function pickFile() {
    if (!picker.nextFile) return null
    const { name, bytes, mimeType = null } = picker.nextFile
    const path = `${fileSystem.cacheDirectory}/picked`
    await fileSystem.writeBytes(path, bytes)
    return { path, name, mimeType }
  }
  return picker
}

export function createFakeCaptureServices({ fileSystem }) {
  return {
    audioDecoder: createFakeDecoder(fileSystem),
    mediaPicker: createFakePicker(fileSystem),
    microphone: createFakeMicrophone(),
  }
}
