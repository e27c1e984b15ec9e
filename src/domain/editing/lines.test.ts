import { generateId } from '@/services/generateId'
import { buildSong } from '../../../dev/samples/buildSong'
import { buildTimedSong } from '../../../dev/samples/recordedSong'
import { formatSheet, getWordId } from '../../../test/support/formatSheet'
import {
  changeLineText,
  deleteLine,
  insertLine,
  joinNextLine,
  splitLine,
} from './lines'

test('a split line takes its chords along', () => {
  const song = buildSong('[C]one [G]two\nthree')
  expect(formatSheet(splitLine(song, getWordId(song, 'two'), generateId))).toBe(
    '[C]one\n[G]two\nthree',
  )
})

test('the halves of a split line meet at the time of the word', () => {
  const song = buildTimedSong('[C]one [G]two')
  expect(
    splitLine(song, getWordId(song, 'two'), generateId).lines,
  ).toMatchObject([
    { startSec: 0, endSec: 2 },
    { startSec: 2, endSec: 4 },
  ])
})

test('joined lines keep their words and chords in order', () => {
  const song = buildSong('[C]one two\n[G]three four')
  expect(formatSheet(joinNextLine(song, song.lines[0].id))).toBe(
    '[C]one two [G]three four',
  )
})

test('a line does not join a section label', () => {
  const song = buildSong('one\n# Chorus')
  expect(joinNextLine(song, song.lines[0].id)).toBe(song)
})

test('a section label goes above the chosen line', () => {
  const song = buildSong('one\ntwo')
  const newLine = { kind: 'section', nextLineId: song.lines[1].id }
  expect(formatSheet(insertLine(song, newLine, ' Chorus ', generateId))).toBe(
    'one\n# Chorus\ntwo',
  )
})

test('an emptied section label is deleted', () => {
  const song = buildSong('# Verse\none')
  expect(formatSheet(changeLineText(song, song.lines[0].id, ' '))).toBe('one')
})

test('tablature is deleted as a whole', () => {
  const song = buildSong('# e|-0-\n# B|-1-\none')
  song.lines[0].kind = song.lines[1].kind = 'tablature'
  expect(formatSheet(deleteLine(song, song.lines[0].id))).toBe('one')
})
