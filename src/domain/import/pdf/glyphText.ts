import { isRightToLeft } from '../../sheet/textDirection'
import { reverseText } from '../layout/fragment'

/** Fonts of strum arrows, notes, clefs and staves, many under the codes of letters. */
const SYMBOL_FONT_PATTERN =
  /wingdings|webdings|dingbats|emmentaler|bravura|leland|mscore|^(?:anastasia|maestro|opus(?:special)?(?:std)?|petrucci|sonata)$/i
/** The flats and sharps of chord symbols, in fonts that have them under other codes. */
const ACCIDENTAL_ENCODINGS: [RegExp, Record<string, string>][] = [
  // TeX's math italic.
  [/^CMMIB?\d/, { '[': '♭', ']': '♯' }],
  // The text fonts of SMuFL, such as Leland Text.
  [/Text$/, { '\ue260': '♭', '\ue262': '♯', '\ued60': '♭', '\ued62': '♯' }],
]
/** A glyph that maps to no character arrives as a control character, and a symbol font's as a private one. */
const UNPRINTED_PATTERN = /[\s\p{Cc}\uf020-\uf0ff]/gu
/** Kangxi radicals, ligatures and Arabic letter shapes, which share a glyph with ordinary letters. */
const PRESENTATION_FORM_PATTERN = /[\u2f00-\u2fdf\ufb00-\ufdff\ufe70-\ufefc]/g
/** Fonts share the hyphen's glyph with the soft hyphen, which is never drawn otherwise. */
const SOFT_HYPHEN = '\u00ad'
const MODIFIER_APOSTROPHE = '\u02bc'
/** TeX's T1 encoding, from code 0x10 and from code 0x80, where it differs from Latin-1. */
const T1_PUNCTUATION = [
  '“',
  '”',
  '„',
  '«',
  '»',
  '–',
  '—',
  '',
  '',
  'ı',
  'ȷ',
  'ff',
  'fi',
  'fl',
  'ffi',
  'ffl',
]
const T1_LETTERS =
  'ĂĄĆČĎĚĘĞĹĽŁŃŇŊŐŔŘŚŠŞŤŢŰŮŸŹŽŻĲİđ§ăąćčďěęğĺľłńňŋőŕřśšşťţűůÿźžżĳ¡¿£'
const COMBINING_MARKS: Record<string, string> = {
  '`': '\u0300',
  '´': '\u0301',
  ˆ: '\u0302',
  '˜': '\u0303',
  '¯': '\u0304',
  '˘': '\u0306',
  '˙': '\u0307',
  '¨': '\u0308',
  '˚': '\u030a',
  '˝': '\u030b',
  ˇ: '\u030c',
  '¸': '\u0327',
}

/** The characters as they were typed, so that a search finds them, from left to right. */
function normalizeText(unicode: string): string {
  const text = unicode
    .replace(PRESENTATION_FORM_PATTERN, (form) => form.normalize('NFKC'))
    .replace(MODIFIER_APOSTROPHE, '’')
    .replace(SOFT_HYPHEN, '-')
    .replace(UNPRINTED_PATTERN, '')
  return text.length > 1 && isRightToLeft(text) ? reverseText(text) : text
}

/** Returns a reader of the font's glyphs. It yields one space for white space, and '' for a symbol. */
export function createGlyphReader(
  fontName: string,
): (unicode: string) => string {
  const isSymbolFont = SYMBOL_FONT_PATTERN.test(fontName)
  const accidentals = ACCIDENTAL_ENCODINGS.find(([pattern]) =>
    pattern.test(fontName),
  )?.[1]
  return (unicode) => {
    if (unicode !== '' && unicode.trim() === '') return ' '
    return (
      accidentals?.[unicode] ?? (isSymbolFont ? '' : normalizeText(unicode))
    )
  }
}

/** Returns null when `accent` is not an accent. TeX puts accents on a dotless i. */
export function composeAccent(accent: string, letter: string): string | null {
  const mark: string | undefined = COMBINING_MARKS[accent]
  return mark ? (letter.replace('ı', 'i') + mark).normalize('NFC') : null
}

/** TeX's bitmap fonts map no glyph to a character, so pdf.js takes each code for a code point. */
export function decodeT1(code: number): string | undefined {
  return code === 0xff
    ? 'ß'
    : (T1_PUNCTUATION[code - 0x10] ?? T1_LETTERS[code - 0x80])
}
