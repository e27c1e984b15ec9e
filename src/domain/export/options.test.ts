import { A4, getPaperSize, LETTER } from './options'

test.each([
  ['US', LETTER],
  ['MX', LETTER],
  ['GB', A4],
  ['JP', A4],
  ['', A4],
])('region %j prints on %j', (regionCode, expected) => {
  expect(getPaperSize(regionCode)).toBe(expected)
})
