import { Buffer } from 'buffer'
import type * as ReactNativeFs from 'react-native-fs'
import type { FileSystem } from '@/services/fileSystem'
import { decodeBase64, encodeBase64 } from './base64'
import { convertPathToFileUri } from './fileUri'

export function createFileSystem(fs: typeof ReactNativeFs): FileSystem {
  const getSize = async (path: string) => (await fs.stat(path)).size

  const createParentDirectory = (path: string) =>
    fs.mkdir(path.slice(0, path.lastIndexOf('/')))

  async function remove(path: string) {
    if (await fs.exists(path)) await fs.unlink(path)
  }

  async function writeBytes(path: string, bytes: Uint8Array) {
    await createParentDirectory(path)
    await fs.writeFile(path, encodeBase64(bytes), 'base64')
  }

  async function moveFile(sourcePath: string, destinationPath: string) {
    // Rejects for an absent source, before the destination is removed.
    await fs.stat(sourcePath)
    if (sourcePath === destinationPath) return
    await createParentDirectory(destinationPath)
    // iOS refuses to replace a file.
    await remove(destinationPath)
    await fs.moveFile(sourcePath, destinationPath)
  }

  return {
    documentsDirectory: fs.DocumentDirectoryPath,
    cacheDirectory: fs.CachesDirectoryPath,
    getSize,
    moveFile,
    remove,
    writeBytes,
    exists: (path) => fs.exists(path),
    async listDirectory(path) {
      return (await fs.exists(path)) ? fs.readdir(path) : []
    },
    async readBytes(path, range) {
      if (!range) return decodeBase64(await fs.readFile(path, 'base64'))
      // At the end of the file Android throws, and for length 0 iOS reads it all.
      const length = Math.min(
        range.length,
        (await getSize(path)) - range.offset,
      )
      if (length <= 0) return new Uint8Array()
      return decodeBase64(await fs.read(path, length, range.offset, 'base64'))
    },
    async appendBytes(path, bytes) {
      await createParentDirectory(path)
      await fs.appendFile(path, encodeBase64(bytes), 'base64')
    },
    writeBytesAt: (path, bytes, offset) =>
      fs.write(path, encodeBase64(bytes), offset, 'base64'),
    writeText: (path, text) => writeBytes(path, Buffer.from(text)),
    getFreeByteCount: async () => (await fs.getFSInfo()).freeSpace,
    getUri: async (path) => convertPathToFileUri(path),
  }
}
