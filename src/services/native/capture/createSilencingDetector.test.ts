import { createSilencingDetector } from './createSilencingDetector'

const createSecond = (amplitude) => ({
  samples: new Float32Array(10).fill(amplitude),
  sampleRate: 10,
})
const detectAfter = (amplitudes) =>
  amplitudes.map(createSecond).map(createSilencingDetector()).pop()

test('detects three seconds of zeros after sound', () => {
  expect(detectAfter([0.1, 0, 0, 0])).toBe(true)
})

test('ignores zeros before the first sound', () => {
  expect(detectAfter([0, 0, 0, 0])).toBe(false)
})

test('ignores a very quiet room', () => {
  expect(detectAfter([0.1, 0.00003, 0.00003, 0.00003])).toBe(false)
})
