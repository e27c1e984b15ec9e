import type { CloudAccount, CloudCredentials } from '@/services/cloudAccount'

/** The development server accepts the token `test:<login>`. A null login is no account. */
export function createFakeCloudAccount(
  getLogin: () => string | null,
): CloudAccount {
  async function getCredentials(): Promise<CloudCredentials | null> {
    const login = getLogin()
    return login === null ? null : { accountId: login, token: `test:${login}` }
  }
  return {
    provider: 'google',
    getCredentials,
    requestCredentials: getCredentials,
  }
}
