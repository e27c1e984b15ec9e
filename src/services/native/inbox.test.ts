import { waitFor } from '@testing-library/react-native'
import { createFakeEvent } from '../../../test/native/fakeEvent'
import { setUpTemporaryFileSystem } from '../../../test/native/temporaryFileSystem'
import { createInbox } from './inbox'

const fileSystem = setUpTemporaryFileSystem()
const inboxDirectory = `${fileSystem.documentsDirectory}/inbox`
const fileEntry = { kind: 'file', name: 'Song.cho', storedName: '0.cho' }

const createText = (text) => ({ kind: 'text', text })

const queueShare = (shareId, entries) =>
  fileSystem.writeText(
    `${inboxDirectory}/${shareId}/share.json`,
    JSON.stringify(entries),
  )

function launchApp() {
  const shareAdded = createFakeEvent()
  const foreground = createFakeEvent()
  const inbox = createInbox(
    {
      startObserving() {},
      getDirectory: async () => inboxDirectory,
      onShareAdded: shareAdded.addListener,
    },
    {
      appLifecycle: { subscribeToForeground: foreground.subscribe },
      config: { shareBaseUrl: 'https://songs.example.com' },
      fileSystem,
    },
  )
  return { inbox, shareAdded, foreground }
}

/** Subscribes, and returns a function that waits for `count` shares. */
function collectShares(inbox) {
  const shares = []
  inbox.subscribe((items) => shares.push(items))
  return async (count) => {
    await waitFor(() => expect(shares.length).toBeGreaterThanOrEqual(count))
    return shares
  }
}

async function receiveShare(entries) {
  await queueShare('1', entries)
  const [items] = await collectShares(launchApp().inbox)(1)
  return items
}

test('delivers the shares from before the launch, oldest first', async () => {
  await queueShare('1700000000002-a', [createText('second')])
  await queueShare('1700000000001-b', [createText('first')])
  expect(await collectShares(launchApp().inbox)(2)).toEqual([
    [createText('first')],
    [createText('second')],
  ])
})

test.each(['shareAdded', 'foreground'])(
  'delivers a later share on %s',
  async (eventName) => {
    await queueShare('1', [createText('first')])
    const app = launchApp()
    const waitForShares = collectShares(app.inbox)
    await waitForShares(1)
    await queueShare('2', [createText('second')])
    await app[eventName].emit()
    expect((await waitForShares(2))[1]).toEqual([createText('second')])
  },
)

test('delivers a share once when several events announce it', async () => {
  await queueShare('1', [createText('first')])
  await queueShare('2', [createText('second')])
  const { inbox, shareAdded, foreground } = launchApp()
  const waitForShares = collectShares(inbox)
  await Promise.all([shareAdded.emit(), foreground.emit()])
  expect(await waitForShares(2)).toEqual([
    [createText('first')],
    [createText('second')],
  ])
})

test('does not deliver a share again after a restart', async () => {
  await receiveShare([createText('first')])
  await queueShare('2', [createText('second')])
  expect(await collectShares(launchApp().inbox)(1)).toEqual([
    [createText('second')],
  ])
})

test('keeps a share for the next listener when one leaves during the read', async () => {
  await queueShare('1', [createText('first')])
  const { inbox } = launchApp()
  const unsubscribe = inbox.subscribe(() => {})
  await Promise.resolve()
  unsubscribe()
  await waitFor(async () =>
    expect(await fileSystem.listDirectory(inboxDirectory)).toEqual([]),
  )
  expect(await collectShares(inbox)(1)).toEqual([[createText('first')]])
})

test('hands over a readable copy of a file, under its original name', async () => {
  await fileSystem.writeText(`${inboxDirectory}/1/0.cho`, '[Am]')
  const [{ file }] = await receiveShare([fileEntry])
  expect([file.name, await fileSystem.getSize(file.path)]).toEqual([
    'Song.cho',
    4,
  ])
})

test('drops the caption beside a file', async () => {
  await fileSystem.writeText(`${inboxDirectory}/1/0.cho`, '[Am]')
  const items = await receiveShare([
    createText('Sent from my phone'),
    fileEntry,
  ])
  expect(items.map((item) => item.kind)).toEqual(['file'])
})

test('one missing file does not stop the others', async () => {
  await fileSystem.writeText(`${inboxDirectory}/1/0.cho`, '[Am]')
  const items = await receiveShare([
    { ...fileEntry, storedName: '1.cho' },
    fileEntry,
  ])
  expect(items.map((item) => item.kind)).toEqual(['unreadableFile', 'file'])
})

test('delivers a Safari page as its HTML', async () => {
  const page = {
    kind: 'page',
    url: 'https://example.com/song',
    html: '<pre>B♭</pre>',
  }
  expect(await receiveShare([page])).toEqual([
    { kind: 'html', html: '<pre>B♭</pre>' },
  ])
})

test("delivers a song link's page as the link", async () => {
  const url = 'https://songs.example.com/s#payload'
  expect(await receiveShare([{ kind: 'page', url, html: '<p>' }])).toEqual([
    createText(url),
  ])
})

test.each([[[]], [[{ kind: 'text' }]]])(
  'reports the manifest %j as unreadable',
  async (entries) => {
    expect(await receiveShare(entries)).toEqual([
      { kind: 'unreadableFile', name: '' },
    ])
  },
)
