import { createAnalyzer } from '@/domain/analysis/analyzer'

import { synthesizeProgression } from '../samples/synthesizeProgression'

const CHORDS = 'G D Em C G D C C Am F C G7 Am F Bb D'.split(' ')
/** Not a whole number of analysis frames, although the loop is a whole number of blocks. */
const SECONDS_PER_CHORD = 1.625
const BLOCK_SEC = 0.1

export interface AnalysisTimes {
  totalMs: number
  /** For each 0.1 s of audio and the live state that follows it. */
  blocksMs: number[]
  finishMs: number
}

/** Streams a looped progression as the Listen screen does. `onBlock` runs outside the timing. */
export function timeAnalysis(
  durationSec: number,
  sampleRate: number,
  onBlock?: () => void,
): AnalysisTimes {
  const loop = synthesizeProgression({
    chords: CHORDS,
    secondsPerChord: SECONDS_PER_CHORD,
    sampleRate,
  })
  const blockSize = BLOCK_SEC * sampleRate
  const analyzer = createAnalyzer()
  const blocksMs: number[] = []
  for (
    let position = 0;
    position < durationSec * sampleRate;
    position += blockSize
  ) {
    const start = position % loop.length
    const blockStartMs = Date.now()
    analyzer.pushSamples(loop.subarray(start, start + blockSize), sampleRate)
    analyzer.getLiveState()
    blocksMs.push(Date.now() - blockStartMs)
    onBlock?.()
  }
  const finishStartMs = Date.now()
  analyzer.finish()
  const finishMs = Date.now() - finishStartMs
  const totalMs = blocksMs.reduce((sum, blockMs) => sum + blockMs, finishMs)
  return { totalMs, blocksMs, finishMs }
}

/** The median time from a chord change to its appearance in the live state. */
export function measureLiveDelaySec(): number {
  const sampleRate = 16000
  const blockSize = 320
  const samples = synthesizeProgression({
    chords: CHORDS,
    secondsPerChord: SECONDS_PER_CHORD,
    sampleRate,
  })
  const analyzer = createAnalyzer()
  const delaysSec: number[] = []
  let shownChord: string | null = null
  for (let end = blockSize; end <= samples.length; end += blockSize) {
    analyzer.pushSamples(samples.subarray(end - blockSize, end), sampleRate)
    const { chord } = analyzer.getLiveState()
    if (chord !== shownChord)
      delaysSec.push((end / sampleRate) % SECONDS_PER_CHORD)
    shownChord = chord
  }
  return delaysSec.sort((a, b) => a - b)[Math.floor(delaysSec.length / 2)]
}
