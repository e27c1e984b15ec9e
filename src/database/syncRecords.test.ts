import fc from 'fast-check'
import { openMemoryConnection } from '../../dev/sqlite/memoryConnection'
import { openDatabase } from './database'
import { updateSong } from './songs'
import { countWaitingChanges, loadOutboxRecords } from './syncOutbox'
import { applyPulledRecords } from './syncRecords'

let database
beforeEach(async () => {
  database = await openDatabase(await openMemoryConnection())
})

async function pullWord(data, overrides = {}) {
  const record = {
    type: 'word',
    id: 'word',
    songId: 'song',
    updatedAtMs: 1,
    deleted: false,
    data,
    ...overrides,
  }
  await database.write(
    (transaction) => applyPulledRecords(transaction, [record]),
    'sync',
  )
  const [row] = await database.read((connection) =>
    connection.execute('SELECT * FROM words'),
  )
  return row
}

test('any text and number is stored exactly', () =>
  fc.assert(
    fc.asyncProperty(
      fc.string({ unit: 'grapheme' }),
      fc.integer().map((numerator) => numerator / 7919),
      async (text, index) => {
        expect(await pullWord({ text, index })).toMatchObject({ text, index })
      },
    ),
    { seed: 1 },
  ))

test('a word may arrive before its song', async () => {
  expect(await pullWord({ text: 'early' })).toMatchObject({
    songId: 'song',
    text: 'early',
  })
})

describe('data from a newer version', () => {
  const loadSentData = async () =>
    (
      await database.read((connection) => loadOutboxRecords(connection, 'song'))
    )[0].data

  test('an edit sends an unknown field back', async () => {
    const unknownFields = { stress: 0.1 + 0.2, notes: { 'a.b': ['é', null] } }
    await pullWord({ text: 'word', ...unknownFields })

    await database.write((transaction) =>
      transaction.saveRecords('word', [
        { id: 'word', songId: 'song', text: 'edited' },
      ]),
    )

    expect(await loadSentData()).toMatchObject({
      text: 'edited',
      ...unknownFields,
    })
  })

  test('an edit of a song sends an unknown value back', async () => {
    await pullWord(
      { diagramMode: 'banjo' },
      { type: 'song', id: 'song', songId: null },
    )

    await database.write((transaction) =>
      updateSong(transaction, 'song', { title: 'Edited' }),
    )

    expect(await loadSentData()).toMatchObject({
      title: 'Edited',
      diagramMode: 'banjo',
    })
  })

  test('a known field is not stored twice', async () => {
    expect((await pullWord({ text: 'word' })).unknownFields).toBeNull()
  })
})

test('a record type from a newer version is ignored', async () => {
  expect(await pullWord({}, { type: 'setlist' })).toBeUndefined()
})

test('a field of the wrong type does not block sync', async () => {
  expect(await pullWord({ text: null, index: 'first' })).toMatchObject({
    text: '',
    index: 0,
  })
})

test('a pulled record does not enter the outbox', async () => {
  await pullWord({ text: 'word' })

  expect(await database.read(countWaitingChanges)).toBe(0)
})

test('a pulled record does not overwrite an unsent edit', async () => {
  await database.write((transaction) =>
    transaction.saveRecords('word', [
      { id: 'word', songId: 'song', text: 'unsent' },
    ]),
  )

  expect(await pullWord({ text: 'pulled' })).toMatchObject({ text: 'unsent' })
})
