import { buildSong } from '../../dev/samples/buildSong'
import { openMemoryConnection } from '../../dev/sqlite/memoryConnection'
import { openTestDatabase } from '../../test/support/openTestDatabase'
import { openDatabase } from './database'
import { migrateDatabase } from './migrate'
import {
  deleteSong,
  insertSongDocument,
  loadSongDocument,
  saveDocumentChanges,
  SongNotFoundError,
  updateSong,
} from './songs'

const NOW_MS = 1_800_000_000_000
const document = buildSong('# Verse\n[Am]Hello [F]there\n[C] [N.C.]')
const songId = document.song.id

const selectRows = (database, sql) =>
  database.read((connection) => connection.execute(sql))
const loadDocument = (database) =>
  database.read((connection) => loadSongDocument(connection, songId))

function renameFirstWord(text) {
  const [section, lyric, chords] = document.lines
  const words = [{ ...lyric.words[0], text }, lyric.words[1]]
  return { ...document, lines: [section, { ...lyric, words }, chords] }
}

describe('migrations', () => {
  test('opening again keeps the stored songs', async () => {
    const connection = await openMemoryConnection()
    const database = await openDatabase(connection)
    await database.write((transaction) =>
      insertSongDocument(transaction, document),
    )
    expect(await loadDocument(await openDatabase(connection))).toEqual(document)
  })

  test('a failed migration leaves the previous version', async () => {
    const connection = await openMemoryConnection()
    const migrations = [
      ['CREATE TABLE first (id)'],
      ['CREATE TABLE second (id)', 'INVALID'],
    ]
    await expect(migrateDatabase(connection, migrations)).rejects.toThrow()
    expect(await connection.execute('SELECT name FROM sqlite_schema')).toEqual([
      { name: 'first' },
    ])
  })

  test('a database of a newer app is refused', async () => {
    const connection = await openMemoryConnection()
    await connection.execute('PRAGMA user_version = 999')
    await expect(openDatabase(connection)).rejects.toThrow(
      'version 999 is newer',
    )
  })
})

describe('writes', () => {
  test('a failed write leaves neither records nor outbox entries', async () => {
    const database = await openTestDatabase()
    const write = database.write(async (transaction) => {
      await insertSongDocument(transaction, document)
      throw new Error('interrupted')
    })
    await expect(write).rejects.toThrow('interrupted')
    expect(
      await selectRows(
        database,
        'SELECT id FROM songs UNION SELECT id FROM outbox',
      ),
    ).toEqual([])
  })

  test('an edit queues only the record that changed', async () => {
    const database = await openTestDatabase([document])
    await selectRows(database, 'DELETE FROM outbox')
    await database.write((transaction) =>
      saveDocumentChanges(transaction, document, renameFirstWord('Hi')),
    )
    expect(await selectRows(database, 'SELECT type, id FROM outbox')).toEqual([
      { type: 'word', id: document.lines[1].words[0].id },
    ])
  })

  test('an edit of a stale version keeps a change made in between', async () => {
    const database = await openTestDatabase([document])
    await database.write((transaction) =>
      updateSong(transaction, songId, { title: 'Renamed' }),
    )
    const withCapo = { ...document, song: { ...document.song, capo: 2 } }
    await database.write((transaction) =>
      saveDocumentChanges(transaction, document, withCapo),
    )
    expect((await loadDocument(database)).song).toMatchObject({
      title: 'Renamed',
      capo: 2,
    })
  })

  test.each([
    ['a user write takes the current time', 'user', 60_000, 60_000],
    ['a user write advances although the clock went back', 'user', -60_000, 10],
    ['an automatic write advances by one millisecond', 'automatic', 60_000, 1],
  ])('%s', async (_, origin, clockChangeMs, expectedChangeMs) => {
    let nowMs = NOW_MS
    const database = await openTestDatabase([document], () => nowMs)
    nowMs += clockChangeMs
    await database.write(
      (transaction) => updateSong(transaction, songId, { tempo: 90 }),
      origin,
    )
    expect(await selectRows(database, 'SELECT updatedAt FROM songs')).toEqual([
      { updatedAt: NOW_MS + expectedChangeMs },
    ])
  })

  test('a placement stores its root, which N.C. lacks', async () => {
    const database = await openTestDatabase([document])
    const rows = await selectRows(
      database,
      "SELECT chord, root, quality FROM placements WHERE chord IN ('Am', 'N.C.') ORDER BY chord",
    )
    expect(rows).toEqual([
      { chord: 'Am', root: 9, quality: 'm' },
      { chord: 'N.C.', root: null, quality: '' },
    ])
  })

  test('a deleted song keeps a tombstone and no content', async () => {
    const database = await openTestDatabase([document])
    await database.write((transaction) => deleteSong(transaction, songId))
    expect(
      await selectRows(database, 'SELECT title, deleted FROM songs'),
    ).toEqual([{ title: '', deleted: 1 }])
    expect(
      await selectRows(
        database,
        'SELECT text FROM words UNION SELECT lyrics FROM search_index',
      ),
    ).toEqual([])
  })

  test('an edit cannot bring back a deleted song', async () => {
    const database = await openTestDatabase([document])
    await database.write((transaction) => deleteSong(transaction, songId))
    const edit = database.write((transaction) =>
      saveDocumentChanges(transaction, document, renameFirstWord('Hi')),
    )
    await expect(edit).rejects.toThrow(SongNotFoundError)
  })
})
