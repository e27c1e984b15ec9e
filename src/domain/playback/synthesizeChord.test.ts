import { synthesizeChord } from './synthesizeChord'

const SAMPLE_RATE = 8000

function measureAmplitude(samples, frequency) {
  let real = 0
  let imaginary = 0
  samples.forEach((value, index) => {
    const phase = (2 * Math.PI * frequency * index) / SAMPLE_RATE
    real += value * Math.cos(phase)
    imaginary += value * Math.sin(phase)
  })
  return Math.hypot(real, imaginary)
}

test('A minor sounds C and not C sharp', () => {
  const samples = synthesizeChord([69, 72, 76], SAMPLE_RATE)
  expect(measureAmplitude(samples, 523.25)).toBeGreaterThan(
    20 * measureAmplitude(samples, 554.37),
  )
})

test('six notes do not clip', () => {
  expect(
    synthesizeChord([40, 47, 52, 56, 59, 64], SAMPLE_RATE).every(
      (value) => Math.abs(value) < 1,
    ),
  ).toBe(true)
})

test('no pitches give silence', () => {
  expect(synthesizeChord([], SAMPLE_RATE).every((value) => value === 0)).toBe(
    true,
  )
})
