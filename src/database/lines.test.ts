import { buildSong } from '../../dev/samples/buildSong'
import { openTestDatabase } from '../../test/support/openTestDatabase'
import { loadLines } from './lines'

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
