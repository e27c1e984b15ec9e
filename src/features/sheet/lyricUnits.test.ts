import { buildSong } from '../../../dev/samples/buildSong'
import { groupUnderChords, splitIntoUnits } from './lyricUnits'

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

test.each([
  ['over the next word', '[Dmaj7]I know you well', ['I know you', 'well']],
  ['up to the next chord', '[Dmaj7]I [G]know', ['I', 'know']],
  ['no further than a long word', '[D]house in', ['house', 'in']],
  [
    'over no other word when it shares its own',
    '[Am][Dmaj7]I know',
    ['I', 'know'],
  ],
  ['over Japanese characters', '[Am]やよいの', ['や よ い', 'の']],
])('a chord reaches %s', (_name, text, expected) => {
  const units = splitIntoUnits(buildSong(text).lines[0])
  expect(
    groupUnderChords(units, ({ chord }) => chord).map(
      ({ unit, coveredUnits }) =>
        [unit, ...coveredUnits].map((member) => member.text).join(' '),
    ),
  ).toEqual(expected)
})
