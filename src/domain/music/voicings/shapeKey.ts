import type { Chord } from '../chord'
import { getTonePitchClasses, getUsualTones } from '../chordTones'
import { spellNoteInKey } from '../key'
import { toPitchClass } from '../pitch'

/**
 * The shape table's key: the chord's notes from the root up, such as `C E G/B`.
 * Two names for the same notes, such as Caug7 and C7#5, share an entry.
 */
export function getShapeKey({ root, quality, bass }: Chord): string {
  const noteNames = getTonePitchClasses(root, getUsualTones(quality))
    .sort(
      (first, second) =>
        toPitchClass(first - root) - toPitchClass(second - root),
    )
    .map((pitchClass) => spellNoteInKey(pitchClass, null))
  const hasOwnBass = bass !== null && bass !== root
  return (
    noteNames.join(' ') + (hasOwnBass ? `/${spellNoteInKey(bass, null)}` : '')
  )
}
