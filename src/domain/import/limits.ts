import type { DraftLine } from '../sheet/draft'
import { ImportError, type ImportErrorCode } from './importError'

const MEGABYTE = 1_000_000

export const LIMITS = {
  textLength: { max: 2 * MEGABYTE, code: 'textTooLarge' },
  /** A whole library that Earsheet exported, which is read without interpreting it. */
  exportLength: { max: 10 * MEGABYTE, code: 'textTooLarge' },
  htmlLength: { max: 5 * MEGABYTE, code: 'htmlTooLarge' },
  htmlLineCount: { max: 20_000, code: 'htmlTooLarge' },
  htmlDepth: { max: 2000, code: 'htmlTooLarge' },
  fileSize: { max: 30 * MEGABYTE, code: 'fileTooLarge' },
  pdfPageCount: { max: 50, code: 'tooManyPages' },
  pageFragmentCount: { max: 20_000, code: 'songTooLong' },
  songCount: { max: 5000, code: 'tooManySongs' },
  songLineCount: { max: 3000, code: 'songTooLong' },
  songLength: { max: 300_000, code: 'songTooLong' },
  songWordCount: { max: 30_000, code: 'songTooLong' },
  /** Lines that `{chorus}` directives add to one file. */
  recalledLineCount: { max: 200_000, code: 'songTooLong' },
} satisfies Record<string, { max: number; code: ImportErrorCode }>

/** Longer rows are never labels or fields, which bounds the cost of their patterns. */
export const MAX_LABEL_LENGTH = 200

export function assertWithinLimit(
  value: number,
  name: keyof typeof LIMITS,
): void {
  const { max, code } = LIMITS[name]
  if (value > max)
    throw new ImportError(code, `${name} ${value} exceeds ${max}`)
}

export function assertSongSize(lines: DraftLine[]): void {
  assertWithinLimit(lines.length, 'songLineCount')
  assertWithinLimit(
    lines.reduce(
      (count, line) => count + line.words.length + line.chords.length,
      0,
    ),
    'songWordCount',
  )
}
