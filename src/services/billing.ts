export type PurchaseResult = 'purchased' | 'pending' | 'cancelled'

/** The store's view of the one-time unlock. Each call rejects when the store fails. */
export interface Billing {
  /** The store's localised price, such as `€9.99`. */
  getPrice: () => Promise<string>
  purchase: () => Promise<PurchaseResult>
  /** Asks the store to check the account again, then answers as `isUnlocked`. */
  restore: () => Promise<boolean>
  isUnlocked: () => Promise<boolean>
  /**
   * Reports a change made outside `purchase`, such as an approved pending
   * purchase or a refund. Returns the function that unsubscribes.
   */
  subscribe: (listener: (isUnlocked: boolean) => void) => () => void
}
