import type { ByteRange } from '../fileSystem'

export interface RangeRequest {
  url: string
  range: ByteRange
  /** Replaced by the response's body, whatever its status. */
  destinationPath: string
  signal: AbortSignal
  /** `totalByteCount` is the response's length, or -1 when it states none. */
  onProgress: (receivedByteCount: number, totalByteCount: number) => void
}

/** Moves a file that is too large to pass through JavaScript. */
export interface ModelTransfer {
  /** Creates a directory whose files stay out of the device's backups. */
  createDirectoryWithoutBackup: (path: string) => Promise<void>
  /** Resolves with the HTTP status. Rejects when the connection fails or `signal` aborts. */
  downloadRange: (request: RangeRequest) => Promise<number>
  /** Creates the destination when it is absent. */
  appendFile: (sourcePath: string, destinationPath: string) => Promise<void>
  /** The digest in lower-case hexadecimal. */
  computeSha256: (path: string) => Promise<string>
}

export function formatRangeHeader({ offset, length }: ByteRange): string {
  return `bytes=${offset}-${offset + length - 1}`
}
