import type { ChordPlacement, Ordered, Word } from './model'

/** The distance between the indexes of consecutive siblings in a new song. */
export const INDEX_STEP = 1024

export function compareOrder(first: Ordered, second: Ordered): number {
  return first.index - second.index || (first.id < second.id ? -1 : 1)
}

/** An index for a new sibling between two neighbours, either of which may be absent. */
export function getIndexBetween(
  previous: Ordered | undefined,
  next: Ordered | undefined,
): number {
  if (previous && next) return (previous.index + next.index) / 2
  if (previous) return previous.index + INDEX_STEP
  return next ? next.index - INDEX_STEP : 0
}

/** Evenly spaced indexes for `count` new siblings between two neighbours, either of which may be absent. */
export function spreadIndexes(
  count: number,
  previous: Ordered | undefined,
  next: Ordered | undefined,
): number[] {
  const stepCount = count + 1
  const startIndex =
    previous?.index ?? (next?.index ?? 0) - stepCount * INDEX_STEP
  const step = next ? (next.index - startIndex) / stepCount : INDEX_STEP
  return Array.from(
    { length: count },
    (_, position) => startIndex + (position + 1) * step,
  )
}

/** Sorts the placements of one line into reading order. */
export function sortPlacements(
  placements: ChordPlacement[],
  words: Word[],
): ChordPlacement[] {
  const getWordPosition = ({ wordId }: ChordPlacement): number =>
    words.findIndex((word) => word.id === wordId)
  return [...placements].sort(
    (first, second) =>
      getWordPosition(first) - getWordPosition(second) ||
      first.characterOffset - second.characterOffset ||
      compareOrder(first, second),
  )
}
