import { createMagnitudeSpectrum } from './magnitudeSpectrum'

function computeDirectMagnitude(samples: Float64Array, bin: number) {
  let real = 0
  let imaginary = 0
  samples.forEach((sample, index) => {
    const angle = (2 * Math.PI * bin * index) / samples.length
    real += sample * Math.cos(angle)
    imaginary -= sample * Math.sin(angle)
  })
  return Math.hypot(real, imaginary)
}

it.each([32, 256])('equals the direct transform of %i samples', (size) => {
  const samples = new Float64Array(size).map((_, index) => index ** 2 % 11)
  expect([...createMagnitudeSpectrum(size)(samples)]).toEqual(
    Array.from({ length: size / 2 }, (_, bin) =>
      expect.closeTo(computeDirectMagnitude(samples, bin), 8),
    ),
  )
})
