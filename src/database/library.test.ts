import { splitByMatches } from '@/domain/library/searchText'
import { buildSong } from '../../dev/samples/buildSong'
import { openTestDatabase } from '../../test/support/openTestDatabase'
import { saveFolder } from './folders'
import { listLibraryEntries } from './library'

const songs = [
  buildSong('Over the bridge\nto Skye', {
    title: 'Boat Song',
    artist: 'Zoë',
    createdAt: '2026-01-01T00:00:00.000Z',
  }),
  buildSong('Straße im Café\nI’m 100% sure', {
    title: 'Été',
    folderId: 'gig',
    createdAt: '2026-01-02T00:00:00.000Z',
  }),
  buildSong('月亮 代表 我的心\nサクラ がさく', {
    title: 'Moon',
    artist: 'Anon',
    createdAt: '2026-01-03T00:00:00.000Z',
  }),
  buildSong('say "hi" to a well-known *star*', {
    title: 'London Bridge',
    createdAt: '2025-01-01T00:00:00.000Z',
  }),
]

let database

beforeEach(async () => {
  database = await openTestDatabase(songs)
  await database.write((transaction) =>
    saveFolder(transaction, { id: 'gig', name: 'Friday gig', createdAt: '' }),
  )
})

function listEntries(filter) {
  return database.read((connection) =>
    listLibraryEntries(
      connection,
      { folderId: null, query: '', sortOrder: 'date', ...filter },
      { offset: 0, limit: 50 },
    ),
  )
}

async function listTitles(filter) {
  return (await listEntries(filter)).map(({ song }) => song.title)
}

test.each([
  ['date', ['Moon', 'Été', 'Boat Song', 'London Bridge']],
  ['title', ['Boat Song', 'Été', 'London Bridge', 'Moon']],
  ['artist', ['Moon', 'Boat Song', 'Été', 'London Bridge']],
])('sorts by %s', async (sortOrder, expected) => {
  expect(await listTitles({ sortOrder })).toEqual(expected)
})

test.each([
  ['a title without its accents', 'ETE', ['Été']],
  ['an artist', 'zoe', ['Boat Song']],
  ['a folder name', 'friday', ['Été']],
  ['the start of a word', 'sky', ['Boat Song']],
  ['words from different fields', 'boat skye', ['Boat Song']],
  ['ß as ss', 'strasse', ['Été']],
  ['a curly apostrophe by a straight one', "i'm", ['Été']],
  ['one Chinese character', '心', ['Moon']],
  ['Chinese across recognised words', '月亮代表', ['Moon']],
  ['katakana by hiragana', 'さくら', ['Moon']],
  ['a percent sign as text', '%', ['Été']],
  ['an asterisk as text', '*', ['London Bridge']],
  ['a hyphen as text', '-known', ['London Bridge']],
  ['quotes as text', '"hi', ['London Bridge']],
  ['nothing for SQL', "' OR 1=1 --", []],
])('a search finds %s', async (_, query, expected) => {
  expect(await listTitles({ query })).toEqual(expected)
})

test('a title match comes before a lyric match', async () => {
  expect(await listTitles({ query: 'bridge' })).toEqual([
    'London Bridge',
    'Boat Song',
  ])
})

test('a search returns the matching line as written', async () => {
  expect(await listEntries({ query: 'cafe' })).toMatchObject([
    { matchingLine: 'Straße im Café' },
  ])
})

test('a match is marked in the written characters', () => {
  expect(splitByMatches('Die Straße hier', ['strasse'])).toEqual([
    { text: 'Die ', isMatch: false },
    { text: 'Straße', isMatch: true },
    { text: ' hier', isMatch: false },
  ])
})

test('a damaged song hides neither itself nor the others', async () => {
  await database.write((transaction) =>
    transaction.execute(
      "UPDATE songs SET source = '?', key = 'X', capo = 99, createdAt = 'never' WHERE title = 'Moon'",
    ),
  )
  expect(await listTitles({ sortOrder: 'title' })).toEqual([
    'Boat Song',
    'Été',
    'London Bridge',
    'Moon',
  ])
})
