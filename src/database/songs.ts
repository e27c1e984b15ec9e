import type { Song, SongDocument } from '@/domain/sheet/model'
import type { SqlConnection, SqlRow } from '@/services/sqlConnection'
import { loadLines, pinDisplacedOrphans, saveLineChanges } from './lines'
import { parseSongRow, toSongRow } from './songRows'
import type { Transaction } from './transaction'

export class SongNotFoundError extends Error {
  constructor(songId: string) {
    super(`Song ${songId} does not exist or is deleted`)
  }
}

export async function loadSong(
  connection: SqlConnection,
  songId: string,
): Promise<Song | null> {
  const [row] = await connection.execute(
    'SELECT * FROM songs WHERE id = ? AND deleted = 0',
    [songId],
  )
  return row ? parseSongRow(row) : null
}

export async function loadSongDocument(
  connection: SqlConnection,
  songId: string,
): Promise<SongDocument | null> {
  const song = await loadSong(connection, songId)
  return song && { song, lines: await loadLines(connection, songId) }
}

export async function insertSongDocument(
  transaction: Transaction,
  { song, lines }: SongDocument,
): Promise<void> {
  await transaction.saveRecords('song', [toSongRow(song)])
  await saveLineChanges(transaction, song.id, [], lines)
}

/** Throws `SongNotFoundError` for a deleted song, which must not return. */
export async function updateSong(
  transaction: Transaction,
  songId: string,
  changes: Partial<Omit<Song, 'id'>>,
): Promise<void> {
  const song = await loadSong(transaction, songId)
  if (!song) throw new SongNotFoundError(songId)
  // A value from a newer version loads as a default, which must not be written back.
  const changedColumns = getChangedFields(
    toSongRow(song),
    toSongRow({ ...song, ...changes }),
  )
  if (Object.keys(changedColumns).length === 0) return
  await transaction.saveRecords('song', [
    { ...(changedColumns as SqlRow), id: songId },
  ])
}

/**
 * Writes only what differs between two versions of a song, so a change that
 * arrived in between survives. Swapping the versions undoes the edit.
 */
export async function saveDocumentChanges(
  transaction: Transaction,
  previous: SongDocument,
  next: SongDocument,
): Promise<void> {
  const songId = next.song.id
  await updateSong(
    transaction,
    songId,
    getChangedFields(previous.song, next.song),
  )
  if (previous.lines === next.lines) return
  await saveLineChanges(transaction, songId, previous.lines, next.lines)
  await pinDisplacedOrphans(transaction, songId, next.lines)
}

/** Leaves a tombstone, which stands for the song's lines, words and chords too. */
export async function deleteSong(
  transaction: Transaction,
  songId: string,
): Promise<void> {
  await purgeSongContent(transaction, songId)
  await transaction.deleteRecords('song', [{ id: songId }])
}

/** Removes a song's text, its children and their outbox entries. */
export async function purgeSongContent(
  transaction: Transaction,
  songId: string,
): Promise<void> {
  for (const table of ['lines', 'words', 'placements', 'outbox']) {
    await transaction.execute(`DELETE FROM ${table} WHERE songId = ?`, [songId])
  }
  await transaction.execute(
    "UPDATE songs SET title = '', artist = '', unknownFields = NULL WHERE id = ?",
    [songId],
  )
}

function getChangedFields<Fields extends object>(
  previous: Fields,
  next: Fields,
): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(next).filter(
      ([field, value]) => previous[field as keyof Fields] !== value,
    ),
  ) as Partial<Fields>
}
