import { findWordIndex } from './findWordIndex'

const WORD_STARTS_SEC = [10, 11, 20]

test.each([
  ['at a word', 11, null, 1],
  ['0.25 s before a word', 10.75, null, 1],
  ['more than 0.25 s before a word', 10.7, null, 0],
  ['just after a word begins', 11.1, null, 1],
  ['2 s after the last word began', 13, null, 1],
  ['later than that', 13.1, null, null],
  ['within a long bar of the last word', 14, 3.5, 1],
  ['within 2 s, although the bar is shorter', 13, 1.5, 1],
  ['in the intro', 5, null, null],
])('a chord %s', (_, chordTimeSec, barSec, expectedIndex) => {
  expect(findWordIndex(WORD_STARTS_SEC, chordTimeSec, barSec)).toBe(
    expectedIndex,
  )
})
