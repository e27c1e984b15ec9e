import { generateId } from '@/services/generateId'
import { buildSong } from '../../../dev/samples/buildSong'
import { formatSheet, getWordId } from '../../../test/support/formatSheet'
import { changeWord, insertWords, removeWord } from './words'

function buildMidWordSong(text, characterOffset) {
  const song = buildSong(text)
  song.lines[0].placements[0].characterOffset = characterOffset
  return song
}

test.each([
  ['a correction', 'mouse', 'a [C]mouse in'],
  ['a word typed after it', 'house here', 'a [C]house here in'],
  ['a word typed before it', 'big house', 'a big [C]house in'],
  ['blank text', '  ', 'a [C]in'],
])('a word keeps its chord through %s', (_name, text, expected) => {
  const song = buildSong('a [C]house in')
  expect(
    formatSheet(changeWord(song, getWordId(song, 'house'), text, generateId)),
  ).toBe(expected)
})

test.each([
  ['house in', 'house [C]in'],
  ['hut', 'hut[C]'],
])(
  'a mid-word chord follows its letter when "housein" becomes "%s"',
  (text, expected) => {
    const song = buildMidWordSong('[C]housein', 5)
    expect(
      formatSheet(
        changeWord(song, getWordId(song, 'housein'), text, generateId),
      ),
    ).toBe(expected)
  },
)

test.each([
  ['[C][F]one [G]two', 'one', '[C][F][G]two'],
  ['[C]one [F][G]two', 'two', '[C]one[F][G]'],
  ['[C][F]one', 'one', '[C] [F]'],
  ['one\ntwo', 'one', 'two'],
])(
  'removing a word from %j keeps the chords in order',
  (text, word, expected) => {
    const song = buildSong(text)
    expect(formatSheet(removeWord(song, getWordId(song, word)))).toBe(expected)
  },
)

test('words can be inserted before the first word', () => {
  const song = buildSong('[C]three')
  const gap = { lineId: song.lines[0].id, nextWordId: getWordId(song, 'three') }
  expect(formatSheet(insertWords(song, gap, 'one two', generateId))).toBe(
    'one two [C]three',
  )
})

test('words typed into a chord-only line share its chords', () => {
  const song = buildSong('[C] [G]')
  const gap = { lineId: song.lines[0].id, nextWordId: null }
  expect(formatSheet(insertWords(song, gap, 'a b c d', generateId))).toBe(
    '[C]a b [G]c d',
  )
})
