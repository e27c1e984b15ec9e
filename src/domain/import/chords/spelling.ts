import { joinChordSymbol, NO_CHORD, splitChordSymbol } from '../../music/chord'
import { normalizeQuality } from './normalizeQuality'

export type NoteSystem = 'letters' | 'solfege'

export interface Notation {
  system: NoteSystem
  /** `B` means B flat, as it does wherever `H` is used. */
  isGerman: boolean
  /** What a lower-case root means; `word` is no chord at all. */
  lowerCase: 'word' | 'major' | 'minor'
}

/** A chord symbol split into parts, before the sheet's notation is known. */
export interface Spelling {
  /** An English note name, or `H`. */
  root: string
  quality: string
  bass: string | null
  isLowerCase: boolean
}

/** One text can be a chord in both systems: `Do7` is C7 or Ddim7. */
export type Spellings = Record<NoteSystem, Spelling | null>

const LETTER_NOTE =
  '([AEae]s(?!us|[24])|[CDGcdg]es|Bes|[ACDFGacdfg]is|[A-Ha-h][#b]?)'
const SOLFEGE_NOTE = '((?:do|dó|re|ré|mi|fa|fá|sol|la|lá|si)[#b]?)'
const ROOT_PATTERNS: Record<NoteSystem, RegExp> = {
  letters: new RegExp(`^${LETTER_NOTE}`),
  solfege: new RegExp(`^${SOLFEGE_NOTE}`, 'i'),
}
const BASS_PATTERNS: Record<NoteSystem, RegExp> = {
  letters: new RegExp(`[/\\\\]${LETTER_NOTE}$`),
  solfege: new RegExp(`/${SOLFEGE_NOTE}$`, 'i'),
}
const SOLFEGE_LETTERS: Record<string, string> = {
  d: 'C',
  r: 'D',
  m: 'E',
  f: 'F',
  so: 'G',
  l: 'A',
  si: 'B',
}
const LOOKALIKES: Record<string, string> = {
  '♯': '#',
  '♭': 'b',
  '–': '-',
  '−': '-',
}
/** Typed on a Cyrillic keyboard. Alone, these letters are Russian words. */
const CYRILLIC_ROOTS: Record<string, string> = {
  А: 'A',
  В: 'B',
  С: 'C',
  Е: 'E',
  Н: 'H',
}
const NO_CHORD_PATTERN = /^n[./]?c\.?$/i
const POSSIBLE_CHORD_PATTERN = /^[A-HLMNRSАВСЕНＡ-Ｇ]/i
/** Rejects most words before the costlier rewriting of their ending. */
const QUALITY_START_PATTERN =
  /^(?:$|[^a-z]|m(?:$|[^a-z]|a[jd\d]|i|o|s|m)|di|du|au|ad|al|s[u24]|[ojb](?:$|[^a-z])|no\d)/i
const MAX_SYMBOL_LENGTH = 24
const NO_CHORD_SPELLING: Spelling = {
  root: NO_CHORD,
  quality: '',
  bass: null,
  isLowerCase: false,
}

function toNoteName(note: string, system: NoteSystem): string {
  const text = note.toLowerCase()
  if (system === 'solfege') {
    const letter = SOLFEGE_LETTERS[text[0]] ?? SOLFEGE_LETTERS[text.slice(0, 2)]
    return letter + (/[#b]$/.exec(text)?.[0] ?? '')
  }
  const accidental = text.slice(1).replace('is', '#').replace(/e?s/, 'b')
  return text[0].toUpperCase() + accidental
}

function readSpelling(text: string, system: NoteSystem): Spelling | null {
  const root = ROOT_PATTERNS[system].exec(text)?.[0]
  if (!root) return null
  const bass = BASS_PATTERNS[system].exec(text)
  const writtenQuality = text.slice(root.length, bass?.index)
  if (!QUALITY_START_PATTERN.test(writtenQuality)) return null
  // "Go" and "Solo" are words; `o` means diminished only in "Go7" or "G#o".
  if (writtenQuality === 'o' && !/[#b]$/.test(root)) return null
  const quality = normalizeQuality(writtenQuality)
  if (quality === null) return null
  return {
    root: toNoteName(root, system),
    quality,
    bass: bass && toNoteName(bass[1], system),
    isLowerCase: root[0] === root[0].toLowerCase(),
  }
}

/** Returns null when `text` is a chord symbol in no notation. */
export function readSpellings(text: string): Spellings | null {
  if (text.length > MAX_SYMBOL_LENGTH || !POSSIBLE_CHORD_PATTERN.test(text)) {
    return null
  }
  if (NO_CHORD_PATTERN.test(text)) {
    return { letters: NO_CHORD_SPELLING, solfege: NO_CHORD_SPELLING }
  }
  const asciiText = text
    .replace(/[\uff01-\uff5e²⁴-⁹]/g, (character) => character.normalize('NFKC'))
    .replace(/[♯♭–−]/g, (character) => LOOKALIKES[character])
    .replace(/^[АВСЕН](?=[m#\d])/, (character) => CYRILLIC_ROOTS[character])
  const letters = readSpelling(asciiText, 'letters')
  const solfege = readSpelling(asciiText, 'solfege')
  return letters || solfege ? { letters, solfege } : null
}

function toEnglishNote(note: string, { isGerman }: Notation): string {
  return isGerman && note === 'B' ? 'Bb' : note.replace('H', 'B')
}

/** Returns the canonical symbol, or null when `notation` has no such chord. */
export function toCanonicalSymbol(
  spellings: Spellings | null,
  notation: Notation,
): string | null {
  const spelling = spellings?.[notation.system]
  if (!spelling) return null
  const { root, quality, bass, isLowerCase } = spelling
  if (root === NO_CHORD) return NO_CHORD
  if (isLowerCase && notation.lowerCase === 'word') return null
  const isImpliedMinor =
    isLowerCase &&
    notation.lowerCase === 'minor' &&
    !/^(?:m(?!aj)|dim|aug|sus|5)/.test(quality)
  const rootName = toEnglishNote(root, notation)
  const symbol = joinChordSymbol({
    rootName,
    quality: isImpliedMinor ? `m${quality}` : quality,
    bassName: bass && toEnglishNote(bass, notation),
  })
  // C(b5) would be joined as Cb5, which is another chord.
  const isAmbiguous =
    /^[#b]/.test(quality) && splitChordSymbol(symbol)?.rootName !== rootName
  return isAmbiguous ? null : symbol
}
