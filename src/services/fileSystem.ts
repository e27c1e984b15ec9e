export interface ByteRange {
  offset: number
  length: number
}

/** Paths are absolute and have no `file://` scheme. Writes create parent directories. */
export interface FileSystem {
  /** Private to the app, and kept until the app is removed. */
  documentsDirectory: string
  /** The system may empty it while the app is not running. */
  cacheDirectory: string
  exists: (path: string) => Promise<boolean>
  getSize: (path: string) => Promise<number>
  /** The file names in a directory; none when the directory is absent. */
  listDirectory: (path: string) => Promise<string[]>
  readBytes: (path: string, range?: ByteRange) => Promise<Uint8Array>
  writeBytes: (path: string, bytes: Uint8Array) => Promise<void>
  appendBytes: (path: string, bytes: Uint8Array) => Promise<void>
  /** Overwrites part of an existing file. */
  writeBytesAt: (
    path: string,
    bytes: Uint8Array,
    offset: number,
  ) => Promise<void>
  /** Writes `text` as UTF-8. */
  writeText: (path: string, text: string) => Promise<void>
  /** Replaces an existing destination. */
  moveFile: (sourcePath: string, destinationPath: string) => Promise<void>
  /** Removes a file or a directory tree; does nothing when it is absent. */
  remove: (path: string) => Promise<void>
  getFreeByteCount: () => Promise<number>
  /** The address by which an `Image` or a player opens the file. */
  getUri: (path: string) => Promise<string>
}

/** A file that the user picked or shared, copied to where `FileSystem` can read it. */
export interface LocalFile {
  path: string
  /** The original name, with its extension. */
  name: string
  mimeType: string | null
}
