import { groupByBar } from './groupByBar'

const countChordsByBar = (barIndexes, barCount) =>
  groupByBar(
    barIndexes.map((barIndex) => ({ barIndex })),
    barCount,
  ).map((bar) => bar.length)

test('a chord that is held to the end of its line leaves empty bars', () => {
  expect(countChordsByBar([0, 2], 4)).toEqual([1, 0, 1, 0])
})

test('a chord beyond the bar count still has its bar', () => {
  expect(countChordsByBar([0, 2], 1)).toEqual([1, 0, 1])
})
