import { buildSong } from '../../../dev/samples/buildSong'
import { getDisplayedKey, getDisplayedSymbol } from '../sheet/display'
import { changeSongDetails, tempoTextSchema } from './songDetails'

test('correcting the key respells a chord without transposing it', () => {
  const { song, lines } = changeSongDetails(
    buildSong('[G#]one', { key: 'E', source: 'listen' }),
    { key: 'Eb' },
  )
  expect(getDisplayedSymbol(lines[0].placements[0], song)).toBe('Ab')
})

test('the key is chosen at displayed pitch', () => {
  const { song } = changeSongDetails(
    buildSong('[G]one', { key: 'G', capo: 2 }),
    { key: 'Em' },
  )
  expect([getDisplayedKey(song), song.key]).toEqual(['Em', 'F#m'])
})

test.each([
  ['96', 96],
  [' ', null],
  ['0', undefined],
  ['401', undefined],
  ['1e2', undefined],
])('the tempo text "%s" reads as %s', (text, expected) => {
  expect(tempoTextSchema.safeParse(text).data).toBe(expected)
})
