import {
  addChord,
  changeChords,
  type ChordTarget,
  findMatchingPlacementIds,
} from '@/domain/editing/chords'
import { findLine, findPlacement, findWord } from '@/domain/editing/document'
import {
  changeLineText,
  insertLine,
  type NewLine,
} from '@/domain/editing/lines'
import { changeWord, insertWords, type WordGap } from '@/domain/editing/words'
import { transposeSymbol } from '@/domain/music/chord'
import { getDisplayShift } from '@/domain/sheet/display'
import type { SongDocument } from '@/domain/sheet/model'
import { generateId } from '@/services/generateId'

export interface ChordDraft extends ChordTarget {
  kind: 'chord'
  /** Null for a chord that is being added. */
  placementId: string | null
  /** At displayed pitch. */
  symbol: string
  /** The shift at which `symbol` is displayed. Sync may change the song's. */
  displayShift: number
  /** False until the user picks a chord. Only then is `symbol` saved. */
  isChosen: boolean
  appliesToAll: boolean
}

/** Unchanged text is not saved, since it could overwrite another device's edit. */
interface TypedText {
  initialText: string
  text: string
}

export interface WordDraft extends WordGap, TypedText {
  kind: 'word'
  /** Null for words that are being inserted into the gap. */
  wordId: string | null
}

export interface LineDraft extends TypedText {
  kind: 'lineText'
  /** Null for a line that is being added. */
  lineId: string | null
  /** What to insert when the sheet has no line `lineId`. */
  newLine: NewLine
}

/** What the user is in the middle of. `lineId` is the line that shows it. */
export type Activity =
  | ChordDraft
  | WordDraft
  | LineDraft
  | { kind: 'move'; lineId: string; placementId: string }
  | { kind: 'lineMenu'; lineId: string }

export function createWordInsertion({
  lineId,
  nextWordId,
}: WordGap): WordDraft {
  const gap = { lineId, nextWordId }
  return { ...gap, kind: 'word', wordId: null, initialText: '', text: '' }
}

export function createLineInsertion(newLine: NewLine): LineDraft {
  return { kind: 'lineText', lineId: null, newLine, initialText: '', text: '' }
}

/** The chord that is being edited or moved. */
export function getSelectedPlacementId(
  activity: Activity | null,
): string | undefined {
  const hasPlacement = activity?.kind === 'chord' || activity?.kind === 'move'
  return hasPlacement ? (activity.placementId ?? undefined) : undefined
}

/** Whether the song has changed, as through sync, so that `activity` can no longer be shown. */
export function isStale(document: SongDocument, activity: Activity): boolean {
  if (activity.kind === 'lineText') return false
  const line = findLine(document, activity.lineId)
  if (!line) return true
  if (
    activity.kind === 'chord' &&
    activity.displayShift !== getDisplayShift(document.song)
  ) {
    return true
  }
  const placementId = getSelectedPlacementId(activity)
  if (placementId) return findPlacement(document, placementId)?.line !== line
  const wordId = 'wordId' in activity ? activity.wordId : null
  return wordId !== null && findWord(document, wordId)?.line !== line
}

function applyChordDraft(
  document: SongDocument,
  draft: ChordDraft,
): SongDocument {
  if (!draft.isChosen) return document
  const { placementId, appliesToAll } = draft
  const semitones = getDisplayShift(document.song) - draft.displayShift
  const symbol = transposeSymbol(draft.symbol, semitones, null)
  if (!placementId) return addChord(document, draft, symbol, generateId())
  const placementIds = appliesToAll
    ? findMatchingPlacementIds(document, placementId)
    : [placementId]
  return changeChords(document, placementIds, symbol)
}

/** Text whose word or line was deleted meanwhile is inserted, so that it is not lost. */
function applyWordDraft(
  document: SongDocument,
  draft: WordDraft,
): SongDocument {
  const { wordId, lineId, text, initialText } = draft
  if (text === initialText) return document
  if (wordId && findWord(document, wordId)) {
    return changeWord(document, wordId, text, generateId)
  }
  if (findLine(document, lineId)) {
    return insertWords(document, draft, text, generateId)
  }
  const lastLine: NewLine = { kind: 'lyric', nextLineId: null }
  return insertLine(document, lastLine, text, generateId)
}

function applyLineDraft(
  document: SongDocument,
  { lineId, newLine, text, initialText }: LineDraft,
): SongDocument {
  if (text === initialText) return document
  return lineId && findLine(document, lineId)
    ? changeLineText(document, lineId, text)
    : insertLine(document, newLine, text, generateId)
}

/** The song with whatever the user has picked or typed in `activity`. */
export function applyDraft(
  document: SongDocument,
  activity: Activity,
): SongDocument {
  switch (activity.kind) {
    case 'chord':
      return applyChordDraft(document, activity)
    case 'word':
      return applyWordDraft(document, activity)
    case 'lineText':
      return applyLineDraft(document, activity)
    default:
      return document
  }
}
