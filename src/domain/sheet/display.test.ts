import { buildSong } from '../../../dev/samples/buildSong'
import {
  createChordFormatter,
  getDisplayedKey,
  getSoundingKey,
  getStoredSymbol,
} from './display'

function getLabels({ song, lines }, settings = {}) {
  const formatPlacement = createChordFormatter({ ...song, ...settings })
  return lines[0].placements.map(
    (placement) => formatPlacement(placement).label,
  )
}

const capoSong = buildSong('[G]one [C]two [D]three', { key: 'G', capo: 2 })

test('a sheet with a capo stores sounding pitch', () => {
  const storedChords = capoSong.lines[0].placements.map(({ chord }) => chord)
  expect(storedChords).toEqual(['A', 'D', 'E'])
})

test('a sheet with a capo displays the written shapes', () => {
  expect(getLabels(capoSong)).toEqual(['G', 'C', 'D'])
})

test('a capo separates the displayed key from the sounding key', () => {
  expect(getDisplayedKey(capoSong.song)).toBe('G')
  expect(getSoundingKey(capoSong.song)).toBe('A')
})

test('a chord chosen at displayed pitch is stored at sounding pitch', () => {
  expect(getStoredSymbol('Em', capoSong.song)).toBe('F#m')
})

test('an imported chord keeps its accidental at its written pitch', () => {
  const document = buildSong('[F]one [A#]two', { key: 'F', capo: 3 })
  expect(getLabels(document)).toEqual(['F', 'A♯'])
})

test('a transposed chord is spelled for the displayed key', () => {
  const document = buildSong('[F]one [A#]two', { key: 'F' })
  expect(getLabels(document, { transpose: 5 })).toEqual(['B♭', 'E♭'])
})

test('numbers do not change with transposition', () => {
  const labels = getLabels(capoSong, { showNumbers: true, transpose: 3 })
  expect(labels).toEqual(['1', '4', '5'])
})
