import type { FileSystem } from '@/services/fileSystem'
import {
  formatRangeHeader,
  type ModelTransfer,
} from '@/services/speech/modelTransfer'

/** Holds whole files in memory, which suits the small fake model only. */
export function createFetchModelTransfer(
  fileSystem: FileSystem,
): ModelTransfer {
  return {
    createDirectoryWithoutBackup: async () => {},

    async downloadRange({ url, range, destinationPath, signal, onProgress }) {
      const response = await fetch(url, {
        headers: { Range: formatRangeHeader(range) },
        signal,
      })
      const totalByteCount = Number(
        response.headers.get('Content-Length') ?? -1,
      )
      const reader = response.body?.getReader()
      const blocks: Uint8Array<ArrayBuffer>[] = []
      let receivedByteCount = 0
      while (reader) {
        const { done, value } = await reader.read()
        if (done) break
        blocks.push(value)
        receivedByteCount += value.length
        onProgress(receivedByteCount, totalByteCount)
      }
      const body = await new Blob(blocks).arrayBuffer()
      await fileSystem.writeBytes(destinationPath, new Uint8Array(body))
      return response.status
    },

    async appendFile(sourcePath, destinationPath) {
      const bytes = await fileSystem.readBytes(sourcePath)
      await fileSystem.appendBytes(destinationPath, bytes)
    },

    async computeSha256(path) {
      const bytes = new Uint8Array(await fileSystem.readBytes(path))
      const digest = new Uint8Array(
        await crypto.subtle.digest('SHA-256', bytes),
      )
      return Array.from(digest, (byte) =>
        byte.toString(16).padStart(2, '0'),
      ).join('')
    },
  }
}
