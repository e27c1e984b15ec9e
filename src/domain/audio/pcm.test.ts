import { convertToInt16, createSampleSource, measureLevel } from './pcm'
import { createRateConverter } from './rateConverter'

test('clips samples beyond full scale', () => {
  expect([...convertToInt16(Float32Array.of(1.5, -1.5, 0))]).toEqual([
    32767, -32767, 0,
  ])
})

test('mixes a range of a stereo source down to mono', () => {
  const source = createSampleSource([
    Float32Array.of(0, 1, 1),
    Float32Array.of(0, 0, -1),
  ])

  expect([...source.readSamples(1, 10)]).toEqual([0.5, 0])
})

test.each([
  [0, 0],
  [0.0001, 0],
  [1, 1],
])('amplitude %d has level %d', (amplitude, expectedLevel) => {
  expect(measureLevel(new Float32Array(100).fill(amplitude))).toBe(
    expectedLevel,
  )
})

test('keeps the duration of a stream whose rate changes', () => {
  const convertBlock = createRateConverter(16_000)

  const counts = [48_000, 8_000].map(
    (sampleRate) =>
      convertBlock({ samples: new Float32Array(sampleRate), sampleRate })
        .length,
  )

  expect((counts[0] + counts[1]) / 16_000).toBeCloseTo(2)
})
