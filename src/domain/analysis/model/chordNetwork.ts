// The streaming form of tools/chord-model/network.py. A frame of activations holds the channels
// of pitch class C, then those of C#, and so on.
import {
  BINS_PER_SEMITONE,
  PITCH_BIN_COUNT,
  SEMITONE_COUNT,
} from '../pitchFeatures'
import { CHORD_WEIGHTS } from './chordWeights.generated'
import { createCircularConvolution } from './circularConvolution'
import {
  applyLinear,
  applyPointwise,
  applyRelu,
  createLinear,
  type QuantizedLinear,
} from './linear'
import { addSparseLinear, applySparseRelu } from './sparseLinear'

interface TemporalLayerWeights {
  kind: 'temporal'
  dilation: number
  lookahead: number
  linear: QuantizedLinear
}

interface PitchLayerWeights {
  kind: 'pitch'
  decay: number
  bottleneck: QuantizedLinear
  linear: QuantizedLinear
}

type LayerWeights = TemporalLayerWeights | PitchLayerWeights

export interface ChordNetworkWeights {
  /** The feature bins that the lowest note reads. Bins out of range are zero. */
  noteTaps: { offset: number; length: number }[]
  notes: QuantizedLinear
  fold: QuantizedLinear
  liveLayers: LayerWeights[]
  liveHead: QuantizedLinear
  finalLayers: LayerWeights[]
  finalHead: QuantizedLinear
}

export interface FrameSink {
  push: (frame: Float64Array) => void
  /** Emits the frames that still wait for their lookahead. */
  flush: () => void
}

export interface ChordNetworkListener {
  /** Called during each push. */
  onLiveOutput: (output: Float64Array) => void
  /** Called once per frame, in order, about 2 s later. */
  onFinalOutput: (output: Float64Array) => void
}

function createTemporalLayer(
  weights: TemporalLayerWeights,
  next: FrameSink,
): FrameSink {
  const { dilation, lookahead } = weights
  const linear = createLinear(weights.linear)
  const channelCount = linear.biases.length
  const padding = new Float64Array(12 * channelCount)
  const history = Array.from({ length: 2 * dilation }, () =>
    applySparseRelu(padding, channelCount),
  )
  const waitingFrames: Float64Array[] = []

  function push(frame: Float64Array): void {
    waitingFrames.push(frame)
    history.push(applySparseRelu(frame, channelCount))
    if (waitingFrames.length > lookahead) {
      const inputs = [history[0], history[dilation], history[2 * dilation]]
      const [residual] = waitingFrames.splice(0, 1)
      next.push(addSparseLinear(linear, inputs, residual))
    }
    history.shift()
  }

  return {
    push,
    flush() {
      for (let count = 0; count < lookahead; count++) push(padding)
      next.flush()
    },
  }
}

function createPitchLayer(
  weights: PitchLayerWeights,
  next: FrameSink,
): FrameSink {
  const { decay } = weights
  const bottleneck = createLinear(weights.bottleneck)
  const addConvolution = createCircularConvolution(weights.linear)
  const rectified = new Float64Array(12 * bottleneck.inputCount)
  const narrow = new Float64Array(12 * bottleneck.biases.length)
  const averages = new Float64Array(narrow.length)
  return {
    push(frame) {
      applyRelu(frame, rectified)
      applyPointwise(bottleneck, rectified, narrow)
      for (let index = 0, count = narrow.length; index < count; index++) {
        averages[index] = decay * averages[index] + (1 - decay) * narrow[index]
      }
      next.push(addConvolution(averages, frame))
    },
    flush: next.flush,
  }
}

function chainLayers(layers: LayerWeights[], last: FrameSink): FrameSink {
  return layers.reduceRight(
    (next, layer) =>
      layer.kind === 'temporal'
        ? createTemporalLayer(layer, next)
        : createPitchLayer(layer, next),
    last,
  )
}

/** Runs `layers` on every other frame, and adds what they add to that frame and the next. */
function createHalfRateStage(
  layers: LayerWeights[],
  next: FrameSink,
): FrameSink {
  const waitingFrames: Float64Array[] = []
  let frameCount = 0
  const stage = chainLayers(layers, {
    push(output) {
      const [even, odd] = waitingFrames.splice(0, 2)
      next.push(output)
      if (!odd) return
      const corrected = new Float64Array(odd.length)
      for (let index = 0, count = odd.length; index < count; index++) {
        corrected[index] = odd[index] + output[index] - even[index]
      }
      next.push(corrected)
    },
    flush: next.flush,
  })
  return {
    push(frame) {
      waitingFrames.push(frame)
      if (frameCount++ % 2 === 0) stage.push(frame)
    },
    flush: stage.flush,
  }
}

function createHead(
  weights: QuantizedLinear,
  onOutput: (output: Float64Array) => void,
  next?: FrameSink,
): FrameSink {
  const linear = createLinear(weights)
  const zeros = new Float64Array(12 * linear.biases.length)
  return {
    push(frame) {
      const input = applySparseRelu(frame, linear.inputCount)
      onOutput(addSparseLinear(linear, [input], zeros))
      next?.push(frame)
    },
    flush: () => next?.flush(),
  }
}

/** Applies one filter bank to every semitone, then folds the octaves into channels. */
function createInputLayer(next: FrameSink): FrameSink {
  const notes = createLinear(CHORD_WEIGHTS.notes)
  const fold = createLinear(CHORD_WEIGHTS.fold)
  const channelCount = notes.biases.length
  const padded = new Float64Array(3 * PITCH_BIN_COUNT)
  const noteTaps = CHORD_WEIGHTS.noteTaps.map(({ offset, length }) => ({
    values: padded,
    offset: PITCH_BIN_COUNT + offset,
    length,
  }))
  const activations = new Float64Array(SEMITONE_COUNT * channelCount)
  const octaveTaps = Array.from(
    { length: SEMITONE_COUNT / 12 },
    (_, octave) => ({
      values: activations,
      offset: 12 * octave * channelCount,
      length: channelCount,
    }),
  )
  return {
    push(features) {
      padded.set(features, PITCH_BIN_COUNT)
      applyLinear(notes, noteTaps, BINS_PER_SEMITONE, activations)
      applyRelu(activations, activations)
      const frame = new Float64Array(12 * fold.biases.length)
      applyLinear(fold, octaveTaps, channelCount, frame)
      next.push(frame)
    },
    flush: next.flush,
  }
}

/** Takes frames of pitch features. */
export function createChordNetwork(listener: ChordNetworkListener): FrameSink {
  const { liveLayers, liveHead, finalLayers, finalHead } = CHORD_WEIGHTS
  const finalStage = createHalfRateStage(
    finalLayers,
    createHead(finalHead, listener.onFinalOutput),
  )
  return createInputLayer(
    chainLayers(
      liveLayers,
      createHead(liveHead, listener.onLiveOutput, finalStage),
    ),
  )
}
