import { buildSong } from '../../../dev/samples/buildSong'
import { createDisplayedDraft } from '../sharing/displayedDraft'
import { writeChordProSong } from './chordPro'
import { writeChordDefinition } from './chordProDefinitions'

function exportSong(text, options = {}, instrument = null) {
  return writeChordProSong(
    createDisplayedDraft(buildSong(text, options)),
    instrument,
  )
}

function exportLine(line) {
  const draft = createDisplayedDraft(buildSong(''))
  const lines = [{ kind: 'lyric', words: [], chords: [], ...line }]
  return writeChordProSong({ ...draft, lines })
    .split('\n\n')[1]
    .trimEnd()
}

test('writes metadata, sections and inline chords', () => {
  const text = exportSong('# Verse 1\n[C]Hello [G]there\n\n# Chorus\n[F] [G]', {
    artist: 'Traditional',
    tempo: 96,
  })

  expect(text).toBe(`{title: Test song}
{artist: Traditional}
{key: C}
{tempo: 96}
{x_earsheet: 1}

{start_of_verse: Verse 1}
[C]Hello [G]there
{end_of_verse}

{start_of_chorus: Chorus}
[F] [G]
{end_of_chorus}
`)
})

test('writes chords and key at displayed pitch, with the capo', () => {
  const text = exportSong('[G]Hello', { key: 'G', capo: 3, transpose: 2 })

  expect(text).toContain('{key: A}\n{capo: 3}')
  expect(text).toContain('[A]Hello')
})

test('writes full letter chords while the sheet is simplified and numbered', () => {
  expect(
    exportSong('[Cmaj7/E]Hello', { simplify: true, showNumbers: true }),
  ).toContain('[Cmaj7/E]Hello')
})

test('writes a measured tempo as the whole number on screen', () => {
  expect(exportSong('[C]Hello', { tempo: 116.4 })).toContain('{tempo: 116}')
})

test('writes a chord inside its word', () => {
  const chords = [{ symbol: 'G', wordIndex: 0, characterOffset: 3 }]

  expect(exportLine({ words: [{ text: 'Hello' }], chords })).toBe('Hel[G]lo')
})

test('writes an empty bar where a chord is held', () => {
  const chords = [
    { symbol: 'C', wordIndex: null, barIndex: 0 },
    { symbol: 'G', wordIndex: null, barIndex: 2 },
  ]

  expect(exportLine({ kind: 'chords', chords })).toBe('| [C] | | [G] |')
})

test.each([
  ['[Am]', '\\[Am\\]'],
  ['{soc}', '\\{soc\\}'],
  ['#1', '\\#1'],
  ['<b>', '\\<b>'],
  ['and/or\\', 'and/or\\\\'],
])('the lyric %s is written as %s', (text, expected) => {
  expect(exportLine({ words: [{ text }] })).toBe(expected)
})

test('a title cannot add a directive', () => {
  const text = exportSong('Hello', { title: 'A}\n{capo: 9' })

  expect(text.split('\n')[0]).toBe('{title: A\\} \\{capo: 9}')
})

test('defines each chord once when diagrams are on', () => {
  expect(
    exportSong('[C]a [G]b [C]c [N.C.]d', {}, 'guitar').match(/\{define: \S+/g),
  ).toEqual(['{define: C', '{define: G'])
})

test.each([
  [
    'C',
    'guitar',
    '{define: C base-fret 1 frets x 3 2 0 1 0 fingers 0 3 2 0 1 0}',
  ],
  [
    'C#m',
    'guitar',
    '{define: C#m base-fret 4 frets x 1 3 3 2 1 fingers 0 1 3 4 2 1}',
  ],
  ['Am7', 'piano', '{define: Am7 keys 0 3 7 10}'],
])('defines %s for %s', (symbol, instrument, expected) => {
  expect(writeChordDefinition(symbol, instrument)).toBe(expected)
})

test('writes the held bars after the last chord', () => {
  const chords = [{ symbol: 'G', wordIndex: null, barIndex: 0 }]

  expect(exportLine({ kind: 'chords', chords, barCount: 3 })).toBe(
    '| [G] | | |',
  )
})
