import { findBarTimes, measureTempo, trackBeats } from './beats'
import { decodeChords } from './decodeChords'
import { createFrontEnd, type FrontEnd } from './frontEnd'
import { createLiveChordTracker } from './liveChords'
import { createResampler, type Resampler } from './resampler'
import { ANALYSIS_SAMPLE_RATE } from './spectrogram'
import type { AnalysisResult, Analyzer } from './types'

const FIRST_LIVE_TEMPO_SEC = 6
/** The estimate covers all music so far, so it is renewed each time that grows by this ratio. */
const LIVE_TEMPO_RENEWAL_RATIO = 1.2

function decodeRecording(
  frontEnd: FrontEnd,
  durationSec: number,
): AnalysisResult {
  const evidence = frontEnd.finish()
  const { estimateTempo, getOnsets } = frontEnd.tempoEstimator
  const allBeatTimesSec = trackBeats(
    getOnsets(),
    evidence.changeProbabilities,
    estimateTempo(),
  )
  const { chords, key } = decodeChords({
    ...evidence,
    beatTimesSec: allBeatTimesSec,
    durationSec,
  })
  // The tracker keeps counting through the silence before and after the music.
  const beatTimesSec = allBeatTimesSec.filter(
    (timeSec) =>
      chords.length > 0 &&
      timeSec >= chords[0].startSec &&
      timeSec < chords[chords.length - 1].endSec,
  )
  const changeTimesSec = chords.map((chord) => chord.startSec)
  const barTimesSec = findBarTimes(beatTimesSec, changeTimesSec)
  return {
    durationSec,
    chords,
    key,
    tempo: measureTempo(beatTimesSec),
    beatTimesSec,
    barTimesSec,
  }
}

/** One analyzer serves one recording, live or from a file. See docs/analysis.md. */
export function createAnalyzer(): Analyzer {
  const liveChords = createLiveChordTracker()
  const frontEnd = createFrontEnd(liveChords.push)
  let input: {
    sampleRate: number
    resampler: Resampler
    startSec: number
    sampleCount: number
  } | null = null
  let durationSec = 0
  let liveTempo: number | null = null
  let nextLiveTempoSec = FIRST_LIVE_TEMPO_SEC
  let result: AnalysisResult | null = null

  return {
    pushSamples(samples, sampleRate) {
      if (result) throw new Error('pushSamples was called after finish')
      if (input?.sampleRate !== sampleRate) {
        const resampler = createResampler(sampleRate, ANALYSIS_SAMPLE_RATE)
        input = { sampleRate, resampler, startSec: durationSec, sampleCount: 0 }
      }
      input.sampleCount += samples.length
      durationSec = input.startSec + input.sampleCount / sampleRate
      frontEnd.pushSamples(input.resampler.process(samples))
    },
    getLiveState() {
      const chord = liveChords.getChord()
      const musicDurationSec = frontEnd.tempoEstimator.getMusicDurationSec()
      if (chord && musicDurationSec >= nextLiveTempoSec) {
        liveTempo = Math.round(frontEnd.tempoEstimator.estimateTempo())
        nextLiveTempoSec = musicDurationSec * LIVE_TEMPO_RENEWAL_RATIO
      }
      return { chord, key: liveChords.getKey(), tempo: liveTempo }
    },
    getLiveChords: liveChords.getChords,
    finish: () => (result ??= decodeRecording(frontEnd, durationSec)),
  }
}
