import { useState } from 'react'
import { useRuntime } from '@/runtime/hooks'

export type PurchaseOutcome =
  'pending' | 'purchaseFailed' | 'restoreFailed' | 'nothingToRestore'
type PurchaseStatus = 'idle' | 'purchasing' | 'restoring' | PurchaseOutcome

interface Purchase {
  status: PurchaseStatus
  /** What the last attempt ended in, when the user needs to be told. */
  outcome: PurchaseOutcome | null
  purchaseUnlock: () => void
  restoreUnlock: () => void
}

export function usePurchase(): Purchase {
  const { entitlement, services } = useRuntime()
  const [status, setStatus] = useState<PurchaseStatus>('idle')
  const isBusy = status === 'purchasing' || status === 'restoring'

  function saveUnlocked(unlocked: boolean): void {
    // The store answers again at each launch, so a failed write loses no purchase.
    entitlement.update({ unlocked }).catch(console.warn)
    if (unlocked) services.haptics.trigger('success')
  }

  return {
    status,
    outcome: isBusy || status === 'idle' ? null : status,
    purchaseUnlock() {
      if (isBusy) return
      setStatus('purchasing')
      services.billing.purchase().then(
        (result) => {
          if (result === 'purchased') saveUnlocked(true)
          setStatus(result === 'pending' ? 'pending' : 'idle')
        },
        () => setStatus('purchaseFailed'),
      )
    },
    restoreUnlock() {
      if (isBusy) return
      setStatus('restoring')
      services.billing.restore().then(
        (isUnlocked) => {
          saveUnlocked(isUnlocked)
          setStatus(isUnlocked ? 'idle' : 'nothingToRestore')
        },
        () => setStatus('restoreFailed'),
      )
    },
  }
}
