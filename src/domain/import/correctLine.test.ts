import {
  joinDrafts,
  listLineRanges,
  readCorrection,
  replaceLines,
  toCorrection,
} from './correctLine'
import { importText } from './importText'

const importDraft = (text) => importText(text)[0].draft
const listTexts = (draft) =>
  listLineRanges(draft.lines).map((range) => toCorrection(draft, range).text)

test('shows a line with its chords in brackets', () => {
  expect(listTexts(importDraft('G     C\nSing again'))).toEqual([
    '[G]Sing a[C]gain',
  ])
})

test('corrects the strings of a tablature together', () => {
  expect(listTexts(importDraft('e|--0--|\nB|--1--|\n[G]Sing'))).toEqual([
    'e|--0--|\nB|--1--|',
    '[G]Sing',
  ])
})

test('accepts a chord typed in another spelling', () => {
  expect(
    readCorrection({ kind: 'lyric', text: '[f#min7]Sing' }).lines[0].chords[0]
      .symbol,
  ).toBe('F#m7')
})

test('names a typed chord that it does not know', () => {
  expect(readCorrection({ kind: 'lyric', text: '[G]Sing [Q7]it' })).toEqual({
    unknownChord: 'Q7',
  })
})

test('accepts a line whose lyric has brackets of its own', () => {
  const [text] = listTexts(importDraft('[G]Sing [sic]'))
  expect(readCorrection({ kind: 'lyric', text }).lines[0].words[1].text).toBe(
    '[sic]',
  )
})

test('gives lyrics a key once they have a chord', () => {
  const { lines } = readCorrection({
    kind: 'lyric',
    text: '[D]Only [A]words [D]here',
  })
  expect(
    replaceLines(importDraft('Only words here'), { start: 0, end: 1 }, lines)
      .key,
  ).toBe('D')
})

test('joining pages keeps a first lyric that was taken for a title', () => {
  const pages = ['Song\n\n[G]One', 'Carry On\n\n[C]Two'].map(importDraft)
  expect(listTexts(joinDrafts(pages))).toEqual([
    '[G]One',
    '',
    'Carry On',
    '[C]Two',
  ])
})
