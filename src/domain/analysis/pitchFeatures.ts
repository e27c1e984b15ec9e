import { createHumDetector } from './mainsHum'
import { findSpectralPeaks } from './spectralPeaks'
import { ANALYSIS_SAMPLE_RATE, createSpectrogram } from './spectrogram'
import { createTuningTracker, type FrameTuning } from './tuning'

export const CHORD_FRAME_RATE = 10
export const BINS_PER_SEMITONE = 3
/** Six octaves from A1. */
export const SEMITONE_COUNT = 72
const LOWEST_MIDI_NOTE = 33
export const PITCH_BIN_COUNT = SEMITONE_COUNT * BINS_PER_SEMITONE
export const PITCH_WINDOW_SIZE = 2048

const BIN_WIDTH_HZ = ANALYSIS_SAMPLE_RATE / PITCH_WINDOW_SIZE
const TUNING_STEP_CENTS = 5
/** The reference level halves in about 3.5 s after a loud passage. */
const LEVEL_DECAY_PER_FRAME = 0.98
/** About -90 dBFS: quieter input is not amplified further. */
const MIN_LEVEL = 3e-5
const COMPRESSION_GAIN = 60

interface TriangularFilter {
  firstBin: number
  weights: number[]
}

export interface PitchFeatureExtractor {
  /** Takes samples at ANALYSIS_SAMPLE_RATE. */
  pushSamples: (samples: Float32Array) => void
  getOverallTuningCents: () => number
}

function createFilterBank(tuningCents: number): TriangularFilter[] {
  return Array.from({ length: PITCH_BIN_COUNT }, (_, index) => {
    const midiNote =
      LOWEST_MIDI_NOTE + (index - 1) / BINS_PER_SEMITONE + tuningCents / 100
    const center = (440 * 2 ** ((midiNote - 69) / 12)) / BIN_WIDTH_HZ
    const halfWidth = Math.max(
      1,
      center * (2 ** (1 / (12 * BINS_PER_SEMITONE)) - 1),
    )
    const firstBin = Math.ceil(center - halfWidth)
    const weights: number[] = []
    for (let bin = firstBin; bin < center + halfWidth; bin++) {
      weights.push(
        (1 - Math.abs(bin - center) / halfWidth) / Math.sqrt(halfWidth),
      )
    }
    return { firstBin, weights }
  })
}

/**
 * Emits the chord network's input: a log-frequency spectrum, aligned to the running tuning,
 * divided by a running peak level and compressed to about 0..1. Mains hum alone reads as silence.
 * `features` is reused.
 */
export function createPitchFeatureExtractor(
  onFrame: (features: Float64Array, tuning: FrameTuning) => void,
): PitchFeatureExtractor {
  const tuningTracker = createTuningTracker()
  const humDetector = createHumDetector()
  const filterBanks = new Map<number, TriangularFilter[]>()
  const features = new Float64Array(PITCH_BIN_COUNT)
  let level = MIN_LEVEL

  function processSpectrum(magnitudes: Float64Array): void {
    const peaks = findSpectralPeaks(magnitudes, BIN_WIDTH_HZ)
    const isHum = humDetector.update(peaks)
    if (isHum) magnitudes.fill(0)
    const tuning = tuningTracker.update(isHum ? [] : peaks)
    const tuningCents =
      TUNING_STEP_CENTS * Math.round(tuning.analysisCents / TUNING_STEP_CENTS)
    const filterBank =
      filterBanks.get(tuningCents) ?? createFilterBank(tuningCents)
    filterBanks.set(tuningCents, filterBank)

    level = Math.max(MIN_LEVEL, level * LEVEL_DECAY_PER_FRAME)
    for (let index = 0; index < PITCH_BIN_COUNT; index++) {
      const { firstBin, weights } = filterBank[index]
      let sum = 0
      for (let tap = 0, tapCount = weights.length; tap < tapCount; tap++) {
        sum += weights[tap] * magnitudes[firstBin + tap]
      }
      features[index] = sum
      if (sum > level) level = sum
    }
    const gain = COMPRESSION_GAIN / level
    const scale = 1 / Math.log1p(COMPRESSION_GAIN)
    for (let index = 0; index < PITCH_BIN_COUNT; index++) {
      features[index] = scale * Math.log1p(gain * features[index])
    }
    onFrame(features, tuning)
  }

  const hopSize = ANALYSIS_SAMPLE_RATE / CHORD_FRAME_RATE
  return {
    pushSamples: createSpectrogram(PITCH_WINDOW_SIZE, hopSize, processSpectrum)
      .pushSamples,
    getOverallTuningCents: tuningTracker.getOverallCents,
  }
}
