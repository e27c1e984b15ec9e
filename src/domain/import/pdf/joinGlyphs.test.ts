import { joinGlyphs } from './joinGlyphs'

/** An underscore is a gap in which nothing is drawn. */
function placeGlyphs(text, { left = 0, baseline = 100, fontSize = 10 } = {}) {
  return Array.from(text, (character, index) => ({
    text: character,
    left: left + 6 * index,
    right: left + 6 * (index + 1),
    baseline,
    fontSize,
    fontName: 'Courier',
  })).filter((glyph) => glyph.text !== '_')
}

const listUnspaced = (text) =>
  joinGlyphs(placeGlyphs(text))
    .filter(({ isUnspaced }) => isUnspaced)
    .map((fragment) => fragment.text)

test('keeps a superscript in its word', () => {
  const glyphs = [
    ...placeGlyphs('19'),
    ...placeGlyphs('th', { left: 12, baseline: 94.8, fontSize: 6.5 }),
  ]
  expect(joinGlyphs(glyphs).map(({ text }) => text)).toEqual(['19th'])
})

test('keeps a raised sharp with the letter that it stands off', () => {
  const glyphs = [
    ...placeGlyphs('F'),
    ...placeGlyphs('#', { left: 8, baseline: 96, fontSize: 7 }),
  ]
  expect(joinGlyphs(glyphs).map(({ text }) => text)).toEqual(['F#'])
})

test('marks a gap without a space on a page that draws spaces', () => {
  expect(listUnspaced('we row to the har_bour')).toEqual(['bour'])
})

test('marks no gap on a page that leaves gaps for spaces', () => {
  expect(listUnspaced('we_row_to_the_harbour')).toEqual([])
})
