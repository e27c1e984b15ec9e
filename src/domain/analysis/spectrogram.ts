import FFT from 'fft.js'

/** The rate, in Hz, at which all analysis runs. */
export const ANALYSIS_SAMPLE_RATE = 8000

export interface Spectrogram {
  pushSamples: (samples: Float32Array) => void
}

function applyWindow(
  samples: Float32Array,
  window: number[],
  output: number[],
): void {
  for (let index = 0, count = output.length; index < count; index++) {
    output[index] = samples[index] * window[index]
  }
}

function computeMagnitudes(spectrum: number[], output: number[]): void {
  const { sqrt } = Math
  for (let bin = 0, count = output.length; bin < count; bin++) {
    const real = spectrum[2 * bin]
    const imaginary = spectrum[2 * bin + 1]
    output[bin] = sqrt(real * real + imaginary * imaginary)
  }
}

/**
 * Streaming short-time Fourier transform. Frame n is centered on sample n * hopSize.
 * `onFrame` receives a reused array of magnitudes, in which a full-scale sinusoid reads 1.
 */
export function createSpectrogram(
  windowSize: number,
  hopSize: number,
  onFrame: (magnitudes: number[]) => void,
): Spectrogram {
  const fft = new FFT(windowSize)
  const hannWindow = Array.from(
    { length: windowSize },
    (_, index) =>
      (2 - 2 * Math.cos((2 * Math.PI * index) / windowSize)) / windowSize,
  )
  const buffer = new Float32Array(windowSize)
  const windowed = new Array<number>(windowSize).fill(0)
  const spectrum = new Array<number>(2 * windowSize).fill(0)
  const magnitudes = new Array<number>(windowSize / 2).fill(0)
  let bufferedCount = windowSize / 2

  function emitFrame(): void {
    applyWindow(buffer, hannWindow, windowed)
    fft.realTransform(spectrum, windowed)
    // One NaN or infinite sample would otherwise persist in every running average.
    if (!Number.isFinite(spectrum[0])) spectrum.fill(0)
    computeMagnitudes(spectrum, magnitudes)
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
