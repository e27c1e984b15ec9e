import { formatSongDate } from './formatSongDate'

const now = new Date(2027, 0, 10, 9)

test.each([
  [new Date(2027, 0, 10, 0, 5), 'Today'],
  [new Date(2027, 0, 9, 23, 55), 'Yesterday'],
  [new Date(2027, 0, 5), 'Tue'],
  [new Date(2026, 11, 28), '28 Dec'],
  [new Date(2025, 11, 28), 'Dec 2025'],
])('formats %s as %s', (date, expected) => {
  expect(formatSongDate(date.toISOString(), now)).toBe(expected)
})
