import type { FileSystem, LocalFile } from '@/services/fileSystem'
import { generateId } from '@/services/generateId'

export type InputOptions = Partial<
  Pick<HTMLInputElement, 'accept' | 'multiple' | 'capture'>
>

/** Opens the browser's file dialog, and copies the chosen files to the cache. */
export async function chooseFiles(
  fileSystem: FileSystem,
  options: InputOptions,
): Promise<LocalFile[]> {
  const input = Object.assign(
    document.createElement('input'),
    { type: 'file' },
    options,
  )
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve
    input.click()
  })
  return Promise.all(
    Array.from(input.files ?? [], async (file) => {
      const path = `${fileSystem.cacheDirectory}/picked/${generateId()}`
      await fileSystem.writeBytes(
        path,
        new Uint8Array(await file.arrayBuffer()),
      )
      return { path, name: file.name, mimeType: file.type || null }
    }),
  )
}
