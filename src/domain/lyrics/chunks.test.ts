import { countChunks, countCompleteChunks, getChunkView } from './chunks'

test.each([
  [0.5, 1],
  [30, 1],
  [30.1, 2],
  [58, 2],
  [300, 11],
])('a recording of %d s has %d chunks', (durationSec, expectedCount) => {
  expect(countChunks(durationSec)).toBe(expectedCount)
})

test.each([
  [0, 0],
  [29.9, 0],
  [30, 1],
  [58, 2],
])(
  'after %d s of capture %d chunks are complete',
  (elapsedSec, expectedCount) => {
    expect(countCompleteChunks(elapsedSec)).toBe(expectedCount)
  },
)

test('the second chunk is 30 s long and overlaps the first by 2 s', () => {
  const samples = new Int16Array(60 * 16_000)
  samples[28 * 16_000] = 32767

  const chunk = getChunkView(samples, 1)

  expect([chunk.offsetSec, chunk.samples[0], chunk.samples.length]).toEqual([
    28,
    32767,
    30 * 16_000,
  ])
})
