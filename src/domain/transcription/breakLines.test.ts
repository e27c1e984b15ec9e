import { joinWords, singPhrase } from '../../../test/support/sungWords'
import { breakLines } from './breakLines'

const breakText = (words) => breakLines(words).map(joinWords)
const removePhrases = (words) =>
  words.map((word) => ({ ...word, startsPhrase: false }))

const FIRST = 'the river runs along the valley floor tonight'
const SECOND = 'and carries me to you'

test('breaks at a pause', () => {
  expect(
    breakText(
      removePhrases([...singPhrase(FIRST, 0), ...singPhrase(SECOND, 5)]),
    ),
  ).toEqual([FIRST, SECOND])
})

test('breaks at a phrase boundary that has no pause', () => {
  expect(
    breakText([...singPhrase(FIRST, 0), ...singPhrase(SECOND, 4)]),
  ).toEqual([FIRST, SECOND])
})

test('breaks at the end of a sentence', () => {
  expect(breakText(singPhrase(`${FIRST}. ${SECOND}`, 0))).toEqual([
    `${FIRST}.`,
    SECOND,
  ])
})

test('breaks an endless phrase into lines of readable length', () => {
  const lengths = breakText(
    singPhrase(Array(60).fill('river').join(' '), 0),
  ).map((line) => line.length)

  expect(Math.max(...lengths)).toBeLessThan(50)
})

test('leaves a lone word on its own line after a long rest', () => {
  expect(
    breakText(
      removePhrases([...singPhrase(SECOND, 0), ...singPhrase('oh', 6)]),
    ),
  ).toEqual([SECOND, 'oh'])
})

test('gives each phrase without spaces its own line', () => {
  const phrases = ['春眠不觉晓', '处处闻啼鸟', '夜来风雨声', '花落知多少']

  expect(
    breakText(phrases.flatMap((text, index) => singPhrase(text, 3 * index, 3))),
  ).toEqual(phrases)
})

test('has no line for no words', () => {
  expect(breakLines([])).toEqual([])
})
