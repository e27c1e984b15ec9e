import type { ImportServices } from '@/services/import'
import type { CoreServices } from '@/services/types'

export function createPreviewImportServices(
  _core: CoreServices,
): ImportServices {
  return {}
}
