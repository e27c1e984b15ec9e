/** Mono audio with samples from -1 to 1. */
export interface PcmBlock {
  samples: Float32Array
  sampleRate: number
}

/** Mono audio that is read in ranges, so that no step handles a whole song at once. */
export interface SampleSource {
  sampleCount: number
  /** A range that passes the end is cut short. */
  readSamples: (startIndex: number, endIndex: number) => Float32Array
}

const INT16_MAX = 32767

/** Clips samples outside -1 to 1, which would otherwise wrap around. */
export function convertToInt16(samples: Float32Array): Int16Array {
  const output = new Int16Array(samples.length)
  for (let index = 0, count = samples.length; index < count; index++) {
    const sample = samples[index]
    output[index] =
      sample > 1 ? INT16_MAX : sample < -1 ? -INT16_MAX : sample * INT16_MAX
  }
  return output
}

function mixToMono(channels: Float32Array[]): Float32Array {
  if (channels.length === 1) return channels[0]
  const output = new Float32Array(channels[0].length)
  const gain = 1 / channels.length
  for (const channel of channels) {
    for (let index = 0, count = output.length; index < count; index++) {
      output[index] += channel[index] * gain
    }
  }
  return output
}

export function createSampleSource(channels: Float32Array[]): SampleSource {
  return {
    sampleCount: channels[0].length,
    readSamples: (startIndex, endIndex) =>
      mixToMono(
        channels.map((channel) => channel.subarray(startIndex, endIndex)),
      ),
  }
}

export function concatenateSamples(blocks: Int16Array[]): Int16Array {
  const output = new Int16Array(
    blocks.reduce((count, block) => count + block.length, 0),
  )
  let offset = 0
  for (const block of blocks) {
    output.set(block, offset)
    offset += block.length
  }
  return output
}

const SILENCE_DECIBELS = -66
const LOUD_DECIBELS = -12

/** Loudness for a meter: 0 for a silent room, 1 for a loud instrument, linear in decibels. */
export function measureLevel(samples: Float32Array): number {
  let energy = 0
  for (let index = 0, count = samples.length; index < count; index++) {
    energy += samples[index] * samples[index]
  }
  if (energy === 0) return 0
  const decibels = 10 * Math.log10(energy / samples.length)
  const level =
    (decibels - SILENCE_DECIBELS) / (LOUD_DECIBELS - SILENCE_DECIBELS)
  return Math.min(1, Math.max(0, level))
}
