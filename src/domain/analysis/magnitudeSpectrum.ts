import FFT from 'fft.js'

/**
 * Returns a function that gives the magnitudes of the first `size / 2` bins of `size` real samples,
 * in a reused array.
 *
 * It reads each pair of samples as one complex value, transforms at half the size, and separates
 * the spectra of the even and the odd samples. That is faster than fft.js's `realTransform`.
 */
export function createMagnitudeSpectrum(
  size: number,
): (samples: Float64Array) => Float64Array {
  const binCount = size / 2
  const fft = new FFT(binCount)
  const twiddles = Array.from({ length: binCount / 2 + 1 }, (_, bin) => ({
    cosine: Math.cos((2 * Math.PI * bin) / size),
    sine: Math.sin((2 * Math.PI * bin) / size),
  }))
  const spectrum = new Float64Array(size)
  const magnitudes = new Float64Array(binCount)

  return (samples) => {
    const { sqrt } = Math
    fft.transform(spectrum, samples)
    magnitudes[0] = Math.abs(spectrum[0] + spectrum[1])
    for (let bin = 1, mirror = binCount - 1; bin <= mirror; bin++, mirror--) {
      const real = spectrum[2 * bin]
      const imaginary = spectrum[2 * bin + 1]
      const mirrorReal = spectrum[2 * mirror]
      const mirrorImaginary = spectrum[2 * mirror + 1]
      const evenReal = real + mirrorReal
      const evenImaginary = imaginary - mirrorImaginary
      const oddReal = imaginary + mirrorImaginary
      const oddImaginary = mirrorReal - real
      const { cosine, sine } = twiddles[bin]
      const rotatedReal = cosine * oddReal + sine * oddImaginary
      const rotatedImaginary = cosine * oddImaginary - sine * oddReal
      const sumReal = evenReal + rotatedReal
      const sumImaginary = evenImaginary + rotatedImaginary
      const differenceReal = evenReal - rotatedReal
      const differenceImaginary = evenImaginary - rotatedImaginary
      magnitudes[bin] =
        sqrt(sumReal * sumReal + sumImaginary * sumImaginary) / 2
      magnitudes[mirror] =
        sqrt(
          differenceReal * differenceReal +
            differenceImaginary * differenceImaginary,
        ) / 2
    }
    return magnitudes
  }
}
