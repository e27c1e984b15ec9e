import {
  type FailureReason,
  getRequiredFreeByteCount,
  isTransientHttpStatus,
} from '@/domain/lyricsModel/modelState'
import type { LyricsModelConfig } from '@/services/appConfig'
import type { ByteRange } from '@/services/fileSystem'
import type { Services } from '@/services/types'
import { getSizeOrZero, type ModelPaths } from './modelFiles'

export interface DownloadPolicy {
  /** A dropped connection loses at most this much. */
  rangeByteCount: number
  /** One delay for each retry of a range. */
  retryDelaysMs: number[]
  /** Android has no read timeout for a download to a file. */
  stallTimeoutMs: number
}

export const DEFAULT_DOWNLOAD_POLICY: DownloadPolicy = {
  rangeByteCount: 8 * 1024 * 1024,
  retryDelaysMs: [1000, 3000, 9000],
  stallTimeoutMs: 30_000,
}

export interface Download {
  services: Pick<Services, 'fileSystem' | 'modelTransfer'>
  config: LyricsModelConfig
  paths: ModelPaths
  policy: DownloadPolicy
  signal: AbortSignal
  onProgress: (bytesDone: number) => void
}

export class ModelDownloadError extends Error {
  readonly reason: FailureReason

  constructor(reason: FailureReason, message: string) {
    super(message)
    this.reason = reason
  }
}

type RangeOutcome = 'complete' | 'interrupted' | 'refused'

const PARTIAL_CONTENT = 206

function waitUnlessAborted(
  delayMs: number,
  signal: AbortSignal,
): Promise<void> {
  return new Promise((resolve) => {
    const endWait = () => {
      clearTimeout(timer)
      signal.removeEventListener('abort', endWait)
      resolve()
    }
    const timer = setTimeout(endWait, delayMs)
    signal.addEventListener('abort', endWait)
  })
}

async function requestRange(
  download: Download,
  range: ByteRange,
): Promise<RangeOutcome> {
  const { services, config, paths, policy, signal } = download
  const request = new AbortController()
  const abortRequest = () => request.abort()
  let stallTimer = setTimeout(abortRequest, policy.stallTimeoutMs)
  let isOversized = false

  function handleProgress(receivedByteCount: number, totalByteCount: number) {
    if (request.signal.aborted) return
    clearTimeout(stallTimer)
    stallTimer = setTimeout(abortRequest, policy.stallTimeoutMs)
    // A server that ignores Range sends the whole model for every range.
    isOversized = Math.max(receivedByteCount, totalByteCount) > range.length
    if (isOversized) abortRequest()
    else download.onProgress(range.offset + receivedByteCount)
  }

  signal.addEventListener('abort', abortRequest)
  try {
    const statusCode = await services.modelTransfer.downloadRange({
      url: config.url,
      range,
      destinationPath: paths.range,
      signal: request.signal,
      onProgress: handleProgress,
    })
    if (isTransientHttpStatus(statusCode)) return 'interrupted'
    if (statusCode !== PARTIAL_CONTENT) return 'refused'
    const size = await getSizeOrZero(services.fileSystem, paths.range)
    return size === range.length ? 'complete' : 'interrupted'
  } catch {
    return isOversized ? 'refused' : 'interrupted'
  } finally {
    abortRequest()
    clearTimeout(stallTimer)
    signal.removeEventListener('abort', abortRequest)
  }
}

async function appendRange(
  { services, paths }: Download,
  range: ByteRange,
): Promise<void> {
  await services.modelTransfer.appendFile(paths.range, paths.part)
  // iOS reports no error when a write fails for lack of space.
  const size = await getSizeOrZero(services.fileSystem, paths.part)
  const expectedSize = range.offset + range.length
  if (size !== expectedSize) {
    throw new ModelDownloadError(
      'storage',
      `part file has ${size} bytes after an append, expected ${expectedSize}`,
    )
  }
}

async function checkFreeSpace(
  { services, config }: Download,
  bytesDone: number,
): Promise<void> {
  const freeByteCount = await services.fileSystem.getFreeByteCount()
  const requiredByteCount = getRequiredFreeByteCount(
    bytesDone,
    config.byteCount,
  )
  if (freeByteCount < requiredByteCount) {
    throw new ModelDownloadError(
      'storage',
      `${freeByteCount} bytes are free, ${requiredByteCount} are required`,
    )
  }
}

/** Fills the part file from where it ends. Returns early when `signal` aborts. */
export async function downloadMissingRanges(download: Download): Promise<void> {
  const { services, config, paths, policy, signal } = download
  let offset = await getSizeOrZero(services.fileSystem, paths.part)
  let retryCount = 0
  try {
    while (offset < config.byteCount) {
      // A cancelled native request may still hold the previous file open.
      await services.fileSystem.remove(paths.range)
      await checkFreeSpace(download, offset)
      if (signal.aborted) return
      const length = Math.min(policy.rangeByteCount, config.byteCount - offset)
      const outcome = await requestRange(download, { offset, length })
      if (outcome === 'complete') {
        await appendRange(download, { offset, length })
        offset += length
        retryCount = 0
        download.onProgress(offset)
      } else if (signal.aborted) {
        return
      } else if (outcome === 'refused') {
        throw new ModelDownloadError(
          'server',
          `server refused the range at offset ${offset}`,
        )
      } else if (retryCount < policy.retryDelaysMs.length) {
        await waitUnlessAborted(policy.retryDelaysMs[retryCount], signal)
        retryCount += 1
      } else {
        throw new ModelDownloadError(
          'connection',
          `range at offset ${offset} failed after ${retryCount} retries`,
        )
      }
    }
  } finally {
    await services.fileSystem.remove(paths.range)
  }
}

/** Makes the complete part file the model, or discards it when its checksum differs. */
export async function installModel({
  services,
  config,
  paths,
}: Download): Promise<void> {
  const sha256 = await services.modelTransfer.computeSha256(paths.part)
  if (sha256 !== config.sha256) {
    await services.fileSystem.remove(paths.part)
    throw new ModelDownloadError(
      'checksum',
      `SHA-256 is ${sha256}, expected ${config.sha256}`,
    )
  }
  await services.fileSystem.moveFile(paths.part, paths.model)
  await services.fileSystem.remove(paths.request)
}
