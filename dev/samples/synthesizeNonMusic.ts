import { createRandom } from './random'

const SYLLABLE_SEC = 0.22
const VOWEL_FORMANTS_HZ = [
  [730, 1090],
  [530, 1840],
  [300, 2200],
  [570, 840],
]

/** `smoothing` is 0 for white noise and nears 1 for a rumble. */
export function synthesizeNoise(
  durationSec: number,
  sampleRate: number,
  smoothing = 0,
): Float32Array {
  const random = createRandom(7)
  let sample = 0
  return new Float32Array(durationSec * sampleRate).map(() => {
    sample =
      smoothing * sample + Math.sqrt(1 - smoothing ** 2) * (random() - 0.5)
    return 0.3 * sample
  })
}

/** Vowels on a gliding pitch, with pauses. */
export function synthesizeSpeech(
  durationSec: number,
  sampleRate: number,
): Float32Array {
  const random = createRandom(11)
  const output = new Float32Array(durationSec * sampleRate)
  const syllableLength = Math.round(SYLLABLE_SEC * sampleRate)
  for (let start = 0; start < output.length; start += syllableLength) {
    if (random() < 0.2) continue
    const pitchHz = 100 + 60 * random()
    const glideRatio = 0.4 * (random() - 0.6)
    const formantsHz =
      VOWEL_FORMANTS_HZ[Math.floor(random() * VOWEL_FORMANTS_HZ.length)]
    const syllable = output.subarray(start, start + syllableLength)
    for (let harmonicHz = pitchHz; harmonicHz < 3000; harmonicHz += pitchHz) {
      const resonance = Math.max(
        ...formantsHz.map((hz) => 1 / (1 + ((harmonicHz - hz) / 120) ** 2)),
      )
      const gain = (0.05 * (1 + 6 * resonance) * pitchHz) / harmonicHz
      syllable.forEach((_, index) => {
        const progress = index / syllableLength
        const cycles =
          harmonicHz *
          SYLLABLE_SEC *
          progress *
          (1 + (glideRatio * progress) / 2)
        syllable[index] +=
          gain * Math.sin(Math.PI * progress) * Math.sin(2 * Math.PI * cycles)
      })
    }
  }
  return output
}
