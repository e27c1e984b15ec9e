import { summarizeSheet } from '../../../dev/import/summarizeSheet'
import { importRecognizedWords } from './importPages'
import { importText } from './importText'
import { getBoxCorners } from './ocr/recognizedWord'

const SHEET = `G        C            D
Morning on the ferry and the rain
Em          Am7       G/B
Somebody is whistling once again`

function rotatePoint({ x, y }, degrees) {
  const angle = (degrees * Math.PI) / 180
  return {
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  }
}

function listBoxes(text) {
  return text.split('\n').flatMap((row, rowIndex) =>
    Array.from(row.matchAll(/\S+/g), (match) => ({
      text: match[0],
      box: {
        left: 12 * match.index,
        top: 28 * rowIndex,
        width: 12 * match[0].length - 2,
        height: 15,
      },
    })),
  )
}

const toWords = (text) =>
  listBoxes(text).map(({ text, box }) => ({
    text,
    corners: getBoxCorners(box),
  }))
const readLines = (words) =>
  summarizeSheet(importRecognizedWords(words)[0]).lines
const expectedLines = summarizeSheet(importText(SHEET)[0]).lines

test.each([0, 7, -20, 90, 180])(
  'reads a page whose word boxes are rotated by %d degrees',
  (degrees) => {
    const words = toWords(SHEET).map(({ text, corners }) => ({
      text,
      corners: corners.map((corner) => rotatePoint(corner, degrees)),
    }))
    expect(readLines(words)).toEqual(expectedLines)
  },
)

test('reads a tilted page whose word boxes are upright', () => {
  const words = listBoxes(SHEET).map(({ text, box }) => {
    const { x, y } = rotatePoint({ x: box.left + box.width / 2, y: box.top }, 6)
    return {
      text,
      corners: getBoxCorners({ ...box, left: x - box.width / 2, top: y }),
    }
  })
  expect(readLines(words)).toEqual(expectedLines)
})

test('does not depend on the order in which words were recognized', () => {
  expect(readLines(toWords(SHEET).reverse())).toEqual(expectedLines)
})

test.each([
  ['6', 'G'],
  ['c', 'C'],
  ['8m', 'Bm'],
  ['Arn7', 'Am7'],
  ['FHm', 'F#m'],
  ['GIB', 'G/B'],
  ['DT', 'D7'],
  ['Cmai7', 'Cmaj7'],
  ['D5us4', 'Dsus4'],
])('corrects the misread chord %s to %s', (misread, symbol) => {
  expect(
    readLines(toWords(`E      ${misread}\nCarry lanterns home`))[0].chords[1],
  ).toEqual([1, symbol])
})

test('leaves lyrics that resemble misread chords as they are', () => {
  expect(readLines(toWords('G      C\nAn 8 or 6 at Ann’s'))[0].words).toEqual([
    'An',
    '8',
    'or',
    '6',
    'at',
    'Ann’s',
  ])
})

test('refuses an image without text', () => {
  expect(() => importRecognizedWords([])).toThrow(
    expect.objectContaining({ code: 'noTextInImage' }),
  )
})
