import { changeWord, insertWords } from '@/domain/editing/words'
import { buildSong } from '../../dev/samples/buildSong'
import { openTestDatabase } from '../../test/support/openTestDatabase'
import { loadLines } from './lines'
import { loadSongDocument, saveDocumentChanges } from './songs'

/** Deletes records without their children, as a change from another device does. */
async function loadAfterDeleting(document, keysByType) {
  const songId = document.song.id
  const database = await openTestDatabase([document])
  await database.write(async (transaction) => {
    for (const [type, records] of Object.entries(keysByType)) {
      await transaction.deleteRecords(
        type,
        records.map(({ id }) => ({ songId, id })),
      )
    }
  })
  const lines = await database.read((connection) =>
    loadLines(connection, songId),
  )
  return lines.map(({ kind, words, placements }) => ({
    kind,
    words: words.map(({ text }) => text).sort(),
    chords: placements.map(({ chord, wordId }) => [
      chord,
      words.find(({ id }) => id === wordId)?.text ?? null,
    ]),
  }))
}

test('a chord whose word was deleted attaches to the nearest word', async () => {
  const document = buildSong('one two [G]three')
  const [line] = await loadAfterDeleting(document, {
    word: [document.lines[0].words[2]],
  })
  expect(line.chords).toEqual([['G', 'two']])
})

test('chords whose words were all deleted form a chord-only line', async () => {
  const document = buildSong('[G]one')
  const lines = await loadAfterDeleting(document, {
    word: document.lines[0].words,
  })
  expect(lines).toEqual([{ kind: 'chords', words: [], chords: [['G', null]] }])
})

test('a word whose line was deleted joins the nearest lyric line with its chord', async () => {
  const document = buildSong('far\n# Chorus\nnear\n[G]orphan')
  const lines = await loadAfterDeleting(document, { line: [document.lines[3]] })
  expect(lines[2]).toEqual({
    kind: 'lyric',
    words: ['near', 'orphan'],
    chords: [['G', 'orphan']],
  })
})

test('a word keeps its deleted line when no other remains', async () => {
  const document = buildSong('alone')
  const lines = await loadAfterDeleting(document, { line: document.lines })
  expect(lines).toEqual([{ kind: 'lyric', words: ['alone'], chords: [] }])
})

describe('an edit beside a chord whose word was deleted', () => {
  const document = buildSong('one two [G]three')
  const songId = document.song.id
  const [{ id: lineId, words }] = document.lines
  let database

  const loadDocument = () =>
    database.read((connection) => loadSongDocument(connection, songId))

  async function saveEdit(edit) {
    const previous = await loadDocument()
    await database.write((transaction) =>
      saveDocumentChanges(transaction, previous, edit(previous)),
    )
  }

  beforeEach(async () => {
    database = await openTestDatabase([document])
    await database.write(async (transaction) => {
      await transaction.deleteRecords('word', [{ songId, id: words[2].id }])
      await transaction.execute('DELETE FROM outbox')
    })
  })

  test('leaves the chord on the word that showed it', async () => {
    await saveEdit((previous) =>
      insertWords(previous, { lineId, nextWordId: null }, 'four', () => 'new'),
    )

    const [line] = (await loadDocument()).lines
    expect(line.placements[0].wordId).toBe(words[1].id)
  })

  test('does not write the chord when it would not move', async () => {
    await saveEdit((previous) =>
      changeWord(previous, words[0].id, 'won', () => 'new'),
    )

    expect(
      await database.read((connection) =>
        connection.execute('SELECT type FROM outbox'),
      ),
    ).toEqual([{ type: 'word' }])
  })
})
