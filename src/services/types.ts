import type { AxiosInstance } from 'axios'
import type { AppConfig } from './appConfig'
import type { AppLifecycle } from './appLifecycle'
import type { Billing } from './billing'
import type { CaptureServices } from './capture'
import type { Clipboard } from './clipboard'
import type { CloudAccount } from './cloudAccount'
import type { DeviceInfo } from './deviceInfo'
import type { FileSystem } from './fileSystem'
import type { Haptics } from './haptics'
import type { ImportServices } from './import'
import type { Inbox } from './inbox'
import type { KeyValueStorage } from './keyValueStorage'
import type { Network } from './network'
import type { PlaybackServices } from './playback'
import type { SharingServices } from './sharing'
import type { SpeechServices } from './speech'
import type { SqlConnection } from './sqlConnection'

/** The capabilities that several features share. */
export interface CoreServices {
  apiClient: AxiosInstance
  appLifecycle: AppLifecycle
  billing: Billing
  clipboard: Clipboard
  cloudAccount: CloudAccount
  config: AppConfig
  deviceInfo: DeviceInfo
  fileSystem: FileSystem
  haptics: Haptics
  inbox: Inbox
  keyValueStorage: KeyValueStorage
  network: Network
  openSqlConnection: () => Promise<SqlConnection>
}

/** Everything that the app asks of the device. An entry point hands it to `App`. */
export type Services = CoreServices &
  CaptureServices &
  ImportServices &
  PlaybackServices &
  SharingServices &
  SpeechServices
