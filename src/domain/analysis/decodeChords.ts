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

interface Run {
  triadClass: number
  start: number
  end: number
}

function listChordRuns(classes: number[]): Run[] {
  const runs: Run[] = []
  classes.forEach((triadClass, index) => {
    if (triadClass === classes[index - 1]) runs[runs.length - 1].end++
    else runs.push({ triadClass, start: index, end: index + 1 })
  })
  return runs.filter((run) => run.triadClass !== NO_CHORD_CLASS)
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
  const runs = listChordRuns(decodeClasses(beats))
  const key = inferKey(
    runs.flatMap(({ triadClass, start, end }) =>
      new Array<string>(Math.ceil((end - start) / BEATS_PER_KEY_VOTE)).fill(
        formatChord(getTriadChord(triadClass), null),
      ),
    ),
  )
  const chords = runs.map(({ triadClass, start, end }) => {
    const { chord, alternatives } = nameChord(
      triadClass,
      averageEvidence(beats.slice(start, end)),
    )
    return {
      startSec: startsSec[start],
      endSec: endsSec[end - 1],
      chord: formatChord(chord, key),
      alternatives: alternatives.map((alternative) =>
        formatChord(alternative, key),
      ),
    }
  })
  return { chords, key }
}
