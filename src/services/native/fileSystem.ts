import { Buffer } from 'buffer'
import type * as ReactNativeFs from 'react-native-fs'
import type { FileSystem } from '@/services/fileSystem'
import { decodeBase64, encodeBase64 } from './base64'
import { convertPathToFileUri } from './fileUri'

/** The most that one step encodes as base64, so that a long write drops no frame. */
export const WRITE_STEP_BYTE_COUNT = 64 * 1024

export function createFileSystem(fs: typeof ReactNativeFs): FileSystem {
  const getSize = async (path: string) => (await fs.stat(path)).size

  const createParentDirectory = (path: string) =>
    fs.mkdir(path.slice(0, path.lastIndexOf('/')))

  async function remove(path: string) {
    if (await fs.exists(path)) await fs.unlink(path)
  }

  async function writeInSteps(
    path: string,
    bytes: Uint8Array,
    firstMethod: 'writeFile' | 'appendFile',
  ) {
    const encodeStep = (offset: number) =>
      encodeBase64(bytes.subarray(offset, offset + WRITE_STEP_BYTE_COUNT))
    await createParentDirectory(path)
    await fs[firstMethod](path, encodeStep(0), 'base64')
    for (
      let offset = WRITE_STEP_BYTE_COUNT;
      offset < bytes.length;
      offset += WRITE_STEP_BYTE_COUNT
    ) {
      await fs.appendFile(path, encodeStep(offset), 'base64')
    }
  }

  const writeBytes = (path: string, bytes: Uint8Array) =>
    writeInSteps(path, bytes, 'writeFile')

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
    appendBytes: (path, bytes) => writeInSteps(path, bytes, 'appendFile'),
    writeBytesAt: (path, bytes, offset) =>
      fs.write(path, encodeBase64(bytes), offset, 'base64'),
    writeText: (path, text) => writeBytes(path, Buffer.from(text)),
    getFreeByteCount: async () => (await fs.getFSInfo()).freeSpace,
    getUri: async (path) => convertPathToFileUri(path),
  }
}
