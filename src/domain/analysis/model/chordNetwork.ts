// The streaming form of tools/chord-model/network.py. A frame of activations holds the channels
// of pitch class C, then those of C#, and so on.
import {
  BINS_PER_SEMITONE,
  PITCH_BIN_COUNT,
  SEMITONE_COUNT,
} from '../pitchFeatures'
import { CHORD_WEIGHTS } from './chordWeights.generated'
import {
  addLinear,
  applyPointwise,
  applyRelu,
  createZeros,
  dequantizeLayer,
  type QuantizedLinear,
} from './linear'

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
  push: (frame: number[]) => void
  /** Emits the frames that still wait for their lookahead. */
  flush: () => void
}

export interface ChordNetworkListener {
  /** Called during each push. */
  onLiveOutput: (output: number[]) => void
  /** Called once per frame, in order, about 2 s later. */
  onFinalOutput: (output: number[]) => void
}

function createTemporalLayer(
  weights: TemporalLayerWeights,
  next: FrameSink,
): FrameSink {
  const { dilation, lookahead } = weights
  const linear = dequantizeLayer(weights.linear)
  const length = linear.biases.length
  const padding = createZeros(12 * length)
  const history = new Array<number[]>(2 * dilation).fill(padding)
  const waitingFrames: number[][] = []

  function push(frame: number[]): void {
    waitingFrames.push(frame)
    history.push(applyRelu(frame))
    if (waitingFrames.length > lookahead) {
      const taps = [0, dilation, 2 * dilation].map((index) => ({
        values: history[index],
        offset: 0,
        length,
      }))
      const [residual] = waitingFrames.splice(0, 1)
      next.push(addLinear(linear, taps, length, residual.slice()))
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
  const bottleneck = dequantizeLayer(weights.bottleneck)
  const linear = dequantizeLayer(weights.linear)
  const stride = bottleneck.biases.length
  const length = 12 * stride
  // Two octaves, so that the circular window of every pitch class is contiguous.
  const values = createZeros(2 * length)
  return {
    push(frame) {
      const narrow = applyPointwise(bottleneck, applyRelu(frame))
      for (let index = 0; index < length; index++) {
        const average = decay * values[index] + (1 - decay) * narrow[index]
        values[index] = values[index + length] = average
      }
      next.push(
        addLinear(
          linear,
          [{ values, offset: 0, length }],
          stride,
          frame.slice(),
        ),
      )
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
  const waitingFrames: number[][] = []
  let frameCount = 0
  const stage = chainLayers(layers, {
    push(output) {
      const [even, odd] = waitingFrames.splice(0, 2)
      next.push(output)
      if (odd)
        next.push(
          odd.map((value, index) => value + output[index] - even[index]),
        )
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
  onOutput: (output: number[]) => void,
  next?: FrameSink,
): FrameSink {
  const linear = dequantizeLayer(weights)
  return {
    push(frame) {
      onOutput(applyPointwise(linear, applyRelu(frame)))
      next?.push(frame)
    },
    flush: () => next?.flush(),
  }
}

/** Applies one filter bank to every semitone, then folds the octaves into channels. */
function createInputLayer(next: FrameSink): FrameSink {
  const notes = dequantizeLayer(CHORD_WEIGHTS.notes)
  const fold = dequantizeLayer(CHORD_WEIGHTS.fold)
  const channelCount = notes.biases.length
  const padded = createZeros(3 * PITCH_BIN_COUNT)
  const noteTaps = CHORD_WEIGHTS.noteTaps.map(({ offset, length }) => ({
    values: padded,
    offset: PITCH_BIN_COUNT + offset,
    length,
  }))
  return {
    push(features) {
      padded.splice(PITCH_BIN_COUNT, PITCH_BIN_COUNT, ...features)
      const values = applyRelu(
        addLinear(
          notes,
          noteTaps,
          BINS_PER_SEMITONE,
          createZeros(SEMITONE_COUNT * channelCount),
        ),
      )
      const octaveTaps = Array.from(
        { length: SEMITONE_COUNT / 12 },
        (_, octave) => ({
          values,
          offset: 12 * octave * channelCount,
          length: channelCount,
        }),
      )
      next.push(
        addLinear(
          fold,
          octaveTaps,
          channelCount,
          createZeros(12 * fold.biases.length),
        ),
      )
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
