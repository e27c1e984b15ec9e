/** How SQLite, Android and iOS word a write that failed for lack of space. */
const STORAGE_FULL_PATTERN =
  /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of space/i

export function isStorageFullError(error: unknown): boolean {
  return error instanceof Error && STORAGE_FULL_PATTERN.test(error.message)
}
