import { joinWords, singPhrase } from '../../../test/support/sungWords'
import { buildLiveSheet } from './liveDisplay'

const createAnalyzer = (chords) => ({
  getLiveChords: () => chords,
  getLiveState: () => ({ chord: null, key: 'G', tempo: 120 }),
})

test('a live chord, which is heard late, stands above the word where it began', () => {
  const analyzer = createAnalyzer([
    { chord: 'G', startSec: 1.38, endSec: 3, alternatives: [] },
  ])

  const { lines } = buildLiveSheet(
    analyzer,
    singPhrase('how sweet the sound', 1, 0.3),
    30,
  )

  expect(lines[0].placements[0].wordId).toBe(lines[0].words[1].id)
})

test('a long song shows its last ten lines', () => {
  const phrases = Array.from(
    { length: 60 },
    (_, index) => `this is line ${index} of the song`,
  )
  const words = phrases.flatMap((text, index) => singPhrase(text, 4 * index))

  const { lines } = buildLiveSheet(createAnalyzer([]), words, 240)

  expect(lines.map((line) => joinWords(line.words))).toEqual(phrases.slice(-10))
})
