import { isInstruction } from '../rows/labels'
import { type Notation, toCanonicalSymbol } from './spelling'
import type { Token } from './tokenize'

export interface RowChord {
  symbol: string
  /** UTF-16 index in the row's text. */
  index: number
  barIndex?: number
}

export interface ChordRow {
  chords: RowChord[]
  chordTokens: Token[]
  /** The bars that a bar line closes. */
  barCount: number
  /** Text beside the chords, such as "x2" or "(let ring)". */
  remark: string
  /** False when the row could equally be sung, like "A" or "La La La". */
  isCertain: boolean
}

const CHORD_THAT_IS_A_WORD_PATTERN =
  /^(?:[a-h]|[ae][ms]|ab|ami|d[eiao]s|d[oó]|r[eé]|mi|f[aá]|sol|l[aá]|si|dom|sim|fam)[,.!]*$/i

const BEAT_NUMBER_PATTERN = /^[1-8],?$/
/** Shaped like a chord, though of no known quality: "D#m9n1". */
const UNKNOWN_SYMBOL_PATTERN = /^[A-G](?:[a-z]{0,4}[#\d]|m?'$)/

/** Tokens inside parentheses or brackets that hold a non-chord, such as "(A cappella)". */
function findParenthesizedRemarks(tokens: Token[]): Set<Token> {
  const remarkTokens = new Set<Token>()
  let group: Token[] | null = null
  for (const token of tokens) {
    if (token.text[0] === '(' || token.text[0] === '[') group = []
    group?.push(token)
    if (!group || !/[)\]]$/.test(token.text)) continue
    if (group.some(({ kind, spellings }) => kind === 'word' && !spellings)) {
      group.forEach((member) => remarkTokens.add(member))
    }
    group = null
  }
  return remarkTokens
}

function hasWideGap(text: string, left: Token, right: Token): boolean {
  const gap = text.slice(left.index + left.text.length, right.index)
  return gap.length > 1 || gap === '\t'
}

/** Whether words that are not chords stand apart from the chords, as remarks do. */
function areWordsSetApart(
  text: string,
  tokens: Token[],
  chordTokens: Token[],
): boolean {
  const chordSet = new Set(chordTokens)
  return tokens.every((token, position) => {
    const previous = tokens[position - 1]
    return (
      !previous ||
      previous.kind !== 'word' ||
      token.kind !== 'word' ||
      chordSet.has(previous) === chordSet.has(token) ||
      hasWideGap(text, previous, token)
    )
  })
}

function countBeatMarks(tokens: Token[]): number {
  return tokens.filter(({ kind, text }) => kind === 'bar' || text === '/')
    .length
}

function joinTokens(tokens: Token[]): string {
  return tokens.map((token) => token.text).join(' ')
}

/** As in "La La La", which is sung. */
export function isOneRepeatedChord({ chords }: ChordRow): boolean {
  return (
    chords.length > 1 &&
    chords.every(({ symbol }) => symbol === chords[0].symbol)
  )
}

/** A fast rejection of the typical lyric row, before any notation is tried. */
export function hasChordCandidate(tokens: Token[]): boolean {
  let score = 0
  let hasChord = false
  for (const { kind, spellings } of tokens) {
    if (spellings) hasChord = true
    if (kind === 'word') score += spellings ? 2 : -1
  }
  return (
    hasChord &&
    (score > -4 || tokens.some(({ text }) => '(['.includes(text[0])))
  )
}

/** Returns null when the row is not a row of chords in `notation`. With `isTagged`, any word beside the chords is a remark. */
export function readChordRow(
  text: string,
  tokens: Token[],
  notation: Notation,
  isTagged = false,
): ChordRow | null {
  const parenthesizedRemarks = findParenthesizedRemarks(tokens)
  const hasBars = tokens.some((token) => token.kind === 'bar')
  const chords: RowChord[] = []
  const chordTokens: Token[] = []
  const remarkTokens: Token[] = []
  const unknownTokens: Token[] = []
  let barIndex = 0
  let isBarEmpty = true
  for (const token of tokens) {
    const symbol = toCanonicalSymbol(token.spellings, notation)
    if (token.kind === 'repeat' || parenthesizedRemarks.has(token)) {
      remarkTokens.push(token)
    } else if (token.kind === 'bar') {
      if (!isBarEmpty && chords.length > 0) barIndex += 1
    } else if (symbol) {
      const { index } = token
      chords.push(hasBars ? { symbol, index, barIndex } : { symbol, index })
      chordTokens.push(token)
    } else if (token.kind === 'word') {
      remarkTokens.push(token)
      unknownTokens.push(token)
    }
    isBarEmpty = token.kind === 'bar'
  }
  if (chords.length === 0) return null

  const distinctiveCount = chordTokens.filter(
    (token) => !CHORD_THAT_IS_A_WORD_PATTERN.test(token.text),
  ).length
  const isSpacedOut = chordTokens.some(
    (token, position) =>
      position > 0 &&
      text
        .slice(chordTokens[position - 1].index, token.index)
        .search(/\s\s|\t| - /) >= 0,
  )
  if (unknownTokens.length > 0 && !isTagged) {
    const isSetApart = areWordsSetApart(text, tokens, chordTokens)
    const isCount =
      (distinctiveCount > 0 || isSetApart) &&
      unknownTokens.every((token) => BEAT_NUMBER_PATTERN.test(token.text))
    const hasOnlySymbols = unknownTokens.every((token) =>
      UNKNOWN_SYMBOL_PATTERN.test(token.text),
    )
    const isRemark = isInstruction(joinTokens(unknownTokens))
      ? isSetApart || chords.length > 1
      : (isSetApart &&
          chords.length > 1 &&
          unknownTokens.length <= chords.length + 1) ||
        (distinctiveCount > 0 &&
          chords.length + countBeatMarks(tokens) >= 3 * unknownTokens.length)
    if (!isRemark && !isCount && !hasOnlySymbols) return null
  }
  const isPunctuatedWord =
    tokens.length === 1 &&
    distinctiveCount === 0 &&
    /[,.]$/.test(tokens[0].text)
  // As in "A! B! C!", whereas "Am! F#m!" accents its chords.
  const isExclamation =
    tokens.length > 1 &&
    !isSpacedOut &&
    distinctiveCount === 0 &&
    tokens.every((token) => token.text.endsWith('!'))
  if (isPunctuatedWord || isExclamation) return null

  const hasMinorAmongLetters =
    chords.length > 2 &&
    chordTokens.some((token) => /^[AE]m,?$/i.test(token.text))
  return {
    chords,
    chordTokens,
    barCount: barIndex,
    remark: joinTokens(remarkTokens),
    isCertain:
      hasBars || isSpacedOut || distinctiveCount > 0 || hasMinorAmongLetters,
  }
}
