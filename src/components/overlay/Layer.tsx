import {
  createContext,
  type ReactElement,
  useEffect,
  useMemo,
  useState,
} from 'react'
import { StyleSheet, View } from 'react-native'
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { TRANSITION_MS } from '@/theme/tokens'
import type { OverlayLayer } from './overlayStore'

interface LayerTransition {
  /** How far the layer has appeared, from 0 to 1. */
  progress: SharedValue<number>
  isClosing: boolean
}

export const LayerTransitionContext = createContext<LayerTransition | null>(
  null,
)

interface LayerProps {
  layer: OverlayLayer
  isCovered: boolean
  onClosed: (id: string) => void
}

/** Runs one overlay's transitions. Reanimated skips the motion when the user reduces it. */
export function Layer({
  layer,
  isCovered,
  onClosed,
}: LayerProps): ReactElement {
  const { id, content, isClosing } = layer
  const progress = useSharedValue(0)
  const [isOpening, setIsOpening] = useState(true)
  const transition = useMemo(
    () => ({ progress, isClosing }),
    [progress, isClosing],
  )

  useEffect(() => {
    progress.set(
      withTiming(
        isClosing ? 0 : 1,
        { duration: TRANSITION_MS, easing: Easing.out(Easing.cubic) },
        () => scheduleOnRN(setIsOpening, false),
      ),
    )
  }, [progress, isClosing])
  useEffect(() => {
    if (!isClosing) return
    const timer = setTimeout(() => onClosed(id), TRANSITION_MS)
    return () => clearTimeout(timer)
  }, [id, isClosing, onClosed])

  return (
    <View
      aria-hidden={isCovered || isClosing}
      collapsable={false}
      style={[styles.layer, isClosing && styles.closingLayer]}
    >
      <LayerTransitionContext value={transition}>
        {content}
      </LayerTransitionContext>
      {/* Absorbs early touches, which would hit the scrim or a row that is still moving. */}
      {isOpening && !isClosing && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  closingLayer: { pointerEvents: 'none' },
})
