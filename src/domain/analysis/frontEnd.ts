import {
  type ChordEvidence,
  hasChord,
  readChangeProbability,
  readEvidence,
  readTriads,
  transposeEvidence,
} from './chordClasses'
import { createChordNetwork } from './model/chordNetwork'
import { restoreMusicStarts } from './musicStarts'
import { createOnsetFeatureExtractor } from './onsetFeatures'
import { createPitchFeatureExtractor, PITCH_WINDOW_SIZE } from './pitchFeatures'
import { createTempoEstimator, type TempoEstimator } from './tempo'
import { type FrameTuning, getSemitoneShift } from './tuning'

export interface FrameEvidence {
  frames: ChordEvidence[]
  changeProbabilities: number[]
}

export interface FrontEnd {
  tempoEstimator: TempoEstimator
  /** Takes samples at ANALYSIS_SAMPLE_RATE. */
  pushSamples: (samples: Float32Array) => void
  finish: () => FrameEvidence
}

/** All per-frame work: features, the chord network and the tempo statistics. */
export function createFrontEnd(
  onLiveTriads: (probabilities: number[], tuning: FrameTuning) => void,
): FrontEnd {
  const frames: ChordEvidence[] = []
  const liveTriads: number[][] = []
  const changeProbabilities: number[] = []
  const tunings: FrameTuning[] = []
  const tempoEstimator = createTempoEstimator()
  const onsetExtractor = createOnsetFeatureExtractor(tempoEstimator.pushOnsets)
  const network = createChordNetwork({
    onLiveOutput(output) {
      const triads = readTriads(output)
      tempoEstimator.consumeOnsets(hasChord(triads))
      liveTriads.push(triads)
      onLiveTriads(triads, tunings[tunings.length - 1])
    },
    onFinalOutput(output) {
      const changeProbability = readChangeProbability(output)
      const evidence = readEvidence(output)
      frames.push(evidence)
      changeProbabilities.push(changeProbability)
      tempoEstimator.pushChangeProbability(
        changeProbability,
        hasChord(evidence.triads),
      )
    },
  })
  const pitchExtractor = createPitchFeatureExtractor((features, tuning) => {
    tunings.push(tuning)
    network.push(features)
  })

  return {
    tempoEstimator,
    pushSamples(samples) {
      // In this order, each chord frame finds its onsets queued.
      onsetExtractor.pushSamples(samples)
      pitchExtractor.pushSamples(samples)
    },
    finish() {
      pitchExtractor.pushSamples(new Float32Array(PITCH_WINDOW_SIZE / 2))
      network.flush()
      // Near a quarter-tone, some frames were measured against the neighboring semitone.
      const overallCents = pitchExtractor.getOverallTuningCents()
      const alignedFrames = restoreMusicStarts(frames, liveTriads).map(
        (frame, index) => {
          const semitones = getSemitoneShift(
            tunings[index].analysisCents,
            overallCents,
          )
          return semitones === 0 ? frame : transposeEvidence(frame, semitones)
        },
      )
      return { frames: alignedFrames, changeProbabilities }
    },
  }
}
