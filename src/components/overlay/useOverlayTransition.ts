import type { SharedValue } from 'react-native-reanimated'
import { useRequiredContext } from '@/runtime/useRequiredContext'
import { useBackButton } from '../useBackButton'
import { LayerTransitionContext } from './Layer'

/**
 * Returns how far the enclosing layer has appeared, from 0 to 1, and gives it
 * the back button while it is open.
 */
export function useOverlayTransition(onClose: () => void): SharedValue<number> {
  const { progress, isClosing } = useRequiredContext(LayerTransitionContext)
  useBackButton(onClose, !isClosing)
  return progress
}
