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

test('keeps an unaccompanied verse before the chorus as lyrics', () => {
  expect(listKinds(`Down by the water\n\n[Chorus]\n${SONG}`)).toEqual([
    'lyric',
    'section',
    'lyric',
  ])
})
