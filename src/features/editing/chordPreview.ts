import { getTargetTime } from '@/domain/editing/chords'
import { findLine, findPlacement } from '@/domain/editing/document'
import { transposeSymbol } from '@/domain/music/chord'
import { getChordPitches } from '@/domain/music/chordTones'
import { getStoredSymbol } from '@/domain/sheet/display'
import type { SongDocument } from '@/domain/sheet/model'
import type { ChordDraft } from './activity'

interface ChordPreview {
  pitches: number[]
  /** Where in the recording the chord plays. Absent when it plays alone. */
  timeSec?: number
}

/** Over the recording a chord has the recording's pitch; alone, the pitch that the player will sound. */
export function getChordPreview(
  document: SongDocument,
  draft: ChordDraft,
  hasRecording: boolean,
): ChordPreview {
  const storedSymbol = getStoredSymbol(draft.symbol, document.song)
  const timeSec =
    findPlacement(document, draft.placementId ?? '')?.placement.timeSec ??
    getTargetTime(document, draft) ??
    findLine(document, draft.lineId)?.startSec
  if (hasRecording && typeof timeSec === 'number') {
    return { pitches: getChordPitches(storedSymbol), timeSec }
  }
  const soundingSymbol = transposeSymbol(
    storedSymbol,
    document.song.transpose,
    null,
  )
  return { pitches: getChordPitches(soundingSymbol) }
}
