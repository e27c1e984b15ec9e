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

function describePlacements(lines: SummaryLine[]): string[] {
  return lines.flatMap(({ words, chords }) =>
    chords.map(
      ([wordIndex, symbol]) =>
        `${symbol} ${wordIndex === null ? '' : words[wordIndex]}`,
    ),
  )
}

/** How many expected chords stand on the expected word, spelled right and in order. */
export function countPlacedChords(
  expected: SummaryLine[],
  actual: SummaryLine[],
): number {
  const actualPlacements = describePlacements(actual)
  // The longest common subsequence, one row of its table at a time.
  let lengths = new Array<number>(actualPlacements.length + 1).fill(0)
  for (const placement of describePlacements(expected)) {
    const next = [0]
    actualPlacements.forEach((other, index) =>
      next.push(
        placement === other
          ? lengths[index] + 1
          : Math.max(next[index], lengths[index + 1]),
      ),
    )
    lengths = next
  }
  return lengths[actualPlacements.length]
}
