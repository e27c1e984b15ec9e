import type { LocalFile } from '../fileSystem'

/** Each resolves with a copy that the caller moves or removes, or with null when the user cancels. */
export interface MediaPicker {
  pickFromFiles: () => Promise<LocalFile | null>
  pickFromPhotoLibrary: () => Promise<LocalFile | null>
}
