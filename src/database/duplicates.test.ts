import { createDisplayedDraft } from '@/domain/sharing/displayedDraft'
import { buildSong } from '../../dev/samples/buildSong'
import { openTestDatabase } from '../../test/support/openTestDatabase'
import { findIdenticalSongId } from './duplicates'
import { deleteSong, updateSong } from './songs'

const original = buildSong('[G]Hello [D]there', { key: 'G', capo: 2 })
const songId = original.song.id

function findSong(database, document) {
  return database.read((connection) =>
    findIdenticalSongId(connection, createDisplayedDraft(document)),
  )
}

test('finds a saved song by its content', async () => {
  const database = await openTestDatabase([
    buildSong('[G]Other words'),
    original,
  ])

  expect(await findSong(database, original)).toBe(songId)
})

test('finds a song that was shared while transposed', async () => {
  const transposed = { ...original, song: { ...original.song, transpose: 3 } }
  const database = await openTestDatabase([transposed])

  expect(await findSong(database, transposed)).toBe(songId)
})

test('finds a song whose transposition and capo changed after it was saved', async () => {
  const database = await openTestDatabase([original])
  await database.write((transaction) =>
    updateSong(transaction, songId, { transpose: 3, capo: 5 }),
  )

  expect(await findSong(database, original)).toBe(songId)
})

test('a song with one different chord is not identical', async () => {
  const database = await openTestDatabase([original])

  expect(
    await findSong(
      database,
      buildSong('[G]Hello [D7]there', { key: 'G', capo: 2 }),
    ),
  ).toBeNull()
})

test('a deleted song is not found', async () => {
  const database = await openTestDatabase([original])
  await database.write((transaction) => deleteSong(transaction, songId))

  expect(await findSong(database, original)).toBeNull()
})
