import { XMLValidator } from 'fast-xml-parser'
import { INSTRUMENTS } from '../music/instrument'
import { renderDiagramSvg } from './renderDiagramSvg'

const OPTIONS = { symbol: 'C#m7', instrument: 'guitar', isLeftHanded: false }

test.each(INSTRUMENTS)('a %s diagram is well-formed SVG', (instrument) => {
  expect(
    XMLValidator.validate(renderDiagramSvg({ ...OPTIONS, instrument })),
  ).toBe(true)
})

test('the height follows the width', () => {
  expect(renderDiagramSvg({ ...OPTIONS, width: 136 })).toContain(
    'width="136" height="120.00"',
  )
})

test.each(['N.C.', '<script>'])('%s has no diagram', (symbol) => {
  expect(renderDiagramSvg({ ...OPTIONS, symbol })).toBeNull()
})
