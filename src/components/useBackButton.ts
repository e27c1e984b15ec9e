import { useEffect, useEffectEvent } from 'react'
import { useServices } from '@/runtime/hooks'

/** Takes Android's back button while enabled. The handler enabled last goes first. */
export function useBackButton(onBack: () => void, isEnabled = true): void {
  const { appLifecycle } = useServices()
  const handleBack = useEffectEvent(onBack)
  useEffect(() => {
    if (isEnabled) return appLifecycle.subscribeToBackButton(() => handleBack())
  }, [appLifecycle, isEnabled])
}
