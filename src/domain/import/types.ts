import type { SheetDraft } from '../sheet/draft'

/** One line of the source, before it is known to hold chords or lyrics. */
export interface Row {
  text: string
  /** Present when the row comes from a page. Otherwise x is the display column. */
  geometry?: RowGeometry
  /** The source marks the row's chords as chords, as `[ch]` tags do. */
  isTagged?: boolean
  /** The source states the row's kind, as a ChordPro directive does. */
  kind?: 'section' | 'comment' | 'tablature'
}

export interface RowGeometry {
  /** The x at which each UTF-16 unit of the text begins, then the x of its end. */
  edges: number[]
  fontSize: number
}

export interface SheetMetadata {
  title?: string
  artist?: string
  /** In the sheet's own notation, such as `H-Moll`. */
  key?: string
  capo?: number
  tempo?: number
}

/** What every reader yields for one song. */
export interface SheetSource {
  rows: Row[]
  /** Stated outside the rows, so the rows are not searched for a title. */
  metadata: SheetMetadata
  /** Used where neither `metadata` nor the rows give a value. */
  fallbackMetadata?: SheetMetadata
}

export interface ImportedSheet {
  draft: SheetDraft
  /** The key that the source names. With a capo it can differ from `draft.key`. */
  statedKey: string | null
}

/** Runs between the steps of a long import. It may throw to cancel the import. */
export type ProgressListener = (fraction: number) => Promise<void> | void
