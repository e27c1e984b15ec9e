import { useEffect, useEffectEvent, useRef } from 'react'
import { useIsListening } from '@/features/listen/useIsListening'
import { useServices } from '@/runtime/hooks'
import type { InboxItem } from '@/services/inbox'
import { mergeSharedItems } from './mergeSharedItems'
import { useOpenItems } from './useImportSession'

/** Opens what other apps hand to this one. A share waits while the user is listening. */
export function InboxHandler(): null {
  const { inbox } = useServices()
  const isListening = useIsListening()
  const openItems = useOpenItems()
  const waitingShares = useRef<InboxItem[][]>([])

  const openWaitingShares = useEffectEvent(() => {
    if (isListening) return
    for (const items of waitingShares.current.splice(0))
      openItems(mergeSharedItems(items))
  })

  useEffect(
    () =>
      inbox.subscribe((items) => {
        waitingShares.current.push(items)
        openWaitingShares()
      }),
    [inbox],
  )

  useEffect(() => openWaitingShares(), [isListening])

  return null
}
