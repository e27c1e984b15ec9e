import { del, get, keys, set } from 'idb-keyval'
import type { AppLifecycle } from '@/services/appLifecycle'
import type { KeyValueStorage } from '@/services/keyValueStorage'
import type { CoreServices, Services } from '@/services/types'
import { version } from '../../../package.json'
import { createFakeBilling, type FakeBilling } from '../../fakes/billing'
import { createFakeCloudAccount } from '../../fakes/cloudAccount'
import { createEmitter } from '../../fakes/emitter'
import { createFakeFileSystem } from '../../fakes/fileSystem'
import { createFakeInbox, type FakeInbox } from '../../fakes/inbox'
import { switches } from '../switches'
import { createPreviewApiClient } from './apiClient'
import { createPreviewCaptureServices } from './capture'
import { createPreviewImportServices } from './import'
import { createPreviewPlaybackServices } from './playback'
import { createPreviewSharingServices } from './sharing'
import { createPreviewSpeechServices } from './speech'
import { FAKE_MODEL_CONFIG } from './speech/fakeModel'
import { openSqlConnection } from './sqlConnection'

export type PreviewServices = Services & {
  billing: FakeBilling
  inbox: FakeInbox
}

const GIBIBYTE = 2 ** 30
const STORE_DELAY_MS = 600

const keyValueStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
}

function createAppLifecycle(): AppLifecycle {
  const foreground = createEmitter()
  const backButton = createEmitter()
  document.addEventListener(
    'visibilitychange',
    () => !document.hidden && foreground.emit(),
  )
  window.addEventListener(
    'keydown',
    ({ key }) => key === 'Escape' && backButton.emitToNewest(),
    true,
  )
  return {
    subscribeToForeground: foreground.subscribe,
    subscribeToBackButton: backButton.subscribe,
    hideSplashScreen: async () => document.getElementById('splash')?.remove(),
    async openSystemSettings() {
      switches.setState({ permissions: 'granted' })
      foreground.emit()
    },
  }
}

export function createPreviewServices(): PreviewServices {
  // Vite forwards this path to the Go server.
  const serverUrl = `${location.origin}/api`
  const core = {
    apiClient: createPreviewApiClient(serverUrl),
    appLifecycle: createAppLifecycle(),
    billing: createFakeBilling(keyValueStorage, async () => {
      await new Promise((resolve) => setTimeout(resolve, STORE_DELAY_MS))
      return switches.getState().billingResult
    }),
    clipboard: {
      getText: () => navigator.clipboard.readText(),
      setText: (text) => navigator.clipboard.writeText(text),
    },
    cloudAccount: createFakeCloudAccount(() => {
      const { login } = switches.getState()
      return login === 'none' ? null : login
    }),
    config: {
      serverUrl,
      shareBaseUrl: location.origin,
      lyricsModel: FAKE_MODEL_CONFIG,
    },
    deviceInfo: {
      totalMemoryBytes: parseInt(switches.getState().memory) * GIBIBYTE,
      regionCode: new Intl.Locale(navigator.language).maximize().region ?? 'GB',
      appVersion: `${version} (preview)`,
    },
    fileSystem: createFakeFileSystem({
      store: { get, set, delete: (path) => del(path), listPaths: keys },
      getFreeByteCount: () =>
        switches.getState().storage === 'full' ? 0 : 16 * GIBIBYTE,
      createUri: (_path, bytes) =>
        URL.createObjectURL(new Blob([bytes.slice()])),
    }),
    haptics: { trigger: () => undefined },
    inbox: createFakeInbox(),
    keyValueStorage,
    network: {
      getConnectionType: () => switches.getState().network,
      subscribe: (listener) =>
        switches.subscribe(
          ({ network }, previous) =>
            network !== previous.network && listener(network),
        ),
    },
    openSqlConnection,
  } satisfies CoreServices
  return {
    ...core,
    ...createPreviewCaptureServices(core),
    ...createPreviewImportServices(core),
    ...createPreviewPlaybackServices(core),
    ...createPreviewSharingServices(core),
    ...createPreviewSpeechServices(core),
  }
}
