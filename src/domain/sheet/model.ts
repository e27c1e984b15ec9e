import type { DiagramMode } from '../music/instrument'

export const SONG_SOURCES = [
  'listen',
  'file',
  'photo',
  'paste',
  'web',
  'textFile',
  'pdf',
  'shared',
] as const
export type SongSource = (typeof SONG_SOURCES)[number]

export const LYRICS_STATUSES = ['none', 'pending', 'done', 'failed'] as const
export type LyricsStatus = (typeof LYRICS_STATUSES)[number]

export const LINE_KINDS = [
  'lyric',
  'chords',
  'section',
  'comment',
  'tablature',
  'blank',
] as const
export type LineKind = (typeof LINE_KINDS)[number]

export const MAX_CAPO = 11
export const MAX_TRANSPOSE = 11
export const MAX_DURATION_SEC = 300
export const MAX_TITLE_LENGTH = 200
export const MAX_FOLDER_NAME_LENGTH = 60

export type IdGenerator = () => string

export interface Song {
  id: string
  title: string
  artist: string
  folderId: string | null
  source: SongSource
  /** At sounding pitch, such as `F#m`. Null when the song has no chords. */
  key: string | null
  tempo: number | null
  capo: number
  transpose: number
  simplify: boolean
  showNumbers: boolean
  /** Null follows the default instrument in Settings. */
  diagramMode: DiagramMode | null
  /** Lyric size in points. Null is the theme's size. */
  textSize: number | null
  durationSec: number | null
  /** Set on every device, although only the one that recorded has the audio. */
  recordingId: string | null
  lyricsStatus: LyricsStatus
  createdAt: string
}

/**
 * Siblings sort by `index`, then by `id`. Indexes leave gaps, so an insertion
 * rewrites no sibling and cannot overwrite another device's edit of one.
 */
export interface Ordered {
  id: string
  index: number
}

export interface Word extends Ordered {
  text: string
  startSec: number | null
  endSec: number | null
}

export interface ChordPlacement extends Ordered {
  /** Null on a chord-only line. */
  wordId: string | null
  /** UTF-16 offset in the word at which the chord begins. */
  characterOffset: number
  /** A canonical symbol at sounding pitch, or N.C. */
  chord: string
  /** The symbol as its author spelled it, shown while the sheet has that pitch. */
  writtenChord: string | null
  timeSec: number | null
  /** The bar within a chord-only line, from 0. Null when bars are unknown. */
  barIndex: number | null
  /** The analyzer's runner-up chords, at sounding pitch. */
  alternatives: string[]
  /** The user chose the chord. */
  edited: boolean
  /** The user chose the position, so late lyrics leave it there. */
  moved: boolean
}

export interface Line extends Ordered {
  kind: LineKind
  /** The content of a section, comment or tablature line; otherwise empty. */
  text: string
  startSec: number | null
  endSec: number | null
  /** The bars of a chord-only line, with those in which its last chord is held. Null when unknown. */
  barCount: number | null
  words: Word[]
  /** In reading order: by word, then character offset, then index. */
  placements: ChordPlacement[]
}

/** A song with its whole sheet. Immutable: an edit shares the unchanged lines. */
export interface SongDocument {
  song: Song
  lines: Line[]
}

export interface Folder {
  id: string
  name: string
  createdAt: string
}

/** Audio on this device. It is never written after capture, and never synced. */
export interface Recording {
  id: string
  songId: string
  /** Relative to the documents directory, which moves between iOS updates. */
  relativePath: string
  durationSec: number
}
