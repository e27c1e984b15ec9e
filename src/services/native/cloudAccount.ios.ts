import type { CloudAccount } from '@/services/cloudAccount'
import type { BuildConfig } from './buildConfig'
import { createICloudAccount } from './iCloudAccount'
import NativeCloudKit from './specs/NativeCloudKitIOS'

export function createCloudAccount(config: BuildConfig): CloudAccount {
  return createICloudAccount(NativeCloudKit, config.cloudKitApiToken)
}
