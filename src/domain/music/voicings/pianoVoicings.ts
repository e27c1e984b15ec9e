import type { Chord } from '../chord'
import {
  getRootPositionPitches,
  getTonePitchClasses,
  getUsualTones,
  MIDDLE_C_PITCH,
} from '../chordTones'
import { type PitchClass, toPitchClass } from '../pitch'

/** The right hand keeps this many semitones from the bass, or the two would blur. */
const MIN_BASS_DISTANCE = 3

/** Stacks `pitchClasses` within the octave that begins at `lowestPitch`. */
function stackPitches(
  pitchClasses: PitchClass[],
  lowestPitch: number,
): number[] {
  return pitchClasses
    .map((pitchClass) => lowestPitch + toPitchClass(pitchClass - lowestPitch))
    .sort((first, second) => first - second)
}

/**
 * MIDI pitches, lowest first: root position and then each inversion. A slash
 * chord keeps its bass under every inversion, the nearest first.
 */
export function getPianoVoicings(chord: Chord): number[][] {
  const { root, quality, bass } = chord
  const pitchClasses = getTonePitchClasses(root, getUsualTones(quality))
  if (bass === null || bass === root) {
    const rootPosition = getRootPositionPitches(chord)
    const inversions = stackPitches(pitchClasses, rootPosition[0])
      .slice(1)
      .map((lowestPitch) => stackPitches(pitchClasses, lowestPitch))
    return [rootPosition, ...inversions]
  }
  const bassPitch = MIDDLE_C_PITCH - 12 + bass
  return stackPitches(pitchClasses, bassPitch + MIN_BASS_DISTANCE).map(
    (lowestPitch) => [bassPitch, ...stackPitches(pitchClasses, lowestPitch)],
  )
}
