import { readSpellings, type Spellings } from './spelling'

export interface Token {
  /** A `filler` marks time or separates chords, as `/`, `.` and `-` do. */
  kind: 'word' | 'bar' | 'filler' | 'repeat'
  text: string
  /** UTF-16 index in the row. */
  index: number
  /** Non-null when the word is a chord in some notation. */
  spellings: Spellings | null
}

export type Tokenizer = (text: string) => Token[]

const MAX_COMPOUND_LENGTH = 120
const PUNCTUATION_PATTERN = /[^A-Za-z'’\u00c0-\u1fff]/
const BAR_PATTERN = /(:?[|‖¦│]+[:\].]?|𝄆|𝄇)/
const FILLER_PATTERN = /^(?:[-–—./\\%:*~_<>→,;=+()[\]{}^↓↑…·•]+|\d\.)$/
const REPEAT_PATTERN = /^[([]?(?:[x×*]\d{1,2}|\d{1,2}[x×])[)\]]?$/i
const REPEAT_SUFFIX_PATTERN = /(\(?[x×]\d{1,2}\)?|\(\d{1,2}[x×]\))$/
/** Between the parts of `(D)(G)` or `(C)Em`. */
const GROUP_END_PATTERN = /(?<=\))(?=[(A-H])/
/** Before the remark in `E(hold)`, or the fret position in `G(v)`. */
const REMARK_START_PATTERN = /(?=\([A-Za-z]{1,20}\)?$)/
/** Chords typed with no space between them: `AmF`, `D7G`. Capitals alone would be a word. */
const RUN_PATTERN = /^(?![A-Gb]*$)(?:[A-G][#b]?m?7?){2,6}$/
const SEPARATOR_PATTERN = /([-–—,.:>→~]+|\/{2,})/

function createToken(
  kind: Token['kind'],
  text: string,
  spellings: Spellings | null = null,
): Token {
  return { kind, text, index: 0, spellings }
}

/** Reads a chord that has punctuation around it: `(G7)`, `Am,`, `D*`, `G///`. */
function readDecoratedChord(text: string): Spellings | null {
  const opened = text.replace(/^[([*/]+:?/, '')
  const trimmed = opened.replace(/:\/+$|[\]*!,.;/~…↓↑^]+$|-{2,}$/, '')
  return (
    readSpellings(opened) ??
    readSpellings(trimmed) ??
    readSpellings(trimmed.replace(/[*.]*\)$/, ''))
  )
}

function readPart(text: string): Token {
  if (text.replace(BAR_PATTERN, '') === '') return createToken('bar', text)
  if (REPEAT_PATTERN.test(text)) return createToken('repeat', text)
  if (FILLER_PATTERN.test(text)) return createToken('filler', text)
  return createToken('word', text, readDecoratedChord(text))
}

function isUnknownWord({ kind, spellings }: Token): boolean {
  return kind === 'word' && spellings === null
}

/** Splits `|C|G/B|`, `C-D-G` or `Am(x2)`, but leaves any other word whole. */
function splitCompound(text: string): Token[] {
  if (text.length > MAX_COMPOUND_LENGTH) return [createToken('word', text)]
  const isPlainWord = !PUNCTUATION_PATTERN.test(text)
  const whole = isPlainWord
    ? createToken('word', text, readSpellings(text))
    : readPart(text)
  if (!isUnknownWord(whole)) return [whole]
  if (RUN_PATTERN.test(text)) return text.split(/(?=[A-G])/).map(readPart)
  if (isPlainWord) return [whole]
  const [symbol, remark] = text.split(REMARK_START_PATTERN)
  if (remark && readSpellings(symbol))
    return [readPart(symbol), readPart(remark)]
  let tokens = [whole]
  for (const pattern of [
    BAR_PATTERN,
    REPEAT_SUFFIX_PATTERN,
    GROUP_END_PATTERN,
    SEPARATOR_PATTERN,
  ]) {
    tokens = tokens.flatMap((token) =>
      isUnknownWord(token)
        ? token.text.split(pattern).filter(Boolean).map(readPart)
        : token,
    )
  }
  return tokens.some(isUnknownWord) ? [whole] : tokens
}

/** Splits at every white space character, so that the parts' lengths give their indexes. */
export function splitAtSpaces(text: string): string[] {
  // Hermes splits at a string many times faster than at a pattern.
  return text.replace(/[^\S ]/g, ' ').split(' ')
}

/** Returns a tokenizer that reads each distinct word of a sheet once. */
export function createTokenizer(): Tokenizer {
  const cache = new Map<string, Token[]>()
  return (text) => {
    const tokens: Token[] = []
    let index = 0
    for (const word of splitAtSpaces(text)) {
      if (word === '') {
        index += 1
        continue
      }
      let parts = cache.get(word)
      if (!parts) {
        parts = splitCompound(word)
        cache.set(word, parts)
      }
      for (const { kind, text: partText, spellings } of parts) {
        tokens.push({ kind, text: partText, index, spellings })
        index += partText.length
      }
      index += 1
    }
    return tokens
  }
}
