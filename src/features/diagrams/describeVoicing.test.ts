import { getDefaultVoicing } from '@/domain/music/voicings/voicings'
import { i18n } from '@/i18n'
import { describeChord, describeVoicing } from './describeVoicing'

const t = i18n.getFixedT('en', 'diagrams')

function describeDiagram(symbol, instrument, options) {
  return describeVoicing(
    t,
    symbol,
    getDefaultVoicing(symbol, instrument),
    options,
  )
}

test.each([
  ['C', 'C major'],
  ['F#m7/E', 'F sharp minor 7 over E'],
  ['Bbmmaj7', 'B flat minor major 7'],
  ['Bm7b5', 'B minor 7 flat 5'],
  ['Ddim', 'D diminished'],
  ['E7#9', 'E 7 sharp 9'],
  ['Asus4add9', 'A suspended 4 add 9'],
])('%s is spoken as %s', (symbol, expectedText) => {
  expect(describeChord(t, symbol)).toBe(expectedText)
})

test('a guitar shape is spoken string by string, with its barre', () => {
  expect(describeDiagram('Bm', 'guitar')).toBe(
    'B minor on guitar. From the lowest string: muted, fret 2, fret 4, fret 4, fret 3, fret 2. Barre at fret 2.',
  )
})

test('an enlarged shape is spoken with its fingers', () => {
  expect(describeDiagram('C', 'ukulele', { hasFingers: true })).toBe(
    'C major on ukulele. From the G string: open, open, open, fret 3 with finger 3.',
  )
})

test('a piano voicing is spoken key by key', () => {
  expect(describeDiagram('D', 'piano')).toBe(
    'D major on piano. From the lowest key: D, F sharp, A.',
  )
})
