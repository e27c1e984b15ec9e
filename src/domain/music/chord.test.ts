import fc from 'fast-check'
import {
  formatChord,
  isSameChord,
  parseChord,
  simplifySymbol,
  transposeSymbol,
} from './chord'
import { KEY_NAMES, transposeKey } from './key'
import { toNashvilleNumber } from './nashville'

test.each([
  ['C', { root: 0, quality: '', bass: null }],
  ['Am7/G', { root: 9, quality: 'm7', bass: 7 }],
  ['Bb6/9', { root: 10, quality: '6/9', bass: null }],
  ['F#m7b5/C', { root: 6, quality: 'm7b5', bass: 0 }],
  ['Cb', { root: 11, quality: '', bass: null }],
])('parses %s', (symbol, expected) => {
  expect(parseChord(symbol)).toEqual(expected)
})

test.each(['', 'N.C.', 'H', 'Amazing', 'C/', 'am'])(
  'finds no chord in "%s"',
  (symbol) => {
    expect(parseChord(symbol)).toBeNull()
  },
)

test.each([
  ['G', 2, 'A', 'A'],
  ['F', 5, 'F', 'Bb'],
  ['Em', 2, 'D', 'F#m'],
  ['F', 1, 'Db', 'Gb'],
  ['Am', 6, 'F#', 'D#m'],
  ['Eb', 7, 'G', 'Bb'],
  ['D/F#', 2, 'C', 'E/G#'],
  ['C/Bb', 3, 'Eb', 'Eb/Db'],
  ['N.C.', 3, 'C', 'N.C.'],
])('transposes %s by %i into %s as %s', (symbol, semitones, key, expected) => {
  expect(transposeSymbol(symbol, semitones, key)).toBe(expected)
})

test('transposing up and back is the identity', () => {
  const pitchClass = fc.integer({ min: 0, max: 11 })
  const chords = fc.record({
    root: pitchClass,
    quality: fc.constantFrom('', 'm', '7', 'm7b5', '6/9', 'sus4'),
    bass: fc.option(pitchClass),
  })
  const shifts = fc.integer({ min: -11, max: 11 })
  fc.assert(
    fc.property(
      chords,
      fc.constantFrom(...KEY_NAMES),
      shifts,
      (chord, key, shift) => {
        const symbol = formatChord(chord, key)
        const shifted = transposeSymbol(symbol, shift, transposeKey(key, shift))
        expect(transposeSymbol(shifted, -shift, key)).toBe(symbol)
      },
    ),
    { seed: 1, numRuns: 500 },
  )
})

test.each([
  ['Cmaj7', 'C'],
  ['Am9', 'Am'],
  ['Dsus4', 'D'],
  ['E5', 'E'],
  ['G/B', 'G'],
  ['Bm7b5', 'Bdim'],
  ['Cdim7', 'Cdim'],
  ['Caug7', 'Caug'],
  ['N.C.', 'N.C.'],
])('simplifies %s to %s', (symbol, expected) => {
  expect(simplifySymbol(symbol)).toBe(expected)
})

test('enharmonic spellings are the same chord', () => {
  expect(isSameChord('A#m/C#', 'Bbm/Db')).toBe(true)
})

test.each([
  ['Am', 'C', '6m'],
  ['G7', 'C', '5⁷'],
  ['D/F#', 'G', '5/7'],
  ['G', 'Am', 'b7'],
])('numbers %s in %s as %s', (symbol, key, expected) => {
  expect(toNashvilleNumber(symbol, key)).toBe(expected)
})
