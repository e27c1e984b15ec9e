import {
  findMatchingLineIndex,
  getSearchTerms,
  normalizeSearchText,
} from '@/domain/library/searchText'
import type { SortOrder } from '@/domain/library/sortOrder'
import type { Song } from '@/domain/sheet/model'
import type { SqlConnection, SqlValue } from '@/services/sqlConnection'
import { listFolders } from './folders'
import { parseSongRow } from './songRows'
import { formatPlaceholders, selectRows } from './sql'

export interface LibraryFilter {
  /** Null lists every song. A search always covers every folder. */
  folderId: string | null
  query: string
  sortOrder: SortOrder
}

export interface LibraryEntry {
  song: Song
  /** The lyric line that matches the search, if one does. */
  matchingLine: string | null
}

interface SqlFragment {
  sql: string
  parameters: SqlValue[]
}

const ORDER_BY: Record<SortOrder, string> = {
  date: 'createdAt DESC, id DESC',
  title: 'normalizedTitle, songId',
  artist: "normalizedArtist = '', normalizedArtist, normalizedTitle, songId",
}

const SONGS_WITH_TEXT = 'songs JOIN search_index ON songId = id'

export async function countSongs(connection: SqlConnection): Promise<number> {
  const [{ songCount }] = await selectRows<{ songCount: number }>(
    connection,
    'SELECT count(*) AS songCount FROM songs WHERE deleted = 0',
  )
  return songCount
}

/** The IDs of a folder's songs by title; of every song when `folderId` is null. */
export async function listSongIds(
  connection: SqlConnection,
  folderId: string | null,
): Promise<string[]> {
  const condition = buildFolderCondition(folderId)
  const rows = await selectRows<{ id: string }>(
    connection,
    `SELECT id FROM ${SONGS_WITH_TEXT} WHERE ${condition.sql} ORDER BY ${ORDER_BY.title}`,
    condition.parameters,
  )
  return rows.map(({ id }) => id)
}

export async function listLibraryEntries(
  connection: SqlConnection,
  filter: LibraryFilter,
  page: { offset: number; limit: number },
): Promise<LibraryEntry[]> {
  const terms = getSearchTerms(filter.query)
  if (terms.length > 0)
    return searchSongs(connection, terms, filter.sortOrder, page)
  const condition = buildFolderCondition(filter.folderId)
  const rows = await connection.execute(
    `SELECT songs.* FROM ${SONGS_WITH_TEXT} WHERE ${condition.sql}
     ORDER BY ${ORDER_BY[filter.sortOrder]} LIMIT ? OFFSET ?`,
    [...condition.parameters, page.limit, page.offset],
  )
  return rows.map((row) => ({ song: parseSongRow(row), matchingLine: null }))
}

function buildFolderCondition(folderId: string | null): SqlFragment {
  return folderId === null
    ? { sql: 'deleted = 0', parameters: [] }
    : { sql: 'deleted = 0 AND folderId = ?', parameters: [folderId] }
}

/**
 * Scans with `instr`, which has no query syntax and needs no word boundaries:
 * quotes and wildcards are text, and one Chinese character is a valid query.
 * Title matches come first, then artists, then the phrase in the lyrics.
 */
async function searchSongs(
  connection: SqlConnection,
  terms: string[],
  sortOrder: SortOrder,
  page: { offset: number; limit: number },
): Promise<LibraryEntry[]> {
  const folders = await listFolders(connection)
  const conditions = terms.map((term): SqlFragment => {
    const folderIds = folders
      .filter(({ name }) => normalizeSearchText(name).includes(term))
      .map(({ id }) => id)
    return {
      sql: `(instr(normalizedTitle, ?) OR instr(normalizedArtist, ?)
        OR folderId IN ${formatPlaceholders(folderIds.length)} OR instr(normalizedLyrics, ?))`,
      parameters: [term, term, ...folderIds, term],
    }
  })
  const phrase = terms.join(' ')
  const rows = await connection.execute(
    `SELECT songs.*, normalizedLyrics, lyrics FROM ${SONGS_WITH_TEXT}
     WHERE ${conditions.map(({ sql }) => sql).join(' AND ')}
     ORDER BY CASE
       WHEN instr(normalizedTitle, ?) THEN 0
       WHEN instr(normalizedArtist, ?) THEN 1
       WHEN instr(normalizedLyrics, ?) THEN 2
       ELSE 3 END, ${ORDER_BY[sortOrder]}
     LIMIT ? OFFSET ?`,
    [
      ...conditions.flatMap(({ parameters }) => parameters),
      phrase,
      phrase,
      phrase,
      page.limit,
      page.offset,
    ],
  )
  return rows.map((row) => {
    const normalizedLines = String(row.normalizedLyrics).split('\n')
    const lineIndex = findMatchingLineIndex(normalizedLines, terms)
    return {
      song: parseSongRow(row),
      matchingLine: String(row.lyrics).split('\n')[lineIndex] ?? null,
    }
  })
}
