import { createHash } from 'node:crypto'
import { getModelPaths } from '@/features/lyricsModel/modelFiles'
import { fakeSpeechEngine } from '../../../dev/fakes/speechEngine'
import { createFakeModelBytes } from '../../../dev/preview/services/speech/fakeModel'
import { createFetchModelTransfer } from '../../../dev/preview/services/speech/fetchModelTransfer'

export const MODEL_BYTES = createFakeModelBytes(574_000)

/** Names a small model in the configuration, on a phone with the memory to run it. */
export function offerLyricsModel(
  services,
  url = 'https://models.test/lyrics.bin',
) {
  services.deviceInfo.totalMemoryBytes = 5.5 * 2 ** 30
  services.config.lyricsModel = {
    url,
    byteCount: MODEL_BYTES.length,
    sha256: createHash('sha256').update(MODEL_BYTES).digest('hex'),
  }
  return services
}

/** As `offerLyricsModel`, with the download already finished. */
export async function installLyricsModel(services) {
  const { fileSystem, config } = offerLyricsModel(services)
  await fileSystem.writeBytes(
    getModelPaths(fileSystem, config.lyricsModel).model,
    MODEL_BYTES,
  )
  return services
}

/** Ranges come from memory, and the engine returns "Oh Shenandoah I long to hear you". */
export function createFakeSpeechServices({ fileSystem }) {
  return {
    modelTransfer: {
      ...createFetchModelTransfer(fileSystem),
      createDirectoryWithoutBackup: jest.fn(async () => undefined),
      downloadRange: jest.fn(
        async ({ range: { offset, length }, destinationPath }) => {
          await fileSystem.writeBytes(
            destinationPath,
            MODEL_BYTES.subarray(offset, offset + length),
          )
          return 206
        },
      ),
    },
    speechEngine: { loadModel: jest.fn(fakeSpeechEngine.loadModel) },
  }
}
