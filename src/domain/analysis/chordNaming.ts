import type { Chord } from '@/domain/music/chord'
import { toPitchClass } from '@/domain/music/pitch'

import {
  type ChordEvidence,
  getTriadChord,
  NO_CHORD_CLASS,
  SEVENTH_COUNT,
} from './chordClasses'

/** The qualities of each triad with no seventh, a minor seventh and a major seventh. */
const QUALITIES_BY_SEVENTH: Record<string, string[]> = {
  '': ['', '7', 'maj7'],
  m: ['m', 'm7'],
  dim: ['dim', 'm7b5'],
}
/** The bass notes that a slash may name, in semitones above the root. */
const SLASH_INTERVALS: Record<string, number[]> = {
  '': [2, 4, 7, 10, 11],
  m: [3, 7, 10],
}
/** A seventh must be this many times as probable as the plain triad. */
const SEVENTH_MARGIN = 1.5
const MIN_SLASH_PROBABILITY = 0.5
const ALTERNATIVE_COUNT = 4

interface Candidate {
  chord: Chord
  probability: number
}

/** The triad with each seventh that it can take, most probable first. */
function rankExtensions(
  triadClass: number,
  evidence: ChordEvidence,
): Candidate[] {
  const triad = getTriadChord(triadClass)
  return (QUALITIES_BY_SEVENTH[triad.quality] ?? [triad.quality])
    .map((quality, seventhIndex) => ({
      chord: { ...triad, quality },
      probability:
        (evidence.triads[triadClass] *
          evidence.sevenths[triad.root * SEVENTH_COUNT + seventhIndex]) /
        (seventhIndex === 0 ? 1 : SEVENTH_MARGIN),
    }))
    .sort((a, b) => b.probability - a.probability)
}

function findSlashBass(
  triadClass: number,
  evidence: ChordEvidence,
): number | null {
  const { root, quality } = getTriadChord(triadClass)
  const basses = (SLASH_INTERVALS[quality] ?? []).map((interval) =>
    toPitchClass(root + interval),
  )
  return (
    basses.find((bass) => evidence.basses[bass] >= MIN_SLASH_PROBABILITY) ??
    null
  )
}

/** Adds the seventh and the bass to a decoded triad, and lists the runner-up chords. */
export function nameChord(
  triadClass: number,
  evidence: ChordEvidence,
): { chord: Chord; alternatives: Chord[] } {
  const [best, ...otherExtensions] = rankExtensions(triadClass, evidence)
  const bass = findSlashBass(triadClass, evidence)
  const rivals = evidence.triads
    .slice(0, NO_CHORD_CLASS)
    .map((_, index) => index)
    .filter((index) => index !== triadClass)
    .sort((a, b) => evidence.triads[b] - evidence.triads[a])
    .slice(0, ALTERNATIVE_COUNT)
    .map((index) => rankExtensions(index, evidence)[0])
  const alternatives = [
    ...(bass === null ? [] : [best]),
    ...otherExtensions,
    ...rivals,
  ]
    .sort((a, b) => b.probability - a.probability)
    .slice(0, ALTERNATIVE_COUNT)
    .map((candidate) => candidate.chord)
  return { chord: { ...best.chord, bass }, alternatives }
}
