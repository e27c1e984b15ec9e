import { AxiosError } from 'axios'
import { createApiClient } from '@/api/client'
import { createFakeBilling } from '../../dev/fakes/billing'
import { createFakeCloudAccount } from '../../dev/fakes/cloudAccount'
import { createEmitter } from '../../dev/fakes/emitter'
import { createFakeFileSystem } from '../../dev/fakes/fileSystem'
import { failCommitsWhenFull } from '../../dev/fakes/fullStorage'
import { createFakeInbox } from '../../dev/fakes/inbox'
import { openMemoryConnection } from '../../dev/sqlite/memoryConnection'
import { createFakeCaptureServices } from './capture'
import { createFakeImportServices } from './import'
import { createFakePlaybackServices } from './playback'
import { createFakeSharingServices } from './sharing'
import { createFakeSpeechServices } from './speech'

const GIBIBYTE = 2 ** 30

/**
 * A whole device in memory, on real SQLite. Rendering the app again with the
 * same services is a restart. `device` holds the conditions that a test changes.
 */
export function createFakeServices({
  totalMemoryBytes = 4 * GIBIBYTE,
  connectionType = 'wifi',
} = {}) {
  const values = new Map()
  const files = new Map()
  const foreground = createEmitter()
  const backButton = createEmitter()
  const connectionChanges = createEmitter()
  let clipboardText = ''
  let sqlConnection

  const device = {
    billingMode: 'success',
    login: 'first',
    isStorageFull: false,
    /** Answers an axios request with `{ status, data, headers }`. Null is an unreachable server. */
    handleRequest: null,
    enterForeground: foreground.emit,
    pressBackButton: backButton.emitToNewest,
    setConnectionType(nextType) {
      connectionType = nextType
      connectionChanges.emit(nextType)
    },
  }

  const config = {
    serverUrl: 'https://server.test',
    shareBaseUrl: 'https://share.test',
    lyricsModel: null,
  }
  const apiClient = createApiClient(config.serverUrl)
  apiClient.defaults.adapter = async (request) => {
    if (connectionType === 'offline' || !device.handleRequest) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request)
    }
    const response = {
      headers: {},
      config: request,
      ...(await device.handleRequest(request)),
    }
    if (request.validateStatus(response.status)) return response
    throw new AxiosError(
      `Status ${response.status}`,
      AxiosError.ERR_BAD_RESPONSE,
      request,
      null,
      response,
    )
  }

  const keyValueStorage = {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  }

  const core = {
    device,
    apiClient,
    appLifecycle: {
      subscribeToForeground: foreground.subscribe,
      subscribeToBackButton: backButton.subscribe,
      hideSplashScreen: jest.fn(async () => undefined),
      openSystemSettings: jest.fn(async () => undefined),
    },
    billing: createFakeBilling(keyValueStorage, async () => device.billingMode),
    clipboard: {
      getText: async () => clipboardText,
      setText: async (text) => void (clipboardText = text),
    },
    cloudAccount: createFakeCloudAccount(() => device.login),
    config,
    deviceInfo: { totalMemoryBytes, regionCode: 'GB', appVersion: '1.0.0 (1)' },
    fileSystem: createFakeFileSystem({
      store: {
        get: async (path) => files.get(path),
        set: async (path, bytes) => void files.set(path, bytes),
        delete: async (path) => void files.delete(path),
        listPaths: async () => [...files.keys()],
      },
      getFreeByteCount: () => (device.isStorageFull ? 0 : 16 * GIBIBYTE),
      createUri: (path) => `file://${path}`,
    }),
    haptics: { trigger: jest.fn() },
    inbox: createFakeInbox(),
    keyValueStorage,
    network: {
      getConnectionType: () => connectionType,
      subscribe: connectionChanges.subscribe,
    },
    async openSqlConnection() {
      sqlConnection ??= await openMemoryConnection()
      return failCommitsWhenFull(sqlConnection, () => device.isStorageFull)
    },
  }

  return {
    ...core,
    ...createFakeCaptureServices(core),
    ...createFakeImportServices(core),
    ...createFakePlaybackServices(core),
    ...createFakeSharingServices(core),
    ...createFakeSpeechServices(core),
  }
}
