import type { SpeechServices } from '@/services/speech'
import type { CoreServices } from '@/services/types'

export function createPreviewSpeechServices(
  _core: CoreServices,
): SpeechServices {
  return {}
}
