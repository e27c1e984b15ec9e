import { type ReactNode, useId, useLayoutEffect } from 'react'
import { useRequiredContext } from '@/runtime/useRequiredContext'
import { OverlayStoreContext } from './overlayStore'

interface OverlayProps {
  isModal: boolean
  children: ReactNode
}

/**
 * Shows its children above every screen for as long as it is mounted. It is no
 * native modal, because iOS presents only one of those at a time, and an offer
 * or a toast must be able to appear over an open sheet.
 */
export function Overlay({ isModal, children }: OverlayProps): null {
  const store = useRequiredContext(OverlayStoreContext)
  const id = useId()
  // A layout effect keeps a controlled text field in step with its owner.
  useLayoutEffect(() => {
    store
      .getState()
      .showLayer({ id, content: children, isModal, isClosing: false })
  }, [store, id, children, isModal])
  useLayoutEffect(() => () => store.getState().closeLayer(id), [store, id])
  return null
}
