import { findWordIndex } from '../transcription/findWordIndex'
import type { ChordPlacement, Line, Word } from './model'
import { compareOrder, getIndexBetween } from './order'

interface Anchor {
  line: Line
  /** Undefined on a chord-only line. */
  word: Word | undefined
}

function findLastStarted<Item extends { startSec: number | null }>(
  items: Item[],
  timeSec: number,
): Item | undefined {
  const started = items.filter(
    ({ startSec }) => startSec !== null && startSec <= timeSec,
  )
  return started.pop() ?? items[0]
}

function findAnchor(lines: Line[], timeSec: number): Anchor | undefined {
  const wordAnchors = lines
    .flatMap((line) =>
      line.words.flatMap((word) =>
        word.startSec === null ? [] : { line, word, startSec: word.startSec },
      ),
    )
    .sort((first, second) => first.startSec - second.startSec)
  const wordIndex = findWordIndex(
    wordAnchors.map(({ startSec }) => startSec),
    timeSec,
    null,
  )
  if (wordIndex !== null) return wordAnchors[wordIndex]
  const line = findLastStarted(
    lines.filter(({ startSec }) => startSec !== null),
    timeSec,
  )
  return line && { line, word: findLastStarted(line.words, timeSec) }
}

/** The bar grid is not synced, so this assumes one chord a bar where there is room. */
function estimateBarIndex(
  previous: ChordPlacement | undefined,
  next: ChordPlacement | undefined,
): number {
  return Math.min((previous?.barIndex ?? -1) + 1, next?.barIndex ?? Infinity)
}

/**
 * Finds where a transcription would put a chord that sounds at `timeSec`. A
 * chord edited on one device needs this when late lyrics on another replace
 * its line. Returns undefined when none of `lines` has a time.
 */
export function attachByTime(
  placement: ChordPlacement,
  timeSec: number,
  lines: Line[],
): { line: Line; placement: ChordPlacement } | undefined {
  const anchor = findAnchor(lines, timeSec)
  if (!anchor) return undefined
  const { line, word } = anchor
  const siblings = [...line.placements].sort(compareOrder)
  const next = siblings.find((sibling) => (sibling.timeSec ?? 0) > timeSec)
  const previous =
    siblings[(next ? siblings.indexOf(next) : siblings.length) - 1]
  const isAfterWord = word && timeSec > (word.endSec ?? Infinity)
  const hasBars = !word && placement.barIndex !== null
  return {
    line,
    placement: {
      ...placement,
      index: getIndexBetween(previous, next),
      wordId: word?.id ?? null,
      characterOffset: isAfterWord ? word.text.length : 0,
      barIndex: hasBars ? estimateBarIndex(previous, next) : null,
    },
  }
}
