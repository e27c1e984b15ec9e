import type { FileSystem } from '@/services/fileSystem'
import { generateId } from '@/services/generateId'
import type {
  PickedItem,
  PickResult,
  SheetPicker,
} from '@/services/import/sheetPicker'
import { switches } from '../../switches'

type InputOptions = Partial<
  Pick<HTMLInputElement, 'accept' | 'multiple' | 'capture'>
>

function chooseFiles(options: InputOptions): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(
      document.createElement('input'),
      { type: 'file' },
      options,
    )
    input.onchange = input.oncancel = () =>
      resolve(Array.from(input.files ?? []))
    input.click()
  })
}

export function createSheetPicker(fileSystem: FileSystem): SheetPicker {
  async function copyFile(file: File): Promise<PickedItem> {
    const path = `${fileSystem.cacheDirectory}/picked/${generateId()}`
    await fileSystem.writeBytes(path, new Uint8Array(await file.arrayBuffer()))
    return {
      kind: 'file',
      file: { path, name: file.name, mimeType: file.type || null },
    }
  }

  async function pickFiles(options: InputOptions): Promise<PickResult> {
    const files = await chooseFiles(options)
    return files.length === 0
      ? { status: 'cancelled' }
      : { status: 'picked', items: await Promise.all(files.map(copyFile)) }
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
