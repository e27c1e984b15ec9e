import type { CloudAccount } from '@/services/cloudAccount'
import type { BuildConfig } from './buildConfig'

/** One file per platform, because each module is linked on only one of them. */
export function createCloudAccount(config: BuildConfig): CloudAccount
