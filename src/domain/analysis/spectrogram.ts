import FFT from 'fft.js'

/** The rate, in Hz, at which all analysis runs. */
export const ANALYSIS_SAMPLE_RATE = 8000

export interface Spectrogram {
  pushSamples(samples: Float32Array): void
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
    const { sqrt } = Math
    for (let index = 0; index < windowSize; index++) {
      windowed[index] = buffer[index] * hannWindow[index]
    }
    fft.realTransform(spectrum, windowed)
    // One NaN or infinite sample would otherwise persist in every running average.
    if (!Number.isFinite(spectrum[0])) spectrum.fill(0)
    for (let bin = 0, binCount = magnitudes.length; bin < binCount; bin++) {
      const real = spectrum[2 * bin]
      const imaginary = spectrum[2 * bin + 1]
      magnitudes[bin] = sqrt(real * real + imaginary * imaginary)
    }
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
