import { normalizeSearchText } from '@/domain/library/searchText'
import type { SqlConnection } from '@/services/sqlConnection'
import { selectRows } from './sql'

interface SongTextRow {
  title: string
  artist: string
  lyrics: string | null
}

const SELECT_SONG_TEXT = `
  SELECT title, artist, (
    SELECT group_concat(lineText, char(10) ORDER BY lines."index", lines.id)
    FROM (
      SELECT lineId, group_concat(text, ' ' ORDER BY "index", id) AS lineText
      FROM words WHERE songId = ?1 AND deleted = 0 GROUP BY lineId
    ) JOIN lines ON lines.songId = ?1 AND lines.id = lineId
  ) AS lyrics
  FROM songs WHERE id = ?1 AND deleted = 0`

/** Rewrites the text by which the library searches and sorts a song. */
export async function refreshSearchIndex(
  connection: SqlConnection,
  songId: string,
): Promise<void> {
  const [song] = await selectRows<SongTextRow>(connection, SELECT_SONG_TEXT, [
    songId,
  ])
  if (!song) {
    await connection.execute('DELETE FROM search_index WHERE songId = ?', [
      songId,
    ])
    return
  }
  const lyrics = song.lyrics ?? ''
  await connection.execute('REPLACE INTO search_index VALUES (?, ?, ?, ?, ?)', [
    songId,
    normalizeSearchText(song.title),
    normalizeSearchText(song.artist),
    normalizeSearchText(lyrics),
    lyrics,
  ])
}
