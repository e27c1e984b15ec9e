import { decodeAudioData, getAudioDuration } from 'react-native-audio-api'
import { createSampleSource } from '@/domain/audio/pcm'
import type { AudioDecoder } from '@/services/capture/audioDecoder'
import { convertPathToFileUri } from '../fileUri'

// An Android release build reads a path without `file://` as a bundled asset.
export const audioDecoder: AudioDecoder = {
  getDurationSec: (path) => getAudioDuration(convertPathToFileUri(path)),
  async decodeFile(path, sampleRate) {
    const buffer = await decodeAudioData(convertPathToFileUri(path), sampleRate)
    return createSampleSource(
      Array.from({ length: buffer.numberOfChannels }, (_, channel) =>
        buffer.getChannelData(channel),
      ),
    )
  },
}
