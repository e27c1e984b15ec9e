import { type ChordEvidence, CLASS_COUNT, SEVENTH_COUNT } from './chordClasses'
import { createZeros } from './model/linear'
import { CHORD_FRAME_RATE } from './pitchFeatures'

function addScaled(sums: number[], values: number[], weight: number): void {
  for (let index = 0, count = sums.length; index < count; index++) {
    sums[index] += weight * values[index]
  }
}

export function averageEvidence(
  items: ChordEvidence[],
  weights = items.map(() => 1),
): ChordEvidence {
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0)
  const mean = {
    triads: createZeros(CLASS_COUNT),
    sevenths: createZeros(12 * SEVENTH_COUNT),
    basses: createZeros(12),
  }
  items.forEach(({ triads, sevenths, basses }, index) => {
    const weight = weights[index] / totalWeight
    addScaled(mean.triads, triads, weight)
    addScaled(mean.sevenths, sevenths, weight)
    addScaled(mean.basses, basses, weight)
  })
  return mean
}

/** The mean of the frames between two times, each weighted by its overlap with that span. */
export function averageFrames(
  frames: ChordEvidence[],
  startSec: number,
  endSec: number,
): ChordEvidence {
  // Frame n is centered on n / CHORD_FRAME_RATE, so it covers positions n to n + 1 here.
  const start = startSec * CHORD_FRAME_RATE + 0.5
  const end = endSec * CHORD_FRAME_RATE + 0.5
  const items: ChordEvidence[] = []
  const weights: number[] = []
  for (let frame = Math.floor(start); frame < end; frame++) {
    items.push(frames[Math.min(frame, frames.length - 1)])
    weights.push(Math.min(end, frame + 1) - Math.max(start, frame))
  }
  return averageEvidence(items, weights)
}
