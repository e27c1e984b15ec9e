import type { CaptureServices } from '@/services/capture'
import type { CoreServices } from '@/services/types'
import { audioDecoder } from './audioDecoder'
import { mediaPicker } from './mediaPicker'
import { microphone } from './microphone'

export function createNativeCaptureServices(
  _core: CoreServices,
): CaptureServices {
  return { audioDecoder, mediaPicker, microphone }
}
