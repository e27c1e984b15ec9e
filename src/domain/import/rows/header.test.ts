import { importPages } from '../importPages'
import { importText } from '../importText'

const SONG = 'G      C\nRoll on river\nD      G\nRoll on home'

const importDraft = (text) => importText(text)[0].draft
const listComments = ({ lines }) =>
  lines.filter(({ kind }) => kind === 'comment').map(({ text }) => text)

/** `rows` holds each row's font size and text. */
function createPage(rows) {
  const fragments = rows.flatMap(([fontSize, text], rowIndex) =>
    Array.from(text.matchAll(/\S+/g), (match) => ({
      text: match[0],
      edges: Array.from(
        { length: match[0].length + 1 },
        (_, index) => 7 * (match.index + index),
      ),
      baseline: 200 + 14 * rowIndex,
      fontSize,
    })),
  )
  return { fragments, height: 842 }
}

const SONG_ROWS = SONG.split('\n').map((text) => [12, text])

test.each([
  ['an unlisted field among others', 'Key: G   Start note: D'],
  ['an unlisted field below the title', 'Original: A'],
  ['a label', '\nIntro and Verse:'],
  ['a credit', 'words & music by Ann Lee'],
  ['a sentence', 'A dance song from the mills of the north\n\nKey: G'],
])('does not take %s for the artist', (_, header) => {
  expect(importDraft(`Roll On\n${header}\n\n${SONG}`)).toMatchObject({
    title: 'Roll On',
    artist: '',
  })
})

test('keeps an unlisted field with a long name as a comment', () => {
  expect(
    listComments(
      importDraft(`Title: Roll On\nBible Reference(s): Psalm 1\n\n${SONG}`),
    ),
  ).toEqual(['Bible Reference(s): Psalm 1'])
})

test.each(['Roll On - Cifra', 'Roll On - Chords', 'Roll On (Akkorde)'])(
  'drops the word for chords from the title "%s"',
  (title) => {
    expect(importDraft(`${title}\n\n${SONG}`)).toMatchObject({
      title: 'Roll On',
      artist: '',
    })
  },
)

test.each([
  ['a Markdown heading', '# Roll On - Ann Lee'],
  ['a Markdown heading and subheading', '# Roll On - Ann Lee\n## Verse'],
  ['fields in remarks', '# title: Roll On\n# artist: Ann Lee'],
  ['one row above a direction', 'Roll On - Ann Lee\nSlow waltz\nKey: G'],
  ['two rows above a remark', 'Roll On\nAnn Lee\nplayed in 3/4 time'],
  ['a credit', 'Roll On as performed by Ann Lee'],
])('reads the title and artist from %s', (_, header) => {
  expect(importDraft(`${header}\n\n${SONG}`)).toMatchObject({
    title: 'Roll On',
    artist: 'Ann Lee',
  })
})

test('does not take a remark about the playing for the title', () => {
  expect(importDraft(`lift a finger on the D chord\n\n${SONG}`).title).toBe('')
})

test('drops a row that only repeats the stated title', () => {
  expect(importDraft(`Title: Roll On\n\nROLL ON\n\n${SONG}`)).toEqual(
    importDraft(`Title: Roll On\n\n${SONG}`),
  )
})

test('reads the fields of Markdown front matter', () => {
  expect(
    importDraft(`---\ntitle: "Roll On"\ncapo: 2\n---\n${SONG}`),
  ).toMatchObject({ title: 'Roll On', capo: 2 })
})

test('keeps the rest of the front matter as comments', () => {
  expect(
    listComments(importDraft(`---\ntags:\n  - folk\n---\n${SONG}`)),
  ).toEqual(['tags:', '- folk'])
})

test('keeps small print above the title and below the song as comments', () => {
  const page = createPage([
    [9, 'AL 08/23'],
    [12, 'ROLL ON'],
    [12, 'Key: G'],
    ...SONG_ROWS,
    [9, 'for the club'],
  ])
  expect(listComments(importPages([page])[0].draft)).toEqual([
    'AL 08/23',
    'for the club',
  ])
})

test('starts a song at each 14 pt title among 12 pt lyrics', () => {
  const pages = ['First Song', 'Second Song'].map((title) =>
    createPage([[14, title], ...SONG_ROWS]),
  )
  expect(importPages(pages).map(({ draft }) => draft.title)).toEqual([
    'First Song',
    'Second Song',
  ])
})

test('does not start a song at a page that opens with a large label', () => {
  const pages = ['First Song', 'Chorus'].map((heading) =>
    createPage([[14, heading], ...SONG_ROWS]),
  )
  expect(importPages(pages)).toHaveLength(1)
})
