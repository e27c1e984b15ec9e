import { createMagnitudeSpectrum } from './magnitudeSpectrum'

/** The rate, in Hz, at which all analysis runs. */
export const ANALYSIS_SAMPLE_RATE = 8000

export interface Spectrogram {
  pushSamples: (samples: Float32Array) => void
}

function applyWindow(
  samples: Float32Array,
  window: Float64Array,
  output: Float64Array,
): void {
  for (let index = 0, count = output.length; index < count; index++) {
    output[index] = samples[index] * window[index]
  }
}

/**
 * Streaming short-time Fourier transform. Frame n is centered on sample n * hopSize.
 * `onFrame` receives a reused array of magnitudes, in which a full-scale sinusoid reads 1.
 */
export function createSpectrogram(
  windowSize: number,
  hopSize: number,
  onFrame: (magnitudes: Float64Array) => void,
): Spectrogram {
  const computeMagnitudes = createMagnitudeSpectrum(windowSize)
  const hannWindow = Float64Array.from(
    { length: windowSize },
    (_, index) =>
      (2 - 2 * Math.cos((2 * Math.PI * index) / windowSize)) / windowSize,
  )
  const buffer = new Float32Array(windowSize)
  const windowed = new Float64Array(windowSize)
  let bufferedCount = windowSize / 2

  function emitFrame(): void {
    applyWindow(buffer, hannWindow, windowed)
    const magnitudes = computeMagnitudes(windowed)
    // One NaN or infinite sample would otherwise persist in every running average.
    if (!Number.isFinite(magnitudes[0])) magnitudes.fill(0)
    onFrame(magnitudes)
  }

  return {
    pushSamples(samples) {
      let offset = 0
      while (offset < samples.length) {
        const count = Math.min(
          windowSize - bufferedCount,
          samples.length - offset,
        )
        buffer.set(samples.subarray(offset, offset + count), bufferedCount)
        offset += count
        bufferedCount += count
        if (bufferedCount === windowSize) {
          emitFrame()
          buffer.copyWithin(0, hopSize)
          bufferedCount -= hopSize
        }
      }
    },
  }
}
