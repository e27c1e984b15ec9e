import type { SharingServices } from '@/services/sharing'
import type { CoreServices } from '@/services/types'

export function createPreviewSharingServices(
  _core: CoreServices,
): SharingServices {
  return {}
}
