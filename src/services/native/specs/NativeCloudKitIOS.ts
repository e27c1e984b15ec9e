import { TurboModuleRegistry, type TurboModule } from 'react-native'

/** The iCloud account of the app's default CloudKit container. */
export interface Spec extends TurboModule {
  /** Rejects when the account status cannot be determined. */
  isAccountAvailable(): Promise<boolean>
  getUserRecordName(): Promise<string>
  fetchWebAuthToken(apiToken: string): Promise<string>
}

export default TurboModuleRegistry.getEnforcing<Spec>('CloudKitAccount')
