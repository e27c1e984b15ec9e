import { formatLab } from './labFormat'

it('fills the gaps between chords with no-chord rows', () => {
  const chords = [{ startSec: 1, endSec: 2, chord: 'G', alternatives: [] }]
  expect(formatLab({ chords, durationSec: 3 })).toBe(
    '0.000 1.000 N\n1.000 2.000 G:maj\n2.000 3.000 N\n',
  )
})

it.each([
  ['F#m7', 'F#:min7'],
  ['Bm7b5', 'B:hdim7'],
  ['Bb/D', 'Bb:maj/3'],
  ['Am/G', 'A:min/b7'],
])('writes %s as %s', (chord, label) => {
  const chords = [{ startSec: 0, endSec: 1, chord, alternatives: [] }]
  expect(formatLab({ chords, durationSec: 1 })).toBe(`0.000 1.000 ${label}\n`)
})
