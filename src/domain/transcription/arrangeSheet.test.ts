import fc from 'fast-check'
import { generateId } from '@/services/generateId'
import { joinWords, singPhrase } from '../../../test/support/sungWords'
import { compareOrder } from '../sheet/order'
import { arrangeSheet } from './arrangeSheet'
import { createTranscription } from './createTranscription'

const BAR_TIMES_SEC = Array.from({ length: 30 }, (_, index) => 2 * index)

function transcribeChords(
  chordsByTime,
  words = [],
  barTimesSec = BAR_TIMES_SEC,
) {
  const chords = Object.entries(chordsByTime)
    .map(([time, chord]) => ({
      startSec: Number(time),
      endSec: 60,
      chord,
      alternatives: [],
    }))
    .sort((first, second) => first.startSec - second.startSec)
  return createTranscription(
    { chords, key: 'G', tempo: 120, barTimesSec, durationSec: 60 },
    { title: '', words, source: 'listen', createdAt: '', generateId },
  )
}

const addLyrics = (document, words) =>
  arrangeSheet(document, { words, barTimesSec: BAR_TIMES_SEC, generateId })
const listPlacements = ({ lines }) =>
  lines.flatMap(({ placements }) => placements)

/** `[G]word`, `word[G]` for a chord after it, and `2:G` for a chord in the third bar. */
function formatLine({ kind, text, words, placements }) {
  if (kind === 'chords')
    return placements
      .map(({ barIndex, chord }) => `${barIndex ?? '-'}:${chord}`)
      .join(' ')
  const formatChords = (word, offset) =>
    placements
      .filter(
        ({ wordId, characterOffset }) =>
          wordId === word.id && characterOffset === offset,
      )
      .map(({ chord }) => `[${chord}]`)
      .join('')
  return (
    text +
    words
      .map(
        (word) =>
          formatChords(word, 0) +
          word.text +
          formatChords(word, word.text.length),
      )
      .join(' ')
  )
}

const formatSheet = ({ lines }) => [...lines].sort(compareOrder).map(formatLine)

describe('a new sheet', () => {
  test('puts each chord above the word where it begins', () => {
    const document = transcribeChords(
      { 0: 'G', 1.9: 'D' },
      singPhrase('amazing grace how sweet the sound', 0),
    )

    expect(formatSheet(document)).toEqual([
      '[G]amazing grace how sweet [D]the sound',
    ])
  })

  test('puts a chord that changes in a pause after the word', () => {
    expect(
      formatSheet(transcribeChords({ 2: 'D' }, singPhrase('the sound', 0))),
    ).toEqual(['the sound[D]'])
  })

  test.each([
    ['sung quickly', 5, { 0: 'G', 2: 'D', 3.9: 'C' }],
    ['sung slowly', 15, { 0: 'G', 8.5: 'D', 12: 'C' }],
  ])(
    'puts chords above their characters in a phrase without spaces, %s',
    (_, phraseSec, chords) => {
      const { lines } = transcribeChords(
        chords,
        singPhrase('春眠不觉晓', 0, phraseSec),
      )

      expect(
        lines.map(({ placements }) =>
          placements.map(({ characterOffset }) => characterOffset),
        ),
      ).toEqual([[0, 2, 4]])
    },
  )

  test('writes an instrumental passage four bars to a line', () => {
    const document = transcribeChords({
      0: 'G',
      1: 'D',
      4: 'Em',
      7.9: 'C',
      10: 'G',
    })

    expect(formatSheet(document)).toEqual(['0:G 0:D 2:Em', '0:C 1:G'])
  })

  test('counts the bars through which the last chord of a line is held', () => {
    const { lines } = transcribeChords({ 0: 'G', 4: 'D', 8: 'Em', 54: 'C' })

    expect(lines.map(({ barCount }) => barCount)).toEqual([4, 23, 3])
  })

  test.each([
    ['on the bar line', 8.1],
    ['with a pickup', 7.5],
  ])('counts the bars of an intro when the singer enters %s', (_, entrySec) => {
    const { lines } = transcribeChords(
      { 0: 'G', 4: 'D' },
      singPhrase('amazing grace', entrySec),
    )

    expect(lines[0].barCount).toBe(4)
  })

  test('writes four chords to a line when the bars are unknown', () => {
    const document = transcribeChords(
      { 0: 'G', 1: 'D', 2: 'Em', 3: 'C', 4: 'G' },
      [],
      [],
    )

    expect(formatSheet(document)).toEqual(['-:G -:D -:Em -:C', '-:G'])
  })

  test('sets the intro and the outro apart from the verse', () => {
    const document = transcribeChords(
      { 0: 'G', 2: 'D', 8: 'Em', 20: 'C' },
      singPhrase('amazing grace', 8),
    )

    expect(formatSheet(document)).toEqual([
      '0:G 1:D',
      '',
      '[Em]amazing grace',
      '',
      '0:C',
    ])
  })

  test('keeps a short fill inside its stanza', () => {
    const document = transcribeChords({ 4: 'D' }, [
      ...singPhrase('amazing grace', 0),
      ...singPhrase('how sweet', 5),
    ])

    expect(formatSheet(document)).toEqual(['amazing grace', '0:D', 'how sweet'])
  })

  test('begins a stanza after a long rest', () => {
    const document = transcribeChords({}, [
      ...singPhrase('amazing grace', 0),
      ...singPhrase('how sweet', 6),
    ])

    expect(formatSheet(document)).toEqual(['amazing grace', '', 'how sweet'])
  })

  test('divides a long stanza at its longest pause', () => {
    const words = Array.from({ length: 10 }, (_, index) =>
      singPhrase(
        `this is line number ${index} of ten`,
        4 * index + (index >= 5 ? 2 : 0),
      ),
    ).flat()

    expect(formatSheet(transcribeChords({}, words)).indexOf('')).toBe(5)
  })
})

describe('late lyrics', () => {
  const LYRICS = [
    ...singPhrase('amazing grace how sweet', 0),
    ...singPhrase('that saved a wretch', 16),
  ]
  const createChordSheet = () =>
    transcribeChords({ 0: 'G', 1: 'D', 8: 'Em', 16: 'C' })

  test('keep a chord that the user changed', () => {
    const document = createChordSheet()
    Object.assign(listPlacements(document)[1], { chord: 'D7', edited: true })

    expect(formatSheet(addLyrics(document, LYRICS))[0]).toBe(
      '[G]amazing grace [D7]how sweet',
    )
  })

  test('do not restore a chord that the user deleted', () => {
    const document = createChordSheet()
    document.lines[0].placements.pop()

    expect(formatSheet(addLyrics(document, LYRICS))[0]).toBe(
      '[G]amazing grace how sweet',
    )
  })

  test('put an added chord that has no time after the chord before it', () => {
    const document = createChordSheet()
    const { placements } = document.lines[0]
    placements.push({
      ...placements[1],
      id: 'added',
      chord: 'A',
      timeSec: null,
      moved: true,
    })

    expect(formatSheet(addLyrics(document, LYRICS))[0]).toBe(
      '[G]amazing grace [D][A]how sweet',
    )
  })

  test('leave a moved chord on its line', () => {
    const document = createChordSheet()
    document.lines[2].placements[0].moved = true

    expect(addLyrics(document, LYRICS).lines).toContainEqual(document.lines[2])
  })

  test('keep typed words, with their chords, in time order', () => {
    const document = createChordSheet()
    const line = document.lines[1]
    line.kind = 'lyric'
    line.words = [
      { id: 'typed', index: 0, text: 'mine', startSec: null, endSec: null },
    ]
    line.placements[0].wordId = 'typed'

    expect(formatSheet(addLyrics(document, LYRICS))).toEqual([
      '[G]amazing grace [D]how sweet',
      '',
      '[Em]mine',
      '[C]that saved a wretch',
    ])
  })

  test('hold every word and every placement once, in time order', () => {
    const times = fc.uniqueArray(fc.integer({ min: 0, max: 590 }), {
      maxLength: 60,
    })
    fc.assert(
      fc.property(times, times, (chordTenths, wordTenths) => {
        const document = transcribeChords(
          Object.fromEntries(chordTenths.map((tenth) => [tenth / 10, 'G'])),
        )
        const words = wordTenths
          .sort((first, second) => first - second)
          .flatMap((tenth) => singPhrase(`w${tenth}`, tenth / 10, 0.1))

        const arranged = addLyrics(document, words)

        expect(joinWords(arranged.lines.flatMap((line) => line.words))).toBe(
          joinWords(words),
        )
        expect(listPlacements(arranged).map(({ id }) => id)).toEqual(
          listPlacements(document).map(({ id }) => id),
        )
      }),
      { seed: 1 },
    )
  })
})
