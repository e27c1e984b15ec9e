import type { Inbox, InboxItem } from '@/services/inbox'
import { createEmitter } from './emitter'

export interface FakeInbox extends Inbox {
  /** Shares items into the app. They wait until it subscribes, as on a cold start. */
  sendItems: (items: InboxItem[]) => void
}

export function createFakeInbox(): FakeInbox {
  const shares = createEmitter<InboxItem[]>()
  const waitingShares: InboxItem[][] = []
  return {
    subscribe(listener) {
      waitingShares.splice(0).forEach(listener)
      return shares.subscribe(listener)
    },
    sendItems(items) {
      if (!shares.emitToNewest(items)) waitingShares.push(items)
    },
  }
}
