import type { AnalysisResult } from '../analysis/types'
import type { SungWord } from '../lyrics/mergeTranscripts'
import { createSongDocument, type DraftOptions } from '../sheet/draft'
import type { SongDocument } from '../sheet/model'
import { arrangeSheet } from './arrangeSheet'

interface TranscriptionOptions extends DraftOptions {
  title: string
  words: SungWord[]
}

/** The sheet of an analyzed recording. With no words it has only chord lines. */
export function createTranscription(
  {
    chords,
    key,
    tempo,
    barTimesSec,
    durationSec,
  }: Omit<AnalysisResult, 'beatTimesSec'>,
  { title, words, ...draftOptions }: TranscriptionOptions,
): SongDocument {
  const draftChords = chords.map(({ chord, startSec, alternatives }) => ({
    symbol: chord,
    wordIndex: null,
    timeSec: startSec,
    alternatives,
  }))
  const { song, lines } = createSongDocument(
    {
      title,
      artist: '',
      key,
      capo: 0,
      tempo: tempo && Math.round(tempo),
      lines: [{ kind: 'chords', words: [], chords: draftChords }],
    },
    draftOptions,
  )
  return arrangeSheet(
    { song: { ...song, durationSec }, lines },
    { words, barTimesSec, generateId: draftOptions.generateId },
  )
}
