import type { Line } from '../sheet/model'

export interface TimeRange {
  startSec: number
  endSec: number
}

/** Lasts until the next line begins, so that a loop keeps the whole bar. */
export interface TimedLine extends TimeRange {
  lineId: string
}

interface TimedChord {
  lineId: string
  placementId: string
  startSec: number
}

/** The lines and chords of a sheet that have a time, each in time order. */
export interface Timeline {
  lines: TimedLine[]
  chords: TimedChord[]
}

/** What the sheet marks at one moment. A held chord may belong to an earlier line. */
export interface PlaybackMark {
  lineId?: string
  chordLineId?: string
  placementId?: string
}

/** A player may report a position just short of the one that it was given. */
const POSITION_TOLERANCE_SEC = 0.02

function sortByStart<Item extends { startSec: number }>(items: Item[]): Item[] {
  return items.sort((first, second) => first.startSec - second.startSec)
}

export function createTimeline(lines: Line[], durationSec: number): Timeline {
  const lineStarts = sortByStart(
    lines.flatMap(({ id, startSec, endSec, words, placements }) =>
      startSec === null || words.length + placements.length === 0
        ? []
        : [{ lineId: id, startSec, endSec }],
    ),
  )
  const chords = lines.flatMap((line) =>
    line.placements.flatMap(({ id, timeSec }) =>
      timeSec === null
        ? []
        : [{ lineId: line.id, placementId: id, startSec: timeSec }],
    ),
  )
  return {
    lines: lineStarts.map((line, position) => ({
      ...line,
      endSec: Math.min(
        lineStarts[position + 1]?.startSec ?? line.endSec ?? durationSec,
        durationSec,
      ),
    })),
    chords: sortByStart(chords),
  }
}

function findLastStarted<Item extends { startSec: number }>(
  items: Item[],
  positionSec: number,
): Item | undefined {
  const nextIndex = items.findIndex(
    ({ startSec }) => startSec > positionSec + POSITION_TOLERANCE_SEC,
  )
  return items[(nextIndex < 0 ? items.length : nextIndex) - 1]
}

export function findLineAt(
  { lines }: Timeline,
  positionSec: number,
): TimedLine | undefined {
  return findLastStarted(lines, positionSec)
}

export function getMarkAt(
  timeline: Timeline,
  positionSec: number,
): PlaybackMark {
  const chord = findLastStarted(timeline.chords, positionSec)
  return {
    lineId: findLineAt(timeline, positionSec)?.lineId,
    chordLineId: chord?.lineId,
    placementId: chord?.placementId,
  }
}

export function isInRange(timeSec: number, range: TimeRange): boolean {
  return timeSec >= range.startSec && timeSec < range.endSec
}

export function joinRanges(first: TimeRange, second: TimeRange): TimeRange {
  return {
    startSec: Math.min(first.startSec, second.startSec),
    endSec: Math.max(first.endSec, second.endSec),
  }
}

const MIN_PREVIEW_SEC = 1.5
const MAX_PREVIEW_SEC = 3

/** The range of the recording that previews a chord: up to the next one. */
export function getPreviewRange(
  { chords }: Timeline,
  startSec: number,
): TimeRange {
  const next = chords.find((chord) => chord.startSec > startSec)
  const heldSec = (next?.startSec ?? Infinity) - startSec
  const lengthSec = Math.min(
    Math.max(heldSec, MIN_PREVIEW_SEC),
    MAX_PREVIEW_SEC,
  )
  return { startSec, endSec: startSec + lengthSec }
}

export function listLinesIn(
  { lines }: Timeline,
  range: TimeRange | null,
): TimedLine[] {
  return range ? lines.filter(({ startSec }) => isInRange(startSec, range)) : []
}
