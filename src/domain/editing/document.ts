import type { ChordPlacement, Line, SongDocument, Word } from '../sheet/model'
import { compareOrder, sortPlacements } from '../sheet/order'

export function findLine(
  { lines }: SongDocument,
  lineId: string,
): Line | undefined {
  return lines.find(({ id }) => id === lineId)
}

export function findWord(
  { lines }: SongDocument,
  wordId: string,
): { line: Line; word: Word } | undefined {
  for (const line of lines) {
    const word = line.words.find(({ id }) => id === wordId)
    if (word) return { line, word }
  }
  return undefined
}

export function findPlacement(
  { lines }: SongDocument,
  placementId: string,
): { line: Line; placement: ChordPlacement } | undefined {
  for (const line of lines) {
    const placement = line.placements.find(({ id }) => id === placementId)
    if (placement) return { line, placement }
  }
  return undefined
}

export function listPlacements({ lines }: SongDocument): ChordPlacement[] {
  return lines.flatMap((line) => line.placements)
}

/** Compares by identity, which an edit keeps for the lines that it leaves alone. */
export function hasSameLines(first: Line[], second: Line[]): boolean {
  return (
    first.length === second.length &&
    first.every((line, position) => line === second[position])
  )
}

/** Puts `replacements` in place of `line`, if any, all in the order in which they will load. */
export function replaceLine(
  document: SongDocument,
  line: Line | null,
  replacements: Line[],
): SongDocument {
  const sortedReplacements = replacements.map((replacement) => {
    const words = [...replacement.words].sort(compareOrder)
    const placements = sortPlacements(replacement.placements, words)
    return { ...replacement, words, placements }
  })
  const otherLines = document.lines.filter(({ id }) => id !== line?.id)
  return {
    ...document,
    lines: [...otherLines, ...sortedReplacements].sort(compareOrder),
  }
}
