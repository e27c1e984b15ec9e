import { buildSong } from '../../../dev/samples/buildSong'
import { getPlacement } from '../../../test/support/formatSheet'
import { suggestChords } from './suggestChords'

test('the analyzer’s runners-up come first, at displayed pitch', () => {
  const song = buildSong('[C]one', { transpose: 2 })
  expect(
    suggestChords(song, {
      ...getPlacement(song, 'C'),
      alternatives: ['Em'],
    })[0],
  ).toBe('F#m')
})

test('a chord’s seventh, parallel, relative and inversion are offered', () => {
  const song = buildSong('[D]one', { key: 'D' })
  expect(suggestChords(song, getPlacement(song, 'D'))).toEqual([
    'D7',
    'Dm',
    'Bm',
    'D/F#',
  ])
})

test('a new chord is offered the song’s own, most used first', () => {
  expect(suggestChords(buildSong('[F]one [G]two [G]three'), null)).toEqual([
    'G',
    'F',
  ])
})
