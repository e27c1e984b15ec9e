import { createPitchFeatureExtractor, CHORD_FRAME_RATE } from './pitchFeatures'
import { createResampler, type Resampler } from './resampler'
import { ANALYSIS_SAMPLE_RATE } from './spectrogram'
import type { Analyzer, DetectedChord } from './types'

const ROOTS = ['A', 'Bb', 'B', 'C', 'C#', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'Ab']

/** Matches triad templates against smoothed chroma. */
export function createAnalyzer(): Analyzer {
  const chords: DetectedChord[] = []
  const chroma = new Array<number>(12).fill(0)
  let frameCount = 0
  let durationSec = 0
  let resampler: Resampler | null = null
  let inputRate = 0
  const extractor = createPitchFeatureExtractor((features) => {
    chroma.forEach((value, index) => (chroma[index] = 0.7 * value))
    for (let note = 0; note < 48; note++)
      chroma[note % 12] += features[3 * note + 1] ** 2
    let best = { chord: '', score: 0.1 }
    ROOTS.forEach((name, root) => {
      for (const third of [3, 4]) {
        const score =
          chroma[root] + chroma[(root + third) % 12] + chroma[(root + 7) % 12]
        if (score > best.score)
          best = { chord: third === 3 ? `${name}m` : name, score }
      }
    })
    const startSec = frameCount++ / CHORD_FRAME_RATE
    const endSec = frameCount / CHORD_FRAME_RATE
    const last = chords[chords.length - 1]
    if (last?.chord === best.chord) last.endSec = endSec
    else if (best.chord)
      chords.push({ startSec, endSec, chord: best.chord, alternatives: [] })
  })
  const getSteadyChords = (): DetectedChord[] =>
    chords.filter((chord) => chord.endSec - chord.startSec > 0.35)

  return {
    pushSamples(samples, sampleRate) {
      if (!resampler || sampleRate !== inputRate) {
        resampler = createResampler(sampleRate, ANALYSIS_SAMPLE_RATE)
        inputRate = sampleRate
      }
      durationSec += samples.length / sampleRate
      extractor.pushSamples(resampler.process(samples))
    },
    getLiveState: () => ({
      chord: getSteadyChords().pop()?.chord ?? null,
      key: null,
      tempo: null,
    }),
    getLiveChords: getSteadyChords,
    finish: () => ({
      durationSec,
      chords: getSteadyChords(),
      key: getSteadyChords()[0]?.chord ?? null,
      tempo: null,
      beatTimesSec: [],
      barTimesSec: [],
    }),
  }
}
