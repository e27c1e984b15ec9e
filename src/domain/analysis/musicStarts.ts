import { type ChordEvidence, hasChord } from './chordClasses'
import { CHORD_FRAME_RATE } from './pitchFeatures'
import { listRuns } from './runs'

const MAX_DELAY_FRAME_COUNT = 3 * CHORD_FRAME_RATE

/**
 * After speech, the final head's long context keeps it at no-chord for up to 3 s of music, which
 * the live head detects at once. Those frames take the live head's triads, if that head detects
 * chords throughout the 3 s and the final head agrees by their end.
 */
export function restoreMusicStarts(
  frames: ChordEvidence[],
  liveTriads: number[][],
): ChordEvidence[] {
  const restored = frames.slice()
  const runs = listRuns(liveTriads.map((triads) => Number(hasChord(triads))))
  for (const { value, start, end } of runs) {
    const delayEnd = start + MAX_DELAY_FRAME_COUNT
    if (!value || end <= delayEnd || !hasChord(frames[delayEnd].triads))
      continue
    for (let index = start; index < delayEnd; index++) {
      if (!hasChord(frames[index].triads))
        restored[index] = { ...frames[index], triads: liveTriads[index] }
    }
  }
  return restored
}
