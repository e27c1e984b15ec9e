import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import Clipboard from '@react-native-clipboard/clipboard'
import NetInfo from '@react-native-community/netinfo'
import { getAdapter } from 'axios'
import Config from 'react-native-config'
import {
  getBuildNumber,
  getTotalMemorySync,
  getVersion,
} from 'react-native-device-info'
import ReactNativeFs from 'react-native-fs'
import { getCountry } from 'react-native-localize'
import { createApiClient } from '@/api/client'
import type { CoreServices, Services } from '@/services/types'
import { appLifecycle } from './appLifecycle'
import { createBilling } from './billing'
import { parseBuildConfig } from './buildConfig'
import { createNativeCaptureServices } from './capture'
import { createCloudAccount } from './cloudAccount'
import { createFileSystem } from './fileSystem'
import { createFileUploadAdapter } from './fileUploadAdapter'
import { haptics } from './haptics'
import { createNativeImportServices } from './import'
import { createInbox } from './inbox'
import { createNetwork } from './network'
import { createNativePlaybackServices } from './playback'
import { createNativeSharingServices } from './sharing'
import NativeBilling from './specs/NativeBilling'
import NativeInbox from './specs/NativeInbox'
import { createNativeSpeechServices } from './speech'
import { openSqlConnection } from './sqlConnection'

function createCoreServices(): CoreServices {
  const buildConfig = parseBuildConfig(Config, { isDebugBuild: __DEV__ })
  const config = buildConfig.app
  const fileSystem = createFileSystem(ReactNativeFs)
  const apiClient = createApiClient(config.serverUrl)
  apiClient.defaults.adapter = createFileUploadAdapter(
    getAdapter('xhr'),
    fileSystem,
  )
  return {
    apiClient,
    appLifecycle,
    billing: createBilling(NativeBilling, appLifecycle),
    clipboard: {
      getText: () => Clipboard.getString(),
      setText: async (text) => Clipboard.setString(text),
    },
    cloudAccount: createCloudAccount(buildConfig),
    config,
    deviceInfo: {
      totalMemoryBytes: getTotalMemorySync(),
      regionCode: getCountry(),
      appVersion: `${getVersion()} (${getBuildNumber()})`,
    },
    fileSystem,
    haptics,
    inbox: createInbox(NativeInbox, { appLifecycle, config, fileSystem }),
    keyValueStorage: createAsyncStorage('earsheet'),
    network: createNetwork(NetInfo),
    openSqlConnection,
  }
}

export function createNativeServices(): Services {
  const core = createCoreServices()
  return {
    ...core,
    ...createNativeCaptureServices(core),
    ...createNativeImportServices(core),
    ...createNativePlaybackServices(core),
    ...createNativeSharingServices(core),
    ...createNativeSpeechServices(core),
  }
}
