import { inferKey } from './inferKey'

test.each([
  ['G C D G', 'G'],
  ['C G Am F C G F C', 'C'],
  ['Am C D F Am C E Am', 'Am'],
  ['Dm7 G7 Cmaj7', 'C'],
  ['Bm7b5 E7 Am', 'Am'],
  ['A7 D7 A7 E7 D7 A7', 'A'],
  ['Em C G D Em C D Em', 'Em'],
  ['F G C Am F G C', 'C'],
  ['E5 G5 A5 E5', 'Em'],
  ['Bb Eb F/A Gm Eb F Bb', 'Bb'],
])('%s is in %s', (progression, expectedKey) => {
  expect(inferKey(progression.split(' '))).toBe(expectedKey)
})

test.each([
  ['Gb Db Ebm Gb', 'Gb'],
  ['F# B C# F#', 'F#'],
  ['A# D# F A#', 'Bb'],
])('the key of %s is spelled %s', (progression, expectedKey) => {
  expect(inferKey(progression.split(' '))).toBe(expectedKey)
})

test('N.C. does not count as the first chord', () => {
  expect(inferKey(['N.C.', 'Am', 'F', 'C', 'G', 'Am'])).toBe('Am')
})

test('a song without chords has no key', () => {
  expect(inferKey(['N.C.'])).toBeNull()
})
