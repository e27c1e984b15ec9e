import { assignFingers, isFingeringPlayable } from './fingering'
import { parseFrets, parseShape } from './fretboard'

test.each([
  ['x32010', '032010'],
  ['133211', '134211'],
  ['x24432', '013421'],
  ['2222', '1111'],
])('%s is fingered %s', (fretsText, expectedFingers) => {
  expect(assignFingers(parseFrets(fretsText)).join('')).toBe(expectedFingers)
})

test('five notes around an open string have no fingering', () => {
  expect(assignFingers(parseFrets('133011'))).toBeNull()
})

test.each([
  ['a barre over an open string', '101xxx:101000'],
  ['crossed fingers', 'x32010:012030'],
  ['a fretted string without a finger', 'x32010:032000'],
  ['one finger on two frets', 'x32010:022010'],
])('%s is not playable', (_description, shapeText) => {
  expect(isFingeringPlayable(parseShape(shapeText))).toBe(false)
})
