import { useContext, useEffect } from 'react'
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { TRANSITION_MS } from '@/theme/tokens'
import { useBackButton } from '../useBackButton'
import { IsClosingContext } from './overlayStore'

/**
 * Returns how far a layer has appeared, from 0 to 1, and gives it the back
 * button while it is open. Reanimated skips the motion when the user reduces it.
 */
export function useOverlayTransition(onClose: () => void): SharedValue<number> {
  const isClosing = useContext(IsClosingContext)
  const progress = useSharedValue(0)
  useBackButton(onClose, !isClosing)
  useEffect(() => {
    progress.set(
      withTiming(isClosing ? 0 : 1, {
        duration: TRANSITION_MS,
        easing: Easing.out(Easing.cubic),
      }),
    )
  }, [progress, isClosing])
  return progress
}
