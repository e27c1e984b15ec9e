import type { CloudAccount, CloudCredentials } from '@/services/cloudAccount'
import type { Spec as CloudKitModule } from './specs/NativeCloudKitIOS'

export function createICloudAccount(
  module: CloudKitModule,
  apiToken: string | null,
): CloudAccount {
  async function getCredentials(): Promise<CloudCredentials | null> {
    if (apiToken === null || !(await module.isAccountAvailable())) return null
    const [accountId, token] = await Promise.all([
      module.getUserRecordName(),
      module.fetchWebAuthToken(apiToken),
    ])
    return { accountId, token }
  }

  // An app cannot prompt for an iCloud account: only the system settings sign in.
  return {
    provider: 'icloud',
    getCredentials,
    requestCredentials: getCredentials,
  }
}
