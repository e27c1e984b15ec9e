import { buildSheets } from './buildSheet'
import { readHtml } from './html/readHtml'
import { assertWithinLimit } from './limits'
import type { ImportedSheet } from './types'

/** Reads the sheet on a web page. Throws only `ImportError`. */
export function importHtml(html: string): ImportedSheet[] {
  assertWithinLimit(html.length, 'htmlLength')
  return buildSheets([readHtml(html)])
}
