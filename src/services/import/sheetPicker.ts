import type { InboxItem } from '../inbox'

export type PickedItem =
  | Extract<InboxItem, { kind: 'file' | 'unreadableFile' }>
  /** Past the import limit, so it was not copied. */
  | { kind: 'oversizedFile'; name: string }

export type PickResult =
  | { status: 'picked'; items: PickedItem[] }
  | { status: 'cancelled' | 'denied' | 'unavailable' }

/** The system's camera, photo picker and file picker. */
export interface SheetPicker {
  takePhoto: () => Promise<PickResult>
  pickImages: (maxCount: number) => Promise<PickResult>
  pickFiles: () => Promise<PickResult>
}
