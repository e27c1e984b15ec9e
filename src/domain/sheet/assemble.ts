import { attachByTime } from './attachByTime'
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

function findNearestByIndex<Item extends Ordered>(
  items: Item[],
  { index }: Ordered,
): Item | undefined {
  const getDistance = (item: Item): number => Math.abs(item.index - index)
  let nearest = items[0]
  for (const item of items) {
    if (getDistance(item) < getDistance(nearest)) nearest = item
  }
  return nearest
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
  const wordById = new Map(wordRecords.map(({ word }) => [word.id, word]))
  const lineByWordId = new Map<string, Line>()
  const lines = lineRecords
    .filter((record) => !record.isDeleted)
    .map((record) => record.line)
    .sort(compareOrder)

  /** When no candidate remains, the deleted line itself returns to hold the record. */
  function resolveLine(
    record: LineRecord,
    isCandidate: (line: Line) => boolean,
  ): Line {
    if (!record.isDeleted && canHoldChords(record.line)) return record.line
    const nearest = findNearestByIndex(lines.filter(isCandidate), record.line)
    if (nearest) return nearest
    if (record.isDeleted) lines.push(record.line)
    record.isDeleted = false
    record.line.kind = 'chords'
    return record.line
  }

  function attachOrphan(placement: ChordPlacement, record: LineRecord): void {
    const attached =
      record.isDeleted && placement.timeSec !== null
        ? attachByTime(
            placement,
            placement.timeSec,
            lines.filter(canHoldChords),
          )
        : undefined
    if (attached) {
      attached.line.placements.push(attached.placement)
      return
    }
    const line = resolveLine(record, canHoldChords)
    const deletedWord = wordById.get(placement.wordId ?? '')
    const word: Word | undefined = deletedWord
      ? findNearestByIndex(line.words, deletedWord)
      : line.words[0]
    line.placements.push({
      ...placement,
      wordId: word?.id ?? null,
      characterOffset: 0,
    })
  }

  for (const { word, lineId, isDeleted } of wordRecords) {
    const record = lineRecordById.get(lineId)
    if (isDeleted || !record) continue
    const line = resolveLine(record, ({ kind }) => kind === 'lyric')
    line.kind = 'lyric'
    line.words.push(word)
    lineByWordId.set(word.id, line)
  }
  lines.forEach((line) => line.words.sort(compareOrder))

  const orphans: [ChordPlacement, LineRecord][] = []
  for (const { placement, lineId } of placementRecords) {
    const record = lineRecordById.get(lineId)
    const wordLine = lineByWordId.get(placement.wordId ?? '')
    const isOnChordLine =
      placement.wordId === null &&
      record?.isDeleted === false &&
      record.line.kind === 'chords'
    if (wordLine) wordLine.placements.push(placement)
    else if (isOnChordLine) record.line.placements.push(placement)
    else if (record) orphans.push([placement, record])
  }
  // An orphan takes its position among the other chords, so they go first.
  orphans.sort(
    ([first], [second]) => (first.timeSec ?? 0) - (second.timeSec ?? 0),
  )
  for (const [placement, record] of orphans) attachOrphan(placement, record)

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
