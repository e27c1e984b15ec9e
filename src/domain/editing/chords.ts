import { isSameChord } from '../music/chord'
import { getStoredSymbol } from '../sheet/display'
import type { ChordPlacement, Line, SongDocument } from '../sheet/model'
import { getIndexBetween } from '../sheet/order'
import {
  findLine,
  findPlacement,
  listPlacements,
  replaceLine,
} from './document'

/** The position of a placement: on a word, or in a bar or at the end of a chord-only line. */
export interface ChordTarget extends Pick<
  ChordPlacement,
  'wordId' | 'characterOffset' | 'barIndex'
> {
  lineId: string
}

/** The placements with the same stored chord as `placementId`, itself included. */
export function findMatchingPlacementIds(
  document: SongDocument,
  placementId: string,
): string[] {
  const chord = findPlacement(document, placementId)?.placement.chord
  if (chord === undefined) return []
  const placements = listPlacements(document)
  const matchingChords = [
    ...new Set(placements.map((placement) => placement.chord)),
  ].filter((candidate) => isSameChord(candidate, chord))
  return placements
    .filter((placement) => matchingChords.includes(placement.chord))
    .map(({ id }) => id)
}

/** `displayedSymbol` is the chord as the sheet should show it. */
export function changeChords(
  document: SongDocument,
  placementIds: string[],
  displayedSymbol: string,
): SongDocument {
  const chord = getStoredSymbol(displayedSymbol, document.song)
  const ids = new Set(placementIds)
  const needsChange = (placement: ChordPlacement): boolean =>
    ids.has(placement.id) && !isSameChord(placement.chord, chord)
  const changeLine = (line: Line): Line => ({
    ...line,
    placements: line.placements.map((placement) =>
      needsChange(placement)
        ? { ...placement, chord, writtenChord: null, edited: true }
        : placement,
    ),
  })
  return {
    ...document,
    lines: document.lines.map((line) =>
      line.placements.some(needsChange) ? changeLine(line) : line,
    ),
  }
}

/** When the recording reaches `target`, if the sheet knows. */
export function getTargetTime(
  document: SongDocument,
  { lineId, wordId }: ChordTarget,
): number | null {
  const words = findLine(document, lineId)?.words
  return words?.find(({ id }) => id === wordId)?.startSec ?? null
}

function findTargetLine(
  document: SongDocument,
  { lineId, wordId }: ChordTarget,
): Line | undefined {
  const line = findLine(document, lineId)
  const holdsTarget =
    wordId === null
      ? line?.kind === 'chords'
      : line?.words.some(({ id }) => id === wordId)
  return holdsTarget ? line : undefined
}

/** Puts `placement` after the chords that are already at `target`. */
function insertPlacement(
  document: SongDocument,
  line: Line,
  { wordId, characterOffset, barIndex }: ChordTarget,
  placement: Omit<ChordPlacement, keyof ChordTarget | 'index'>,
): SongDocument {
  const siblings = line.placements.filter((other) => other.wordId === wordId)
  const isLater = (other: ChordPlacement): boolean =>
    other.characterOffset > characterOffset ||
    (barIndex !== null && (other.barIndex ?? 0) > barIndex)
  const earlierSiblings = siblings.filter((other) => !isLater(other))
  const index = getIndexBetween(
    earlierSiblings[earlierSiblings.length - 1],
    wordId === null ? siblings.find(isLater) : undefined,
  )
  const inserted = { ...placement, wordId, characterOffset, barIndex, index }
  return replaceLine(document, line, [
    { ...line, placements: [...line.placements, inserted] },
  ])
}

export function addChord(
  document: SongDocument,
  target: ChordTarget,
  displayedSymbol: string,
  placementId: string,
): SongDocument {
  const line = findTargetLine(document, target)
  if (!line) return document
  return insertPlacement(document, line, target, {
    id: placementId,
    chord: getStoredSymbol(displayedSymbol, document.song),
    writtenChord: null,
    timeSec: getTargetTime(document, target),
    alternatives: [],
    edited: true,
    moved: true,
  })
}

function removePlacement(line: Line, placementId: string): Line {
  const placements = line.placements.filter(({ id }) => id !== placementId)
  return { ...line, placements }
}

/** Removing the last chord of a chord-only line deletes the line. */
export function deleteChord(
  document: SongDocument,
  placementId: string,
): SongDocument {
  const line = findPlacement(document, placementId)?.line
  if (!line) return document
  const remainder = removePlacement(line, placementId)
  const isEmpty = remainder.words.length + remainder.placements.length === 0
  return replaceLine(document, line, isEmpty ? [] : [remainder])
}

/** The chord takes its new word's time, so that playback marks it there. */
export function moveChord(
  document: SongDocument,
  placementId: string,
  target: ChordTarget,
): SongDocument {
  const source = findPlacement(document, placementId)
  const line = findTargetLine(document, target)
  if (!source || !line) return document
  return insertPlacement(
    deleteChord(document, placementId),
    removePlacement(line, placementId),
    target,
    {
      ...source.placement,
      timeSec: getTargetTime(document, target) ?? source.placement.timeSec,
      moved: true,
    },
  )
}
