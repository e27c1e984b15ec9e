/** Semitones above C, 0 to 11. */
export type PitchClass = number

/** Note names in fifths. A name's position is its distance in fifths from C. */
const NOTES_BY_FIFTHS = 'Gb Db Ab Eb Bb F C G D A E B F# C# G# D# A#'.split(' ')
const LETTERS_BY_FIFTHS = 'FCGDAEB'

export function toPitchClass(semitones: number): PitchClass {
  return ((semitones % 12) + 12) % 12
}

/** The position of a note name on the line of fifths: C is 0, G 1, Bb -2. */
export function getFifthsPosition(noteName: string): number {
  const accidentalOffset = { '#': 7, b: -7 }[noteName.slice(1)] ?? 0
  return LETTERS_BY_FIFTHS.indexOf(noteName.charAt(0)) - 1 + accidentalOffset
}

/** `noteName` is a letter A to G with an optional `#` or `b`. */
export function getPitchClass(noteName: string): PitchClass {
  return toPitchClass(getFifthsPosition(noteName) * 7)
}

/**
 * Names a pitch class with the spelling nearest to `centerPosition` on the line
 * of fifths. A white key is always a natural: never Cb or E#.
 */
export function spellPitchClass(
  pitchClass: PitchClass,
  centerPosition: number,
): string {
  const position = toPitchClass(pitchClass * 7 + 1) - 1
  const isFlatNearer = position > 5 && position - centerPosition > 6
  return NOTES_BY_FIFTHS[(isFlatNearer ? position - 12 : position) + 6]
}

/** Replaces the ASCII accidentals of a chord, key or note with ♯ and ♭. */
export function toTypographicSymbol(symbol: string): string {
  return symbol.replace(/#/g, '♯').replace(/b/g, '♭')
}
