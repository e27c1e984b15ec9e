import {
  createSongDocument,
  type DraftChord,
  type DraftLine,
  type DraftWord,
} from '@/domain/sheet/draft'
import type { Song, SongDocument } from '@/domain/sheet/model'
import { generateId } from '@/services/generateId'

/**
 * Builds a song from a notation that is independent of the importer: one line
 * per row, `[Am]word` for a chord on a word, `# Verse` for a section, and chords
 * alone for a chord-only line. `key` and `capo` are as written; any other option
 * overrides the song's field.
 */
export function buildSong(
  text: string,
  { key = 'C', capo = 0, ...overrides }: Partial<Song> = {},
): SongDocument {
  const lines = text.split('\n').map((row) => buildLine(row.trim()))
  const document = createSongDocument(
    { title: 'Test song', artist: '', key, capo, tempo: null, lines },
    {
      source: overrides.source ?? 'paste',
      createdAt: new Date().toISOString(),
      generateId,
    },
  )
  return { ...document, song: { ...document.song, ...overrides } }
}

function buildLine(row: string): DraftLine {
  if (row === '') return { kind: 'blank', words: [], chords: [] }
  if (row.startsWith('# ')) {
    return { kind: 'section', text: row.slice(2), words: [], chords: [] }
  }
  const words: DraftWord[] = []
  const chords: DraftChord[] = []
  for (const token of row.split(/ +/)) {
    const text = token.replace(/\[.*?\]/g, '')
    for (const [, symbol] of token.matchAll(/\[(.*?)\]/g)) {
      chords.push({ symbol, wordIndex: text ? words.length : null })
    }
    if (text) words.push({ text })
  }
  return { kind: words.length > 0 ? 'lyric' : 'chords', words, chords }
}
