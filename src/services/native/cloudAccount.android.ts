import { GoogleSignin } from '@react-native-google-signin/google-signin'
import type { CloudAccount } from '@/services/cloudAccount'
import type { BuildConfig } from './buildConfig'
import { createGoogleAccount } from './googleAccount'

export function createCloudAccount(config: BuildConfig): CloudAccount {
  return createGoogleAccount(GoogleSignin, config.googleWebClientId)
}
