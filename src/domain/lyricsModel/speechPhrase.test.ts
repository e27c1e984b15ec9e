import { extractTimedWords } from './speechPhrase'

const CHUNK = { offsetSec: 0, durationSec: 30 }

function buildPhrase(text, tokens) {
  return {
    text,
    tokens: tokens.map(([text, startSec, endSec]) => ({
      text,
      startSec,
      endSec,
    })),
  }
}

test('tokens are joined into words at leading spaces', () => {
  const phrase = buildPhrase(' Amazing grace,', [
    [' Ama', 1, 1.4],
    ['zing', 1.4, 2],
    [' grace', 2.2, 3],
    [',', 3, 3.1],
  ])
  expect(extractTimedWords(phrase, CHUNK)).toEqual([
    { text: 'Amazing', startSec: 1, endSec: 2 },
    { text: 'grace,', startSec: 2.2, endSec: 3.1 },
  ])
})

test('the empty token that opens a phrase is no word', () => {
  const phrase = buildPhrase(' How', [
    ['', 0, 1],
    [' How', 1, 2],
  ])
  expect(extractTimedWords(phrase, CHUNK)).toEqual([
    { text: 'How', startSec: 1, endSec: 2 },
  ])
})

test('a character that is split across tokens is read from the phrase', () => {
  const phrase = buildPhrase(' 사랑', [
    [' \uFFFD', 1, 2],
    ['\uFFFD랑', 2, 3],
  ])
  expect(extractTimedWords(phrase, CHUNK)[0].text).toBe('사랑')
})

test('words that the tokens do not match are spread over the phrase', () => {
  const phrase = buildPhrase(' さくら\u3000さくら', [
    [' さくら\u3000さ', 2, 5],
    ['くら', 5, 6],
  ])
  expect(
    extractTimedWords(phrase, CHUNK).map(({ startSec }) => startSec),
  ).toEqual([2, 4])
})

test('times count from the start of the song', () => {
  const [word] = extractTimedWords(buildPhrase(' la', [[' la', 1, 2]]), {
    ...CHUNK,
    offsetSec: 28,
  })
  expect(word).toMatchObject({ startSec: 29, endSec: 30 })
})

test('a word timed in the padding ends with the chunk', () => {
  const [word] = extractTimedWords(buildPhrase(' la', [[' la', 9, 14]]), {
    ...CHUNK,
    durationSec: 10,
  })
  expect(word.endSec).toBe(10)
})

test('a blank phrase has no words', () => {
  expect(extractTimedWords(buildPhrase(' ', [[' ', 0, 1]]), CHUNK)).toEqual([])
})
