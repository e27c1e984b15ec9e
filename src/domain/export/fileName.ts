/** At four bytes a character, this stays under the 255 bytes that file systems allow. */
const MAX_NAME_CHARACTERS = 56

/** Path separators, what Windows forbids, controls, direction overrides and lone surrogates. */
const UNSAFE_CHARACTERS = /[/\\:*?"<>|\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/gu

/** Windows refuses these names with any extension, and exports travel by mail. */
const RESERVED_NAME = /^(con|prn|aux|nul|com\d|lpt\d)$/i

/** Turns a title into a file name without its extension. */
export function createFileBaseName(title: string, fallback: string): string {
  const safeText = title.replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ')
  const name = Array.from(safeText.replace(/^[. ]+/, ''))
    .slice(0, MAX_NAME_CHARACTERS)
    .join('')
    .replace(/[. ]+$/, '')
  if (RESERVED_NAME.test(name)) return `${name}_`
  return name || fallback
}
