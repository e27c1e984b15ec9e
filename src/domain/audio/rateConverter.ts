import { createResampler, type Resampler } from '../analysis/resampler'
import type { PcmBlock } from './pcm'

/** Resamples a stream whose rate may change, as a microphone's does when a headset connects. */
export function createRateConverter(
  outputRate: number,
): (block: PcmBlock) => Float32Array {
  let input: { sampleRate: number; resampler: Resampler } | null = null
  return ({ samples, sampleRate }) => {
    if (input?.sampleRate !== sampleRate) {
      input = { sampleRate, resampler: createResampler(sampleRate, outputRate) }
    }
    return input.resampler.process(samples)
  }
}
