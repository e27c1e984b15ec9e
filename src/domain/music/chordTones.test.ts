import { getChordPitches, getChordTones, spellChordNote } from './chordTones'

const PRESENCE_FORMATS = {
  required: (interval) => interval,
  optional: (interval) => `(${interval})`,
  permitted: (interval) => `[${interval}]`,
}

function formatTones(quality) {
  return getChordTones(quality)
    .map(({ interval, presence }) => PRESENCE_FORMATS[presence](interval))
    .join(' ')
}

test.each([
  ['', '1 3 5'],
  ['m', '1 b3 5'],
  ['dim', '1 b3 b5'],
  ['aug', '1 3 #5'],
  ['5', '1 5'],
  ['sus2', '1 2 5'],
  ['sus4', '1 4 5'],
  ['6', '1 3 (5) 6'],
  ['m6/9', '1 b3 (5) 6 9'],
  ['7', '1 3 (5) b7'],
  ['maj7', '1 3 (5) 7'],
  ['mmaj7', '1 b3 (5) 7'],
  ['dim7', '1 b3 b5 bb7'],
  ['m7b5', '1 b3 b5 b7'],
  ['aug7', '1 3 #5 b7'],
  ['7sus4', '1 4 (5) b7'],
  ['9', '1 3 (5) b7 9'],
  ['11', '1 [3] (5) b7 (9) 11'],
  ['m11', '1 b3 (5) b7 (9) 11'],
  ['13', '1 3 (5) b7 (9) [11] 13'],
  ['13b9', '1 3 (5) b7 b9 [11] 13'],
  ['maj13#11', '1 3 (5) 7 (9) #11 13'],
  ['7#9', '1 3 (5) b7 #9'],
  ['7b9#9', '1 3 (5) b7 b9 #9'],
  ['7alt', '1 3 [b5] #5 b7 [b9] (#9)'],
  ['add9', '1 3 (5) 9'],
  ['mb6', '1 b3 (5) b6'],
  ['7no3', '1 5 b7'],
  ['maj7no5', '1 3 7'],
])('quality "%s" has the tones %s', (quality, expectedTones) => {
  expect(formatTones(quality)).toBe(expectedTones)
})

test('a quality outside the grammar is refused', () => {
  expect(() => getChordTones('minor')).toThrow('"minor"')
})

test.each([
  ['C', [48, 60, 64, 67]],
  ['Am7', [45, 57, 60, 64, 67]],
  ['D/F#', [54, 62, 66, 69]],
  ['C/B', [47, 60, 64, 67]],
  ['N.C.', []],
])('%s is heard as the MIDI pitches %j', (symbol, expectedPitches) => {
  expect(getChordPitches(symbol)).toEqual(expectedPitches)
})

test.each([
  ['D', 66, 'F#'],
  ['Ebm', 66, 'Gb'],
  ['C7', 70, 'Bb'],
  ['Caug', 68, 'G#'],
  ['Cdim', 66, 'Gb'],
  ['Am/G#', 68, 'G#'],
])('in %s, pitch %d is spelled %s', (symbol, pitch, expectedName) => {
  expect(spellChordNote(symbol, pitch)).toBe(expectedName)
})
