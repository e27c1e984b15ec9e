import { type ReactNode, useId, useLayoutEffect } from 'react'
import { Keyboard } from 'react-native'
import { useIsScreenFocused } from '@/navigation/useIsScreenFocused'
import { useRequiredContext } from '@/runtime/useRequiredContext'
import { OverlayStoreContext } from './overlayStore'

interface OverlayProps {
  isModal: boolean
  children: ReactNode
}

/**
 * Shows its children above the screens while it is mounted and its own screen is
 * in front. It is no native modal, because iOS presents only one of those at a
 * time, and an offer or a toast must be able to appear over an open sheet.
 */
export function Overlay({ isModal, children }: OverlayProps): null {
  const store = useRequiredContext(OverlayStoreContext)
  const id = useId()
  const isShown = useIsScreenFocused()

  useLayoutEffect(() => {
    // A covered field would keep the keyboard open, and go on receiving text.
    if (isShown && isModal) Keyboard.dismiss()
  }, [isShown, isModal])
  useLayoutEffect(() => {
    if (!isShown) return
    store
      .getState()
      .showLayer({ id, content: children, isModal, isClosing: false })
  }, [store, id, children, isModal, isShown])
  useLayoutEffect(() => {
    if (isShown) return () => store.getState().closeLayer(id)
  }, [store, id, isShown])
  return null
}
