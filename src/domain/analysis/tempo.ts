import { createAutocorrelation } from './autocorrelation'
import {
  applyPointwise,
  applyRelu,
  createLinear,
  POSITION_BLOCK_SIZE,
} from './model/linear'
import { TEMPO_WEIGHTS } from './model/tempoWeights.generated'
import { ONSET_FRAME_RATE, ONSET_REGISTER_COUNT } from './onsetFeatures'
import { CHORD_FRAME_RATE } from './pitchFeatures'
import { findMaximumIndex } from './viterbi'

const MIN_TEMPO = 55
const MAX_TEMPO = 210
const CANDIDATE_COUNT = 160
/** In beats per minute, evenly spaced in log tempo. Mirrored in train_tempo.py. */
const CANDIDATE_TEMPOS = Array.from(
  { length: CANDIDATE_COUNT },
  (_, index) =>
    MIN_TEMPO * (MAX_TEMPO / MIN_TEMPO) ** (index / (CANDIDATE_COUNT - 1)),
)
/** Where the evidence fits two octaves equally, listeners tap the one nearer this tempo. */
const PREFERRED_TEMPO = 118
const PREFERENCE_WEIGHT = 3
const ONSET_LAGS_IN_BEATS = [1 / 4, 1 / 3, 1 / 2, 2 / 3, 3 / 4, 1, 1.5, 2, 3, 4]
const CHANGE_LAGS_IN_BEATS = [1, 1.5, 2, 3, 4, 6, 8]
const ONSETS_PER_CHORD_FRAME = ONSET_FRAME_RATE / CHORD_FRAME_RATE

export interface TempoEstimator {
  /** Queues one onset frame until `consumeOnsets` reaches it. */
  pushOnsets: (flux: number[]) => void
  /** Takes the queued onsets of one chord frame. They count toward the tempo if it `hasChord`. */
  consumeOnsets: (hasChord: boolean) => void
  pushChangeProbability: (probability: number, hasChord: boolean) => void
  /** The length of the audio that counts toward the tempo. */
  getMusicDurationSec: () => number
  /** The tempo network's input: one row for each candidate tempo. */
  getFeatures: () => number[]
  estimateTempo: () => number
  /** The onset strength of each frame, by register. */
  getOnsets: () => number[][]
}

/** One row for each candidate tempo, padded to whole blocks of positions. */
function createCandidateRows(rowLength: number): Float64Array {
  const blockCount = Math.ceil(CANDIDATE_COUNT / POSITION_BLOCK_SIZE)
  return new Float64Array(blockCount * POSITION_BLOCK_SIZE * rowLength)
}

function countLags(lagsInBeats: number[], frameRate: number): number {
  return Math.ceil((Math.max(...lagsInBeats) * frameRate * 60) / MIN_TEMPO) + 2
}

function appendSamples(
  features: number[],
  coefficients: number[],
  lagsInBeats: number[],
  framesPerBeat: number,
): void {
  for (let index = 0; index < lagsInBeats.length; index++) {
    const lag = lagsInBeats[index] * framesPerBeat
    const below = Math.floor(lag)
    features.push(
      coefficients[below] +
        (lag - below) * (coefficients[below + 1] - coefficients[below]),
    )
  }
}

/**
 * A small network scores each candidate tempo from how onsets and chord changes recur at
 * fractions and multiples of its beat. The chord changes settle half and double tempo.
 * Audio with no chord, such as speech before the song, is left out.
 */
export function createTempoEstimator(): TempoEstimator {
  const [hiddenLayer, outputLayer] = TEMPO_WEIGHTS.map(createLinear)
  const onsets = Array.from({ length: ONSET_REGISTER_COUNT }, () =>
    createAutocorrelation(
      countLags(ONSET_LAGS_IN_BEATS, ONSET_FRAME_RATE),
      ONSET_FRAME_RATE,
    ),
  )
  const changes = createAutocorrelation(
    countLags(CHANGE_LAGS_IN_BEATS, CHORD_FRAME_RATE),
    10 * CHORD_FRAME_RATE,
  )
  const queuedOnsets: number[][] = []
  let musicFrameCount = 0
  let changeFrameCount = 0
  let changeCount = 0

  function getFeatures(): number[] {
    const onsetCoefficients = onsets.map((register) =>
      register.getCoefficients(),
    )
    const changeCoefficients = changes.getCoefficients()
    const secondsPerChord =
      (changeFrameCount + 1) / CHORD_FRAME_RATE / (changeCount + 1)
    const features: number[] = []
    for (const tempo of CANDIDATE_TEMPOS) {
      const beatSec = 60 / tempo
      for (const coefficients of onsetCoefficients) {
        appendSamples(
          features,
          coefficients,
          ONSET_LAGS_IN_BEATS,
          beatSec * ONSET_FRAME_RATE,
        )
      }
      appendSamples(
        features,
        changeCoefficients,
        CHANGE_LAGS_IN_BEATS,
        beatSec * CHORD_FRAME_RATE,
      )
      features.push(
        Math.log(2 * beatSec),
        Math.log(secondsPerChord / beatSec / 4) / 2,
      )
    }
    return features
  }

  return {
    pushOnsets: (flux) => queuedOnsets.push(flux),
    consumeOnsets(hasChord) {
      for (const flux of queuedOnsets.splice(0, ONSETS_PER_CHORD_FRAME)) {
        onsets.forEach((register, index) =>
          register.push(flux[index], hasChord),
        )
      }
      if (hasChord) musicFrameCount++
    },
    pushChangeProbability(probability, hasChord) {
      changes.push(probability, hasChord)
      if (!hasChord) return
      changeFrameCount++
      changeCount += probability
    },
    getMusicDurationSec: () => musicFrameCount / CHORD_FRAME_RATE,
    getFeatures,
    estimateTempo() {
      const input = createCandidateRows(hiddenLayer.inputCount)
      const hidden = createCandidateRows(outputLayer.inputCount)
      // The output layer is padded to four channels, of which the first is the score.
      const output = createCandidateRows(4)
      input.set(getFeatures())
      applyPointwise(hiddenLayer, input, hidden)
      applyRelu(hidden, hidden)
      applyPointwise(outputLayer, hidden, output)
      const scores = CANDIDATE_TEMPOS.map(
        (tempo, index) =>
          output[4 * index] -
          PREFERENCE_WEIGHT * Math.log2(tempo / PREFERRED_TEMPO) ** 2,
      )
      return CANDIDATE_TEMPOS[findMaximumIndex(scores)]
    },
    getOnsets: () => onsets.map((register) => register.values),
  }
}
