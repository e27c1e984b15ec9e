import type { Billing } from '@/services/billing'
import type { KeyValueStorage } from '@/services/keyValueStorage'
import { createEmitter } from './emitter'

export type BillingMode = 'success' | 'pending' | 'cancel' | 'error'

export interface FakeBilling extends Billing {
  /** Changes the purchase in the store: an approval when true, a refund when false. */
  setOwned: (isOwned: boolean) => Promise<void>
}

const OWNED_KEY = 'fakeStore.isOwned'

export function createFakeBilling(
  storage: KeyValueStorage,
  waitForMode: () => Promise<BillingMode>,
): FakeBilling {
  const changes = createEmitter<boolean>()

  async function connectToStore(): Promise<BillingMode> {
    const mode = await waitForMode()
    if (mode === 'error') throw new Error('The fake store is unavailable')
    return mode
  }

  async function isUnlocked(): Promise<boolean> {
    await connectToStore()
    return (await storage.getItem(OWNED_KEY)) === 'true'
  }

  return {
    getPrice: () => connectToStore().then(() => '€14.99'),
    async purchase() {
      const mode = await connectToStore()
      if (mode === 'cancel') return 'cancelled'
      if (mode === 'pending') return 'pending'
      await storage.setItem(OWNED_KEY, 'true')
      return 'purchased'
    },
    restore: isUnlocked,
    isUnlocked,
    subscribe: changes.subscribe,
    async setOwned(isOwned) {
      await storage.setItem(OWNED_KEY, String(isOwned))
      changes.emit(isOwned)
    },
  }
}
