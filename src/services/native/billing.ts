import { z } from 'zod'
import type { AppLifecycle } from '@/services/appLifecycle'
import type { Billing } from '@/services/billing'
import type { Spec as BillingModule } from './specs/NativeBilling'

/** The non-consumable product in App Store Connect and in the Play Console. */
const UNLOCK_PRODUCT_ID = 'app.earsheet.unlock'

const purchaseResultSchema = z.enum(['purchased', 'pending', 'cancelled'])

export function createBilling(
  module: BillingModule,
  appLifecycle: Pick<AppLifecycle, 'subscribeToForeground'>,
): Billing {
  module.startObserving()

  const isUnlocked = () => module.isOwned(UNLOCK_PRODUCT_ID)
  let purchaseCount = 0

  return {
    isUnlocked,
    getPrice: () => module.getPrice(UNLOCK_PRODUCT_ID),
    async purchase() {
      const result = purchaseResultSchema.parse(
        await module.purchase(UNLOCK_PRODUCT_ID),
      )
      if (result === 'purchased') purchaseCount++
      return result
    },
    async restore() {
      await module.syncPurchases()
      return isUnlocked()
    },
    subscribe(listener) {
      let latestQueryId = 0

      async function reportOwnership() {
        const queryId = ++latestQueryId
        const purchaseCountAtStart = purchaseCount
        // A failed query says nothing about ownership, so it must not lock the
        // app. The next foreground queries again.
        const isOwned = await isUnlocked().catch(() => null)
        // Closing the store's payment sheet is a foreground, whose query can predate the purchase.
        const isStale =
          queryId !== latestQueryId || purchaseCount !== purchaseCountAtStart
        if (isOwned !== null && !isStale) listener(isOwned)
      }

      const startQuery = () => void reportOwnership()
      const subscription = module.onPurchasesChanged(startQuery)
      // Play reports neither refunds nor purchases made while the app was away.
      const unsubscribeFromForeground =
        appLifecycle.subscribeToForeground(startQuery)
      return () => {
        latestQueryId++
        subscription.remove()
        unsubscribeFromForeground()
      }
    },
  }
}
