import {
  type AxiosInstance,
  type AxiosRequestConfig,
  isAxiosError,
} from 'axios'
import type { BatchLimits } from '@/domain/sync/batches'
import type { SyncRecord } from '@/domain/sync/record'
import type { components } from './schema'

type Schemas = components['schemas']

/** The server takes 4 MiB, and a UTF-16 code unit is at most 3 bytes of UTF-8. */
export const PUSH_LIMITS: BatchLimits = {
  maxRecordCount: 2000,
  maxLength: 1_000_000,
}

/** A full page is slow on a weak connection. */
const REQUEST_TIMEOUT_MS = 60_000

export interface SyncApi {
  pushChanges: (
    cursor: string | null,
    records: SyncRecord[],
  ) => Promise<Schemas['PushResult']>
  pullChanges: (
    cursor: string | null,
  ) => Promise<{ records: SyncRecord[]; cursor: string; hasMore: boolean }>
  deleteAccount: () => Promise<void>
}

interface SyncApiOptions {
  apiClient: AxiosInstance
  provider: Schemas['AccountProvider']
  deviceId: string
  token: string
  /** Called when the server refuses the token, which may have expired in mid-sync. */
  renewToken: () => Promise<string>
  signal?: AbortSignal
}

export function getErrorCode(error: unknown): Schemas['ErrorCode'] | undefined {
  return isAxiosError<Schemas['ErrorBody'] | undefined>(error)
    ? error.response?.data?.code
    : undefined
}

function encodeRecord(
  { type, id, songId, updatedAtMs, deleted, data }: SyncRecord,
  deviceId: string,
): Schemas['SyncRecord'] {
  return {
    type,
    id,
    songId,
    updatedAt: new Date(updatedAtMs).toISOString(),
    deviceId,
    deleted,
    data,
  }
}

function decodeRecord({
  type,
  id,
  songId,
  updatedAt,
  deleted,
  data,
}: Schemas['SyncRecord']): SyncRecord {
  return { type, id, songId, updatedAtMs: Date.parse(updatedAt), deleted, data }
}

export function createSyncApi(options: SyncApiOptions): SyncApi {
  const { apiClient, provider, deviceId, renewToken, signal } = options
  let { token } = options

  async function sendOnce<Body>(config: AxiosRequestConfig): Promise<Body> {
    const headers = {
      Authorization: `Bearer ${token}`,
      'X-Account-Provider': provider,
    }
    const response = await apiClient.request<Body>({
      ...config,
      headers,
      signal,
      timeout: REQUEST_TIMEOUT_MS,
    })
    return response.data
  }

  async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    try {
      return await sendOnce<Body>(config)
    } catch (error) {
      if (getErrorCode(error) !== 'unauthorized') throw error
      token = await renewToken()
      return sendOnce<Body>(config)
    }
  }

  return {
    pushChanges(cursor, records) {
      const data: Schemas['ChangeBatch'] = {
        records: records.map((record) => encodeRecord(record, deviceId)),
      }
      return sendRequest({
        method: 'POST',
        url: '/changes',
        params: { since: cursor },
        data,
      })
    },

    async pullChanges(cursor) {
      const page = await sendRequest<Schemas['ChangePage']>({
        method: 'GET',
        url: '/changes',
        params: { since: cursor },
      })
      return { ...page, records: page.records.map(decodeRecord) }
    },

    deleteAccount: () => sendRequest({ method: 'DELETE', url: '/account' }),
  }
}
