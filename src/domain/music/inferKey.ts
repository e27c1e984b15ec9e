import { parseChord, splitChordSymbol } from './chord'
import { formatKey, type Key } from './key'
import { getPitchClass, type PitchClass, toPitchClass } from './pitch'
import { getTriadQuality } from './quality'

type TriadKind = 'major' | 'minor' | 'diminished' | 'either'

interface Harmony {
  root: PitchClass
  triad: TriadKind
}

/** How strongly a triad suggests the key, indexed by semitones above the tonic. */
type KeyProfile = Record<Exclude<TriadKind, 'either'>, number[]>

// prettier-ignore
const MAJOR_PROFILE: KeyProfile = {
  //           1    b2  2    b3  3    4    #4   5    b6  6    b7   7
  major:      [6,   0,  1,   1,  1.5, 4.5, 0,   3.5, 2,  2,   2,   0],
  minor:      [0,   0,  3.5, 0,  3,   2,   0,   0,   0,  3.5, 0,   0],
  diminished: [1,   1,  1,   1,  1,   0,   1.5, 0,   1,  0,   0,   2],
}

// prettier-ignore
const MINOR_PROFILE: KeyProfile = {
  //           1    b2 2    b3   3  4    #4 5    b6   6  b7   7
  major:      [0.5, 1, 0.5, 3.5, 0, 2.5, 0, 4,   4,   0, 3,   0],
  minor:      [6,   0, 1,   0,   0, 3,   0, 3,   0,   0, 0.5, 0],
  diminished: [1,   0, 3,   0,   0, 0,   1, 0,   0,   1, 0,   2],
}

const FIRST_CHORD_BONUS = 0.7
const LAST_CHORD_BONUS = 0.2
const CADENCE_BONUS = 1.75

const KEYS: Key[] = [false, true].flatMap((isMinor) =>
  Array.from({ length: 12 }, (_, tonic) => ({ tonic, isMinor })),
)

function toHarmony(symbol: string): Harmony[] {
  const chord = parseChord(symbol)
  if (!chord) return []
  const { root, quality } = chord
  const triad = getTriadQuality(quality)
  if (triad === 'm') return [{ root, triad: 'minor' }]
  if (triad === 'dim') return [{ root, triad: 'diminished' }]
  return [{ root, triad: /^5|sus/.test(quality) ? 'either' : 'major' }]
}

function getFit({ root, triad }: Harmony, key: Key): number {
  const profile = key.isMinor ? MINOR_PROFILE : MAJOR_PROFILE
  const degree = toPitchClass(root - key.tonic)
  return triad === 'either'
    ? Math.max(profile.major[degree], profile.minor[degree])
    : profile[triad][degree]
}

function isTonicChord({ root, triad }: Harmony, key: Key): boolean {
  return (
    root === key.tonic &&
    (triad === 'either' || triad === (key.isMinor ? 'minor' : 'major'))
  )
}

function scoreKey(harmonies: Harmony[], key: Key): number {
  let totalFit = 0
  harmonies.forEach((harmony, index) => {
    const previous = harmonies[index - 1]
    const isCadence =
      previous?.triad === 'major' &&
      toPitchClass(previous.root - key.tonic) === 7 &&
      isTonicChord(harmony, key)
    totalFit += getFit(harmony, key) + (isCadence ? CADENCE_BONUS : 0)
  })
  const last = harmonies[harmonies.length - 1]
  return (
    totalFit / harmonies.length +
    (isTonicChord(harmonies[0], key) ? FIRST_CHORD_BONUS : 0) +
    (isTonicChord(last, key) ? LAST_CHORD_BONUS : 0)
  )
}

/** F# and Gb, and D#m and Ebm, are equally usual, so the sheet's spelling decides. */
function spellKey(key: Key, symbols: string[]): string {
  if (key.tonic !== (key.isMinor ? 3 : 6)) return formatKey(key)
  const tonicName = symbols
    .map((symbol) => splitChordSymbol(symbol)?.rootName)
    .find((rootName) => rootName && getPitchClass(rootName) === key.tonic)
  return tonicName ? tonicName + (key.isMinor ? 'm' : '') : formatKey(key)
}

/**
 * The most probable key of a song, from its chord symbols in playing order with
 * repeats. Null when none of them is a chord.
 */
export function inferKey(symbols: string[]): string | null {
  const harmonies = symbols.flatMap(toHarmony)
  if (harmonies.length === 0) return null
  const scores = KEYS.map((key) => scoreKey(harmonies, key))
  return spellKey(KEYS[scores.indexOf(Math.max(...scores))], symbols)
}
