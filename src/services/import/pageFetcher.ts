import axios from 'axios'
import { ImportError } from '@/domain/import/importError'
import { LIMITS } from '@/domain/import/limits'

export interface PageFetcher {
  /** Downloads a page that the user shared. Rejects with an `ImportError`. */
  fetchPage: (address: string, signal: AbortSignal) => Promise<Uint8Array>
}

const TIMEOUT_MS = 20_000

export function createPageFetcher(timeoutMs = TIMEOUT_MS): PageFetcher {
  const maxByteCount = LIMITS.htmlLength.max
  return {
    async fetchPage(address, signal) {
      const controller = new AbortController()
      const abortRequest = (): void => controller.abort()
      // axios's own timeout restarts whenever a byte arrives on some platforms.
      const timer = setTimeout(abortRequest, timeoutMs)
      signal.addEventListener('abort', abortRequest)
      let isTooLarge = false
      try {
        const { data } = await axios.get<ArrayBuffer>(address, {
          headers: {
            Accept: 'text/html, text/plain, application/pdf, image/*',
          },
          responseType: 'arraybuffer',
          withCredentials: false,
          signal: controller.signal,
          // React Native ignores `maxContentLength`.
          onDownloadProgress({ loaded, total = 0 }) {
            isTooLarge = Math.max(loaded, total) > maxByteCount
            if (isTooLarge) abortRequest()
          },
        })
        return new Uint8Array(data)
      } catch (error) {
        throw new ImportError(
          isTooLarge ? 'htmlTooLarge' : 'pageUnavailable',
          `Request failed: ${String(error)}`,
        )
      } finally {
        clearTimeout(timer)
        signal.removeEventListener('abort', abortRequest)
      }
    },
  }
}
