import { toBlob } from 'html-to-image'
import type { FileSystem } from '@/services/fileSystem'
import type { ViewRasterizer } from '@/services/sharing/viewRasterizer'

export function createViewRasterizer(fileSystem: FileSystem): ViewRasterizer {
  return {
    async writePng(view, outputPath) {
      // Under react-native-web, a view's ref is its DOM element.
      const blob = await toBlob(view as unknown as HTMLElement)
      if (!blob) throw new Error('The canvas produced no image')
      const bytes = new Uint8Array(await blob.arrayBuffer())
      await fileSystem.writeBytes(outputPath, bytes)
    },
  }
}
