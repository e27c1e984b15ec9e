import type BlobUtil from 'react-native-blob-util'
import type * as ReactNativeFs from 'react-native-fs'
import {
  formatRangeHeader,
  type ModelTransfer,
} from '@/services/speech/modelTransfer'

/**
 * react-native-fs only makes the directory. On iOS its download never settles when
 * a resumable connection drops, and its hash reads the whole file into memory.
 */
export function createModelTransfer(
  blobUtil: Pick<typeof BlobUtil, 'config' | 'fs'>,
  fs: Pick<typeof ReactNativeFs, 'mkdir'>,
): ModelTransfer {
  return {
    // Android ignores the option; the manifest's backup rules name the directory.
    createDirectoryWithoutBackup: (path) =>
      fs.mkdir(path, { NSURLIsExcludedFromBackupKey: true }),

    async downloadRange({ url, range, destinationPath, signal, onProgress }) {
      // wifiOnly holds even before the app hears that the connection has changed.
      const task = blobUtil
        .config({ path: destinationPath, overwrite: true, wifiOnly: true })
        .fetch('GET', url, {
          Range: formatRangeHeader(range),
          // iOS caches responses by URL, and a compressed body has other offsets.
          'Cache-Control': 'no-store',
          'Accept-Encoding': 'identity',
        })
        .progress(onProgress)
      const cancelTask = () => void task.cancel()
      signal.addEventListener('abort', cancelTask)
      try {
        return (await task).info().status
      } finally {
        signal.removeEventListener('abort', cancelTask)
      }
    },

    async appendFile(sourcePath, destinationPath) {
      await blobUtil.fs.appendFile(destinationPath, sourcePath, 'uri')
    },

    computeSha256: (path) => blobUtil.fs.hash(path, 'sha256'),
  }
}
