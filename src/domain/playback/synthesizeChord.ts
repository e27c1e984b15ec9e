const DURATION_SEC = 2.2
const STRUM_INTERVAL_SEC = 0.022
const ATTACK_SEC = 0.004
const RELEASE_SEC = 0.15
const PEAK_AMPLITUDE = 0.7

/** As on a string, the overtones die away sooner than the fundamental. */
const BODY = { harmonics: [1, 0.4, 0.15], decaySec: 1.1 }
const PLUCK = { harmonics: [0, 0.3, 0.35, 0.3, 0.2, 0.12], decaySec: 0.3 }

/** A power of two, so that a phase wraps with a bit mask. */
const TABLE_SIZE = 4096

let tables: { body: Float32Array; pluck: Float32Array } | undefined

function createWavetable(harmonics: number[]): Float32Array {
  const table = new Float32Array(TABLE_SIZE)
  harmonics.forEach((amplitude, index) => {
    const phaseStep = (2 * Math.PI * (index + 1)) / TABLE_SIZE
    for (let sample = 0; sample < TABLE_SIZE; sample++) {
      table[sample] += amplitude * Math.sin(phaseStep * sample)
    }
  })
  return table
}

function addNote(
  output: Float32Array,
  pitch: number,
  sampleRate: number,
): void {
  tables ??= {
    body: createWavetable(BODY.harmonics),
    pluck: createWavetable(PLUCK.harmonics),
  }
  const { body, pluck } = tables
  const frequency = 440 * 2 ** ((pitch - 69) / 12)
  const phaseStep = (frequency * TABLE_SIZE) / sampleRate
  const bodyDecay = Math.exp(-1 / (BODY.decaySec * sampleRate))
  const pluckDecay = Math.exp(-1 / (PLUCK.decaySec * sampleRate))
  const attackLength = ATTACK_SEC * sampleRate
  let bodyGain = 1
  let pluckGain = 1
  for (let sample = 0, { length } = output; sample < length; sample++) {
    const phase = (sample * phaseStep) & (TABLE_SIZE - 1)
    const value = body[phase] * bodyGain + pluck[phase] * pluckGain
    output[sample] +=
      sample < attackLength ? (value * sample) / attackLength : value
    bodyGain *= bodyDecay
    pluckGain *= pluckDecay
  }
}

function normalizeAndFade(output: Float32Array, sampleRate: number): void {
  const { length } = output
  let peak = 0
  for (let sample = 0; sample < length; sample++) {
    const value = output[sample]
    if (value > peak) peak = value
    else if (-value > peak) peak = -value
  }
  const gain = peak > 0 ? PEAK_AMPLITUDE / peak : 0
  const releaseLength = RELEASE_SEC * sampleRate
  for (let sample = 0; sample < length; sample++) {
    const remaining = length - 1 - sample
    output[sample] *=
      remaining < releaseLength ? (gain * remaining) / releaseLength : gain
  }
}

/** One strum of MIDI `pitches`, in their order, as mono samples. */
export function synthesizeChord(
  pitches: number[],
  sampleRate: number,
): Float32Array<ArrayBuffer> {
  const output = new Float32Array(Math.round(DURATION_SEC * sampleRate))
  pitches.forEach((pitch, position) => {
    const start = Math.round(position * STRUM_INTERVAL_SEC * sampleRate)
    addNote(output.subarray(start), pitch, sampleRate)
  })
  normalizeAndFade(output, sampleRate)
  return output
}
