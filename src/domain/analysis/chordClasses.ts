import type { Chord } from '@/domain/music/chord'

/** A triad class is `root * TRIAD_QUALITIES.length + qualityIndex`, or NO_CHORD_CLASS. */
export const TRIAD_QUALITIES = ['', 'm', 'dim', 'aug', 'sus2', 'sus4']
export const NO_CHORD_CLASS = 12 * TRIAD_QUALITIES.length
export const CLASS_COUNT = NO_CHORD_CLASS + 1
/** None, minor and major. */
export const SEVENTH_COUNT = 3

// The channels of each pitch class in a network output, after those of the triads.
const SEVENTH_CHANNEL = 6
const BASS_CHANNEL = 9
const NO_CHORD_CHANNEL = 10
const CHANGE_CHANNEL = 11
const CHANNEL_COUNT = 12

/** Probabilities for one frame, or their mean over a span. */
export interface ChordEvidence {
  /** By triad class. */
  triads: number[]
  /** By `root * SEVENTH_COUNT + seventhIndex`, given that root. */
  sevenths: number[]
  /** By pitch class. */
  basses: number[]
}

export function getTriadChord(triadClass: number): Chord {
  return {
    root: Math.floor(triadClass / TRIAD_QUALITIES.length),
    quality: TRIAD_QUALITIES[triadClass % TRIAD_QUALITIES.length],
    bass: null,
  }
}

export function hasChord(triadProbabilities: number[]): boolean {
  return triadProbabilities[NO_CHORD_CLASS] < 0.5
}

function applySoftmax(logits: number[]): number[] {
  const maximum = Math.max(...logits)
  const count = logits.length
  let sum = 0
  for (let index = 0; index < count; index++) {
    sum += logits[index] = Math.exp(logits[index] - maximum)
  }
  for (let index = 0; index < count; index++) logits[index] /= sum
  return logits
}

function getChannelMean(output: Float64Array, channel: number): number {
  let sum = 0
  for (let root = 0; root < 12; root++)
    sum += output[root * CHANNEL_COUNT + channel]
  return sum / 12
}

/** The probability of each triad class in a network output. */
export function readTriads(output: Float64Array): number[] {
  const logits: number[] = []
  for (let root = 0; root < 12; root++) {
    for (let quality = 0; quality < SEVENTH_CHANNEL; quality++) {
      logits.push(output[root * CHANNEL_COUNT + quality])
    }
  }
  logits.push(getChannelMean(output, NO_CHORD_CHANNEL))
  return applySoftmax(logits)
}

export function readEvidence(output: Float64Array): ChordEvidence {
  const sevenths: number[] = []
  const basses: number[] = []
  for (let row = 0; row < output.length; row += CHANNEL_COUNT) {
    const first = row + SEVENTH_CHANNEL
    sevenths.push(
      ...applySoftmax([output[first], output[first + 1], output[first + 2]]),
    )
    basses.push(output[row + BASS_CHANNEL])
  }
  return { triads: readTriads(output), sevenths, basses: applySoftmax(basses) }
}

/** The probability that a new chord begins in this frame. */
export function readChangeProbability(output: Float64Array): number {
  return 1 / (1 + Math.exp(-getChannelMean(output, CHANGE_CHANNEL)))
}

export function transposeEvidence(
  evidence: ChordEvidence,
  semitones: number,
): ChordEvidence {
  const rotateRoots = (values: number[]): number[] => {
    const split = (-semitones * values.length) / 12
    return [...values.slice(split), ...values.slice(0, split)]
  }
  const { triads, sevenths, basses } = evidence
  return {
    triads: [
      ...rotateRoots(triads.slice(0, NO_CHORD_CLASS)),
      triads[NO_CHORD_CLASS],
    ],
    sevenths: rotateRoots(sevenths),
    basses: rotateRoots(basses),
  }
}
