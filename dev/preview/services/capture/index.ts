import type { CaptureServices } from '@/services/capture'
import type { LocalFile } from '@/services/fileSystem'
import type { CoreServices } from '@/services/types'
import { chooseFiles } from '../chooseFiles'
import { createAudioDecoder } from './audioDecoder'
import { microphone } from './microphone'

export function createPreviewCaptureServices({
  fileSystem,
}: CoreServices): CaptureServices {
  async function pickFile(accept: string): Promise<LocalFile | null> {
    const [file] = await chooseFiles(fileSystem, { accept })
    return file ?? null
  }

  return {
    audioDecoder: createAudioDecoder(fileSystem),
    mediaPicker: {
      pickFromFiles: () => pickFile('audio/*,video/*'),
      pickFromPhotoLibrary: () => pickFile('video/*'),
    },
    microphone,
  }
}
