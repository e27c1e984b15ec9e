import fc from 'fast-check'

const NOTE_NAMES = 'C C# Db D D# Eb E F F# Gb G G# Ab A A# Bb B'.split(' ')
const EXTENSIONS = ' 5 6 6/9 7 9 11 13 maj7 maj9 maj11 maj13'.split(' ')
const MODIFIERS = [
  ...'sus2 sus4 b5 #5 b9 #9 #11 b13 #13 b6 no3 no5 alt'.split(' '),
  ...['', 'b', '#'].flatMap((accidental) =>
    [2, 4, 6, 9, 11, 13].map((degree) => `add${accidental}${degree}`),
  ),
]

/** Any chord of the canonical grammar, sensible or not. */
export const chordSymbolArbitrary = fc
  .tuple(
    fc.constantFrom(...NOTE_NAMES),
    fc.constantFrom('', 'm', 'dim', 'aug'),
    fc.constantFrom(...EXTENSIONS),
    fc.array(fc.constantFrom(...MODIFIERS), { maxLength: 5 }),
    fc.option(fc.constantFrom(...NOTE_NAMES), { freq: 2 }),
  )
  .map(
    ([root, triad, extension, modifiers, bass]) =>
      root + triad + extension + modifiers.join('') + (bass ? `/${bass}` : ''),
  )
