import type { SpeechServices } from '@/services/speech'
import type { CoreServices } from '@/services/types'
import { fakeSpeechEngine } from '../../../fakes/speechEngine'
import { switches } from '../../switches'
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
    speechEngine: fakeSpeechEngine,
  }
}
