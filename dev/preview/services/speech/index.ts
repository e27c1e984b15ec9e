import type { SpeechServices } from '@/services/speech'
import type { CoreServices } from '@/services/types'
import { switches } from '../../switches'
import { cannedSpeechEngine } from './cannedSpeechEngine'
import { createFetchModelTransfer } from './fetchModelTransfer'

export function createPreviewSpeechServices(
  core: CoreServices,
): SpeechServices {
  const transfer = createFetchModelTransfer(core.fileSystem)
  return {
    modelTransfer: {
      ...transfer,
      downloadRange: (request) =>
        transfer.downloadRange({
          ...request,
          url: `${request.url}?mode=${switches.getState().modelDownload}`,
        }),
    },
    speechEngine: cannedSpeechEngine,
  }
}
