import { extractFragments } from './extractFragments'

function readGlyphs(glyphs, fonts = new Map()) {
  const operations = [
    { name: 'setFont', operands: ['font', 12] },
    { name: 'showText', operands: [glyphs] },
  ]
  return extractFragments(operations, [1, 0, 0, 1, 0, 0], fonts).map(
    ({ text }) => text,
  )
}

test.each([
  ['a ligature', '\ufb01', 'fi'],
  ['a Kangxi radical', '\u2f47', '\u65e5'],
  ['an Arabic letter shape', '\ufe91', '\u0628'],
  ['a soft hyphen', '\u00ad', '-'],
  ['a modifier apostrophe', '\u02bc', '’'],
])('reads %s as the characters that were typed', (_, unicode, expected) => {
  expect(readGlyphs([{ unicode, width: 500 }])).toEqual([expected])
})

test('stores the letters of an Arabic ligature from left to right', () => {
  expect(readGlyphs([{ unicode: '\ufefb', width: 500 }])).toEqual([
    '\u0627\u0644',
  ])
})

test('keeps a displaced vowel mark in its word', () => {
  expect(
    readGlyphs([
      { unicode: '\u05d1', width: 500 },
      -250,
      { unicode: '\u05b8', width: 0 },
      250,
      { unicode: '\u05d0', width: 500 },
    ]),
  ).toEqual(['\u05d1\u05b8\u05d0'])
})

test('drops the pictures of a dingbat font', () => {
  const fonts = new Map([['font', { glyphScale: 0.001, isDingbat: true }]])
  expect(readGlyphs([{ unicode: 'i', width: 500 }], fonts)).toEqual([])
})
