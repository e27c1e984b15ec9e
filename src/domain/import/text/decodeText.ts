import { legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding.js'
import { ImportError } from '../importError'

const SPACE = 0x20
const TAB = 0x09

/**
 * The allowed encodings: jschardet's name, then the WHATWG label. Windows-1257 and
 * Mac Roman are left out because they win over Windows-1252 on short Western text.
 */
const ENCODING_LABELS: Record<string, string> = {
  'utf-8': 'utf-8',
  'utf-8-sig': 'utf-8',
  'utf-16': 'utf-16',
  'utf-16-le': 'utf-16le',
  'utf-16-be': 'utf-16be',
  cp1250: 'windows-1250',
  cp1251: 'windows-1251',
  cp1252: 'windows-1252',
  cp1253: 'windows-1253',
  cp1254: 'windows-1254',
  cp1255: 'windows-1255',
  cp874: 'windows-874',
  cp932: 'shift_jis',
  cp949: 'euc-kr',
  euc_jis_2004: 'euc-jp',
  gb18030: 'gb18030',
  big5hkscs: 'big5',
  'iso8859-2': 'iso-8859-2',
  'koi8-r': 'koi8-r',
}

/** jschardet and pdf.js construct a `TextDecoder` as they load, and Hermes has none. */
export function installTextDecoder(): void {
  const globals = globalThis as { TextDecoder?: unknown }
  globals.TextDecoder ??= TextDecoder
}

/**
 * jschardet unpacks its model in its first call, whatever the input, which blocks
 * Hermes for about 2 s. Call this while the user is busy with something else.
 */
export async function preloadEncodingModel(): Promise<void> {
  await decodeText(Uint8Array.of(0x41))
}

/** Throws `ImportError` when the bytes are not text. */
export async function decodeText(bytes: Uint8Array): Promise<string> {
  installTextDecoder()
  const { chardet } = await import('jschardet')
  // jschardet scores byte pairs, and "è" or "à" beside a space has the bytes of a
  // common Cyrillic word ending. A pair with a tab favors no encoding.
  const tabbedBytes = bytes.map((byte) => (byte === SPACE ? TAB : byte))
  const { encoding, mimeType } = chardet.detect(tabbedBytes, {
    includeEncodings: Object.keys(ENCODING_LABELS),
    compatNames: false,
    // A songbook's first non-ASCII character can lie past the default of 200 kB.
    maxBytes: Math.max(bytes.length, 1),
  })
  if (encoding === null) {
    throw new ImportError('binary', `Input is not text but ${mimeType}`)
  }
  return legacyHookDecode(bytes, ENCODING_LABELS[encoding])
}
