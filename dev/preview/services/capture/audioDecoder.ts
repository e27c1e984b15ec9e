import { createSampleSource } from '@/domain/audio/pcm'
import type { AudioDecoder } from '@/services/capture/audioDecoder'
import type { FileSystem } from '@/services/fileSystem'

export function createAudioDecoder(fileSystem: FileSystem): AudioDecoder {
  return {
    async getDurationSec(path) {
      const audio = new Audio(await fileSystem.getUri(path))
      return new Promise((resolve, reject) => {
        audio.onloadedmetadata = () => resolve(audio.duration)
        audio.onerror = () =>
          reject(new Error(`Cannot read ${path}: ${audio.error?.message}`))
      })
    },
    async decodeFile(path, sampleRate) {
      const bytes = await fileSystem.readBytes(path)
      const buffer = await new OfflineAudioContext(
        1,
        1,
        sampleRate,
      ).decodeAudioData(bytes.slice().buffer)
      return createSampleSource(
        Array.from({ length: buffer.numberOfChannels }, (_, channel) =>
          buffer.getChannelData(channel),
        ),
      )
    },
  }
}
