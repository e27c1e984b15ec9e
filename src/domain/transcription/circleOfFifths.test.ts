import {
  CIRCLE_SECTORS,
  findChordSector,
  getSectorLabel,
  isSectorInKey,
} from './circleOfFifths'

test.each([
  ['G7', 'G'],
  ['Am7/G', 'Am'],
  ['Gb', 'F#'],
  ['Ebm', 'D#m'],
  ['Bdim', 'Bm'],
  ['Dsus4', 'D'],
])('%s lights %s', (symbol, expectedLabel) => {
  expect(getSectorLabel(findChordSector(symbol))).toBe(expectedLabel)
})

test.each(['C', 'Am'])('the key of %s tints its six triads', (keyName) => {
  const labels = CIRCLE_SECTORS.filter((sector) =>
    isSectorInKey(sector, keyName),
  ).map(getSectorLabel)

  expect(labels).toEqual(['C', 'G', 'F', 'Am', 'Em', 'Dm'])
})
