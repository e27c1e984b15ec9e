import { Buffer } from 'buffer'
import { z } from 'zod'
import type { Inbox, InboxItem } from '@/services/inbox'
import { createOperationQueue } from '@/services/operationQueue'
import type { CoreServices } from '@/services/types'
import type { Spec as InboxModule } from './specs/NativeInbox'

/** An entry of `share.json`, as InboxWriter.swift and InboxWriter.kt write it. */
const entrySchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('text'), text: z.string() }),
  z.object({ kind: z.literal('page'), url: z.string(), html: z.string() }),
  z.object({
    kind: z.literal('file'),
    name: z.string(),
    /** The copy's name in the share's directory. */
    storedName: z.string(),
    mimeType: z.string().optional(),
  }),
  z.object({ kind: z.literal('unreadableFile'), name: z.string() }),
])

type Entry = z.infer<typeof entrySchema>
type Listener = (items: InboxItem[]) => void

const UNREADABLE_SHARE: InboxItem[] = [{ kind: 'unreadableFile', name: '' }]

/** Apps add a caption or a title beside the files or the page that they share. */
function dropCaptions(entries: Entry[]): Entry[] {
  const attachments = entries.filter((entry) => entry.kind !== 'text')
  return attachments.length > 0 ? attachments : entries
}

export function createInbox(
  module: InboxModule,
  {
    appLifecycle,
    config,
    fileSystem,
  }: Pick<CoreServices, 'appLifecycle' | 'config' | 'fileSystem'>,
): Inbox {
  const listeners = new Set<Listener>()
  const undeliveredShares: InboxItem[][] = []
  const enqueueOperation = createOperationQueue()

  async function createItem(
    entry: Entry,
    inboxDirectory: string,
    shareId: string,
  ): Promise<InboxItem> {
    if (entry.kind === 'page') {
      // A song link holds the song in its address; its page only offers the app.
      return entry.url.startsWith(`${config.shareBaseUrl}/s#`)
        ? { kind: 'text', text: entry.url }
        : { kind: 'html', html: entry.html }
    }
    if (entry.kind !== 'file') return entry

    const { name, storedName, mimeType = null } = entry
    const path = `${fileSystem.cacheDirectory}/shared/${shareId}/${storedName}`
    try {
      await fileSystem.moveFile(
        `${inboxDirectory}/${shareId}/${storedName}`,
        path,
      )
      return { kind: 'file', file: { path, name, mimeType } }
    } catch {
      return { kind: 'unreadableFile', name }
    }
  }

  async function readShare(
    inboxDirectory: string,
    shareId: string,
  ): Promise<InboxItem[]> {
    try {
      const bytes = await fileSystem.readBytes(
        `${inboxDirectory}/${shareId}/share.json`,
      )
      const entries = z
        .array(entrySchema)
        .nonempty()
        .parse(JSON.parse(Buffer.from(bytes).toString()))
      return await Promise.all(
        dropCaptions(entries).map((entry) =>
          createItem(entry, inboxDirectory, shareId),
        ),
      )
    } catch {
      return UNREADABLE_SHARE
    }
  }

  function deliverShares() {
    if (listeners.size === 0) return
    for (const items of undeliveredShares.splice(0)) {
      listeners.forEach((listener) => listener(items))
    }
  }

  async function dequeueShares() {
    // With no listener, shares stay on disk, where they outlive the process.
    if (listeners.size === 0) return
    try {
      const inboxDirectory = await module.getDirectory()
      const shareIds = await fileSystem.listDirectory(inboxDirectory)
      for (const shareId of shareIds.sort()) {
        const items = await readShare(inboxDirectory, shareId)
        await fileSystem.remove(`${inboxDirectory}/${shareId}`)
        undeliveredShares.push(items)
      }
    } catch {
      undeliveredShares.push(UNREADABLE_SHARE)
    }
  }

  /** Reads run one at a time, so that none sees a share that another is removing. */
  function scheduleRead() {
    void enqueueOperation(dequeueShares).then(deliverShares)
  }

  module.onShareAdded(scheduleRead)
  module.startObserving()
  appLifecycle.subscribeToForeground(scheduleRead)

  return {
    subscribe(listener) {
      listeners.add(listener)
      scheduleRead()
      return () => listeners.delete(listener)
    },
  }
}
