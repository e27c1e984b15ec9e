import { createStore, type StoreApi } from 'zustand'
import { findIdenticalSongId } from '@/database/duplicates'
import { hasChords } from '@/domain/import/buildSheet'
import { joinDrafts } from '@/domain/import/correctLine'
import { ImportError, type ImportErrorCode } from '@/domain/import/importError'
import type { PagePosition } from '@/domain/import/importPdf'
import { getSheetFingerprint } from '@/domain/sharing/fingerprint'
import type { SheetDraft } from '@/domain/sheet/draft'
import { MAX_TITLE_LENGTH, type SongSource } from '@/domain/sheet/model'
import type { Runtime } from '@/runtime/runtime'
import { generateId } from '@/services/generateId'
import { isStorageFullError } from '@/services/storageFull'
import { yieldToEventLoop } from '@/services/yieldToEventLoop'
import {
  getInputName,
  type ImportItem,
  type Original,
  type ReadContext,
  readInput,
} from './readInput'

/** A song that was read and awaits the user's review. */
export interface Candidate {
  id: string
  draft: SheetDraft
  source: SongSource
  originals: Original[]
  /** The library song with the same title, words and chords. */
  identicalSongId: string | null
  /** An earlier candidate of this import is the same song. */
  isRepeated: boolean
  isSelected: boolean
  isCorrected: boolean
}

export interface Failure {
  id: string
  item: ImportItem
  code: ImportErrorCode | 'storageFull' | 'unreadablePage'
  /** Set when only this page of the item failed. */
  page?: PagePosition
}

export interface Progress {
  name: string
  /** From 0, among the items that are being read. */
  index: number
  count: number
  /** Of the current item. */
  fraction: number
}

export interface ImportState {
  /** Null unless items are being read. */
  progress: Progress | null
  candidates: Candidate[]
  failures: Failure[]
  /** Kept until the text is saved, so that leaving the Paste screen loses nothing. */
  pastedText: string
}

export interface ImportSession {
  store: StoreApi<ImportState>
  /** Reads the items in turn and adds to what is under review. Never rejects. */
  addItems: (items: ImportItem[]) => Promise<void>
  retryFailure: (failure: Failure) => Promise<void>
  updateCandidate: (id: string, changes: Partial<Candidate>) => void
  removeCandidates: (ids: string[]) => void
  joinCandidates: () => void
  /** Stops reading, and forgets everything under review. */
  clear: () => void
}

/** The part of an item's progress that is reading; the rest is the search for duplicates. */
const READ_PROGRESS_FRACTION = 0.7
const DUPLICATE_CHECKS_PER_STEP = 50
const EMPTY_REVIEW = { progress: null, candidates: [], failures: [] }

function getFailureCode(error: unknown): Failure['code'] {
  if (error instanceof ImportError) return error.code
  console.warn(error)
  return isStorageFullError(error) ? 'storageFull' : 'unreadableFile'
}

/** A document is usually named after its song; a photo is not. */
function getFallbackTitle(item: ImportItem, source: SongSource): string {
  if (item.kind !== 'file' || source === 'photo') return ''
  return item.file.name
    .replace(/\.\w{1,8}$/, '')
    .replace(/_/g, ' ')
    .trim()
    .slice(0, MAX_TITLE_LENGTH)
}

export function createImportSession(
  { services, database }: Runtime,
  openPdfPage: ReadContext['openPdfPage'],
): ImportSession {
  const store = createStore<ImportState>(() => ({
    ...EMPTY_REVIEW,
    pastedText: '',
  }))
  let controller = new AbortController()
  let queue: ImportItem[] = []
  let fingerprints = new Set<string>()
  const temporaryPaths = new Set<string>()

  async function readItem(
    item: ImportItem,
    context: ReadContext,
  ): Promise<Pick<ImportState, 'candidates' | 'failures'>> {
    await context.reportProgress(0)
    const knownFingerprints = fingerprints
    const {
      source,
      sheets,
      original,
      unreadPages = [],
    } = await readInput(item, {
      ...context,
      reportProgress: (fraction) =>
        context.reportProgress(fraction * READ_PROGRESS_FRACTION),
    })
    const candidates: Candidate[] = []
    for (const sheet of sheets) {
      const draft = {
        ...sheet.draft,
        title: sheet.draft.title || getFallbackTitle(item, source),
      }
      const identicalSongId = await database.read((connection) =>
        findIdenticalSongId(connection, draft),
      )
      const fingerprint = getSheetFingerprint(draft)
      const isRepeated = knownFingerprints.has(fingerprint)
      knownFingerprints.add(fingerprint)
      candidates.push({
        id: generateId(),
        draft,
        source,
        originals: original ? [original] : [],
        identicalSongId,
        isRepeated,
        isSelected: hasChords(draft) && !identicalSongId && !isRepeated,
        isCorrected: false,
      })
      if (candidates.length % DUPLICATE_CHECKS_PER_STEP === 0)
        await context.reportProgress(
          READ_PROGRESS_FRACTION +
            ((1 - READ_PROGRESS_FRACTION) * candidates.length) / sheets.length,
        )
    }
    const failures = unreadPages.map((page): Failure => ({
      id: generateId(),
      item,
      code: 'unreadablePage',
      page,
    }))
    return { candidates, failures }
  }

  async function readQueue(
    items: ImportItem[],
    signal: AbortSignal,
  ): Promise<void> {
    // `items` grows when another share arrives meanwhile.
    for (let index = 0; index < items.length; index += 1) {
      const item = items[index]
      const name = getInputName(item)
      const context: ReadContext = {
        services,
        signal,
        openPdfPage,
        addTemporaryFile: (path) => temporaryPaths.add(path),
        async reportProgress(fraction) {
          if (!signal.aborted)
            store.setState({
              progress: { name, index, count: items.length, fraction },
            })
          await yieldToEventLoop()
          if (signal.aborted) throw new Error('The import was cancelled')
        },
      }
      try {
        const { candidates, failures } = await readItem(item, context)
        if (signal.aborted) return
        store.setState((state) => ({
          candidates: [...state.candidates, ...candidates],
          failures: [...state.failures, ...failures],
        }))
      } catch (error) {
        if (signal.aborted) return
        const failure = { id: generateId(), item, code: getFailureCode(error) }
        store.setState((state) => ({ failures: [...state.failures, failure] }))
      }
    }
    queue = []
    store.setState({ progress: null })
  }

  async function addItems(items: ImportItem[]): Promise<void> {
    for (const item of items)
      if (item.kind === 'file') temporaryPaths.add(item.file.path)
    const isReading = queue.length > 0
    queue.push(...items)
    if (!isReading) await readQueue(queue, controller.signal)
  }

  function updateCandidates(
    update: (candidates: Candidate[]) => Candidate[],
  ): void {
    store.setState((state) => ({ candidates: update(state.candidates) }))
  }

  return {
    store,
    addItems,
    retryFailure(failure) {
      store.setState((state) => ({
        failures: state.failures.filter(({ id }) => id !== failure.id),
      }))
      return addItems([failure.item])
    },
    updateCandidate: (id, changes) =>
      updateCandidates((all) =>
        all.map((candidate) =>
          candidate.id === id ? { ...candidate, ...changes } : candidate,
        ),
      ),
    removeCandidates: (ids) =>
      updateCandidates((all) => all.filter(({ id }) => !ids.includes(id))),
    joinCandidates: () =>
      updateCandidates((all) => [
        {
          ...all[0],
          draft: joinDrafts(all.map(({ draft }) => draft)),
          originals: all.flatMap(({ originals }) => originals),
          identicalSongId: null,
          isSelected: true,
          isCorrected: all.some(({ isCorrected }) => isCorrected),
        },
      ]),
    clear() {
      controller.abort()
      controller = new AbortController()
      queue = []
      fingerprints = new Set()
      store.setState(EMPTY_REVIEW)
      const { fileSystem } = services
      // Only the app's own copies are removed. The system reclaims any that resist.
      for (const path of temporaryPaths) {
        if (path.startsWith(`${fileSystem.cacheDirectory}/`))
          fileSystem.remove(path).catch(console.warn)
      }
      temporaryPaths.clear()
    },
  }
}
