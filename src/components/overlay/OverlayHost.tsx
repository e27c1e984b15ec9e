import { type ReactElement, type ReactNode, useState } from 'react'
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { useRequiredContext } from '@/runtime/useRequiredContext'
import { ThemeProvider } from '@/theme/ThemeProvider'
import { Layer } from './Layer'
import { createOverlayStore, OverlayStoreContext } from './overlayStore'

export function OverlayProvider({
  children,
}: {
  children: ReactNode
}): ReactElement {
  const [store] = useState(createOverlayStore)
  return <OverlayStoreContext value={store}>{children}</OverlayStoreContext>
}

/** Renders the screens, then each `Overlay` above them in the order of opening. */
export function OverlayHost({
  children,
}: {
  children: ReactNode
}): ReactElement {
  const { layers, removeLayer } = useStore(
    useRequiredContext(OverlayStoreContext),
  )
  const topModalIndex = layers
    .map((layer) => layer.isModal && !layer.isClosing)
    .lastIndexOf(true)
  return (
    <>
      <View
        aria-hidden={topModalIndex >= 0}
        collapsable={false}
        style={styles.screens}
      >
        {children}
      </View>
      {/* Always mounted: one that mounts while the keyboard is open never learns its height. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View collapsable={false} style={styles.layers}>
          <ThemeProvider isElevated>
            {layers.map((layer, index) => (
              <Layer
                key={layer.id}
                layer={layer}
                isCovered={index < topModalIndex}
                onClosed={removeLayer}
              />
            ))}
          </ThemeProvider>
        </View>
      </KeyboardAvoidingView>
    </>
  )
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  fill: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  layers: { flex: 1, pointerEvents: 'box-none' },
})
