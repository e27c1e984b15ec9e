import { createStore, type StoreApi } from 'zustand'
import {
  type ChordTarget,
  deleteChord,
  moveChord,
} from '@/domain/editing/chords'
import { findPlacement, findWord } from '@/domain/editing/document'
import { splitLine } from '@/domain/editing/lines'
import { suggestChords } from '@/domain/editing/suggestChords'
import { removeWord } from '@/domain/editing/words'
import { getDisplayedSymbol, getDisplayShift } from '@/domain/sheet/display'
import type { SongDocument } from '@/domain/sheet/model'
import { generateId } from '@/services/generateId'
import type { Haptics } from '@/services/haptics'
import { type Activity, applyDraft, type ChordDraft } from './activity'
import type { Edit, SongSession } from './songSession'

export interface EditorState {
  isEditMode: boolean
  /** The one line that shows its tiles, in edit mode or during a move. */
  openLineId: string | null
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
  /** Saves the open draft. A move goes on. */
  openLine: (lineId: string) => void
  openChord: (placementId: string) => void
  /** Adds a chord at `target`, or puts the chord that is being moved there. */
  selectTarget: (target: ChordTarget) => void
  startMove: (placementId: string) => void
  deleteChord: (placementId: string) => void
  openWord: (wordId: string) => void
  removeWord: (wordId: string) => void
  splitLine: (wordId: string) => void
}

export function createEditorController(
  session: SongSession,
  haptics: Haptics,
): EditorController {
  const store = createStore<EditorState>(() => ({
    isEditMode: false,
    openLineId: null,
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
    createActivity: (document: SongDocument) => Activity | null,
  ): void {
    const { activity, openLineId } = store.getState()
    if (activity) applyEdit((document) => applyDraft(document, activity))
    const document = getDocument()
    const nextActivity = (document && createActivity(document)) ?? null
    store.setState({
      activity: nextActivity,
      openLineId: nextActivity?.lineId ?? openLineId,
    })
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
      store.setState({ isEditMode, openLineId: null })
    },

    openLine(lineId) {
      if (store.getState().activity?.kind !== 'move') startActivity(null)
      store.setState({ openLineId: lineId })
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
          displayShift: getDisplayShift(document.song),
          isChosen: false,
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
        displayShift: getDisplayShift(document.song),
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
          initialText: word.text,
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
