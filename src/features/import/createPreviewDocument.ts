import { createSongDocument, type SheetDraft } from '@/domain/sheet/draft'
import type { SongDocument } from '@/domain/sheet/model'

/** A document for display only, whose IDs are cheap and the same on every call. */
export function createPreviewDocument(draft: SheetDraft): SongDocument {
  let idCount = 0
  return createSongDocument(draft, {
    source: 'paste',
    createdAt: '',
    generateId: () => String(idCount++),
  })
}
