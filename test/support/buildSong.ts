import { randomUUID } from 'node:crypto'
import { createSongDocument } from '@/domain/sheet/draft'

/**
 * Builds a song from a test notation that is independent of the importer: one
 * line per row, `[Am]word` for a chord on a word, `# Verse` for a section, and
 * chords alone for a chord-only line. `key` and `capo` are as written; any other
 * option overrides the song's field.
 */
export function buildSong(text, { key = 'C', capo = 0, ...overrides } = {}) {
  const draft = {
    title: 'Test song',
    artist: '',
    key,
    capo,
    tempo: null,
    lines: text.split('\n').map((row) => buildLine(row.trim())),
  }
  const { song, lines } = createSongDocument(draft, {
    source: overrides.source ?? 'paste',
    createdAt: new Date().toISOString(),
    generateId: randomUUID,
  })
  return { song: { ...song, ...overrides }, lines }
}

function buildLine(row) {
  if (row === '') return { kind: 'blank', words: [], chords: [] }
  if (row.startsWith('# ')) {
    return { kind: 'section', text: row.slice(2), words: [], chords: [] }
  }
  const words = []
  const chords = []
  for (const token of row.split(/ +/)) {
    const text = token.replace(/\[.*?\]/g, '')
    for (const [, symbol] of token.matchAll(/\[(.*?)\]/g)) {
      chords.push({ symbol, wordIndex: text ? words.length : null })
    }
    if (text) words.push({ text })
  }
  return { kind: words.length > 0 ? 'lyric' : 'chords', words, chords }
}
