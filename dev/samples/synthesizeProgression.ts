import { createRandom } from './random'

export interface ProgressionOptions {
  /** Symbols such as 'G', 'F#m7' or 'C/E'. */
  chords: string[]
  secondsPerChord: number
  sampleRate: number
  /** The progression loops to fill this length. Defaults to one pass. */
  durationSec?: number
  /** Defaults to the count that is nearest to two strums a second. */
  strumsPerChord?: number
  tuningCents?: number
}

// Independent of src/domain/music, so that a fault there cannot cancel out in a test.
const PITCH_CLASSES: Record<string, number> = {
  C: 0,
  D: 2,
  E: 4,
  F: 5,
  G: 7,
  A: 9,
  B: 11,
}
const INTERVALS: Record<string, number[]> = {
  '': [0, 4, 7],
  m: [0, 3, 7],
  '7': [0, 4, 7, 10],
  maj7: [0, 4, 7, 11],
  m7: [0, 3, 7, 10],
  sus2: [0, 2, 7],
  sus4: [0, 5, 7],
  dim: [0, 3, 6],
  m7b5: [0, 3, 6, 10],
  aug: [0, 4, 8],
}
const LOW_E_MIDI_NOTE = 40
const PARTIAL_COUNT = 8
const STRING_DELAY_SEC = 0.006
const RELEASE_SEC = 0.02
const PICK_NOISE_SEC = 0.015

function parsePitchClass(name: string): number {
  return (
    PITCH_CLASSES[name[0]] + (name[1] === '#' ? 1 : name[1] === 'b' ? 11 : 0)
  )
}

function voiceChord(symbol: string): number[] {
  const match = /^([A-G][#b]?)([^/]*)(?:\/([A-G][#b]?))?$/.exec(symbol)
  const intervals = match && INTERVALS[match[2]]
  if (!match || !intervals)
    throw new Error(`Cannot synthesize chord symbol "${symbol}"`)
  const root = parsePitchClass(match[1])
  const getNoteFrom = (lowest: number, pitchClass: number): number =>
    lowest + ((pitchClass + 120 - lowest) % 12)
  return [
    getNoteFrom(LOW_E_MIDI_NOTE, parsePitchClass(match[3] ?? match[1])),
    ...intervals.map((interval) =>
      getNoteFrom(LOW_E_MIDI_NOTE + 13, root + interval),
    ),
    getNoteFrom(LOW_E_MIDI_NOTE + 24, root),
  ].sort((a, b) => a - b)
}

function addPluck(
  output: Float32Array,
  frequencyHz: number,
  sampleRate: number,
): void {
  for (let partial = 1; partial <= PARTIAL_COUNT; partial++) {
    const angle = (2 * Math.PI * partial * frequencyHz) / sampleRate
    if (angle >= Math.PI) return
    // A two-pole resonator gives a decaying sinusoid with no call to Math.sin per sample.
    const radius = Math.exp(-(1.5 + 0.8 * partial) / sampleRate)
    const feedback = 2 * radius * Math.cos(angle)
    let previous = 0
    let current = (0.07 * Math.sin(angle)) / partial ** 1.3
    for (let index = 0; index < output.length; index++) {
      output[index] += current
      const next = feedback * current - radius * radius * previous
      previous = current
      current = next
    }
  }
}

function synthesizeStrum(
  symbol: string,
  sampleCount: number,
  { sampleRate, tuningCents = 0 }: ProgressionOptions,
): Float32Array {
  const strum = new Float32Array(sampleCount)
  voiceChord(symbol).forEach((midiNote, stringIndex) => {
    const frequencyHz = 440 * 2 ** ((midiNote - 69 + tuningCents / 100) / 12)
    const delay = Math.round(stringIndex * STRING_DELAY_SEC * sampleRate)
    addPluck(strum.subarray(delay), frequencyHz, sampleRate)
  })
  const random = createRandom(1)
  return strum.map((sample, index) => {
    const pickNoise =
      index < PICK_NOISE_SEC * sampleRate ? 0.1 * (random() - 0.5) : 0
    return (
      (sample + pickNoise) *
      Math.min(1, (sampleCount - index) / (RELEASE_SEC * sampleRate))
    )
  })
}

/** A deterministic, guitar-like strummed loop that starts on its first chord at time 0. */
export function synthesizeProgression(
  options: ProgressionOptions,
): Float32Array {
  const { chords, secondsPerChord, sampleRate } = options
  const durationSec = options.durationSec ?? chords.length * secondsPerChord
  const strumsPerChord =
    options.strumsPerChord ?? Math.max(1, Math.round(2 * secondsPerChord))
  const samplesPerStrum = (secondsPerChord * sampleRate) / strumsPerChord
  const strums = chords.map((chord) =>
    synthesizeStrum(chord, Math.floor(samplesPerStrum), options),
  )
  const output = new Float32Array(Math.round(durationSec * sampleRate))
  for (let index = 0; index * samplesPerStrum < output.length; index++) {
    const start = Math.round(index * samplesPerStrum)
    const strum = strums[Math.floor(index / strumsPerChord) % chords.length]
    output.set(strum.subarray(0, output.length - start), start)
  }
  return output
}
