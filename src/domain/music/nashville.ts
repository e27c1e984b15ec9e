import { parseChord } from './chord'
import { parseKey } from './key'
import { type PitchClass, toPitchClass } from './pitch'

const DEGREE_NAMES = '1 b2 2 b3 3 4 #4 5 b6 6 b7 7'.split(' ')
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹'

/**
 * Writes a chord as a scale degree of the key: G7 in C is 5⁷. Degrees count
 * from the tonic in minor keys too, so Am in A minor is 1m.
 */
export function toNashvilleNumber(symbol: string, keyName: string): string {
  const chord = parseChord(symbol)
  const key = parseKey(keyName)
  if (!chord || !key) return symbol
  const getDegreeName = (pitchClass: PitchClass): string =>
    DEGREE_NAMES[toPitchClass(pitchClass - key.tonic)]
  // Digits that follow the degree directly are raised, or 5⁷ would read as 57.
  const quality = chord.quality.replace(/^[\d/]+/, (extension) =>
    extension.replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS[Number(digit)]),
  )
  const bassSuffix = chord.bass === null ? '' : `/${getDegreeName(chord.bass)}`
  return getDegreeName(chord.root) + quality + bassSuffix
}
