import { buildSong } from '../../../dev/samples/buildSong'
import { removeLyrics } from './removeLyrics'

test('a lyric line becomes a line of its chords', () => {
  const [line] = removeLyrics(buildSong('[C]Hello [G]there')).lines

  expect(line).toMatchObject({
    kind: 'chords',
    words: [],
    placements: [
      { chord: 'C', wordId: null },
      { chord: 'G', wordId: null },
    ],
  })
})

test('a stanza without chords leaves one blank line', () => {
  const { lines } = removeLyrics(
    buildSong('# Verse\n[C]One\n\nTwo\n\n[G]Three'),
  )

  expect(lines.map((line) => line.kind)).toEqual([
    'section',
    'chords',
    'blank',
    'chords',
  ])
})
