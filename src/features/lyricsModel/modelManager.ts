import { createStore, type StoreApi } from 'zustand/vanilla'
import {
  hasMemoryForModel,
  type ModelState,
  type ModelStatus,
  type UnsupportedReason,
} from '@/domain/lyricsModel/modelState'
import type { LyricsModelConfig } from '@/services/appConfig'
import type { Services } from '@/services/types'
import {
  DEFAULT_DOWNLOAD_POLICY,
  type Download,
  downloadMissingRanges,
  type DownloadPolicy,
  installModel,
  ModelDownloadError,
} from './downloadModel'
import { getModelPaths, getSizeOrZero, removeStaleFiles } from './modelFiles'

type ModelServices = Pick<
  Services,
  | 'appLifecycle'
  | 'config'
  | 'deviceInfo'
  | 'fileSystem'
  | 'modelTransfer'
  | 'network'
>

/** No action rejects: a failure becomes the `failed` state. */
export interface ModelManager {
  store: StoreApi<ModelState>
  /** Reads the state from disk and follows the network. Returns the function that stops. */
  start: () => () => void
  /** Begins, resumes or retries the download. */
  requestDownload: () => void
  pauseDownload: () => void
  /** Deletes the model or its unfinished download. */
  removeModel: () => void
}

function createUnsupportedManager(reason: UnsupportedReason): ModelManager {
  const doNothing = () => {}
  return {
    store: createStore<ModelState>(() => ({
      status: 'notSupported',
      reason,
      bytesDone: 0,
      bytesTotal: 0,
    })),
    start: () => doNothing,
    requestDownload: doNothing,
    pauseDownload: doNothing,
    removeModel: doNothing,
  }
}

function createSupportedManager(
  services: ModelServices,
  config: LyricsModelConfig,
  policy: DownloadPolicy,
): ModelManager {
  const { appLifecycle, fileSystem, modelTransfer, network } = services
  const paths = getModelPaths(fileSystem, config)
  const bytesTotal = config.byteCount
  const store = createStore<ModelState>(() => ({
    status: 'checking',
    bytesDone: 0,
    bytesTotal,
  }))
  let queue = Promise.resolve()
  let currentRun = new AbortController()

  function setStatus(status: ModelStatus, bytesDone: number): void {
    store.setState({ ...status, bytesDone, bytesTotal }, true)
  }

  /** The files on disk and the connection decide the state; nothing else is stored. */
  async function advanceState(signal: AbortSignal): Promise<void> {
    if (await fileSystem.exists(paths.model)) {
      return setStatus({ status: 'ready' }, bytesTotal)
    }
    const bytesDone = await getSizeOrZero(fileSystem, paths.part)
    const download: Download = {
      services,
      config,
      paths,
      policy,
      signal,
      onProgress: (byteCount) => store.setState({ bytesDone: byteCount }),
    }
    if (bytesDone < bytesTotal) {
      if (!(await fileSystem.exists(paths.request))) {
        return setStatus(
          (await fileSystem.exists(paths.part))
            ? { status: 'paused', reason: 'user' }
            : { status: 'notDownloaded' },
          bytesDone,
        )
      }
      const connectionType = network.getConnectionType()
      if (connectionType !== 'wifi') {
        return setStatus(
          { status: 'paused', reason: connectionType },
          bytesDone,
        )
      }
      setStatus({ status: 'downloading' }, bytesDone)
      await downloadMissingRanges(download)
      if (signal.aborted) return
    }
    setStatus({ status: 'verifying' }, bytesTotal)
    await installModel(download)
    setStatus({ status: 'ready' }, bytesTotal)
  }

  async function reportFailure(error: unknown): Promise<void> {
    // Every other rejection comes from the file system.
    const reason =
      error instanceof ModelDownloadError ? error.reason : 'storage'
    // Only a lost connection is retried unasked: the others could repeat a whole download.
    const [partSize] = await Promise.allSettled([
      getSizeOrZero(fileSystem, paths.part),
      reason === 'connection' || fileSystem.remove(paths.request),
    ])
    setStatus(
      { status: 'failed', reason },
      partSize.status === 'fulfilled' ? partSize.value : 0,
    )
  }

  /** Stops the running download, applies `changeFiles`, then continues from the result. */
  function restartRun(changeFiles?: () => Promise<void>): void {
    currentRun.abort()
    currentRun = new AbortController()
    const { signal } = currentRun
    queue = queue
      .then(async () => {
        await changeFiles?.()
        if (!signal.aborted) await advanceState(signal)
      })
      .catch(reportFailure)
  }

  function hasLostConnection(): boolean {
    const state = store.getState()
    return state.status === 'failed' && state.reason === 'connection'
  }

  return {
    store,
    start() {
      restartRun(() => removeStaleFiles(fileSystem, paths))
      const unsubscribeFromNetwork = network.subscribe(() => {
        // Any other failure stays on screen until the user acts on it.
        if (store.getState().status !== 'failed' || hasLostConnection())
          restartRun()
      })
      // iOS closes the connections of a suspended app.
      const unsubscribeFromForeground = appLifecycle.subscribeToForeground(
        () => {
          if (hasLostConnection()) restartRun()
        },
      )
      return () => {
        unsubscribeFromNetwork()
        unsubscribeFromForeground()
        currentRun.abort()
      }
    },
    requestDownload: () =>
      restartRun(async () => {
        await modelTransfer.createDirectoryWithoutBackup(paths.directory)
        await fileSystem.writeText(paths.request, '')
      }),
    pauseDownload: () =>
      restartRun(async () => {
        await fileSystem.remove(paths.request)
        // Before the first range ends, an empty part file is what records the pause.
        await fileSystem.appendBytes(paths.part, new Uint8Array())
      }),
    removeModel: () => restartRun(() => fileSystem.remove(paths.directory)),
  }
}

export function createModelManager(
  services: ModelServices,
  policy = DEFAULT_DOWNLOAD_POLICY,
): ModelManager {
  const config = services.config.lyricsModel
  if (!config) return createUnsupportedManager('notConfigured')
  return hasMemoryForModel(services.deviceInfo.totalMemoryBytes)
    ? createSupportedManager(services, config, policy)
    : createUnsupportedManager('memory')
}
