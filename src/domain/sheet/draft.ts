import { transposeSymbol } from '../music/chord'
import { transposeKey } from '../music/key'
import type {
  ChordPlacement,
  IdGenerator,
  Line,
  LineKind,
  SongDocument,
  SongSource,
  Word,
} from './model'
import { INDEX_STEP, sortPlacements } from './order'

export interface DraftWord {
  text: string
  startSec?: number
  endSec?: number
}

export interface DraftChord {
  /** A canonical symbol as written, that is, the shape played above the capo. */
  symbol: string
  /** Null on a chord-only line. */
  wordIndex: number | null
  characterOffset?: number
  timeSec?: number
  barIndex?: number
  alternatives?: string[]
}

export interface DraftLine {
  kind: LineKind
  text?: string
  words: DraftWord[]
  chords: DraftChord[]
  startSec?: number
  endSec?: number
  barCount?: number
}

/** A sheet without IDs, as an importer, a link or a transcription yields it. */
export interface SheetDraft {
  title: string
  artist: string
  /** As written, like the chords. */
  key: string | null
  capo: number
  tempo: number | null
  lines: DraftLine[]
}

export interface DraftOptions {
  source: SongSource
  createdAt: string
  generateId: IdGenerator
}

/** Gives a draft its IDs, and raises its written chords and key to sounding pitch. */
export function createSongDocument(
  draft: SheetDraft,
  { source, createdAt, generateId }: DraftOptions,
): SongDocument {
  const key = draft.key && transposeKey(draft.key, draft.capo)
  const isTranscribed = source === 'listen' || source === 'file'

  const createWord = (word: DraftWord, position: number): Word => ({
    id: generateId(),
    index: position * INDEX_STEP,
    text: word.text,
    startSec: word.startSec ?? null,
    endSec: word.endSec ?? null,
  })

  const createPlacements = (
    chords: DraftChord[],
    words: Word[],
  ): ChordPlacement[] =>
    chords.map((chord, position) => ({
      id: generateId(),
      index: position * INDEX_STEP,
      wordId: chord.wordIndex === null ? null : words[chord.wordIndex].id,
      characterOffset: chord.characterOffset ?? 0,
      chord: transposeSymbol(chord.symbol, draft.capo, key),
      writtenChord: isTranscribed ? null : chord.symbol,
      timeSec: chord.timeSec ?? null,
      barIndex: chord.barIndex ?? null,
      alternatives: chord.alternatives ?? [],
      edited: false,
      moved: false,
    }))

  const createLine = (line: DraftLine, position: number): Line => {
    const words = line.words.map(createWord)
    return {
      id: generateId(),
      index: position * INDEX_STEP,
      kind: line.kind,
      text: line.text ?? '',
      startSec: line.startSec ?? null,
      endSec: line.endSec ?? null,
      barCount: line.barCount ?? null,
      words,
      placements: sortPlacements(createPlacements(line.chords, words), words),
    }
  }

  return {
    song: {
      id: generateId(),
      title: draft.title,
      artist: draft.artist,
      folderId: null,
      source,
      key,
      tempo: draft.tempo,
      capo: draft.capo,
      transpose: 0,
      simplify: false,
      showNumbers: false,
      diagramMode: null,
      textSize: null,
      durationSec: null,
      recordingId: null,
      lyricsStatus: 'none',
      createdAt,
    },
    lines: draft.lines.map(createLine),
  }
}
