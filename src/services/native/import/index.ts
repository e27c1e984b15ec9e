import type { ImportServices } from '@/services/import'
import type { CoreServices } from '@/services/types'

export function createNativeImportServices(
  _core: CoreServices,
): ImportServices {
  return {}
}
