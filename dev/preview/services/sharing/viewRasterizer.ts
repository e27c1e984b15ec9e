import { toBlob } from 'html-to-image'
import type { FileSystem } from '@/services/fileSystem'
import type { ViewRasterizer } from '@/services/sharing/viewRasterizer'

/** What a page's views use. Copying every computed style makes a long sheet many times slower. */
const STYLE_PROPERTIES =
  `display position left top width height min-height box-sizing overflow
  flex-direction flex-shrink align-items margin-left margin-right background-color color
  font-family font-size font-weight line-height text-align white-space direction unicode-bidi`.split(
    /\s+/,
  )

export function createViewRasterizer(fileSystem: FileSystem): ViewRasterizer {
  return {
    async writePng(view, outputPath) {
      // Under react-native-web, a view's ref is its DOM element.
      const blob = await toBlob(view as unknown as HTMLElement, {
        includeStyleProperties: STYLE_PROPERTIES,
      })
      if (!blob) throw new Error('The canvas produced no image')
      const bytes = new Uint8Array(await blob.arrayBuffer())
      await fileSystem.writeBytes(outputPath, bytes)
    },
  }
}
