/** Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. */
const ACCENTS = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]/g
const SPACES_AFTER_CJK =
  /([\u3040-\u30ff\u3400-\u9fff]) +(?=[\u3040-\u30ff\u3400-\u9fff])/g
const KATAKANA = /[\u30a1-\u30f6]/g
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60

/** Characters that Unicode does not decompose, but that people type plainly. */
const PLAIN_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
}
const HAS_PLAIN_EQUIVALENT = new RegExp(
  `[${Object.keys(PLAIN_EQUIVALENTS).join('')}]`,
  'g',
)

/**
 * Folds case, accents, width and kana, so that equal text compares equal. Line
 * breaks stay. Chinese and Japanese lose their spaces, which a query lacks.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .normalize('NFC')
    .replace(HAS_PLAIN_EQUIVALENT, (character) => PLAIN_EQUIVALENTS[character])
    .replace(KATAKANA, (character) =>
      String.fromCharCode(
        character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET,
      ),
    )
    .replace(SPACES_AFTER_CJK, '$1')
}

/** The normalised words of a query. A song matches when it holds all of them. */
export function getSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean)
}

/** The index of the line that best shows a match, or -1 when no term occurs. */
export function findMatchingLineIndex(
  normalizedLines: string[],
  terms: string[],
): number {
  const phrase = terms.join(' ')
  const phraseIndex = normalizedLines.findIndex((line) => line.includes(phrase))
  if (phraseIndex >= 0) return phraseIndex
  const termCounts = normalizedLines.map(
    (line) => terms.filter((term) => line.includes(term)).length,
  )
  return termCounts.indexOf(Math.max(1, ...termCounts))
}

export interface TextSpan {
  text: string
  isMatch: boolean
}

/** Splits `text` into spans, marking the characters that match a term. */
export function splitByMatches(text: string, terms: string[]): TextSpan[] {
  const characters = [...text.normalize('NFC')]
  const normalizedCharacters = characters.map(normalizeSearchText)
  const characterIndexByOffset = normalizedCharacters.flatMap(
    (normalized, index) => Array<number>(normalized.length).fill(index),
  )
  const normalizedText = normalizedCharacters.join('')
  const matchedIndexes = new Set(
    terms.flatMap((term) => {
      const offset = normalizedText.indexOf(term)
      return offset < 0
        ? []
        : characterIndexByOffset.slice(offset, offset + term.length)
    }),
  )
  const spans: TextSpan[] = []
  characters.forEach((character, index) => {
    const isMatch = matchedIndexes.has(index)
    const lastSpan = spans[spans.length - 1]
    if (lastSpan?.isMatch === isMatch) lastSpan.text += character
    else spans.push({ text: character, isMatch })
  })
  return spans
}
