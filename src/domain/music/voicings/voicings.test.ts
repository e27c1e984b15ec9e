import fc from 'fast-check'
import { chordSymbolArbitrary } from '../../../../test/support/chordArbitraries'
import { parseChord } from '../chord'
import { getChordTones } from '../chordTones'
import { INSTRUMENTS } from '../instrument'
import { isFingeringPlayable } from './fingering'
import { formatFrets, getFretRange } from './fretboard'
import { getDefaultVoicing, getOmittedNotes, listVoicings } from './voicings'

const OPTIONS = { seed: 4, numRuns: 300 }
const TUNINGS = { guitar: [40, 45, 50, 55, 59, 64], ukulele: [67, 60, 64, 69] }
const ROOT_NAMES = 'C C# D Eb E F F# G Ab A Bb B'.split(' ')
const COMMON_QUALITIES =
  ' m 5 6 m6 7 m7 maj7 mmaj7 dim dim7 m7b5 aug aug7 sus2 sus4 7sus4 add9 madd9 7b5'.split(
    ' ',
  )
const EXTENDED_QUALITIES =
  '9 m9 maj9 6/9 9sus4 11 m11 13 m13 maj13 7b9 7#9 7#11 13b9 7alt'.split(' ')

const combineSymbols = (qualities) =>
  ROOT_NAMES.flatMap((root) => qualities.map((quality) => root + quality))
const addEveryBass = (symbols) =>
  symbols.flatMap((symbol) => ROOT_NAMES.map((bass) => `${symbol}/${bass}`))

/** Reads the notes from the frets, as a player would. */
function getSoundingPitches(voicing) {
  if (voicing.instrument === 'piano') return voicing.pitches
  return voicing.frets.flatMap((fret, string) =>
    fret < 0 ? [] : [TUNINGS[voicing.instrument][string] + fret],
  )
}

function getChordNotes(symbol, isIncluded) {
  const { root, quality, bass } = parseChord(symbol)
  const notes = getChordTones(quality)
    .filter(isIncluded)
    .map((tone) => (root + tone.semitones) % 12)
  return [...new Set([bass ?? root, ...notes])]
}

const getRequiredNotes = (symbol) =>
  getChordNotes(symbol, (tone) => tone.presence === 'required')

function getMissingNotes(symbol, voicing) {
  const notes = getSoundingPitches(voicing).map((pitch) => pitch % 12)
  return getRequiredNotes(symbol).filter((note) => !notes.includes(note))
}

function assertForEveryVoicing(instrument, assertVoicing) {
  fc.assert(
    fc.property(chordSymbolArbitrary, (symbol) => {
      const voicings = listVoicings(symbol, instrument)
      expect(voicings[0]).toEqual(getDefaultVoicing(symbol, instrument))
      for (const voicing of voicings) assertVoicing(symbol, voicing)
    }),
    OPTIONS,
  )
}

describe.each(INSTRUMENTS)('on the %s', (instrument) => {
  test('every voicing sounds only its chord’s tones', () => {
    assertForEveryVoicing(instrument, (symbol, voicing) => {
      const allowedNotes = getChordNotes(symbol, () => true)
      for (const pitch of getSoundingPitches(voicing)) {
        expect(allowedNotes).toContain(pitch % 12)
      }
    })
  })

  test('every voicing of a chord of up to four notes has all required tones', () => {
    const incomplete = combineSymbols(COMMON_QUALITIES).filter((symbol) =>
      listVoicings(symbol, instrument).some(
        (voicing) => getMissingNotes(symbol, voicing).length > 0,
      ),
    )
    expect(incomplete).toEqual([])
  })

  test('a required tone is missing only from a chord of more than four notes', () => {
    assertForEveryVoicing(instrument, (symbol, voicing) => {
      if (getChordNotes(symbol, () => true).length > 4) return
      expect(getMissingNotes(symbol, voicing)).toEqual([])
    })
  })

  test('every missing tone is reported', () => {
    assertForEveryVoicing(instrument, (symbol, voicing) => {
      expect(getOmittedNotes(symbol, voicing).sort()).toEqual(
        getMissingNotes(symbol, voicing).sort(),
      )
    })
  })

  test('N.C. has no voicing', () => {
    expect(getDefaultVoicing('N.C.', instrument)).toBeNull()
  })
})

test('the piano has the bass of a slash chord as its lowest note', () => {
  assertForEveryVoicing('piano', (symbol, voicing) => {
    const { root, bass } = parseChord(symbol)
    if (bass !== null && bass !== root)
      expect(voicing.pitches[0] % 12).toBe(bass)
  })
})

test('the guitar has the bass as its lowest note', () => {
  assertForEveryVoicing('guitar', (symbol, voicing) => {
    const { root, bass } = parseChord(symbol)
    expect(Math.min(...getSoundingPitches(voicing)) % 12).toBe(bass ?? root)
  })
})

test.each(['guitar', 'ukulele'])(
  'one hand can hold every %s shape',
  (instrument) => {
    assertForEveryVoicing(instrument, (_symbol, voicing) => {
      const [lowestFret, highestFret] = getFretRange(voicing.frets)
      expect(highestFret - lowestFret).toBeLessThanOrEqual(
        instrument === 'guitar' ? 4 : 5,
      )
      expect(isFingeringPlayable(voicing)).toBe(true)
    })
  },
)

test('the piano has every required tone of any chord', () => {
  assertForEveryVoicing('piano', (symbol, voicing) => {
    expect(getMissingNotes(symbol, voicing)).toEqual([])
  })
})

test('the guitar has every required tone of extended and slash chords', () => {
  const symbols = [
    ...combineSymbols(EXTENDED_QUALITIES),
    ...addEveryBass(combineSymbols(['', 'm', '7', 'm7', 'maj7', 'sus4'])),
  ]
  const incomplete = symbols.filter(
    (symbol) =>
      getMissingNotes(symbol, getDefaultVoicing(symbol, 'guitar')).length > 0,
  )
  expect(incomplete).toEqual([])
})

test('the ukulele leaves out at most the root of an extended chord', () => {
  const incomplete = combineSymbols(EXTENDED_QUALITIES).filter((symbol) =>
    getMissingNotes(symbol, getDefaultVoicing(symbol, 'ukulele')).some(
      (note) => note !== parseChord(symbol).root,
    ),
  )
  expect(incomplete).toEqual([])
})

test.each([
  ['guitar', 'C', 'x32010'],
  ['guitar', 'G', '320003'],
  ['guitar', 'F', '133211'],
  ['guitar', 'B', 'x24442'],
  ['guitar', 'Bm', 'x24432'],
  ['guitar', 'Cm', 'x35543'],
  ['guitar', 'G#m', '466444'],
  ['guitar', 'A#', 'x13331'],
  ['guitar', 'Cmaj7', 'x32000'],
  ['guitar', 'Cadd9', 'x32030'],
  ['guitar', 'D/F#', '200232'],
  ['guitar', 'G7/B', 'x20001'],
  ['guitar', 'A5', 'x022xx'],
  ['ukulele', 'G', '0232'],
  ['ukulele', 'C', '0003'],
  ['ukulele', 'Am', '2000'],
  ['ukulele', 'F', '2010'],
  ['ukulele', 'Bb', '3211'],
  ['ukulele', 'E7', '1202'],
  ['ukulele', 'Bbsus2', '3011'],
  ['ukulele', 'G/B', '0232'],
  ['ukulele', 'C/B', '0002'],
])('the %s plays %s as %s', (instrument, symbol, expectedFrets) => {
  expect(formatFrets(getDefaultVoicing(symbol, instrument).frets)).toBe(
    expectedFrets,
  )
})

test('the piano offers root position and then each inversion', () => {
  expect(listVoicings('C', 'piano').map(({ pitches }) => pitches)).toEqual([
    [60, 64, 67],
    [64, 67, 72],
    [67, 72, 76],
  ])
})

test('the guitar offers other voicings in order up the neck', () => {
  const [, ...others] = listVoicings('G', 'guitar')
  const positions = others.map(({ frets }) => Math.max(...frets))
  expect(positions.length).toBeGreaterThanOrEqual(3)
  expect(positions).toEqual(
    [...positions].sort((first, second) => first - second),
  )
})
