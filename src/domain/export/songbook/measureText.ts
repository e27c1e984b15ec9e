import { eastAsianWidth } from 'get-east-asian-width'
import { TEXT_STYLES, type TextStyleName } from './page'

/** Inter Regular's advance widths for U+0020 to U+007E, in hundredths of an em. */
const ASCII_WIDTHS = (
  '29 29 47 64 65 99 65 30 37 37 51 67 29 46 29 37 64 41 61 62 65 60 63 57 ' +
  '62 63 29 31 67 67 67 52 97 69 66 74 73 61 60 75 75 27 58 68 57 91 76 77 ' +
  '64 77 65 65 65 75 69 99 69 68 63 37 37 37 48 46 33 57 62 58 62 59 38 62 ' +
  '60 25 25 55 25 88 60 60 62 62 38 53 33 60 57 82 55 57 56 43 34 43 67'
)
  .split(' ')
  .map(Number)

const MONOSPACE_WIDTH = 61
const BOLD_FACTOR = 1.08

/** Outside ASCII the font may be the system's, so widths err on the large side. */
function getCharacterWidth(character: string): number {
  const codePoint = character.codePointAt(0) ?? 0
  const asciiWidth = ASCII_WIDTHS[codePoint - 0x20]
  if (asciiWidth !== undefined) return asciiWidth
  if (/[\p{Mn}\p{Cf}]/u.test(character)) return 0
  if (/\p{Extended_Pictographic}/u.test(character)) return 130
  if (eastAsianWidth(codePoint) === 2) return 100
  return character === character.toLowerCase() ? 66 : 84
}

/** Estimates the width in points. It decides where rows break, never where a chord sits. */
export function measureText(text: string, styleName: TextStyleName): number {
  const { font, size } = TEXT_STYLES[styleName]
  if (font === 'monospace') return (text.length * MONOSPACE_WIDTH * size) / 100
  let width = 0
  for (const character of text) width += getCharacterWidth(character)
  return (width * size * (font === 'regular' ? 1 : BOLD_FACTOR)) / 100
}

/** A character with the marks and closing punctuation that must not begin a row. */
const UNBREAKABLE_RUN = /[^][\p{M}\p{Pe}\p{Pf},.!?、。，．！？ー… ]{0,4}/gu

/** The parts between which a word that is wider than a row may break. */
export function splitWideWord(word: string): string[] {
  return word.match(UNBREAKABLE_RUN) ?? []
}

/** Breaks at spaces, and inside a word only when it is wider than a row. */
export function wrapText(
  text: string,
  styleName: TextStyleName,
  maxWidth: number,
): string[] {
  const units = (text.match(/\S+\s*/g) ?? []).flatMap((word) =>
    measureText(word, styleName) > maxWidth ? splitWideWord(word) : [word],
  )
  const rows: string[] = []
  let rowWidth = Infinity
  for (const unit of units) {
    if (rowWidth + measureText(unit.trimEnd(), styleName) > maxWidth) {
      rows.push('')
      rowWidth = 0
    }
    rows[rows.length - 1] += unit
    rowWidth += measureText(unit, styleName)
  }
  return rows.map((row) => row.replace(/\s+/g, ' ').trim())
}
