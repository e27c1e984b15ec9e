import fc from 'fast-check'
import { openMemoryConnection } from '../../dev/sqlite/memoryConnection'
import { openDatabase } from './database'
import { countWaitingChanges } from './syncOutbox'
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

test('a field from a newer version is ignored', async () => {
  expect(await pullWord({ text: 'word', stress: 2 })).not.toHaveProperty(
    'stress',
  )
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
