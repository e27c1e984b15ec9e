import { summarizeSheet } from '../../../../dev/import/summarizeSheet'
import { importPages } from '../importPages'
import { reverseText } from './fragment'

const ROW_WIDTH = 60

/** Each row is its glyphs from left to right, and ends at the right margin. */
function readLines(rows) {
  const fragments = rows.flatMap((row, rowIndex) =>
    Array.from(row.padStart(ROW_WIDTH).matchAll(/\S+/g), (match) => ({
      text: match[0],
      edges: Array.from(
        { length: match[0].length + 1 },
        (_, index) => 6 * (match.index + index),
      ),
      baseline: 200 + 12 * rowIndex,
      fontSize: 10,
    })),
  )
  return summarizeSheet(importPages([{ fragments, height: 842 }])[0]).lines
}

test.each([
  ['Hebrew', 'הבוקר בא לנמל'],
  ['Arabic', 'الصبح جه هناك'],
])('reads a %s lyric and its chords from the right', (_, lyric) => {
  expect(readLines(['G/B       Am', reverseText(lyric)])).toEqual([
    {
      words: lyric.split(' '),
      chords: [
        [0, 'Am'],
        [2, 'G/B'],
      ],
    },
  ])
})

test('keeps the order of a number and of English words in a Hebrew lyric', () => {
  const row = `good morning ${reverseText('ילדים שרים')} 12 ${reverseText('עוד')}`
  expect(readLines(['F     Am', row])[0].words).toEqual([
    'עוד',
    '12',
    'ילדים',
    'שרים',
    'good',
    'morning',
  ])
})

test.each([
  ['typed', ')בוש('],
  ['drawn', '(בוש)'],
])('reads brackets that are stored as %s', (_, word) => {
  expect(
    readLines(['F    Am', `${word} ${reverseText('שיר')}`])[0].words,
  ).toEqual(['שיר', '(שוב)'])
})

test('reads a Hebrew word in an English lyric', () => {
  expect(
    readLines(['C    G', `We sing ${reverseText('שלום')} to you`])[0].words,
  ).toEqual(['We', 'sing', 'שלום', 'to', 'you'])
})

test('reads chords without a lyric from the left', () => {
  expect(
    readLines(['Am  G  F', 'F     C', reverseText('הבוקר בא')])[0].chords,
  ).toEqual([
    [null, 'Am'],
    [null, 'G'],
    [null, 'F'],
  ])
})

test('reads the right column first', () => {
  const joinColumns = (right, left) => left + right.padStart(30)
  const lines = readLines([
    joinColumns('Am', 'F'),
    joinColumns(reverseText('אחת שתיים'), reverseText('חמש שש')),
    joinColumns('Dm', 'G'),
    joinColumns(reverseText('שלוש ארבע'), reverseText('שבע שמונה')),
  ])
  expect(lines.map(({ words }) => words[0])).toEqual([
    'אחת',
    'שלוש',
    'חמש',
    'שבע',
  ])
})
