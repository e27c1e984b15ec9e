import type { Chord } from '../chord'
import {
  type ChordTone,
  getChordTones,
  getTonePitchClasses,
} from '../chordTones'
import { type PitchClass, toPitchClass } from '../pitch'
import { type Fretboard, getShapePitches } from './fretboard'

/** What a shape on one fretboard may and must sound to be a given chord. */
export interface ToneRequirements {
  allowed: PitchClass[]
  /** The tones of a complete voicing. */
  usual: PitchClass[]
  required: PitchClass[]
  /** The lowest note; null where the instrument has no bass strings. */
  bass: PitchClass | null
}

/** Thirds and sevenths say most about a chord, then its highest colour tones. */
function getImportance({ interval, semitones }: ChordTone): number {
  return /^b*[37]$/.test(interval) ? 100 : semitones
}

/**
 * A chord with more required tones than the hand can hold loses the least
 * important: on the ukulele the bass note first, then on both the root.
 */
export function getToneRequirements(
  chord: Chord,
  fretboard: Fretboard,
): ToneRequirements {
  const tones = getChordTones(chord.quality)
  const bass = chord.bass ?? chord.root
  const getPitchClasses = (selected: readonly ChordTone[]): PitchClass[] =>
    getTonePitchClasses(chord.root, selected)
  const usual = getPitchClasses(
    tones.filter((tone) => tone.presence !== 'permitted'),
  )
  // Four strings play a five-note chord without its root, as method books teach.
  const isRootOptional =
    !fretboard.hasBassStrings && usual.length > fretboard.tuning.length
  const required = getPitchClasses(
    tones
      .filter((tone) => tone.presence === 'required')
      .filter((tone) => !(isRootOptional && tone.interval === '1'))
      .sort((first, second) => getImportance(second) - getImportance(first)),
  )
  if (fretboard.hasBassStrings) required.unshift(bass)
  else if (chord.bass !== null) required.push(bass)

  return {
    allowed: Array.from(new Set([bass, ...getPitchClasses(tones)])),
    usual: Array.from(new Set([bass, ...usual])),
    required: Array.from(new Set(required)).slice(0, fretboard.toneCapacity),
    bass: fretboard.hasBassStrings ? bass : null,
  }
}

/** The chord-tone check: no foreign note, every required one, and the right bass. */
export function meetsToneRequirements(
  frets: number[],
  fretboard: Fretboard,
  { allowed, required, bass }: ToneRequirements,
): boolean {
  const pitches = getShapePitches(frets, fretboard)
  const pitchClasses = pitches.map(toPitchClass)
  return (
    pitchClasses.every((pitchClass) => allowed.includes(pitchClass)) &&
    required.every((pitchClass) => pitchClasses.includes(pitchClass)) &&
    (bass === null || toPitchClass(Math.min(...pitches)) === bass)
  )
}
