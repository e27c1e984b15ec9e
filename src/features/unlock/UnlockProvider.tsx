import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useState,
} from 'react'
import { useRuntime } from '@/runtime/hooks'
import { UnlockOffer } from './UnlockOffer'
import { ShowOfferContext } from './useSongAllowance'

type OfferResolver = (isUnlocked: boolean) => void

/** Keeps the stored unlock in step with the store, and shows the offer on request. */
export function UnlockProvider({
  children,
}: {
  children: ReactNode
}): ReactElement {
  const { entitlement, services } = useRuntime()
  const [resolvers, setResolvers] = useState<OfferResolver[]>([])

  useEffect(() => {
    const saveUnlocked = (unlocked: boolean): void => {
      entitlement.update({ unlocked }).catch(console.warn)
    }
    // An unreachable store says nothing about the purchase, so the stored answer stands.
    services.billing.isUnlocked().then(saveUnlocked, () => undefined)
    return services.billing.subscribe(saveUnlocked)
  }, [entitlement, services])

  const showOffer = useCallback(
    () =>
      new Promise<boolean>((resolve) =>
        setResolvers((others) => [...others, resolve]),
      ),
    [],
  )

  function closeOffer(): void {
    resolvers.forEach((resolve) => resolve(entitlement.getState().unlocked))
    setResolvers([])
  }

  return (
    <ShowOfferContext value={showOffer}>
      {children}
      {resolvers.length > 0 && <UnlockOffer onClose={closeOffer} />}
    </ShowOfferContext>
  )
}
