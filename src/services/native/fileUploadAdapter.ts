import type { AxiosAdapter } from 'axios'
import type { FileSystem } from '@/services/fileSystem'
import { generateId } from '@/services/generateId'

/**
 * Sends each `ArrayBuffer` body from a temporary file. React Native would
 * otherwise encode it as base64 in one step, on the JavaScript thread.
 * `sendRequest` must accept React Native's `{ uri }` body, as the XHR adapter does.
 */
export function createFileUploadAdapter(
  sendRequest: AxiosAdapter,
  fileSystem: FileSystem,
): AxiosAdapter {
  const directory = `${fileSystem.cacheDirectory}/uploads`
  // A kill during an upload leaves its file behind.
  const staleFileRemoval = fileSystem.remove(directory).catch(console.warn)

  return async (request) => {
    if (!(request.data instanceof ArrayBuffer)) return sendRequest(request)
    await staleFileRemoval
    const path = `${directory}/${generateId()}`
    try {
      await fileSystem.writeBytes(path, new Uint8Array(request.data))
      const uri = await fileSystem.getUri(path)
      return await sendRequest({ ...request, data: { uri } })
    } finally {
      await fileSystem.remove(path).catch(console.warn)
    }
  }
}
