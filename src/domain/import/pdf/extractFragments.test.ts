import { extractFragments } from './extractFragments'
import { createGlyphReader } from './glyphText'

function readGlyphs(glyphs, name = 'Times') {
  const fonts = new Map([
    [
      'font',
      {
        name,
        isType3: name === 'Type3',
        glyphScale: 0.001,
        readGlyph: createGlyphReader(name),
      },
    ],
  ])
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

test.each(['Wingdings', 'Emmentaler-20', 'Maestro', 'Leland'])(
  'drops the symbols of %s',
  (fontName) => {
    expect(readGlyphs([{ unicode: 'i', width: 500 }], fontName)).toEqual([])
  },
)

test.each([
  ['CMMI9', '[', '♭'],
  ['CMMI10', ']', '♯'],
  ['LelandText', '\ued60', '♭'],
  ['CMR10', '[', '['],
])('reads a glyph of %s, %s, as %s', (fontName, unicode, expected) => {
  expect(readGlyphs([{ unicode, width: 500 }], fontName)).toEqual([expected])
})

test.each([
  ['¨', 'o', 'ö'],
  ['´', 'ı', 'í'],
  ['ˇ', 'c', 'č'],
])(
  'merges the accent %s with the %s drawn below it',
  (accent, letter, expected) => {
    expect(
      readGlyphs([
        { unicode: accent, width: 500 },
        500,
        { unicode: letter, width: 500 },
      ]),
    ).toEqual([expected])
  },
)

test('keeps an accent that stands beside a letter as an apostrophe', () => {
  expect(
    readGlyphs([
      { unicode: '´', width: 500 },
      { unicode: 's', width: 500 },
    ]),
  ).toEqual(['´s'])
})

test.each([
  [0x1c, 'fi'],
  [0xbb, 'ż'],
  [0xff, 'ß'],
  [0xe9, 'é'],
])("reads code %d of TeX's bitmap fonts as %s", (code, expected) => {
  const glyph = {
    unicode: String.fromCharCode(code),
    originalCharCode: code,
    width: 500,
  }
  expect(readGlyphs([glyph], 'Type3')).toEqual([expected])
})

test('keeps the character to which a Type 3 font maps a glyph', () => {
  expect(
    readGlyphs([{ unicode: '»', originalCharCode: 0x1c, width: 500 }], 'Type3'),
  ).toEqual(['»'])
})
