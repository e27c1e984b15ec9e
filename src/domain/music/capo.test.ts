import fc from 'fast-check'
import { chordSymbolArbitrary } from '../../../test/support/chordArbitraries'
import { suggestCapo } from './capo'

test.each([
  ['G C D Em', 0],
  ['C G Am F', 0],
  ['A D E', 0],
  ['Ab Db Eb Fm', 1],
  ['Bb Eb F Gm', 3],
  ['B E F# G#m', 4],
  ['F#m A E B7sus4', 2],
  ['Fm Bbm C7', 1],
])('on the guitar, %s is easiest with capo %d', (progression, expectedCapo) => {
  expect(suggestCapo(progression.split(' '), 'guitar')).toBe(expectedCapo)
})

test.each([
  ['C F G Am', 0],
  ['E A B C#m', 4],
  ['Db Gb Ab Bbm', 1],
])(
  'on the ukulele, %s is easiest with capo %d',
  (progression, expectedCapo) => {
    expect(suggestCapo(progression.split(' '), 'ukulele')).toBe(expectedCapo)
  },
)

test('a frequent chord counts for more than a passing one', () => {
  const symbols = [...Array(20).fill('Em'), 'Bb', 'Eb', 'Gm']
  expect(suggestCapo(symbols, 'guitar')).toBe(0)
})

test('a chord that no book lists is rated by its triad', () => {
  expect(suggestCapo(['Ab13#11b9/C', 'Db', 'Eb'], 'guitar')).toBe(1)
})

test('the piano gets no suggestion', () => {
  expect(suggestCapo(['Ab', 'Db'], 'piano')).toBeNull()
})

test('a song without chords gets no suggestion', () => {
  expect(suggestCapo(['N.C.'], 'guitar')).toBeNull()
})

test.each(['guitar', 'ukulele'])(
  'any chord gets a capo that the %s has',
  (instrument) => {
    fc.assert(
      fc.property(chordSymbolArbitrary, (symbol) => {
        const capo = suggestCapo([symbol], instrument)
        return capo >= 0 && capo <= 7
      }),
      { seed: 4, numRuns: 300 },
    )
  },
)
