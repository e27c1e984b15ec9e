export type FileFormat = 'pdf' | 'image' | 'wordProcessor' | 'text'

/** A PDF's signature may follow up to this much other data. */
const SIGNATURE_LENGTH = 1024

const IMAGE_PATTERN =
  /^(?:\xff\xd8\xff|\x89PNG|GIF8[79]a|RIFF[^]{4}WEBP|[^]{4}ftyp(?:hei|hev|mif1|avif))/
const WORD_PROCESSOR_PATTERN =
  /^(?:\{\\rtf|\xd0\xcf.\xe0|PK[^]*(?:\[Content_Types\]|opendocument|word\/))/

/** Goes by content, since shared files often have no name or the wrong type. */
export function detectFileFormat(bytes: Uint8Array): FileFormat {
  const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH))
  if (IMAGE_PATTERN.test(signature)) return 'image'
  if (WORD_PROCESSOR_PATTERN.test(signature)) return 'wordProcessor'
  return /%PDF-\d/.test(signature) ? 'pdf' : 'text'
}

export function isHtml(text: string): boolean {
  const start = text.slice(0, 4096).trimStart()
  return (
    start.startsWith('<') &&
    /<(?:!doctype html|html|head|body|meta|div|pre|table|p|h[12]|br|article|main|section)[\s>/]/i.test(
      start,
    )
  )
}

/** The address in "https://…" or "Page title https://…", as browsers share a page. */
export function findPageAddress(text: string): string | null {
  const trimmed = text.trim()
  if (
    trimmed.length > 2500 ||
    trimmed.split('\n').filter((line) => line.trim() !== '').length > 2
  )
    return null
  return (
    /^https?:\/\/[^\s/]\S*$/i.exec(
      trimmed.split(/\s/).find((word) => /^https?:/i.test(word)) ?? '',
    )?.[0] ?? null
  )
}
