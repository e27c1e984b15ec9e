import { hasChords } from '@/domain/import/buildSheet'
import type { ImportedSheet } from '@/domain/import/types'

export interface SummaryLine {
  words: string[]
  chords: [number | null, string][]
}

export interface SheetSummary {
  title?: string | null
  artist?: string | null
  key?: string | null
  capo?: number | null
  tempo?: number | null
  lines?: SummaryLine[]
  error?: string
}

/** The format of the `*.expected.json` fixtures: the lyrics and chords as written. */
export function summarizeSheet({
  draft,
  statedKey,
}: ImportedSheet): SheetSummary {
  if (!hasChords(draft)) return { error: 'no-chords' }
  return {
    title: draft.title || null,
    artist: draft.artist || null,
    key: statedKey ?? draft.key,
    capo: draft.capo || null,
    tempo: draft.tempo,
    lines: draft.lines
      .filter(({ kind }) => kind === 'lyric' || kind === 'chords')
      .map(({ words, chords }) => ({
        words: words.map(({ text }) => text),
        chords: chords.map(({ wordIndex, symbol }) => [wordIndex, symbol]),
      })),
  }
}
