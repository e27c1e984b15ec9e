import type { SharingServices } from '@/services/sharing'
import type { CoreServices } from '@/services/types'

export function createNativeSharingServices(
  _core: CoreServices,
): SharingServices {
  return {}
}
