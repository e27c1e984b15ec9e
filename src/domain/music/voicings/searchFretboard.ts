import type { PitchClass } from '../pitch'
import {
  assignFingers,
  countInnerMutedStrings,
  getShapeDifficulty,
} from './fingering'
import { type Fretboard, type FretShape, MUTED } from './fretboard'
import type { ToneRequirements } from './toneRequirements'

const MIN_SOUNDING_STRING_COUNT = 4
/** Above this fret an open string sounds out of place, and is hard to leave ringing. */
const HIGHEST_OPEN_POSITION_FRET = 5

interface SearchLimits {
  maxFretSpan: number
  minSoundingCount: number
}

interface Candidate {
  frets: number[]
  /** What the shape costs before its fingering is known. */
  cost: number
}

/** Sets of pitch classes are 12-bit masks here: the search runs on every transpose. */
function toMask(pitchClasses: PitchClass[]): number {
  return pitchClasses.reduce((mask, pitchClass) => mask | (1 << pitchClass), 0)
}

const BIT_COUNTS_BY_NIBBLE = [0, 1, 1, 2, 1, 2, 2, 3, 1, 2, 2, 3, 2, 3, 3, 4]

function countBits(mask: number): number {
  return (
    BIT_COUNTS_BY_NIBBLE[mask & 15] +
    BIT_COUNTS_BY_NIBBLE[(mask >> 4) & 15] +
    BIT_COUNTS_BY_NIBBLE[mask >> 8]
  )
}

function listAllowedFrets(
  openPitch: number,
  allowedMask: number,
  lastFret: number,
): number[] {
  const frets = []
  for (let fret = 0; fret <= lastFret; fret += 1) {
    if (allowedMask & (1 << ((openPitch + fret) % 12))) frets.push(fret)
  }
  return frets
}

/** Every choice of frets within reach that meets the requirements. */
function listCandidates(
  { tuning, lastFret }: Fretboard,
  { allowed, usual, required, bass }: ToneRequirements,
  { maxFretSpan, minSoundingCount }: SearchLimits,
): Candidate[] {
  const [allowedMask, usualMask, requiredMask] = [allowed, usual, required].map(
    toMask,
  )
  const fretsByString = tuning.map((pitch) =>
    listAllowedFrets(pitch, allowedMask, lastFret),
  )
  const maxMutedCount = tuning.length - minSoundingCount
  const frets = tuning.map(() => MUTED)
  const candidates: Candidate[] = []

  function addCandidate(
    mask: number,
    mutedCount: number,
    highest: number,
  ): void {
    const hasOpenString = frets.includes(0)
    const lacksTreble =
      frets[frets.length - 1] === MUTED && frets[frets.length - 2] === MUTED
    const cost =
      (lacksTreble ? 2.5 : 0) +
      highest * 0.5 +
      mutedCount * 1.2 +
      countInnerMutedStrings(frets) ** 2 * 0.8 +
      countBits(usualMask & ~mask) * 1.5 +
      countBits(mask & ~usualMask) * 3 +
      (hasOpenString && highest > HIGHEST_OPEN_POSITION_FRET ? 4 : 0)
    candidates.push({ frets: frets.slice(), cost })
  }

  function chooseFret(
    string: number,
    mask: number,
    mutedCount: number,
    bassPitch: number,
    lowest: number,
    highest: number,
  ): void {
    if (string === tuning.length) return addCandidate(mask, mutedCount, highest)
    const isBassString = bass !== null && mask === 0
    const missingMask = requiredMask & ~mask
    // With no string to spare, each must sound a tone that is still missing.
    const hasSpareString = countBits(missingMask) < tuning.length - string
    const usableMask = hasSpareString ? allowedMask : missingMask
    for (const fret of fretsByString[string]) {
      if (fret > lowest + maxFretSpan) break
      const pitch = tuning[string] + fret
      const toneMask = 1 << (pitch % 12)
      if (!(usableMask & toneMask)) continue
      if (isBassString ? pitch % 12 !== bass : pitch <= bassPitch) continue
      const nextLowest = fret > 0 && fret < lowest ? fret : lowest
      const nextHighest = fret > highest ? fret : highest
      if (nextHighest - nextLowest > maxFretSpan) continue
      frets[string] = fret
      chooseFret(
        string + 1,
        mask | toneMask,
        mutedCount,
        isBassString ? pitch : bassPitch,
        nextLowest,
        nextHighest,
      )
    }
    if (hasSpareString && mutedCount < maxMutedCount) {
      frets[string] = MUTED
      chooseFret(string + 1, mask, mutedCount + 1, bassPitch, lowest, highest)
    }
  }

  chooseFret(0, 0, 0, 0, lastFret, 0)
  return candidates
}

function findEasiestShapes(
  candidates: Candidate[],
  count: number,
): FretShape[] {
  const ranked: { shape: FretShape; cost: number }[] = []
  candidates.sort((first, second) => first.cost - second.cost)
  for (const { frets, cost } of candidates) {
    // Fingering only adds cost, so no later candidate can enter the ranking.
    if (ranked.length >= count && cost >= ranked[count - 1].cost) break
    const fingers = assignFingers(frets)
    if (!fingers) continue
    const shape = { frets, fingers }
    ranked.push({ shape, cost: cost + getShapeDifficulty(shape) * 0.5 })
    ranked.sort((first, second) => first.cost - second.cost)
  }
  return ranked.slice(0, count).map(({ shape }) => shape)
}

/**
 * Up to `count` playable shapes that meet the requirements, the fullest and
 * easiest first. Only when there is none does the hand stretch one fret further,
 * and only when that fails too is the least important tone left out.
 */
export function searchFretboard(
  fretboard: Fretboard,
  requirements: ToneRequirements,
  count: number,
): FretShape[] {
  const { usual, required } = requirements
  const { maxFretSpan } = fretboard
  const attempts: SearchLimits[] = [
    {
      maxFretSpan,
      minSoundingCount: Math.min(MIN_SOUNDING_STRING_COUNT, usual.length + 1),
    },
    { maxFretSpan: maxFretSpan + 1, minSoundingCount: required.length },
  ]
  for (const limits of attempts) {
    const candidates = listCandidates(fretboard, requirements, limits)
    const shapes = findEasiestShapes(candidates, count)
    if (shapes.length > 0) return shapes
  }
  const reduced = { ...requirements, required: required.slice(0, -1) }
  return searchFretboard(fretboard, reduced, count)
}
