import { importText } from '../importText'

const SONG = 'G      C\nRoll on river'

const listKinds = (text) =>
  importText(`Title: Roll On\n\n${text}`)[0]
    .draft.lines.map(({ kind }) => kind)
    .filter((kind) => kind !== 'blank')

test('keeps text before the first verse as a comment', () => {
  expect(listKinds(`My first one, be kind\n\n[Verse 1]\n${SONG}`)).toEqual([
    'comment',
    'section',
    'lyric',
  ])
})

test('keeps a paragraph about the playing as comments', () => {
  expect(listKinds(`These chords are easy\nso have fun\n\n${SONG}`)).toEqual([
    'comment',
    'comment',
    'lyric',
  ])
})

test('keeps a run of unlisted fields as comments', () => {
  expect(listKinds(`low: D4\nhigh: D5\ntags: folk\n\n${SONG}`)).toEqual([
    'comment',
    'comment',
    'comment',
    'lyric',
  ])
})

test.each([
  ['a chorus before the first verse', '[Chorus]\nSing it loud\n\n[Verse 1]'],
  ['a stanza before the first verse', 'Low and slow\nwe begin\n\n[Verse 1]'],
  ['a playing term', "Don't fret, my love\n"],
  ['speech above chords', 'She said: wait for me'],
  ['an instrument in an intro', '[Intro]\nThe drums go rolling'],
])('keeps opening lyrics with %s', (_, opening) => {
  expect(listKinds(`${opening}\n${SONG}`)).not.toContain('comment')
})

test.each([
  'Capo on the dashboard, one more mile',
  'Written by the wind',
  '(Hear the drums)',
  '(Fade away, fade away)',
  '#1 in my heart',
  'Join in the chorus',
  'Repeat my name',
  '4:30 in the morning',
])('keeps the lyric "%s"', (lyric) => {
  expect(listKinds(`${SONG}\n${lyric}`)).toEqual(['lyric', 'lyric'])
})

test.each([
  'Solo, then repeat last line',
  'Tune down a half step',
  'Licensed under CC BY 4.0',
  '_(softly)_',
  'X',
])('keeps "%s" after the song as a comment', (remark) => {
  expect(listKinds(`${SONG}\n\n${remark}`)).toEqual(['lyric', 'comment'])
})

test('keeps the stanza around a remark as lyrics', () => {
  expect(listKinds(`${SONG}\n\nRoll on home\nno capo from here`)).toEqual([
    'lyric',
    'lyric',
    'comment',
  ])
})

test('reads an arrangement with a colon as a label', () => {
  expect(listKinds(`${SONG}\n\nInstrumental chorus with solo:`)).toEqual([
    'lyric',
    'section',
  ])
})

test('keeps an unaccompanied verse before the chorus as lyrics', () => {
  expect(listKinds(`Down by the water\n\n[Chorus]\n${SONG}`)).toEqual([
    'lyric',
    'section',
    'lyric',
  ])
})
