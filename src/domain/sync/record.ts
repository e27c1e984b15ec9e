export type SyncRecordType =
  'song' | 'line' | 'word' | 'placement' | 'folder' | 'entitlement'

/** One row of a synced table, as it travels between devices. */
export interface SyncRecord {
  type: SyncRecordType
  id: string
  /** Set on a line, word or placement. */
  songId: string | null
  updatedAtMs: number
  deleted: boolean
  data: Record<string, unknown>
}

export function isSongChild(type: SyncRecordType): boolean {
  return type === 'line' || type === 'word' || type === 'placement'
}

/** A deleted line or word keeps its position, by which its orphans find a neighbor. */
export function purgeDeletedContent(record: SyncRecord): SyncRecord {
  if (!record.deleted) return record
  const { lineId, index } = record.data
  const hasChildren = record.type === 'line' || record.type === 'word'
  return { ...record, data: hasChildren ? { lineId, index } : {} }
}
