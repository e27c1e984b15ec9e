import type { SungWord } from '../lyrics/mergeTranscripts'
import type {
  ChordPlacement,
  IdGenerator,
  Line,
  SongDocument,
} from '../sheet/model'
import { INDEX_STEP, spreadIndexes } from '../sheet/order'
import { groupStanzas } from './groupStanzas'
import { layOutLines, type TimedLine, type TimedPlacement } from './layOutLines'

export interface ArrangementInput {
  words: SungWord[]
  barTimesSec: number[]
  generateId: IdGenerator
}

/** A new line, and the time by which it sorts among the user's lines. */
interface NewLine {
  content: Omit<Line, 'id' | 'index'>
  timeSec: number
}

/** A chord on a typed word, or one that the user moved, stays where it is. */
function isPinned({ wordId, moved, timeSec }: ChordPlacement): boolean {
  return wordId !== null || (moved && timeSec !== null)
}

function selectUserLines(lines: Line[]): Line[] {
  return lines
    .map((line) =>
      line.placements.every(isPinned)
        ? line
        : // The bars at its end go with the chords that leave it.
          {
            ...line,
            placements: line.placements.filter(isPinned),
            barCount: null,
          },
    )
    .filter(
      ({ kind, placements }) => kind !== 'chords' || placements.length > 0,
    )
}

/** A chord that the user added to a chord line has no time: it follows the chord before it. */
function listUnpinnedPlacements(lines: Line[]): TimedPlacement[] {
  let timeSec = 0
  return lines
    .flatMap(({ placements, startSec }) => {
      timeSec = startSec ?? timeSec
      return placements.map((placement) => {
        timeSec = placement.timeSec ?? timeSec
        return { placement, timeSec }
      })
    })
    .filter(({ placement }) => !isPinned(placement))
    .sort((first, second) => first.timeSec - second.timeSec)
}

function separateStanzas(stanzas: TimedLine[][]): NewLine[] {
  const blank = {
    kind: 'blank' as const,
    text: '',
    startSec: null,
    endSec: null,
    barCount: null,
    words: [],
    placements: [],
  }
  return stanzas.flatMap((stanza, position) => [
    ...(position > 0
      ? [
          {
            content: blank,
            timeSec: stanzas[position - 1].slice(-1)[0].startSec,
          },
        ]
      : []),
    ...stanza.map((line) => ({
      content: {
        ...line,
        text: '',
        placements: line.placements.map((placement, order) => ({
          ...placement,
          index: order * INDEX_STEP,
        })),
      },
      timeSec: line.startSec,
    })),
  ])
}

/** A line with no time, such as a section label, sorts before the next line that has one. */
function getLineTimeSec({ id }: Line, sheetLines: Line[]): number {
  const position = sheetLines.findIndex((line) => line.id === id)
  return (
    sheetLines.slice(position).find(({ startSec }) => startSec !== null)
      ?.startSec ?? Infinity
  )
}

function createLinesBetween(
  newLines: NewLine[],
  previous: Line | undefined,
  next: Line | undefined,
  generateId: IdGenerator,
): Line[] {
  const indexes = spreadIndexes(newLines.length, previous, next)
  return newLines.map(({ content }, position) => ({
    ...content,
    id: generateId(),
    index: indexes[position],
  }))
}

/**
 * Lays a sheet's chords out again around `words`. It only re-anchors: every
 * placement keeps its ID, chord and time, and what the user typed or moved stays.
 */
export function arrangeSheet(
  { song, lines }: SongDocument,
  { words, barTimesSec, generateId }: ArrangementInput,
): SongDocument {
  const timedLines = layOutLines({
    placements: listUnpinnedPlacements(lines),
    words,
    barTimesSec,
    durationSec: song.durationSec ?? 0,
    generateId,
  })
  let remainingLines = separateStanzas(groupStanzas(timedLines))
  const arrangedLines: Line[] = []
  let previousUserLine: Line | undefined
  for (const userLine of selectUserLines(lines)) {
    const userTimeSec = getLineTimeSec(userLine, lines)
    const earlierLines = remainingLines.filter(
      ({ timeSec }) => timeSec < userTimeSec,
    )
    remainingLines = remainingLines.slice(earlierLines.length)
    arrangedLines.push(
      ...createLinesBetween(
        earlierLines,
        previousUserLine,
        userLine,
        generateId,
      ),
      userLine,
    )
    previousUserLine = userLine
  }
  arrangedLines.push(
    ...createLinesBetween(
      remainingLines,
      previousUserLine,
      undefined,
      generateId,
    ),
  )
  return { song, lines: arrangedLines }
}
