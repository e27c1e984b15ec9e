import fc from 'fast-check'
import {
  buildTranscript,
  joinWords,
  singPhrase,
} from '../../../test/support/sungWords'
import { mergeTranscripts } from './mergeTranscripts'

const mergeChunks = (...chunks) =>
  joinWords(mergeTranscripts(chunks.map((words) => buildTranscript(words))))

test('cuts at the midpoint of the overlap', () => {
  expect(
    mergeChunks(
      singPhrase('one two tree for', 28),
      singPhrase('won too three four', 28),
    ),
  ).toBe('one two three four')
})

test('drops an equal word that the chunks time on both sides of the cut', () => {
  expect(
    mergeChunks(singPhrase('Grace,', 28.8), singPhrase('grace how', 29.1)),
  ).toBe('Grace, how')
})

test('keeps a word that each chunk times on the other side of the cut', () => {
  expect(
    mergeChunks(singPhrase('grace', 29.1), singPhrase('grace how', 28.8)),
  ).toBe('grace how')
})

test('keeps a long word that only the later chunk heard whole', () => {
  expect(
    mergeChunks(singPhrase('sweet', 27), singPhrase('sound', 28.8, 3)),
  ).toBe('sweet sound')
})

test('keeps a word after the cut that the later chunk missed', () => {
  expect(mergeChunks(singPhrase('sweet', 29.2), singPhrase('sound', 31))).toBe(
    'sweet sound',
  )
})

test('keeps every repeat of a word across the cut', () => {
  const repeats = singPhrase('la la la la la la', 28.1, 0.3)

  expect(mergeChunks(repeats, repeats)).toBe('la la la la la la')
})

test('keeps the first words after a long intro of empty chunks', () => {
  expect(mergeChunks([], [], singPhrase('at last', 56.2))).toBe('at last')
})

test('joins a phrase without spaces that the cut divides', () => {
  expect(
    mergeChunks(singPhrase('兎追いしか', 25, 5), singPhrase('しかの山', 28, 4)),
  ).toBe('兎追いしかの山')
})

test('doubles no character of a phrase that the chunks hear at different speeds', () => {
  expect(
    mergeChunks(
      singPhrase('忘れがたき', 28, 2),
      singPhrase('忘れがたきふるさと', 28.1, 9),
    ),
  ).toBe('忘れがたきふるさと')
})

test('makes one word of each clause of text without spaces', () => {
  expect(mergeChunks(singPhrase('春眠不觉晓，处处闻啼鸟。', 0, 10))).toBe(
    '春眠不觉晓， 处处闻啼鸟。',
  )
})

test('loses and doubles no word when the chunks disagree on times', () => {
  const timing = fc.record({
    durationSec: fc.double({ min: 0.25, max: 1.5, noNaN: true }),
    errorSec: fc.double({ min: -0.12, max: 0.12, noNaN: true }),
  })
  fc.assert(
    fc.property(
      fc.array(timing, { minLength: 120, maxLength: 200 }),
      (timings) => {
        let endSec = 0
        const words = timings.map(({ durationSec, errorSec }, index) => {
          const startSec = endSec
          endSec += durationSec
          return { text: `w${index % 3}`, startSec, endSec, errorSec }
        })
        const chunks = Array.from({ length: 11 }, (_, index) =>
          words
            .filter(
              (word) =>
                word.startSec >= 28 * index && word.endSec <= 28 * index + 30,
            )
            .map((word) => ({
              ...word,
              startSec: word.startSec + (index % 2) * word.errorSec,
            })),
        )

        expect(mergeChunks(...chunks)).toBe(joinWords(words))
      },
    ),
    { seed: 1, numRuns: 200, endOnFailure: true },
  )
})
