import { formatChord } from '@/domain/music/chord'
import { inferKey } from '@/domain/music/inferKey'

import {
  type ChordEvidence,
  getTriadChord,
  NO_CHORD_CLASS,
} from './chordClasses'
import { nameChord } from './chordNaming'
import { averageEvidence, averageFrames } from './evidence'
import { CHORD_FRAME_RATE } from './pitchFeatures'
import { blendRepeats } from './repetition'
import { listRuns, type Run } from './runs'
import { favorTypicalSevenths, splitAtSeventhChanges } from './sevenths'
import { scoreTriads } from './triadScores'
import type { DetectedChord } from './types'
import { findBestPath } from './viterbi'

const SWITCH_PENALTY = 2
/** How much the network's doubt that a chord begins at a beat adds to the penalty there. */
const CHANGE_EVIDENCE_WEIGHT = 2
const CHANGE_PROBABILITY_FLOOR = 0.01
/** A long chord counts toward the key once for each bar. */
const BEATS_PER_KEY_VOTE = 4

export interface DecoderInput {
  frames: ChordEvidence[]
  changeProbabilities: number[]
  beatTimesSec: number[]
  durationSec: number
}

function getSwitchPenalty(
  changeProbabilities: number[],
  timeSec: number,
): number {
  const frame = Math.ceil(timeSec * CHORD_FRAME_RATE)
  const probability = changeProbabilities
    .slice(Math.max(0, frame - 2), frame + 2)
    .reduce((sum, value) => sum + value, CHANGE_PROBABILITY_FLOOR)
  return (
    SWITCH_PENALTY - CHANGE_EVIDENCE_WEIGHT * Math.log(Math.min(1, probability))
  )
}

function inferKeyFromRuns(runs: Run[]): string | null {
  return inferKey(
    runs.flatMap(({ value, start, end }) =>
      new Array<string>(Math.ceil((end - start) / BEATS_PER_KEY_VOTE)).fill(
        formatChord(getTriadChord(value), null),
      ),
    ),
  )
}

function getRunEvidence(runs: Run[], beats: ChordEvidence[]): ChordEvidence[] {
  const means = runs.map(({ start, end }) =>
    averageEvidence(beats.slice(start, end)),
  )
  const typicalByClass: ChordEvidence[] = []
  return runs.map(({ value }, index) => {
    typicalByClass[value] ??= averageEvidence(
      means.filter((_, other) => runs[other].value === value),
    )
    return favorTypicalSevenths(means[index], typicalByClass[value])
  })
}

/** Decodes one triad per beat, so that every change falls on a beat. */
export function decodeChords(input: DecoderInput): {
  chords: DetectedChord[]
  key: string | null
} {
  const { frames, changeProbabilities, beatTimesSec, durationSec } = input
  const startsSec = [...new Set([0, ...beatTimesSec])].filter(
    (timeSec) => timeSec < durationSec,
  )
  const endsSec = [...startsSec.slice(1), durationSec]
  const penalties = startsSec.map((timeSec) =>
    getSwitchPenalty(changeProbabilities, timeSec),
  )
  const decodeClasses = (beats: ChordEvidence[]): number[] =>
    findBestPath(
      beats.map(({ triads }, beat) =>
        scoreTriads(
          triads,
          (endsSec[beat] - startsSec[beat]) * CHORD_FRAME_RATE,
        ),
      ),
      (beat) => penalties[beat],
    ).states

  const ownBeats = startsSec.map((startSec, beat) =>
    averageFrames(frames, startSec, endsSec[beat]),
  )
  const beats = blendRepeats(ownBeats, decodeClasses(ownBeats))
  const triadRuns = listRuns(decodeClasses(beats)).filter(
    (run) => run.value !== NO_CHORD_CLASS,
  )
  const key = inferKeyFromRuns(triadRuns)
  const runs = triadRuns.flatMap((run) => splitAtSeventhChanges(run, beats))
  const chords: DetectedChord[] = []
  getRunEvidence(runs, beats).forEach((evidence, index) => {
    const { value, start, end } = runs[index]
    const named = nameChord(value, evidence)
    const [chord, ...alternatives] = [named.chord, ...named.alternatives].map(
      (candidate) => formatChord(candidate, key),
    )
    const previous = chords[chords.length - 1]
    if (previous?.chord === chord && previous.endSec === startsSec[start])
      previous.endSec = endsSec[end - 1]
    else
      chords.push({
        startSec: startsSec[start],
        endSec: endsSec[end - 1],
        chord,
        alternatives,
      })
  })
  return { chords, key }
}
