import { assembleLines } from '../sheet/assemble'
import type { ChordPlacement, Line, SongDocument, Word } from '../sheet/model'
import { hasSameLines } from './document'

/** One action, as the versions of the song before and after it. */
export interface Change {
  before: SongDocument
  after: SongDocument
}

type Identified = { id: string }
type RecordMap<Item> = Map<string, Item>

interface Records {
  lines: RecordMap<Omit<Line, 'words' | 'placements'>>
  words: RecordMap<Word & { lineId: string }>
  placements: RecordMap<ChordPlacement & { lineId: string }>
}

function flattenLines(lines: Line[]): Records {
  const records: Records = {
    lines: new Map(),
    words: new Map(),
    placements: new Map(),
  }
  for (const { words, placements, ...line } of lines) {
    const lineId = line.id
    records.lines.set(lineId, line)
    for (const word of words) records.words.set(word.id, { ...word, lineId })
    for (const placement of placements) {
      records.placements.set(placement.id, { ...placement, lineId })
    }
  }
  return records
}

/** Changes the fields that the action changed, unless one has changed again since. */
function replayFields<Item extends Identified>(
  current: Item,
  before: Item,
  after: Item,
): Item {
  const fields = (Object.keys(after) as (keyof Item)[]).filter(
    (field) => before[field] !== after[field],
  )
  if (fields.some((field) => current[field] !== before[field])) return current
  const changed = { ...current }
  for (const field of fields) changed[field] = after[field]
  return changed
}

/** Updates `current` in place. Returns the records that the action knew and that are now gone. */
function replayRecords<Item extends Identified>(
  current: RecordMap<Item>,
  before: RecordMap<Item>,
  after: RecordMap<Item>,
): Item[] {
  for (const [id, afterItem] of after) {
    const beforeItem = before.get(id)
    const currentItem = current.get(id)
    if (!beforeItem && !currentItem) current.set(id, afterItem)
    if (beforeItem && currentItem) {
      current.set(id, replayFields(currentItem, beforeItem, afterItem))
    }
  }
  for (const id of before.keys()) if (!after.has(id)) current.delete(id)
  return [...new Map([...before, ...after]).values()].filter(
    ({ id }) => !current.has(id),
  )
}

function replayLines(current: Line[], before: Line[], after: Line[]): Line[] {
  const beforeLines = new Set(before)
  const afterLines = new Set(after)
  const from = flattenLines(before.filter((line) => !afterLines.has(line)))
  const to = flattenLines(after.filter((line) => !beforeLines.has(line)))
  const { lines, words, placements } = flattenLines(current)
  const deletedLines = replayRecords(lines, from.lines, to.lines)
  const deletedWords = replayRecords(words, from.words, to.words)
  replayRecords(placements, from.placements, to.placements)

  return assembleLines(
    [...lines.values(), ...deletedLines].map((line) => ({
      line: { ...line, words: [], placements: [] },
      isDeleted: !lines.has(line.id),
    })),
    [...words.values(), ...deletedWords].map(({ lineId, ...word }) => ({
      word,
      lineId,
      isDeleted: !words.has(word.id),
    })),
    [...placements.values()].map(({ lineId, ...placement }) => ({
      placement,
      lineId,
    })),
  )
}

/**
 * Applies an action to a song that may have changed since, through sync or late
 * lyrics. Only what the action touched is changed, and a later change wins.
 */
export function replayChange(
  current: SongDocument,
  { before, after }: Change,
): SongDocument {
  return {
    song: replayFields(current.song, before.song, after.song),
    lines: hasSameLines(current.lines, before.lines)
      ? after.lines
      : replayLines(current.lines, before.lines, after.lines),
  }
}

export function invertChange({ before, after }: Change): Change {
  return { before: after, after: before }
}
