import { convertToInt16 } from '@/domain/audio/pcm'
import { encodeWav } from '@/domain/audio/wav'
import { synthesizeProgression } from './synthesizeProgression'

export const SAMPLE_CHORDS = ['G', 'D', 'Em', 'C']

/** A strummed loop in G at 120 BPM, one chord a bar. */
export function synthesizeSampleAudio(
  durationSec: number,
  sampleRate: number,
): Float32Array {
  return synthesizeProgression({
    chords: SAMPLE_CHORDS,
    secondsPerChord: 2,
    durationSec,
    sampleRate,
  })
}

export function encodeSampleWav(
  durationSec: number,
  sampleRate = 16_000,
): Uint8Array {
  return encodeWav(
    convertToInt16(synthesizeSampleAudio(durationSec, sampleRate)),
    sampleRate,
  )
}
