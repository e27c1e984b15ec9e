import { useEffect, useEffectEvent } from 'react'
import { useIsScreenFocused } from '@/navigation/useIsScreenFocused'
import { useServices } from '@/runtime/hooks'

/** Takes Android's back button while enabled and its screen is in front. The handler enabled last goes first. */
export function useBackButton(onBack: () => void, isEnabled = true): void {
  const { appLifecycle } = useServices()
  const handleBack = useEffectEvent(onBack)
  const isActive = useIsScreenFocused() && isEnabled
  useEffect(() => {
    if (isActive) return appLifecycle.subscribeToBackButton(() => handleBack())
  }, [appLifecycle, isActive])
}
