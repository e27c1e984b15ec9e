import { findSongLink } from '@/domain/sharing/songLink'
import type { InboxItem } from '@/services/inbox'
import { getPageAddress } from './readInput'

/** Apps send a title or an address along with what is shared. Keeps only the content. */
export function mergeSharedItems(items: InboxItem[]): InboxItem[] {
  const text = items
    .flatMap((item) => (item.kind === 'text' ? item.text : []))
    .join('\n')
  const otherItems = items.filter(({ kind }) => kind !== 'text')
  const textItem: InboxItem = { kind: 'text', text }
  if (otherItems.length === 0) {
    return findSongLink(text) || getPageAddress(textItem) ? [textItem] : items
  }
  const isCaption =
    !text.trim().includes('\n') || getPageAddress(textItem) !== null
  return isCaption ? otherItems : items
}
