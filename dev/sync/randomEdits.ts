import { deleteFolder, listFolders, saveFolder } from '@/database/folders'
import { listSongIds } from '@/database/library'
import {
  deleteSong,
  loadSongDocument,
  saveDocumentChanges,
  updateSong,
} from '@/database/songs'
import type { Transaction } from '@/database/transaction'
import {
  addChord,
  changeChords,
  type ChordTarget,
  deleteChord,
  moveChord,
} from '@/domain/editing/chords'
import { listPlacements } from '@/domain/editing/document'
import {
  deleteLine,
  insertLine,
  joinNextLine,
  splitLine,
} from '@/domain/editing/lines'
import {
  type Change,
  invertChange,
  replayChange,
} from '@/domain/editing/replayChange'
import { changeSongDetails } from '@/domain/editing/songDetails'
import { changeWord, insertWords, removeWord } from '@/domain/editing/words'
import type { SongDocument } from '@/domain/sheet/model'
import type { RandomSource } from './randomSource'

export interface EditContext {
  random: RandomSource
  /** The device's own actions. It outlasts syncs, as an open sheet's does. */
  undoStack: Change[]
  reportViolation: (violation: string) => void
}

type RandomEdit = (
  transaction: Transaction,
  context: EditContext,
) => Promise<void>

/** What the user taps and types. An empty sheet gives IDs that match nothing. */
interface Selection {
  lineId: string
  wordId: string
  placementId: string
  target: ChordTarget
  symbol: string
  text: string
  generateId: () => string
}

type SheetEdit = (document: SongDocument, selection: Selection) => SongDocument

const CHORD_SYMBOLS = ['Am', 'D7', 'F#m', 'Bb', 'Esus4', 'Cmaj7', 'G/B']

function pickSelection(
  document: SongDocument,
  random: RandomSource,
): Selection {
  const line = random.pickItem(document.lines)
  const lineId = line?.id ?? ''
  const wordId = random.pickItem(line?.words ?? [])?.id ?? null
  return {
    lineId,
    wordId: wordId ?? '',
    placementId: random.pickItem(listPlacements(document))?.id ?? '',
    target: { lineId, wordId, characterOffset: 0, barIndex: null },
    symbol: random.pickItem(CHORD_SYMBOLS),
    text: random.createLabel(),
    generateId: random.createLabel,
  }
}

/** The sheet as the user sees it. */
function describeSheet({ lines }: SongDocument): string {
  return JSON.stringify(
    lines.map(({ id, kind, words, placements }) => [
      id,
      kind,
      words.map(({ text }) => text),
      placements.map(({ chord, wordId }) => `${chord} on ${wordId}`),
    ]),
  )
}

async function pickSongId(
  transaction: Transaction,
  random: RandomSource,
): Promise<string | undefined> {
  return random.pickItem(await listSongIds(transaction, null))
}

function createSheetEdit(edit: SheetEdit): RandomEdit {
  return async (transaction, context) => {
    const songId = await pickSongId(transaction, context.random)
    const before = songId && (await loadSongDocument(transaction, songId))
    if (!before) return
    const after = edit(before, pickSelection(before, context.random))
    await saveDocumentChanges(transaction, before, after)
    context.undoStack.push({ before, after })

    const loaded = await loadSongDocument(transaction, songId)
    if (loaded && describeSheet(loaded) !== describeSheet(after)) {
      context.reportViolation(
        `the edit from ${describeSheet(before)} to ${describeSheet(after)} loads as ${describeSheet(loaded)}`,
      )
    }
  }
}

const undoLastEdit: RandomEdit = async (transaction, context) => {
  const change = context.undoStack.pop()
  const before =
    change && (await loadSongDocument(transaction, change.after.song.id))
  if (!before) return
  const after = replayChange(before, invertChange(change))
  await saveDocumentChanges(transaction, before, after)
}

const moveSong: RandomEdit = async (transaction, { random }) => {
  const songId = await pickSongId(transaction, random)
  const folder = random.pickItem([null, ...(await listFolders(transaction))])
  if (songId)
    await updateSong(transaction, songId, { folderId: folder?.id ?? null })
}

const removeSong: RandomEdit = async (transaction, { random }) => {
  const songId = await pickSongId(transaction, random)
  if (songId) await deleteSong(transaction, songId)
}

const changeFolder: RandomEdit = async (transaction, { random }) => {
  const folder = random.pickItem([null, ...(await listFolders(transaction))])
  if (folder && random.isTrue(0.3)) return deleteFolder(transaction, folder.id)
  await saveFolder(transaction, {
    id: folder?.id ?? random.createLabel(),
    name: random.createLabel(),
    createdAt: new Date(0).toISOString(),
  })
}

const WEIGHTED_SHEET_EDITS: [weight: number, edit: SheetEdit][] = [
  [
    6,
    (document, { wordId, text, generateId }) =>
      changeWord(document, wordId, text, generateId),
  ],
  [
    5,
    (document, { placementId, symbol }) =>
      changeChords(document, [placementId], symbol),
  ],
  [3, (document, { text }) => changeSongDetails(document, { title: text })],
  [2, (document, { wordId }) => removeWord(document, wordId)],
  [
    2,
    (document, { lineId, wordId, text, generateId }) =>
      insertWords(document, { lineId, nextWordId: wordId }, text, generateId),
  ],
  [
    1,
    (document, { target, symbol, generateId }) =>
      addChord(document, target, symbol, generateId()),
  ],
  [
    1,
    (document, { placementId, target }) =>
      moveChord(document, placementId, target),
  ],
  [1, (document, { placementId }) => deleteChord(document, placementId)],
  [
    1,
    (document, { lineId, text, generateId }) =>
      insertLine(
        document,
        { kind: 'lyric', nextLineId: lineId },
        text,
        generateId,
      ),
  ],
  [
    1,
    (document, { wordId, generateId }) =>
      splitLine(document, wordId, generateId),
  ],
  [1, (document, { lineId }) => joinNextLine(document, lineId)],
  [1, (document, { lineId }) => deleteLine(document, lineId)],
]

/** An edit is listed as often as it should be drawn. */
export const RANDOM_EDITS: RandomEdit[] = [
  ...WEIGHTED_SHEET_EDITS.flatMap(([weight, edit]) =>
    Array<RandomEdit>(weight).fill(createSheetEdit(edit)),
  ),
  ...Array<RandomEdit>(4).fill(undoLastEdit),
  moveSong,
  changeFolder,
  removeSong,
]
