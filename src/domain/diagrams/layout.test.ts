import fc from 'fast-check'
import { chordSymbolArbitrary } from '../../../test/support/chordArbitraries'
import { INSTRUMENTS } from '../music/instrument'
import { getDefaultVoicing } from '../music/voicings/voicings'
import { drawVoicing } from './layout'

function drawChord(symbol, instrument, options = {}) {
  return drawVoicing(symbol, getDefaultVoicing(symbol, instrument), {
    isLeftHanded: false,
    isDetailed: false,
    ...options,
  })
}

function readLabels({ labels }, isIncluded) {
  return labels
    .filter(isIncluded)
    .sort((first, second) => first.x - second.x)
    .map(({ text }) => text)
    .join(' ')
}

const isFinger = (label) => label.color === 'onInk'
const isNoteName = (label) => /^[A-G]/.test(label.text)

test('a shape at the nut has no fret number', () => {
  expect(drawChord('C', 'guitar').labels).toEqual([])
})

test('a shape up the neck names its first fret', () => {
  expect(readLabels(drawChord('C#m', 'guitar'), Boolean)).toBe('4')
})

test('a detailed fretboard numbers the fingers from the low string', () => {
  const drawing = drawChord('C', 'guitar', { isDetailed: true })
  expect(readLabels(drawing, isFinger)).toBe('3 2 1')
})

test('a detailed fretboard names the note of each sounding string', () => {
  const drawing = drawChord('D', 'guitar', { isDetailed: true })
  expect(readLabels(drawing, isNoteName)).toBe('D A D F♯')
})

test('a left-handed fretboard is mirrored', () => {
  const drawing = drawChord('D', 'guitar', {
    isDetailed: true,
    isLeftHanded: true,
  })
  expect(readLabels(drawing, isNoteName)).toBe('F♯ D A D')
})

test('a keyboard is the same for both hands', () => {
  expect(drawChord('D', 'piano', { isLeftHanded: true })).toEqual(
    drawChord('D', 'piano'),
  )
})

test('a keyboard shows every pressed key', () => {
  fc.assert(
    fc.property(chordSymbolArbitrary, (symbol) => {
      const keyCount = drawChord(symbol, 'piano')
        .paths.filter((path) => path.fill === 'pressedKey')
        .flatMap((path) => path.data.match(/M/g)).length
      expect(keyCount).toBe(getDefaultVoicing(symbol, 'piano').pitches.length)
    }),
    { seed: 4 },
  )
})

test.each(INSTRUMENTS)(
  'every label of a %s diagram lies inside it',
  (instrument) => {
    fc.assert(
      fc.property(chordSymbolArbitrary, (symbol) => {
        const { labels, top, width, height } = drawChord(symbol, instrument, {
          isDetailed: true,
        })
        return labels.every(
          ({ x, y }) => x > 0 && x < width && y > top && y < top + height,
        )
      }),
      { seed: 4 },
    )
  },
)
