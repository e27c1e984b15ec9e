import { type AxiosInstance, isAxiosError } from 'axios'
import { encodeWav } from '@/domain/audio/wav'
import {
  CHUNK_SAMPLE_RATE,
  ChunkRejectedError,
  type LyricsRecognizer,
} from '@/domain/lyrics/recognizer'
import type { components, operations } from './schema'

type ChunkQuery = operations['recognizeChunk']['parameters']['query']

const PERMANENT_STATUSES = [400, 413]

export function createOnlineRecognizer(
  apiClient: AxiosInstance,
): LyricsRecognizer {
  return {
    async recognizeChunk({ index, offsetSec, samples }, language) {
      const params: ChunkQuery = {
        index,
        offsetSec,
        language: language ?? undefined,
      }
      try {
        const { data } = await apiClient.post<
          components['schemas']['Transcript']
        >('/lyrics/chunks', encodeWav(samples, CHUNK_SAMPLE_RATE).buffer, {
          params,
          headers: { 'Content-Type': 'audio/wav' },
        })
        return data
      } catch (error) {
        if (
          isAxiosError(error) &&
          PERMANENT_STATUSES.includes(error.response?.status ?? 0)
        ) {
          throw new ChunkRejectedError(
            `The server rejected chunk ${index}: ${error.message}`,
          )
        }
        throw error
      }
    },
  }
}

/** How long the server asked the app to wait; 0 when it did not. */
export function getRetryAfterMs(error: unknown): number {
  return isAxiosError(error)
    ? 1000 * (Number(error.response?.headers['retry-after']) || 0)
    : 0
}
