import type { SpeechServices } from '@/services/speech'
import type { CoreServices } from '@/services/types'

export function createNativeSpeechServices(
  _core: CoreServices,
): SpeechServices {
  return {}
}
