import {
  getFifthsPosition,
  getPitchClass,
  type PitchClass,
  spellPitchClass,
  toPitchClass,
} from './pitch'

export interface Key {
  tonic: PitchClass
  isMinor: boolean
}

const MAJOR_KEY_NAMES = 'C Db D Eb E F F# G Ab A Bb B'.split(' ')
const MINOR_KEY_NAMES = 'Cm C#m Dm Ebm Em Fm F#m Gm G#m Am Bbm Bm'.split(' ')

/** The 24 keys under their usual names, majors first. */
export const KEY_NAMES = [...MAJOR_KEY_NAMES, ...MINOR_KEY_NAMES]

const KEY_PATTERN = /^([A-G][#b]?)(m?)$/

/** Reads `G`, `Bb` or `F#m`; returns null for anything else. */
export function parseKey(keyName: string): Key | null {
  const match = KEY_PATTERN.exec(keyName)
  return match && { tonic: getPitchClass(match[1]), isMinor: match[2] === 'm' }
}

export function formatKey({ tonic, isMinor }: Key): string {
  return (isMinor ? MINOR_KEY_NAMES : MAJOR_KEY_NAMES)[tonic]
}

/** A shift by whole octaves keeps the spelling, so Gb does not become F#. */
export function transposeKey(keyName: string, semitones: number): string {
  const key = parseKey(keyName)
  if (!key || toPitchClass(semitones) === 0) return keyName
  return formatKey({ ...key, tonic: toPitchClass(key.tonic + semitones) })
}

/**
 * Spells a note as a player expects it in the key: F# in D, Gb in Db. Borrowed
 * chords follow their function, so G has Bb and not A#. No key reads as C.
 */
export function spellNoteInKey(
  pitchClass: PitchClass,
  keyName: string | null,
): string {
  const [, tonicName = 'C', minorSuffix] = KEY_PATTERN.exec(keyName ?? '') ?? []
  const centerOffset = minorSuffix ? -0.5 : 1.5
  return spellPitchClass(
    pitchClass,
    getFifthsPosition(tonicName) + centerOffset,
  )
}
