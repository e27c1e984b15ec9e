export type UnsupportedReason = 'memory' | 'notConfigured'
export type PauseReason = 'user' | 'cellular' | 'offline'
export type FailureReason = 'connection' | 'server' | 'storage' | 'checksum'

export type ModelStatus =
  | {
      status:
        'checking' | 'notDownloaded' | 'downloading' | 'verifying' | 'ready'
    }
  | { status: 'notSupported'; reason: UnsupportedReason }
  | { status: 'paused'; reason: PauseReason }
  | { status: 'failed'; reason: FailureReason }

export type ModelState = ModelStatus & { bytesDone: number; bytesTotal: number }

/** A 6 GB phone reports about 5.5 GiB, and a 4 GB phone under 4 GiB. */
const MEMORY_THRESHOLD_BYTES = 5 * 1024 ** 3

/** Kept free beside the model, so that the download leaves room for recordings. */
const RESERVED_BYTE_COUNT = 100_000_000

export function hasMemoryForModel(totalMemoryBytes: number): boolean {
  return totalMemoryBytes > MEMORY_THRESHOLD_BYTES
}

export function getRequiredFreeByteCount(
  bytesDone: number,
  bytesTotal: number,
): number {
  return bytesTotal - bytesDone + RESERVED_BYTE_COUNT
}

/** Timeouts, rate limits and server errors are transient; any other status is permanent. */
export function isTransientHttpStatus(statusCode: number): boolean {
  return statusCode === 408 || statusCode === 429 || statusCode >= 500
}
