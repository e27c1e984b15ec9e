export interface CloudCredentials {
  /** Stable for one account, so that a change of account can be detected. */
  accountId: string
  token: string
}

/** The platform's personal cloud account, which keys sync. */
export interface CloudAccount {
  provider: 'icloud' | 'google'
  /** Fetches a fresh token without a prompt. Null when no account is available. */
  getCredentials: () => Promise<CloudCredentials | null>
  /** Like `getCredentials`, but may ask the user to choose an account. */
  requestCredentials: () => Promise<CloudCredentials | null>
}
