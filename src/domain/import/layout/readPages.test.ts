import { readPages } from './readPages'

const CHARACTER_WIDTH = 6
const ROW_HEIGHT = 14
const VERSE = [
  'G       C',
  'Row the boat ashore',
  'D       G',
  'Leave the oars to dry',
]

/**
 * A row is its text, or a list of runs on one baseline. A run is `{ text }` with
 * any fragment properties. Every character takes one column, whatever its size.
 */
function createPage(rows, top = 200) {
  const fragments = rows.flatMap((row, rowIndex) =>
    [typeof row === 'string' ? { text: row } : row].flat().flatMap((run) =>
      Array.from(run.text.matchAll(/\S+/g), (match) => ({
        baseline: top + ROW_HEIGHT * rowIndex,
        fontSize: 10,
        fontName: 'Serif',
        ...run,
        text: match[0],
        edges: Array.from(
          { length: match[0].length + 1 },
          (_, index) => CHARACTER_WIDTH * (match.index + index),
        ),
      })),
    ),
  )
  return { fragments, height: 800 }
}

const createHeading = (text, fontSize = 14) => ({ text, fontSize })
const collapseSpaces = (text) => text.replace(/ +/g, ' ')
const describeRow = ({ text, kind }) =>
  (kind === 'comment' ? '# ' : '') + collapseSpaces(text)
const readSongs = (...pages) =>
  readPages(pages).map(({ rows }) => rows.map(describeRow).filter(Boolean))
const readRows = (rows) => readSongs(createPage(rows))[0]
const readFirstRows = (...pages) => readSongs(...pages).map(([text]) => text)
const EXPECTED_VERSE = VERSE.map(collapseSpaces)

describe('a songbook', () => {
  const createSong = (title) => [createHeading(title), ...VERSE, '']

  test('starts a song at a title in the middle of a page', () => {
    expect(
      readFirstRows(
        createPage([...createSong('First'), ...createSong('Second')]),
      ),
    ).toEqual(['First', 'Second'])
  })

  test('starts no song at a heading when labels are as large as the title', () => {
    expect(
      readFirstRows(
        createPage([
          ...createSong('First'),
          ...createSong('Chorus'),
          ...createSong('Last part'),
        ]),
      ),
    ).toEqual(['First'])
  })

  test('starts no song at a numbered verse in large type', () => {
    const rows = [
      ...createSong('First'),
      ...createSong('Chorus'),
      ...createSong('2. Over the water'),
    ]
    expect(readFirstRows(createPage(rows))).toEqual(['First'])
  })

  test('starts no song at a lyric as large as the title', () => {
    const rows = [
      ...createSong('First'),
      'G    C',
      ...createSong('Over the water'),
    ]
    expect(readFirstRows(createPage(rows))).toEqual(['First'])
  })

  test('finds titles that are smaller than the cover', () => {
    const cover = createPage([createHeading('Campfire', 40)])
    expect(
      readSongs(
        cover,
        createPage(createSong('First')),
        createPage(createSong('Second')),
      ),
    ).toEqual([
      ['# Campfire', 'First', ...EXPECTED_VERSE],
      ['Second', ...EXPECTED_VERSE],
    ])
  })

  test('starts a song at each page that opens in the bold type of the first', () => {
    const pages = ['First', 'Second'].map((text) =>
      createPage([{ text, fontName: 'Bold' }, ...VERSE]),
    )
    expect(readFirstRows(...pages)).toEqual(['First', 'Second'])
  })

  test('starts no song at a page that opens inside a bold chorus', () => {
    const createBold = (text) => ({ text, fontName: 'Bold' })
    const pages = [
      createPage([createBold('First'), ...VERSE]),
      createPage([
        createBold('Over the water'),
        createBold('Under the moon'),
        ...VERSE,
      ]),
    ]
    expect(readFirstRows(...pages)).toEqual(['First'])
  })

  test('starts a song at each bold numbered title', () => {
    const rows = ['7. First', '8. Second'].flatMap((text) => [
      { text, fontName: 'Bold' },
      ...VERSE,
    ])
    expect(readFirstRows(createPage(rows))).toEqual(['First', 'Second'])
  })

  test('drops the table of contents', () => {
    const contents = createPage([
      'Contents',
      'First . . . . 2',
      'Second . . . . 3',
    ])
    expect(readSongs(contents, createPage(createSong('First')))).toEqual([
      ['First', ...EXPECTED_VERSE],
    ])
  })

  test('drops the number that stands apart from a title', () => {
    expect(readFirstRows(createPage(createSong('12    Low Tide')))).toEqual([
      'Low Tide',
    ])
  })

  test('keeps a number that is part of a title', () => {
    expect(readFirstRows(createPage(createSong('500 Oars')))).toEqual([
      '500 Oars',
    ])
  })

  test('joins a title that wraps beside its number', () => {
    const rows = [
      createHeading('12    Low Tide at'),
      ...createSong('      the Harbour'),
    ]
    expect(readFirstRows(createPage(rows))).toEqual(['Low Tide at the Harbour'])
  })
})

describe('margins', () => {
  test('drops a page number inside a wide margin', () => {
    expect(readRows([...VERSE, { text: '220', baseline: 700 }])).toEqual(
      EXPECTED_VERSE,
    )
  })

  test('drops a numbered footer in the type of the lyrics', () => {
    expect(
      readRows([...VERSE, { text: '2    Low Tide', baseline: 785 }]),
    ).toEqual(EXPECTED_VERSE)
  })

  test("drops a browser's header that stands close above the song", () => {
    const page = createPage(['4/26/25   Low Tide', ...VERSE], 22)
    expect(readSongs(page)).toEqual([EXPECTED_VERSE])
  })

  test('moves a section name in the margin above the chords', () => {
    expect(
      readRows(['          G       C', 'Verse 1   Row the boat ashore']),
    ).toEqual(['Verse 1', 'G C', 'Row the boat ashore'])
  })

  test('keeps a section name that opens a lyric', () => {
    expect(readRows(['G          C', 'Bridge     over the bay'])).toEqual([
      'G C',
      'Bridge over the bay',
    ])
  })

  test('moves small print at the end of a lyric to a comment', () => {
    const row = [
      { text: 'Row the boat ashore' },
      { text: `${' '.repeat(30)}JS 10/21`, fontSize: 7 },
    ]
    expect(readRows(['G       C', row])).toEqual([
      'G C',
      'Row the boat ashore',
      '# JS 10/21',
    ])
  })

  test('reads a verse number that hangs in the gutter with its column', () => {
    expect(
      readRows([
        '   G       C                  D       G',
        '1. Row the boat ashore     2. Pull the net aboard',
        '   D       G                  C       G',
        '   Leave the oars to dry      Watch the gulls go by',
      ]).slice(3, 6),
    ).toEqual(['Leave the oars to dry', 'D G', '2. Pull the net aboard'])
  })
})

describe('diagrams', () => {
  test('drops names that have finger numbers below them', () => {
    const diagrams = ['Em       A7', { text: '1 2      2 3', fontSize: 5 }]
    expect(readRows([...VERSE, ...diagrams])).toEqual(EXPECTED_VERSE)
  })

  test('drops names that have dots below them', () => {
    expect(readRows(['Em       A7', '×◦•      ◦••', ...VERSE])).toEqual(
      EXPECTED_VERSE,
    )
  })

  test('drops names that are stacked beside the lyrics', () => {
    const names = ['G', 'C', 'D'].map((name, index) => ({
      text: ' '.repeat(40) + name,
      baseline: 214 + 56 * index,
    }))
    expect(readRows([...VERSE, ...names])).toEqual(EXPECTED_VERSE)
  })
})

describe('a row in another font', () => {
  const createItalic = (text) => ({ text, fontName: 'Italic' })
  const readLastRow = (rows) => readRows([...VERSE, ...VERSE, ...rows]).pop()

  test('is a comment when it stands alone', () => {
    expect(readLastRow([createItalic('Everyone hums here')])).toBe(
      '# Everyone hums here',
    )
  })

  test('stays a lyric in a paragraph', () => {
    expect(
      readLastRow(['Over the water', 'Under the moon'].map(createItalic)),
    ).toBe('Under the moon')
  })
})

describe('a gap below a wide chord', () => {
  const readLyric = (isUnspaced) =>
    readRows([
      'Cmaj7/G Dm',
      [{ text: 'har' }, { text: '        bour', isUnspaced }],
    ])[1]

  test('closes when the page draws no space in it', () => {
    expect(readLyric(true)).toBe('harbour')
  })

  test('stays when it holds a space', () => {
    expect(readLyric(false)).toBe('har bour')
  })
})

test('sets a centred title apart from the chords directly below it', () => {
  const [{ rows }] = readPages([
    createPage([`${' '.repeat(30)}Low tide`, ...VERSE]),
  ])
  expect(rows.slice(0, 2).map(describeRow)).toEqual(['Low tide', ''])
})
