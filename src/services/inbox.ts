import type { LocalFile } from './fileSystem'

/** A link that opened the app, or a URL shared into it, arrives as text. */
export type InboxItem =
  | { kind: 'text'; text: string }
  | { kind: 'html'; html: string }
  | { kind: 'file'; file: LocalFile }
  | { kind: 'unreadableFile'; name: string }

/** What other apps hand to this one: links, shared content and "Open with" files. */
export interface Inbox {
  /**
   * Calls `listener` once per share, beginning with any that arrived before the
   * subscription. Returns the function that unsubscribes.
   */
  subscribe: (listener: (items: InboxItem[]) => void) => () => void
}
