import { createContext, type ReactNode } from 'react'
import { createStore, type StoreApi } from 'zustand'

export interface OverlayLayer {
  id: string
  content: ReactNode
  /** A modal layer hides everything beneath it from screen readers. */
  isModal: boolean
  /** Its owner has unmounted, and it stays for its exit transition. */
  isClosing: boolean
}

interface OverlayState {
  layers: OverlayLayer[]
  showLayer: (layer: OverlayLayer) => void
  closeLayer: (id: string) => void
  removeLayer: (id: string) => void
}

export const OverlayStoreContext = createContext<StoreApi<OverlayState> | null>(
  null,
)

export function createOverlayStore(): StoreApi<OverlayState> {
  return createStore<OverlayState>((set) => ({
    layers: [],
    showLayer: (shown) =>
      set(({ layers }) => ({
        layers: layers.some(({ id }) => id === shown.id)
          ? layers.map((layer) => (layer.id === shown.id ? shown : layer))
          : [...layers, shown],
      })),
    closeLayer: (id) =>
      set(({ layers }) => ({
        layers: layers.map((layer) =>
          layer.id === id ? { ...layer, isClosing: true } : layer,
        ),
      })),
    removeLayer: (id) =>
      set(({ layers }) => ({
        layers: layers.filter((layer) => layer.id !== id),
      })),
  }))
}
