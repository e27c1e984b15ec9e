import { z } from 'zod'
import { parseChord } from '@/domain/music/chord'
import { DIAGRAM_MODES } from '@/domain/music/instrument'
import { parseKey } from '@/domain/music/key'
import {
  type ChordPlacement,
  type Line,
  LYRICS_STATUSES,
  MAX_CAPO,
  MAX_TRANSPOSE,
  type Song,
  SONG_SOURCES,
  type Word,
} from '@/domain/sheet/model'
import type { SqlRow } from '@/services/sqlConnection'
import type { RecordKey } from './transaction'

export type RecordRow = RecordKey & SqlRow

const sqlBoolean = z.number().transform(Boolean)

/** A damaged field falls back to its default, so that the song still opens. */
const songRowSchema = z.object({
  id: z.string(),
  title: z.string(),
  artist: z.string(),
  folderId: z.string().nullable(),
  source: z.enum(SONG_SOURCES).catch('paste'),
  key: z.string().refine(parseKey).nullable().catch(null),
  tempo: z.number().positive().nullable().catch(null),
  capo: z.number().min(0).max(MAX_CAPO).catch(0),
  transpose: z.number().min(-MAX_TRANSPOSE).max(MAX_TRANSPOSE).catch(0),
  simplify: sqlBoolean,
  showNumbers: sqlBoolean,
  diagramMode: z.enum(DIAGRAM_MODES).nullable().catch(null),
  textSize: z.number().positive().nullable().catch(null),
  durationSec: z.number().nonnegative().nullable().catch(null),
  recordingId: z.string().nullable(),
  lyricsStatus: z.enum(LYRICS_STATUSES).catch('none'),
  createdAt: z.iso.datetime().catch(new Date(0).toISOString()),
})

export function parseSongRow(row: SqlRow): Song {
  return songRowSchema.parse(row)
}

export function toSongRow(song: Song): RecordRow {
  return {
    ...song,
    simplify: Number(song.simplify),
    showNumbers: Number(song.showNumbers),
  }
}

export function toLineRow(line: Line, songId: string): RecordRow {
  const { id, index, kind, text, startSec, endSec, barCount } = line
  return { songId, id, index, kind, text, startSec, endSec, barCount }
}

export function toWordRow(
  word: Word,
  lineId: string,
  songId: string,
): RecordRow {
  const { id, index, text, startSec, endSec } = word
  return { songId, id, lineId, index, text, startSec, endSec }
}

export function toPlacementRow(
  placement: ChordPlacement,
  lineId: string,
  songId: string,
): RecordRow {
  const chord = parseChord(placement.chord)
  return {
    songId,
    id: placement.id,
    lineId,
    wordId: placement.wordId,
    index: placement.index,
    characterOffset: placement.characterOffset,
    chord: placement.chord,
    root: chord?.root ?? null,
    quality: chord?.quality ?? '',
    bass: chord?.bass ?? null,
    writtenChord: placement.writtenChord,
    timeSec: placement.timeSec,
    barIndex: placement.barIndex,
    alternatives: placement.alternatives.join(' '),
    edited: Number(placement.edited),
    moved: Number(placement.moved),
  }
}
