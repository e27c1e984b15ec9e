import type { SungWord } from '../lyrics/mergeTranscripts'
import type { ChordPlacement, IdGenerator, Line } from '../sheet/model'
import { INDEX_STEP } from '../sheet/order'
import { type BarGrid, createBarGrid } from './bars'
import { breakLines } from './breakLines'
import { createAnchorFinder } from './createAnchorFinder'
import { countValuesBelow } from './countValuesBelow'

export interface TimedPlacement {
  placement: ChordPlacement
  timeSec: number
}

/** A line that has no ID or index yet. */
export type TimedLine = Pick<
  Line,
  'kind' | 'words' | 'placements' | 'barCount'
> & {
  startSec: number
  endSec: number
}

interface LayoutInput {
  /** In time order. */
  placements: TimedPlacement[]
  words: SungWord[]
  barTimesSec: number[]
  durationSec: number
  generateId: IdGenerator
}

const BARS_PER_LINE = 4

function createLyricLine(
  sungWords: SungWord[],
  placementsByWord: Map<SungWord, ChordPlacement[]>,
  generateId: IdGenerator,
): TimedLine {
  const words = sungWords.map(({ text, startSec, endSec }, position) => ({
    id: generateId(),
    index: position * INDEX_STEP,
    text,
    startSec,
    endSec,
  }))
  const placements = sungWords.flatMap((sungWord, position) =>
    (placementsByWord.get(sungWord) ?? []).map((placement) => ({
      ...placement,
      wordId: words[position].id,
      barIndex: null,
    })),
  )
  return {
    kind: 'lyric',
    words,
    placements,
    startSec: words[0].startSec,
    endSec: words[words.length - 1].endSec,
    barCount: null,
  }
}

function countBarsBetween(
  startSec: number,
  endSec: number,
  barGrid: BarGrid | null,
): number | null {
  return (
    barGrid && barGrid.getBarNumber(endSec) - barGrid.getBarNumber(startSec)
  )
}

function dividePassage(
  passage: TimedPlacement[],
  barGrid: BarGrid | null,
): TimedPlacement[][] {
  const rows: TimedPlacement[][] = []
  for (const timed of passage) {
    // Where the bars are unknown, each chord counts as one.
    const row = rows[rows.length - 1]
    const hasRoom =
      row &&
      (countBarsBetween(row[0].timeSec, timed.timeSec, barGrid) ?? row.length) <
        BARS_PER_LINE
    if (hasRoom) row.push(timed)
    else rows.push([timed])
  }
  return rows
}

/** Up to the next row. A passage's last row lasts until the singing resumes or the music ends. */
function countRowBars(
  row: TimedPlacement[],
  nextRow: TimedPlacement[] | undefined,
  passageEndSec: number,
  barGrid: BarGrid,
): number {
  const endBarNumber = nextRow
    ? barGrid.getBarNumber(nextRow[0].timeSec)
    : Math.max(
        barGrid.countPlayedBars(passageEndSec),
        barGrid.getBarNumber(row[row.length - 1].timeSec) + 1,
      )
  return endBarNumber - barGrid.getBarNumber(row[0].timeSec)
}

function createChordLines(
  passage: TimedPlacement[],
  endSec: number,
  barGrid: BarGrid | null,
): TimedLine[] {
  return dividePassage(passage, barGrid).map((row, position, rows) => ({
    kind: 'chords',
    words: [],
    placements: row.map(({ placement, timeSec }) => ({
      ...placement,
      wordId: null,
      characterOffset: 0,
      barIndex: countBarsBetween(row[0].timeSec, timeSec, barGrid),
    })),
    startSec: row[0].timeSec,
    endSec: rows[position + 1]?.[0].timeSec ?? endSec,
    barCount: barGrid && countRowBars(row, rows[position + 1], endSec, barGrid),
  }))
}

function appendToList<Key, Item>(
  lists: Map<Key, Item[]>,
  key: Key,
  item: Item,
): void {
  const list = lists.get(key)
  if (list) list.push(item)
  else lists.set(key, [item])
}

/** Puts each chord above its word, and the others on chord-only lines between the lyric lines. */
export function layOutLines({
  placements,
  words,
  barTimesSec,
  durationSec,
  generateId,
}: LayoutInput): TimedLine[] {
  const barGrid = createBarGrid(barTimesSec)
  const wordStartsSec = words.map(({ startSec }) => startSec)
  const findAnchor = createAnchorFinder(words, barGrid?.barSec ?? null)
  const placementsByWord = new Map<SungWord, ChordPlacement[]>()
  /** By the index of the word that follows the passage; `words.length` for the outro. */
  const passages = new Map<number, TimedPlacement[]>()
  for (const timed of placements) {
    const anchor = findAnchor(timed.timeSec)
    if (anchor) {
      const { word, characterOffset } = anchor
      appendToList(placementsByWord, word, {
        ...timed.placement,
        characterOffset,
      })
    } else {
      appendToList(
        passages,
        countValuesBelow(wordStartsSec, timed.timeSec),
        timed,
      )
    }
  }

  const boundaries = [...new Set([0, ...passages.keys(), words.length])]
  return boundaries.flatMap((wordIndex, position) => [
    ...createChordLines(
      passages.get(wordIndex) ?? [],
      wordStartsSec[wordIndex] ?? durationSec,
      barGrid,
    ),
    ...breakLines(words.slice(wordIndex, boundaries[position + 1])).map(
      (lineWords) => createLyricLine(lineWords, placementsByWord, generateId),
    ),
  ])
}
