import { spellNoteInKey } from './key'
import {
  getFifthsPosition,
  getPitchClass,
  type PitchClass,
  spellPitchClass,
  toPitchClass,
} from './pitch'
import { getTriadQuality, parseQuality } from './quality'

export interface Chord {
  root: PitchClass
  /** In the grammar of `parseQuality`; the empty string is a major triad. */
  quality: string
  bass: PitchClass | null
}

export interface ChordSpelling {
  rootName: string
  quality: string
  bassName: string | null
}

export const NO_CHORD = 'N.C.'

const SYMBOL_PATTERN = /^([A-G][#b]?)(.*?)(?:\/([A-G][#b]?))?$/
const THIRD_FIFTH_AND_SEVENTH_INTERVALS = [3, 4, 7, 10, 11]

/** Splits a canonical symbol such as `F#m7/C#`. Returns null for N.C. too. */
export function splitChordSymbol(symbol: string): ChordSpelling | null {
  const match = SYMBOL_PATTERN.exec(symbol)
  if (!match || !parseQuality(match[2])) return null
  return { rootName: match[1], quality: match[2], bassName: match[3] ?? null }
}

export function joinChordSymbol(spelling: ChordSpelling): string {
  const { rootName, quality, bassName } = spelling
  return rootName + quality + (bassName ? `/${bassName}` : '')
}

/** Reads a canonical ASCII symbol. Returns null for N.C. and for other text. */
export function parseChord(symbol: string): Chord | null {
  const spelling = splitChordSymbol(symbol)
  return (
    spelling && {
      root: getPitchClass(spelling.rootName),
      quality: spelling.quality,
      bass: spelling.bassName ? getPitchClass(spelling.bassName) : null,
    }
  )
}

/** Whether a placement can hold `symbol`: a canonical chord or N.C. */
export function isChordSymbol(symbol: string): boolean {
  return symbol === NO_CHORD || splitChordSymbol(symbol) !== null
}

/** Compares pitches, not spellings: A# and Bb are the same chord. */
export function isSameChord(
  firstSymbol: string,
  secondSymbol: string,
): boolean {
  return (
    transposeSymbol(firstSymbol, 0, null) ===
    transposeSymbol(secondSymbol, 0, null)
  )
}

/** An inversion's bass follows the root, so the key of C has E/G#, not E/Ab. */
export function formatChord(chord: Chord, keyName: string | null): string {
  const { root, quality, bass } = chord
  const rootName = spellNoteInKey(root, keyName)
  if (bass === null) return rootName + quality
  const isInversion = THIRD_FIFTH_AND_SEVENTH_INTERVALS.includes(
    toPitchClass(bass - root),
  )
  const bassName = isInversion
    ? spellPitchClass(bass, getFifthsPosition(rootName) + 1.5)
    : spellNoteInKey(bass, keyName)
  return joinChordSymbol({ rootName, quality, bassName })
}

export function transposeChord(chord: Chord, semitones: number): Chord {
  return {
    root: toPitchClass(chord.root + semitones),
    quality: chord.quality,
    bass: chord.bass === null ? null : toPitchClass(chord.bass + semitones),
  }
}

/** Shifts a symbol and spells it for `targetKeyName`. N.C. is unchanged. */
export function transposeSymbol(
  symbol: string,
  semitones: number,
  targetKeyName: string | null,
): string {
  const chord = parseChord(symbol)
  if (!chord) return symbol
  return formatChord(transposeChord(chord, semitones), targetKeyName)
}

/** Reduces a symbol to its basic triad, without the bass. N.C. is unchanged. */
export function simplifySymbol(symbol: string): string {
  const spelling = splitChordSymbol(symbol)
  if (!spelling) return symbol
  return spelling.rootName + getTriadQuality(spelling.quality)
}
