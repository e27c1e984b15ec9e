import { buildSong } from '../../../dev/samples/buildSong'
import { buildTimedSong } from '../../../dev/samples/recordedSong'
import {
  formatSheet,
  getPlacement,
  getWordTarget,
} from '../../../test/support/formatSheet'
import {
  addChord,
  changeChords,
  deleteChord,
  findMatchingPlacementIds,
  moveChord,
} from './chords'

test('a chord chosen above a capo is stored at sounding pitch', () => {
  const song = buildSong('[G]one', { key: 'G', capo: 2 })
  expect(
    formatSheet(changeChords(song, [getPlacement(song, 'A').id], 'Em')),
  ).toBe('[F#m]one')
})

test('choosing the same chord again changes no line', () => {
  const song = buildSong('[A#]one')
  expect(changeChords(song, [getPlacement(song, 'Bb').id], 'Bb').lines[0]).toBe(
    song.lines[0],
  )
})

test('matching chords are the stored ones, not those that simplify alike', () => {
  const song = buildSong('[C]one [Cmaj7]two\n[C]three', { simplify: true })
  expect(
    findMatchingPlacementIds(song, getPlacement(song, 'C').id),
  ).toHaveLength(2)
})

test('a moved chord follows the chords already on its new word', () => {
  const song = buildSong('[C]one\n[G]two')
  const moved = moveChord(
    song,
    getPlacement(song, 'C').id,
    getWordTarget(song, 'two'),
  )
  expect(formatSheet(moved)).toBe('one\n[G][C]two')
})

test('a moved chord takes the time of its word and stays there under late lyrics', () => {
  const song = buildTimedSong('[C]one [G]two')
  const moved = moveChord(
    song,
    getPlacement(song, 'C').id,
    getWordTarget(song, 'two'),
  )
  expect(getPlacement(moved, 'C')).toMatchObject({ timeSec: 2, moved: true })
})

test('the only chord of a line can be moved onto that line', () => {
  const song = buildSong('[C]')
  const target = {
    lineId: song.lines[0].id,
    wordId: null,
    characterOffset: 0,
    barIndex: null,
  }
  expect(formatSheet(moveChord(song, getPlacement(song, 'C').id, target))).toBe(
    '[C]',
  )
})

test('a chord added to a bar stands before the next bar', () => {
  const song = buildTimedSong('[C] [G]')
  const target = {
    lineId: song.lines[0].id,
    wordId: null,
    characterOffset: 0,
    barIndex: 0,
  }
  expect(formatSheet(addChord(song, target, 'F', 'new'))).toBe('[C] [F] [G]')
})

test('a chord-only line goes with its last chord', () => {
  const song = buildSong('[C]\none')
  expect(formatSheet(deleteChord(song, getPlacement(song, 'C').id))).toBe('one')
})
