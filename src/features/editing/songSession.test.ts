import fc from 'fast-check'
import {
  deleteSong,
  insertSongDocument,
  loadSongDocument,
  saveDocumentChanges,
  updateSong,
} from '@/database/songs'
import {
  addChord,
  changeChords,
  deleteChord,
  findMatchingPlacementIds,
  moveChord,
} from '@/domain/editing/chords'
import { listPlacements } from '@/domain/editing/document'
import {
  changeLineText,
  deleteLine,
  insertLine,
  joinNextLine,
  splitLine,
} from '@/domain/editing/lines'
import { changeSongDetails } from '@/domain/editing/songDetails'
import { changeWord, insertWords, removeWord } from '@/domain/editing/words'
import { generateId } from '@/services/generateId'
import { buildSong } from '../../../dev/samples/buildSong'
import { buildTimedSong } from '../../../dev/samples/recordedSong'
import {
  formatSheet,
  getPlacement,
  getWordId,
  getWordTarget,
} from '../../../test/support/formatSheet'
import { openTestDatabase } from '../../../test/support/openTestDatabase'
import { createSongSession } from './songSession'

/** SQLite in memory answers within the current task. */
const waitUntilIdle = () => new Promise((resolve) => setImmediate(resolve))

async function openSession(document, existingDatabase = null) {
  const database = existingDatabase ?? (await openTestDatabase())
  await database.write((transaction) =>
    insertSongDocument(transaction, document),
  )
  const songId = document.song.id

  const session = createSongSession(database, songId, jest.fn())
  session.open()
  await waitUntilIdle()

  async function loadStored() {
    await waitUntilIdle()
    return database.read((connection) => loadSongDocument(connection, songId))
  }

  async function editElsewhere(edit) {
    const stored = await loadStored()
    await database.write(
      (transaction) => saveDocumentChanges(transaction, stored, edit(stored)),
      'sync',
    )
    await waitUntilIdle()
  }

  const getDisplayedDocument = () => session.store.getState().document
  return { database, session, getDisplayedDocument, loadStored, editElsewhere }
}

const replaceChord = (chord, symbol) => (document) =>
  changeChords(document, [getPlacement(document, chord).id], symbol)
const replaceWord = (word, text) => (document) =>
  changeWord(document, getWordId(document, word), text, generateId)

/** Each takes the song, a function that picks from a list, and some typed text. */
const EDITS = [
  (song, pick) =>
    changeChords(
      song,
      findMatchingPlacementIds(song, pickPlacementId(song, pick)),
      pick(['D', 'F#m7/E', 'N.C.']),
    ),
  (song, pick) => addChord(song, pickTarget(song, pick), 'Bb', generateId()),
  (song, pick) =>
    moveChord(song, pickPlacementId(song, pick), pickTarget(song, pick)),
  (song, pick) => deleteChord(song, pickPlacementId(song, pick)),
  (song, pick, text) =>
    changeWord(song, pickTarget(song, pick).wordId, text, generateId),
  (song, pick) => removeWord(song, pickTarget(song, pick).wordId),
  (song, pick, text) => {
    const { lineId, wordId } = pickTarget(song, pick)
    return insertWords(song, { lineId, nextWordId: wordId }, text, generateId)
  },
  (song, pick) => splitLine(song, pickTarget(song, pick).wordId, generateId),
  (song, pick) => joinNextLine(song, pick(song.lines)?.id),
  (song, pick, text) =>
    insertLine(
      song,
      { kind: pick(['lyric', 'section']), nextLineId: pick(song.lines)?.id },
      text,
      generateId,
    ),
  (song, pick, text) => changeLineText(song, pick(song.lines)?.id, text),
  (song, pick) => deleteLine(song, pick(song.lines)?.id),
  (song, pick, text) =>
    changeSongDetails(song, { title: text, key: pick(['Eb', 'F#m']) }),
]

function pickPlacementId(song, pick) {
  return pick(listPlacements(song))?.id
}

function pickTarget(song, pick) {
  const line = pick(song.lines)
  const wordId = pick(line?.words ?? [])?.id ?? null
  return {
    lineId: line?.id,
    wordId,
    characterOffset: 0,
    barIndex: wordId ? null : pick([0, 1, 2]),
  }
}

const editArbitrary = fc
  .tuple(
    fc.constantFrom(...EDITS),
    fc.array(fc.nat(), { minLength: 4, maxLength: 4 }),
    fc.constantFrom('', 'la', 'la la la', '空の'),
  )
  .map(([edit, choices, text]) => (document) => {
    const remainingChoices = [...choices]
    return edit(
      document,
      (items) => items[remainingChoices.pop() % items.length],
      text,
    )
  })

/** Checks `verifyEdits` on random edit sequences, each on a new song. */
async function checkEditSequences(verifyEdits) {
  const database = await openTestDatabase()
  const property = fc.asyncProperty(
    fc.array(editArbitrary, { maxLength: 12, size: 'max' }),
    async (edits) => {
      const original = buildTimedSong(
        '# Intro\n[Am] [C] [D]\nThere [Am]is a [C][D]house\nThey [Am]call the [E]Sun\n\n[F]one',
        { capo: 2 },
      )
      await verifyEdits(edits, await openSession(original, database), original)
    },
  )
  await fc.assert(property, { seed: 1, numRuns: 25 })
}

describe('after any sequence of edits', () => {
  test('the stored song is the one that was shown', () =>
    checkEditSequences(
      async (edits, { session, getDisplayedDocument, loadStored }) => {
        for (const edit of edits) {
          session.applyEdit(edit)
          const shown = getDisplayedDocument()
          expect(await loadStored()).toEqual(shown)
        }
      },
    ))

  test('undo restores the stored song', () =>
    checkEditSequences(async (edits, { session, loadStored }, original) => {
      for (const edit of edits) {
        session.applyEdit(edit)
        await waitUntilIdle()
      }
      edits.forEach(session.undo)
      expect(await loadStored()).toEqual(original)
    }))

  test('redo restores what undo took back', () =>
    checkEditSequences(async (edits, { session, loadStored }) => {
      edits.forEach(session.applyEdit)
      const edited = await loadStored()
      edits.forEach(session.undo)
      await waitUntilIdle()
      edits.forEach(session.redo)
      expect(await loadStored()).toEqual(edited)
    }))

  test('undo among another device’s edits stores the song that it shows', () =>
    checkEditSequences(
      async (
        edits,
        { session, getDisplayedDocument, loadStored, editElsewhere },
      ) => {
        for (const [position, edit] of edits.entries()) {
          if (position % 2 === 0) session.applyEdit(edit)
          else await editElsewhere(edit)
        }
        edits.forEach(session.undo)
        const shown = getDisplayedDocument()
        expect(await loadStored()).toEqual(shown)
      },
    ))
})

test.each([
  [
    'word',
    (song) =>
      insertWords(
        song,
        { lineId: song.lines[0].id, nextWordId: getWordId(song, 'two') },
        'new',
        generateId,
      ),
  ],
  [
    'placement',
    (song) => addChord(song, getWordTarget(song, 'one'), 'F', generateId()),
  ],
  [
    'line',
    (song) =>
      insertLine(
        song,
        { kind: 'section', nextLineId: song.lines[1].id },
        'Chorus',
        generateId,
      ),
  ],
])('inserting a %s writes no sibling', async (type, edit) => {
  const { database, session } = await openSession(
    buildSong('[C]one [G]two\nthree'),
  )
  await database.write((transaction) =>
    transaction.execute('DELETE FROM outbox'),
  )
  session.applyEdit(edit)
  expect(
    await database.read((connection) =>
      connection.execute('SELECT type FROM outbox'),
    ),
  ).toEqual([{ type }])
})

test('taps faster than the database lose nothing', async () => {
  const { session, loadStored } = await openSession(buildSong('[C]one'))
  for (let tap = 0; tap < 7; tap++) {
    session.updateSettings(({ transpose }) => ({ transpose: transpose + 1 }))
    await Promise.resolve()
  }
  expect((await loadStored()).song.transpose).toBe(7)
})

test('undo leaves the transposition alone', async () => {
  const { session, loadStored } = await openSession(buildSong('[C]one'))
  session.applyEdit(replaceWord('one', 'won'))
  session.updateSettings(() => ({ transpose: 3 }))
  session.undo()
  expect((await loadStored()).song.transpose).toBe(3)
})

test('undo keeps what another device changed on the same line', async () => {
  const { session, loadStored, editElsewhere } = await openSession(
    buildSong('[C]one two'),
  )
  session.applyEdit(replaceChord('C', 'G'))
  await editElsewhere(replaceWord('two', 'too'))
  session.undo()
  expect(formatSheet(await loadStored())).toBe('[C]one too')
})

test('undo does not overrule a later change of the same chord', async () => {
  const { session, loadStored, editElsewhere } = await openSession(
    buildSong('[C]one'),
  )
  session.applyEdit(replaceChord('C', 'G'))
  await editElsewhere(replaceChord('G', 'F'))
  session.undo()
  expect(formatSheet(await loadStored())).toBe('[F]one')
})

describe('when late lyrics have replaced a chord-only line', () => {
  const addLyrics = (document) => {
    const [lyricLine] = buildTimedSong('[C]one [G]two').lines
    const placements = listPlacements(document).map((placement) => ({
      ...placement,
      barIndex: null,
      wordId: lyricLine.words[placement.timeSec / 2].id,
    }))
    return { ...document, lines: [{ ...lyricLine, placements }] }
  }

  test('undo restores a changed chord on its new word', async () => {
    const { session, loadStored, editElsewhere } = await openSession(
      buildTimedSong('[C] [G]'),
    )
    session.applyEdit(replaceChord('G', 'Em'))
    await editElsewhere(addLyrics)
    session.undo()
    expect(formatSheet(await loadStored())).toBe('[C]one [G]two')
  })

  test('undo puts a deleted chord on the word sung at its time', async () => {
    const { session, loadStored, editElsewhere } = await openSession(
      buildTimedSong('[C] [G]'),
    )
    session.applyEdit((document) =>
      deleteChord(document, getPlacement(document, 'G').id),
    )
    await editElsewhere(addLyrics)
    session.undo()
    expect(formatSheet(await loadStored())).toBe('[C]one [G]two')
  })
})

test('an edit made while another device’s change is loading keeps both', async () => {
  const song = buildSong('[C]one')
  const { database, session, getDisplayedDocument } = await openSession(song)
  await database.write(
    (transaction) => updateSong(transaction, song.song.id, { title: 'Synced' }),
    'sync',
  )
  session.applyEdit(replaceChord('C', 'G'))
  await waitUntilIdle()
  expect([
    getDisplayedDocument().song.title,
    formatSheet(getDisplayedDocument()),
  ]).toEqual(['Synced', '[G]one'])
})

test('reloading keeps the identity of unchanged lines', async () => {
  const { getDisplayedDocument, editElsewhere } = await openSession(
    buildSong('[C]one\n[G]two'),
  )
  const [firstLine] = getDisplayedDocument().lines
  await editElsewhere(replaceWord('two', 'too'))
  expect(getDisplayedDocument().lines[0]).toBe(firstLine)
})

test('an edit does not bring back a song that was just deleted', async () => {
  const song = buildSong('[C]one')
  const { database, session, loadStored } = await openSession(song)
  void database.write((transaction) => deleteSong(transaction, song.song.id))
  session.applyEdit(replaceChord('C', 'G'))
  expect(await loadStored()).toBeNull()
})
