import type { ChordPlacement, Line, Ordered, Word } from './model'
import { compareOrder, sortPlacements } from './order'

export interface LineRecord {
  line: Line
  isDeleted: boolean
}

export interface WordRecord {
  word: Word
  lineId: string
  isDeleted: boolean
}

export interface PlacementRecord {
  placement: ChordPlacement
  lineId: string
}

function findNearest<Item>(
  items: Item[],
  getDistance: (item: Item) => number,
): Item | undefined {
  let nearest = items[0]
  for (const item of items) {
    if (getDistance(item) < getDistance(nearest)) nearest = item
  }
  return nearest
}

function findNearestByIndex<Item extends Ordered>(
  items: Item[],
  { index }: Ordered,
): Item | undefined {
  return findNearest(items, (item) => Math.abs(item.index - index))
}

function findNearestByTime(lines: Line[], timeSec: number): Line | undefined {
  return findNearest(
    lines.filter((line) => line.startSec !== null),
    ({ startSec, endSec }) =>
      Math.max((startSec ?? 0) - timeSec, timeSec - (endSec ?? startSec ?? 0)),
  )
}

function canHoldChords({ kind }: Line): boolean {
  return kind === 'lyric' || kind === 'chords'
}

/**
 * Nests flat records into the lines of a sheet, filling the empty `words` and
 * `placements` of the given lines. Another device may have deleted a record's
 * parent: the record then attaches to the nearest remaining one. A record whose
 * line has not arrived yet is left out until it does.
 */
export function assembleLines(
  lineRecords: LineRecord[],
  wordRecords: WordRecord[],
  placementRecords: PlacementRecord[],
): Line[] {
  const lineRecordById = new Map(
    lineRecords.map((record) => [record.line.id, record]),
  )
  const wordRecordById = new Map(
    wordRecords.map((record) => [record.word.id, record]),
  )
  const lineByWordId = new Map<string, Line>()
  const lines = lineRecords
    .filter((record) => !record.isDeleted)
    .map((record) => record.line)
    .sort(compareOrder)

  /** When no candidate remains, the deleted line itself returns to hold the record. */
  function resolveLine(
    lineId: string,
    isCandidate: (line: Line) => boolean,
    timeSec: number | null,
  ): Line | undefined {
    const record = lineRecordById.get(lineId)
    if (!record) return undefined
    if (!record.isDeleted && canHoldChords(record.line)) return record.line
    const candidates = lines.filter(isCandidate)
    const nearest =
      (timeSec === null ? undefined : findNearestByTime(candidates, timeSec)) ??
      findNearestByIndex(candidates, record.line)
    if (nearest) return nearest
    if (record.isDeleted) lines.push(record.line)
    record.isDeleted = false
    record.line.kind = 'chords'
    return record.line
  }

  for (const { word, lineId, isDeleted } of wordRecords) {
    if (isDeleted) continue
    const line = resolveLine(lineId, ({ kind }) => kind === 'lyric', null)
    if (!line) continue
    line.kind = 'lyric'
    line.words.push(word)
    lineByWordId.set(word.id, line)
  }
  lines.forEach((line) => line.words.sort(compareOrder))

  for (const { placement, lineId } of placementRecords) {
    const wordLine = lineByWordId.get(placement.wordId ?? '')
    if (wordLine) {
      wordLine.placements.push(placement)
      continue
    }
    const line = resolveLine(lineId, canHoldChords, placement.timeSec)
    const deletedWord = wordRecordById.get(placement.wordId ?? '')?.word
    line?.placements.push(attachToNearestWord(placement, line, deletedWord))
  }

  for (const line of lines) {
    if (
      line.kind === 'lyric' &&
      line.words.length === 0 &&
      line.placements.length > 0
    ) {
      line.kind = 'chords'
    }
    line.placements = sortPlacements(line.placements, line.words)
  }
  return lines.sort(compareOrder)
}

function attachToNearestWord(
  placement: ChordPlacement,
  { words }: Line,
  deletedWord: Word | undefined,
): ChordPlacement {
  const word = deletedWord
    ? findNearestByIndex(words, deletedWord)
    : findNearest(words, ({ startSec }) =>
        Math.abs((startSec ?? 0) - (placement.timeSec ?? 0)),
      )
  return { ...placement, wordId: word?.id ?? null, characterOffset: 0 }
}
