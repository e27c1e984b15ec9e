import { captureRef } from 'react-native-view-shot'
import type { FileSystem } from '@/services/fileSystem'
import type { ViewRasterizer } from '@/services/sharing/viewRasterizer'
import { convertFileUriToPath } from '../fileUri'

export function createViewRasterizer(fileSystem: FileSystem): ViewRasterizer {
  return {
    async writePng(view, outputPath) {
      const uri = await captureRef(view, {
        format: 'png',
        // The default on iOS draws a large view blank, and reports success.
        useRenderInContext: true,
      })
      await fileSystem.moveFile(convertFileUriToPath(uri), outputPath)
    },
  }
}
