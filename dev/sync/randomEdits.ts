import { deleteFolder, listFolders, saveFolder } from '@/database/folders'
import { selectRows } from '@/database/sql'
import {
  deleteSong,
  insertSongDocument,
  loadSongDocument,
  saveDocumentChanges,
  updateSong,
} from '@/database/songs'
import type { Transaction } from '@/database/transaction'
import type { SungWord } from '@/domain/lyrics/mergeTranscripts'
import type { Line, SongDocument, Word } from '@/domain/sheet/model'
import { getIndexBetween } from '@/domain/sheet/order'
import { arrangeSheet } from '@/domain/transcription/arrangeSheet'
import { createTranscription } from '@/domain/transcription/createTranscription'

export interface Chance {
  pickItem: <Item>(items: readonly Item[]) => Item
  isTrue: (probability: number) => boolean
  /** Never the same twice, so that every edit can be told apart. */
  createLabel: () => string
}

type RandomEdit = (transaction: Transaction, chance: Chance) => Promise<void>

const CREATED_AT = '2026-01-01T00:00:00.000Z'
const BAR_TIMES_SEC = [0, 2, 4, 6, 8]

function buildWord(index: number, chance: Chance): Word {
  return {
    id: chance.createLabel(),
    index,
    text: chance.createLabel(),
    startSec: 0.1 + 0.2,
    endSec: null,
  }
}

function buildSungWords(): SungWord[] {
  return [0, 0.7, 1.4, 4, 4.7, 5.4].map((startSec, index) => ({
    text: `word${index}`,
    startSec,
    endSec: startSec + 0.6,
    startsPhrase: index % 3 === 0,
  }))
}

/** Returns the sheet of a short recording, which has only chords while its lyrics are pending. */
export function buildRandomSong(
  chance: Chance,
  hasLyrics: boolean,
): SongDocument {
  const chords = ['G', 'C', 'D', 'G'].map((chord, index) => ({
    chord,
    startSec: BAR_TIMES_SEC[index],
    endSec: BAR_TIMES_SEC[index + 1],
    alternatives: [],
  }))
  const { song, lines } = createTranscription(
    {
      chords,
      key: 'G',
      tempo: 120,
      barTimesSec: BAR_TIMES_SEC,
      durationSec: 8,
    },
    {
      title: chance.createLabel(),
      words: hasLyrics ? buildSungWords() : [],
      source: 'listen',
      createdAt: CREATED_AT,
      generateId: chance.createLabel,
    },
  )
  return {
    song: { ...song, lyricsStatus: hasLyrics ? 'done' : 'pending' },
    lines,
  }
}

export async function addLateLyrics(
  transaction: Transaction,
  songId: string,
  chance: Chance,
): Promise<void> {
  const document = await loadSongDocument(transaction, songId)
  if (!document) return
  const { song, lines } = arrangeSheet(document, {
    words: buildSungWords(),
    barTimesSec: BAR_TIMES_SEC,
    generateId: chance.createLabel,
  })
  await saveDocumentChanges(transaction, document, {
    song: { ...song, lyricsStatus: 'done' },
    lines,
  })
}

function editSong(
  edit: (
    transaction: Transaction,
    document: SongDocument,
    chance: Chance,
  ) => Promise<void>,
): RandomEdit {
  return async (transaction, chance) => {
    const songs = await selectRows<{ id: string }>(
      transaction,
      'SELECT id FROM songs WHERE deleted = 0 ORDER BY id',
    )
    const document =
      songs.length > 0 &&
      (await loadSongDocument(transaction, chance.pickItem(songs).id))
    if (document) await edit(transaction, document, chance)
  }
}

/** `edit` returns the lines that replace one line. */
function editLine(edit: (line: Line, chance: Chance) => Line[]): RandomEdit {
  return editSong((transaction, document, chance) => {
    const target = chance.pickItem(document.lines)
    const lines = document.lines.flatMap((line) =>
      line === target ? edit(line, chance) : [line],
    )
    return saveDocumentChanges(transaction, document, { ...document, lines })
  })
}

const correctWord = editLine((line, chance) => {
  const target = chance.pickItem(line.words)
  return [
    {
      ...line,
      words: line.words.map((word) =>
        word === target ? { ...word, text: chance.createLabel() } : word,
      ),
    },
  ]
})

const insertWord = editLine((line, chance) => {
  const word = buildWord(getIndexBetween(line.words[0], line.words[1]), chance)
  return [{ ...line, words: [...line.words, word] }]
})

const removeWord = editLine((line, chance) => {
  const target = chance.pickItem(line.words)
  return [{ ...line, words: line.words.filter((word) => word !== target) }]
})

/** What undo writes after a removal. */
const restoreWord: RandomEdit = async (transaction, chance) => {
  const words = await selectRows<{ id: string; songId: string }>(
    transaction,
    'SELECT id, songId, lineId, "index" FROM words WHERE deleted = 1 ORDER BY id',
  )
  if (words.length > 0)
    await transaction.saveRecords('word', [
      { ...chance.pickItem(words), text: chance.createLabel() },
    ])
}

const changeChord = editLine((line, chance) => {
  const target = chance.pickItem(line.placements)
  const changes = {
    chord: chance.pickItem(['Am', 'D7']),
    writtenChord: chance.createLabel(),
    edited: true,
  }
  return [
    {
      ...line,
      placements: line.placements.map((placement) =>
        placement === target ? { ...placement, ...changes } : placement,
      ),
    },
  ]
})

const removeLine = editLine(() => [])

const renameAndMoveSong = editSong(async (transaction, { song }, chance) => {
  const folder = chance.pickItem([null, ...(await listFolders(transaction))])
  await updateSong(transaction, song.id, {
    title: chance.createLabel(),
    folderId: folder?.id ?? null,
  })
})

const removeSong = editSong((transaction, { song }) =>
  deleteSong(transaction, song.id),
)

const addSong: RandomEdit = (transaction, chance) =>
  insertSongDocument(transaction, buildRandomSong(chance, true))

const changeFolder: RandomEdit = async (transaction, chance) => {
  const folder = chance.pickItem([null, ...(await listFolders(transaction))])
  if (folder && chance.isTrue(0.3)) return deleteFolder(transaction, folder.id)
  await saveFolder(transaction, {
    id: folder?.id ?? chance.createLabel(),
    name: chance.createLabel(),
    createdAt: CREATED_AT,
  })
}

/** An edit is listed as often as it should be drawn. */
export const RANDOM_EDITS: RandomEdit[] = [
  ...Array<RandomEdit>(6).fill(correctWord),
  ...Array<RandomEdit>(4).fill(changeChord),
  ...Array<RandomEdit>(3).fill(renameAndMoveSong),
  ...Array<RandomEdit>(2).fill(removeWord),
  insertWord,
  restoreWord,
  removeLine,
  changeFolder,
  addSong,
  removeSong,
]
