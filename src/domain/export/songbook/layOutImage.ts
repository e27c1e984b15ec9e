import type { SongDocument } from '../../sheet/model'
import { layOutSheet, type SheetOptions } from './layOutSheet'
import type { Page } from './page'

/** Narrow enough to read on a phone without zooming. */
const IMAGE_WIDTH = 360
const MARGIN = 24

/** The usual limit of a GPU texture, and so of what a gallery app can show. */
export const MAX_IMAGE_HEIGHT_PIXELS = 16384

/** 1080 pixels wide. At full height, that is a bitmap of 71 MB. */
const PREFERRED_PIXELS_PER_POINT = 3

/** Lyrics are then 13 pixels high. */
const MIN_PIXELS_PER_POINT = 1.25

export interface ImageLayout {
  pages: Page[]
  pixelsPerPoint: number
}

/**
 * One tall page. A long sheet lowers the resolution to fit a phone's bitmap,
 * and only one that would become illegible continues in further images.
 */
export function layOutImage(
  document: SongDocument,
  options: SheetOptions,
): ImageLayout {
  const layout = layOutSheet(document, options, {
    width: IMAGE_WIDTH,
    height: Math.floor(MAX_IMAGE_HEIGHT_PIXELS / MIN_PIXELS_PER_POINT),
    margin: MARGIN,
    bottomMargin: MARGIN,
    columnCount: 1,
  })
  const pages = layout.pages.map((page) => {
    const bottom = page.items.reduce(
      (max, item) => Math.max(max, item.y + item.height),
      0,
    )
    return { ...page, height: Math.ceil(bottom + MARGIN) }
  })
  const maxHeight = Math.max(...pages.map((page) => page.height))
  const pixelsPerPoint = Math.min(
    PREFERRED_PIXELS_PER_POINT,
    MAX_IMAGE_HEIGHT_PIXELS / maxHeight,
  )
  return { pages, pixelsPerPoint }
}
