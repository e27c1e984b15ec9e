import { buildSong } from '../../../dev/samples/buildSong'
import { splitIntoUnits } from './lyricUnits'

function buildLine(text, characterOffset) {
  const [line] = buildSong(`[C]${text}`).lines
  line.placements[0].characterOffset = characterOffset
  return line
}

/** Each unit as its segments, with a star where a chord begins. */
function formatUnits(units) {
  return units.map(({ segments }) =>
    segments.map(
      ({ text, placements }) => '*'.repeat(placements.length) + text,
    ),
  )
}

test.each([
  [
    'a mid-word chord cuts its word, which still wraps as one',
    'Amazing',
    1,
    [['A', '*mazing']],
  ],
  ['a chord after the word has a segment of its own', 'me', 2, [['me', '*']]],
  [
    'Japanese wraps by character, keeping punctuation attached',
    '空、雲',
    2,
    [['空、'], ['*雲']],
  ],
  ['an Arabic word is not cut', 'علينا', 2, [['*علينا']]],
  ['a letter is not cut from its accent', 'ne\u0301e', 2, [['n', '*e\u0301e']]],
  ['a surrogate pair is not cut', 'a🎸', 2, [['a', '*🎸']]],
])('%s', (_name, text, characterOffset, expected) => {
  expect(formatUnits(splitIntoUnits(buildLine(text, characterOffset)))).toEqual(
    expected,
  )
})
