import type { CaptureServices } from '@/services/capture'
import type { CoreServices } from '@/services/types'

export function createPreviewCaptureServices(
  _core: CoreServices,
): CaptureServices {
  return {}
}
