import { createStore, type StoreApi } from 'zustand'
import {
  addChord,
  changeChords,
  type ChordTarget,
  deleteChord,
  findMatchingPlacementIds,
  moveChord,
} from '@/domain/editing/chords'
import { findPlacement, findWord } from '@/domain/editing/document'
import { type NewLine, splitLine } from '@/domain/editing/lines'
import { suggestChords } from '@/domain/editing/suggestChords'
import {
  changeWord,
  insertWords,
  removeWord,
  type WordGap,
} from '@/domain/editing/words'
import { getDisplayedSymbol } from '@/domain/sheet/display'
import type { SongDocument } from '@/domain/sheet/model'
import { generateId } from '@/services/generateId'
import type { Haptics } from '@/services/haptics'
import type { Edit, SongSession } from './songSession'

export interface ChordDraft extends ChordTarget {
  kind: 'chord'
  /** Null for a chord that is being added. */
  placementId: string | null
  /** At displayed pitch. */
  symbol: string
  /** False while `symbol` is only the editor's first guess, which is never saved. */
  isChosen: boolean
  appliesToAll: boolean
}

export interface WordDraft extends WordGap {
  kind: 'word'
  /** Null for words that are being inserted into the gap. */
  wordId: string | null
  text: string
}

/** What the user is in the middle of. `lineId` is the line that shows it. */
export type Activity =
  | ChordDraft
  | WordDraft
  | { kind: 'move'; lineId: string; placementId: string }
  | { kind: 'lineMenu' | 'lineText'; lineId: string }
  | { kind: 'newLine'; lineId: null; newLine: NewLine }

export interface EditorState {
  isEditMode: boolean
  activity: Activity | null
}

export interface EditorController {
  store: StoreApi<EditorState>
  setEditMode: (isEditMode: boolean) => void
  /** Saves the open draft, then starts `activity`. */
  startActivity: (activity: Activity | null) => void
  /** Ends the activity without saving its draft, and applies `edit` instead. */
  endActivity: (edit?: Edit) => void
  updateDraft: (
    changes:
      | Partial<Pick<ChordDraft, 'symbol' | 'isChosen' | 'appliesToAll'>>
      | { text: string },
  ) => void
  openChord: (placementId: string) => void
  /** Adds a chord at `target`, or puts the chord that is being moved there. */
  selectTarget: (target: ChordTarget) => void
  startMove: (placementId: string) => void
  deleteChord: (placementId: string) => void
  openWord: (wordId: string) => void
  removeWord: (wordId: string) => void
  splitLine: (wordId: string) => void
}

/** The chord that is being edited or moved. */
export function getSelectedPlacementId(
  activity: Activity | null,
): string | undefined {
  const hasPlacement = activity?.kind === 'chord' || activity?.kind === 'move'
  return hasPlacement ? (activity.placementId ?? undefined) : undefined
}

function applyDraft(document: SongDocument, activity: Activity): SongDocument {
  if (activity.kind === 'word') {
    return activity.wordId
      ? changeWord(document, activity.wordId, activity.text, generateId)
      : insertWords(document, activity, activity.text, generateId)
  }
  if (activity.kind !== 'chord' || !activity.isChosen) return document
  const { placementId, symbol, appliesToAll } = activity
  if (!placementId) return addChord(document, activity, symbol, generateId())
  const placementIds = appliesToAll
    ? findMatchingPlacementIds(document, placementId)
    : [placementId]
  return changeChords(document, placementIds, symbol)
}

export function createEditorController(
  session: SongSession,
  haptics: Haptics,
): EditorController {
  const store = createStore<EditorState>(() => ({
    isEditMode: false,
    activity: null,
  }))
  const getDocument = (): SongDocument | null =>
    session.store.getState().document

  function applyEdit(edit: Edit): void {
    const before = getDocument()
    session.applyEdit(edit)
    if (getDocument() !== before) haptics.trigger('impact')
  }

  /** The next activity is built from the song as it is once the open draft is saved. */
  function switchActivity(
    createActivity: (document: SongDocument) => Activity | null | undefined,
  ): void {
    const { activity } = store.getState()
    if (activity) applyEdit((document) => applyDraft(document, activity))
    const document = getDocument()
    store.setState({ activity: (document && createActivity(document)) ?? null })
  }

  function endActivity(edit?: Edit): void {
    if (edit) applyEdit(edit)
    store.setState({ activity: null })
  }

  const startActivity = (activity: Activity | null): void =>
    switchActivity(() => activity)

  return {
    store,
    startActivity,
    endActivity,

    setEditMode(isEditMode) {
      startActivity(null)
      store.setState({ isEditMode })
    },

    updateDraft(changes) {
      const { activity } = store.getState()
      if (activity) store.setState({ activity: { ...activity, ...changes } })
    },

    openChord(placementId) {
      switchActivity((document) => {
        const found = findPlacement(document, placementId)
        if (!found) return null
        const { wordId, characterOffset, barIndex } = found.placement
        return {
          kind: 'chord',
          lineId: found.line.id,
          wordId,
          characterOffset,
          barIndex,
          placementId,
          symbol: getDisplayedSymbol(found.placement, document.song),
          isChosen: true,
          appliesToAll: false,
        }
      })
    },

    selectTarget(target) {
      const { activity } = store.getState()
      if (activity?.kind === 'move') {
        endActivity((document) =>
          moveChord(document, activity.placementId, target),
        )
        return
      }
      switchActivity((document) => ({
        ...target,
        kind: 'chord',
        placementId: null,
        symbol: suggestChords(document, null)[0],
        isChosen: false,
        appliesToAll: false,
      }))
    },

    startMove(placementId) {
      switchActivity((document) => {
        const lineId = findPlacement(document, placementId)?.line.id
        return lineId ? { kind: 'move', lineId, placementId } : null
      })
    },

    deleteChord: (placementId) =>
      endActivity((document) => deleteChord(document, placementId)),

    openWord(wordId) {
      switchActivity((document) => {
        const found = findWord(document, wordId)
        if (!found) return null
        const { line, word } = found
        return {
          kind: 'word',
          lineId: line.id,
          wordId,
          nextWordId: line.words[line.words.indexOf(word) + 1]?.id ?? null,
          text: word.text,
        }
      })
    },

    removeWord: (wordId) =>
      endActivity((document) => removeWord(document, wordId)),

    splitLine(wordId) {
      startActivity(null)
      applyEdit((document) => splitLine(document, wordId, generateId))
    },
  }
}
