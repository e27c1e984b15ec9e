import { createStore, type StoreApi } from 'zustand'
import type { Database } from '@/database/database'
import {
  loadSong,
  loadSongDocument,
  saveDocumentChanges,
} from '@/database/songs'
import {
  type Change,
  invertChange,
  replayChange,
} from '@/domain/editing/replayChange'
import type { Song, SongDocument } from '@/domain/sheet/model'
import type { SqlConnection } from '@/services/sqlConnection'
import { shareUnchanged } from './shareUnchanged'

export type Edit = (document: SongDocument) => SongDocument

export type SongSettings = Pick<
  Song,
  'capo' | 'transpose' | 'simplify' | 'showNumbers' | 'diagramMode' | 'textSize'
>

interface Snapshot {
  /** Null until it has loaded, and once the song is deleted. */
  document: SongDocument | null
  undoStack: Change[]
  redoStack: Change[]
}

export interface SessionState extends Snapshot {
  status: 'loading' | 'loaded' | 'failed'
  /** Edits that were withdrawn because they could not be saved. */
  failedChange: Change | null
}

/** One open song. A change shows at once, and is saved right behind it. */
export interface SongSession {
  store: StoreApi<SessionState>
  /** Loads the song and follows it. Returns the function that stops following; saving goes on. */
  open: () => () => void
  reload: () => void
  applyEdit: (edit: Edit) => void
  /** How the song is displayed, which undo leaves alone. */
  updateSettings: (getChanges: (song: Song) => Partial<SongSettings>) => void
  undo: () => void
  redo: () => void
  retryFailedChange: () => void
  discardFailedChange: () => void
}

export function createSongSession(
  database: Database,
  songId: string,
  onSaveError: (error: unknown) => void,
): SongSession {
  /** The state whose document the database holds. */
  let saved: Snapshot = { document: null, undoStack: [], redoStack: [] }
  const store = createStore<SessionState>(() => ({
    ...saved,
    status: 'loading',
    failedChange: null,
  }))
  /** What has changed in the database since it was read. */
  let staleScope: 'song' | 'document' | null = null
  let isSynchronizing = false

  const hasUnsavedChanges = (): boolean =>
    store.getState().document !== saved.document

  async function saveChanges(): Promise<void> {
    const { document, undoStack, redoStack } = store.getState()
    const previous = saved.document
    try {
      if (previous && document) {
        await database.write((transaction) =>
          saveDocumentChanges(transaction, previous, document),
        )
      }
      saved = { document, undoStack, redoStack }
    } catch (error) {
      withdrawUnsavedChanges()
      onSaveError(error)
    }
  }

  /** Later edits may build on the failed one, so they are withdrawn with it. */
  function withdrawUnsavedChanges(): void {
    const { document: after, undoStack } = store.getState()
    const before = saved.document
    const hasNewEdit = undoStack.some(
      (change) => !saved.undoStack.includes(change),
    )
    store.setState({
      ...saved,
      failedChange: before && after && hasNewEdit ? { before, after } : null,
    })
  }

  async function loadChanges(): Promise<void> {
    const scope = staleScope
    const previous = saved.document
    staleScope = null
    const loadDocument = async (
      connection: SqlConnection,
    ): Promise<SongDocument | null> => {
      if (!previous || scope === 'document') {
        return loadSongDocument(connection, songId)
      }
      const song = await loadSong(connection, songId)
      return song && { song, lines: previous.lines }
    }
    try {
      const loaded = await database.read(loadDocument)
      if (hasUnsavedChanges()) return markStale(scope === 'document')
      const document = loaded && shareUnchanged(previous, loaded)
      saved = { ...saved, document }
      store.setState({ document, status: 'loaded' })
    } catch (error) {
      console.warn(error)
      store.setState({ status: 'failed' })
    }
  }

  /** One operation at a time: taps that arrive during a write are saved together by the next. */
  async function synchronizeDocument(): Promise<void> {
    if (isSynchronizing) return
    isSynchronizing = true
    while (hasUnsavedChanges() || staleScope) {
      await (hasUnsavedChanges() ? saveChanges() : loadChanges())
    }
    isSynchronizing = false
  }

  function markStale(includesLines: boolean): void {
    staleScope = includesLines ? 'document' : (staleScope ?? 'song')
    void synchronizeDocument()
  }

  function changeDocument(
    edit: Edit,
    getHistory?: (change: Change) => Partial<Snapshot>,
  ): void {
    const before = store.getState().document
    if (!before) return
    const after = shareUnchanged(before, edit(before))
    store.setState({ document: after, ...getHistory?.({ before, after }) })
    void synchronizeDocument()
  }

  function applyEdit(edit: Edit): void {
    changeDocument(edit, (change) =>
      change.after === change.before
        ? {}
        : { undoStack: [...store.getState().undoStack, change], redoStack: [] },
    )
  }

  /** Each stack holds the changes that led away from it, so a step inverts the top one. */
  function stepHistory(
    source: 'undoStack' | 'redoStack',
    destination: 'undoStack' | 'redoStack',
  ): void {
    const state = store.getState()
    const change = state[source][state[source].length - 1]
    if (!change) return
    changeDocument(
      (document) => replayChange(document, invertChange(change)),
      (step) => ({
        [source]: state[source].slice(0, -1),
        [destination]: [...state[destination], step],
      }),
    )
  }

  return {
    store,
    applyEdit,
    reload: () => markStale(true),
    undo: () => stepHistory('undoStack', 'redoStack'),
    redo: () => stepHistory('redoStack', 'undoStack'),

    open() {
      markStale(true)
      return database.subscribe(({ songIds, recordTypes }) => {
        if (!songIds.has(songId)) return
        markStale([...recordTypes].some((type) => type !== 'song'))
      })
    },

    retryFailedChange() {
      const { failedChange } = store.getState()
      store.setState({ failedChange: null })
      if (failedChange) {
        applyEdit((document) => replayChange(document, failedChange))
      }
    },

    discardFailedChange: () => store.setState({ failedChange: null }),

    updateSettings: (getChanges) =>
      changeDocument(({ song, lines }) => ({
        song: { ...song, ...getChanges(song) },
        lines,
      })),
  }
}
