import type { FileSystem } from '@/services/fileSystem'
import type { PickResult, SheetPicker } from '@/services/import/sheetPicker'
import { switches } from '../../switches'
import { chooseFiles, type InputOptions } from '../chooseFiles'

export function createSheetPicker(fileSystem: FileSystem): SheetPicker {
  async function pickFiles(options: InputOptions): Promise<PickResult> {
    const files = await chooseFiles(fileSystem, options)
    return files.length === 0
      ? { status: 'cancelled' }
      : {
          status: 'picked',
          items: files.map((file) => ({ kind: 'file', file })),
        }
  }

  async function pickImages(options: InputOptions): Promise<PickResult> {
    if (switches.getState().permissions === 'denied')
      return { status: 'denied' }
    return pickFiles({ accept: 'image/*', ...options })
  }

  return {
    takePhoto: () => pickImages({ capture: 'environment' }),
    pickImages: (maxCount) => pickImages({ multiple: maxCount > 1 }),
    pickFiles: () => pickFiles({ multiple: true }),
  }
}
