import {
  type ChordEvidence,
  readChangeProbability,
  readEvidence,
  readTriads,
  transposeEvidence,
} from './chordClasses'
import { createChordNetwork } from './model/chordNetwork'
import { createOnsetFeatureExtractor } from './onsetFeatures'
import { createPitchFeatureExtractor, PITCH_WINDOW_SIZE } from './pitchFeatures'
import { createTempoEstimator, type TempoEstimator } from './tempo'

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
  onLiveTriads: (probabilities: number[]) => void,
): FrontEnd {
  const frames: ChordEvidence[] = []
  const changeProbabilities: number[] = []
  const frameTuningsCents: number[] = []
  const tempoEstimator = createTempoEstimator()
  const onsetExtractor = createOnsetFeatureExtractor(tempoEstimator.pushOnsets)
  const network = createChordNetwork({
    onLiveOutput: (output) => onLiveTriads(readTriads(output)),
    onFinalOutput(output) {
      const changeProbability = readChangeProbability(output)
      frames.push(readEvidence(output))
      changeProbabilities.push(changeProbability)
      tempoEstimator.pushChangeProbability(changeProbability)
    },
  })
  const pitchExtractor = createPitchFeatureExtractor(
    (features, tuningCents) => {
      frameTuningsCents.push(tuningCents)
      network.push(features)
    },
  )

  return {
    tempoEstimator,
    pushSamples(samples) {
      pitchExtractor.pushSamples(samples)
      onsetExtractor.pushSamples(samples)
    },
    finish() {
      pitchExtractor.pushSamples(new Float32Array(PITCH_WINDOW_SIZE / 2))
      network.flush()
      // Near a quarter-tone, some frames were measured against the neighboring semitone.
      const overallCents = pitchExtractor.getOverallTuningCents()
      const alignedFrames = frames.map((frame, index) => {
        const semitones = Math.round(
          (frameTuningsCents[index] - overallCents) / 100,
        )
        return semitones === 0 ? frame : transposeEvidence(frame, semitones)
      })
      return { frames: alignedFrames, changeProbabilities }
    },
  }
}
