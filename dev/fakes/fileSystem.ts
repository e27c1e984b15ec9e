import type { FileSystem } from '@/services/fileSystem'

/** Whole files by path: IndexedDB in the preview, a map in tests. */
export interface FileStore {
  get: (path: string) => Promise<Uint8Array | undefined>
  set: (path: string, bytes: Uint8Array) => Promise<void>
  delete: (path: string) => Promise<void>
  listPaths: () => Promise<string[]>
}

interface FakeFileSystemOptions {
  store: FileStore
  getFreeByteCount: () => number
  createUri: (path: string, bytes: Uint8Array) => string
}

export function createFakeFileSystem({
  store,
  getFreeByteCount,
  createUri,
}: FakeFileSystemOptions): FileSystem {
  async function readFile(path: string): Promise<Uint8Array> {
    const bytes = await store.get(path)
    if (!bytes) throw new Error(`ENOENT: no such file, ${path}`)
    return bytes
  }

  async function writeFile(path: string, bytes: Uint8Array): Promise<void> {
    const previousLength = (await store.get(path))?.length ?? 0
    if (bytes.length - previousLength > getFreeByteCount()) {
      throw new Error(`ENOSPC: no space left on device, ${path}`)
    }
    await store.set(path, bytes)
  }

  async function writeAt(
    path: string,
    previous: Uint8Array,
    bytes: Uint8Array,
    offset: number,
  ): Promise<void> {
    const merged = new Uint8Array(
      Math.max(previous.length, offset + bytes.length),
    )
    merged.set(previous)
    merged.set(bytes, offset)
    await writeFile(path, merged)
  }

  async function listTree(path: string): Promise<string[]> {
    return (await store.listPaths()).filter(
      (other) => other === path || other.startsWith(`${path}/`),
    )
  }

  return {
    documentsDirectory: '/documents',
    cacheDirectory: '/cache',
    exists: async (path) => (await listTree(path)).length > 0,
    getSize: async (path) => (await readFile(path)).length,
    async listDirectory(path) {
      const names = (await listTree(path)).map(
        (child) => child.slice(path.length + 1).split('/')[0],
      )
      return [...new Set(names)]
    },
    readBytes: async (path, range) =>
      (await readFile(path)).slice(
        range?.offset,
        range && range.offset + range.length,
      ),
    writeBytes: (path, bytes) => writeFile(path, bytes.slice()),
    async appendBytes(path, bytes) {
      const previous = (await store.get(path)) ?? new Uint8Array()
      await writeAt(path, previous, bytes, previous.length)
    },
    writeBytesAt: async (path, bytes, offset) =>
      writeAt(path, await readFile(path), bytes, offset),
    writeText: (path, text) => writeFile(path, new TextEncoder().encode(text)),
    async moveFile(sourcePath, destinationPath) {
      await store.set(destinationPath, await readFile(sourcePath))
      await store.delete(sourcePath)
    },
    async remove(path) {
      await Promise.all((await listTree(path)).map(store.delete))
    },
    getFreeByteCount: async () => getFreeByteCount(),
    getUri: async (path) => createUri(path, await readFile(path)),
  }
}
