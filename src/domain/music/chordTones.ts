import { type Chord, parseChord, splitChordSymbol } from './chord'
import {
  getFifthsPosition,
  getPitchClass,
  type PitchClass,
  spellPitchClass,
  toPitchClass,
} from './pitch'
import { parseQuality, type QualityParts } from './quality'

/**
 * A `required` tone defines the chord. An `optional` one belongs to it but may be
 * left out, like the fifth of a seventh chord. A `permitted` one is not wrong but
 * is normally left out, like the eleventh of a thirteenth chord.
 */
export type TonePresence = 'required' | 'optional' | 'permitted'

export interface ChordTone {
  /** A scale degree with its accidentals, such as `5`, `b7` or `#11`. */
  interval: string
  /** Above the root; a ninth is 14. */
  semitones: number
  presence: TonePresence
}

type ToneMap = Map<string, TonePresence>

export const MIDDLE_C_PITCH = 60

const MAJOR_SCALE_SEMITONES = [0, 2, 4, 5, 7, 9, 11]
const MAJOR_SCALE_FIFTHS = [0, 2, 4, -1, 1, 3, 5]
const TRIAD_INTERVALS = {
  '': ['1', '3', '5'],
  m: ['1', 'b3', '5'],
  dim: ['1', 'b3', 'b5'],
  aug: ['1', '3', '#5'],
}

function measureInterval(interval: string): {
  semitones: number
  fifths: number
} {
  const degreeText = interval.replace(/^[#b]+/, '')
  const accidentalCount = interval.length - degreeText.length
  const alteration = interval[0] === 'b' ? -accidentalCount : accidentalCount
  const stepCount = Number(degreeText) - 1
  const octaveSemitones = 12 * Math.floor(stepCount / 7)
  return {
    semitones:
      MAJOR_SCALE_SEMITONES[stepCount % 7] + octaveSemitones + alteration,
    fifths: MAJOR_SCALE_FIFTHS[stepCount % 7] + 7 * alteration,
  }
}

function addExtension(tones: ToneMap, parts: QualityParts): void {
  const { triad, extension } = parts
  if (extension === '') return
  if (extension === '5') {
    if (triad === '') tones.delete('3')
    return
  }
  if (extension.startsWith('6')) {
    tones.set('6', 'required')
    if (extension === '6/9') tones.set('9', 'required')
    return
  }
  const flatSeventh = triad === 'dim' ? 'bb7' : 'b7'
  tones.set(extension.startsWith('maj') ? '7' : flatSeventh, 'required')
  const degree = Number(extension.replace('maj', ''))
  if (degree > 9) tones.set('9', 'optional')
  if (degree > 11) tones.set('11', 'permitted')
  if (degree > 7) tones.set(String(degree), 'required')
  // The eleventh clashes with a major third, so players leave the third out.
  if (degree === 11 && tones.has('3')) tones.set('3', 'permitted')
}

function applyModifier(tones: ToneMap, modifier: string): void {
  if (modifier === 'alt') {
    for (const interval of ['5', '9']) tones.delete(interval)
    if (!tones.has('7')) tones.set('b7', 'required')
    if (!tones.has('#9')) tones.set('#9', 'optional')
    if (!tones.has('b9')) tones.set('b9', 'permitted')
    if (!tones.has('b5')) tones.set('b5', 'permitted')
    tones.set('#5', 'required')
  } else if (modifier === 'no5') {
    for (const interval of ['5', 'b5', '#5']) tones.delete(interval)
  } else if (modifier === 'no3' || modifier.startsWith('sus')) {
    for (const interval of ['3', 'b3']) tones.delete(interval)
    if (modifier !== 'no3') tones.set(modifier.slice(3), 'required')
  } else if (modifier.startsWith('add')) {
    tones.set(modifier.slice(3), 'required')
  } else {
    // An alteration such as b9 replaces the natural degree.
    tones.delete(modifier.slice(1))
    tones.set(modifier, 'required')
  }
}

function buildChordTones(quality: string): ChordTone[] {
  const parts = parseQuality(quality)
  if (!parts) throw new Error(`quality "${quality}" is not canonical`)
  const tones: ToneMap = new Map(
    TRIAD_INTERVALS[parts.triad].map((interval) => [interval, 'required']),
  )
  addExtension(tones, parts)
  for (const modifier of parts.modifiers) applyModifier(tones, modifier)
  if (tones.size > 3 && tones.has('5')) tones.set('5', 'optional')
  return Array.from(tones, ([interval, presence]) => ({
    interval,
    semitones: measureInterval(interval).semitones,
    presence,
  })).sort((first, second) => first.semitones - second.semitones)
}

const tonesByQuality = new Map<string, readonly ChordTone[]>()

/** The tones of a quality, lowest first. Throws outside the canonical grammar. */
export function getChordTones(quality: string): readonly ChordTone[] {
  const tones = tonesByQuality.get(quality) ?? buildChordTones(quality)
  tonesByQuality.set(quality, tones)
  return tones
}

/** The distinct pitch classes of `tones` above `root`, in the tones' order. */
export function getTonePitchClasses(
  root: PitchClass,
  tones: readonly ChordTone[],
): PitchClass[] {
  const pitchClasses = tones.map((tone) => toPitchClass(root + tone.semitones))
  return Array.from(new Set(pitchClasses))
}

/** The tones that sound when an instrument has no limit on their number. */
export function getUsualTones(quality: string): ChordTone[] {
  return getChordTones(quality).filter((tone) => tone.presence !== 'permitted')
}

/** MIDI pitches of the chord in root position near middle C, without its bass. */
export function getRootPositionPitches({ root, quality }: Chord): number[] {
  const rootPitch = MIDDLE_C_PITCH + (root < 7 ? root : root - 12)
  const pitches = getUsualTones(quality).map(
    (tone) => rootPitch + tone.semitones,
  )
  return Array.from(new Set(pitches))
}

/** MIDI pitches for hearing a chord: its bass, then its tones. None for N.C. */
export function getChordPitches(symbol: string): number[] {
  const chord = parseChord(symbol)
  if (!chord) return []
  const pitches = getRootPositionPitches(chord)
  const ceilingPitch = pitches[0] - 3
  const bassPitch =
    ceilingPitch - toPitchClass(ceilingPitch - (chord.bass ?? chord.root))
  return [bassPitch, ...pitches]
}

/** Names a MIDI pitch by its role in the chord: the third of D is F#, of Ebm Gb. */
export function spellChordNote(symbol: string, pitch: number): string {
  const pitchClass = toPitchClass(pitch)
  const spelling = splitChordSymbol(symbol)
  if (!spelling) throw new Error(`symbol "${symbol}" is not a chord`)
  const { rootName, quality, bassName } = spelling
  const root = getPitchClass(rootName)
  if (pitchClass === root) return rootName
  if (bassName && pitchClass === getPitchClass(bassName)) return bassName
  const tone = getChordTones(quality).find(
    ({ semitones }) => toPitchClass(root + semitones) === pitchClass,
  )
  const fifths = tone ? measureInterval(tone.interval).fifths : 0
  return spellPitchClass(pitchClass, getFifthsPosition(rootName) + fifths)
}
