import type { PcmBlock } from '@/domain/audio/pcm'

const SILENCED_SEC = 3

/**
 * Android gives the microphone to a call by delivering zeros to other apps,
 * which no room does. Returns the test of whether that has happened. Zeros
 * before the first sound do not count, since some phones start with them.
 */
export function createSilencingDetector(): (block: PcmBlock) => boolean {
  let silencedSec: number | null = null
  return ({ samples, sampleRate }) => {
    if (samples.some((sample) => sample !== 0)) silencedSec = 0
    else if (silencedSec !== null) silencedSec += samples.length / sampleRate
    return silencedSec !== null && silencedSec >= SILENCED_SEC
  }
}
