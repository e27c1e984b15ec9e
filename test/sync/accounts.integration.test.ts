/** @jest-environment node */
import { randomUUID } from 'node:crypto'
import { countWaitingChanges } from '@/database/syncOutbox'
import { loadSyncState, updateSyncState } from '@/database/syncState'
import { SimulatedDevice } from '../../dev/sync/simulatedDevice'
import {
  addSong,
  getStatus,
  installDevice,
  loadDocument,
  recordRequests,
  setTitle,
  setUpSyncedDevices,
  setWord,
  syncDevices,
} from './syncedDevices'

let server
let phone
let tablet
let document

setUpSyncedDevices((fixture) => {
  ;({ server, phone, tablet, document } = fixture)
})

describe('accounts', () => {
  test('nothing is sent until the user turns sync on', async () => {
    const device = await SimulatedDevice.install(
      'new',
      server.url,
      randomUUID(),
    )
    const requests = recordRequests(device)
    await addSong(device, 'private')

    await syncDevices(device)

    expect([getStatus(device), requests]).toEqual([{ kind: 'off' }, []])
  })

  test('edits made while sync is off are sent when it is on again', async () => {
    await phone.engine.turnOff()
    await setTitle(phone, 'Edited')

    await phone.engine.turnOn()
    await syncDevices(tablet)

    expect((await loadDocument(tablet)).song.title).toBe('Edited')
  })

  test('a changed account receives nothing until the user agrees', async () => {
    phone.login = randomUUID()
    await setTitle(phone, 'Private')
    const requests = recordRequests(phone)

    await syncDevices(phone)

    expect([getStatus(phone), requests]).toEqual([
      { kind: 'accountChanged' },
      [],
    ])
  })

  test('agreeing merges the local songs with those of the new account', async () => {
    const other = await installDevice(server, 'other', randomUUID())
    const otherDocument = await addSong(other, 'theirs')
    await syncDevices(other)
    phone.login = other.login

    await phone.engine.acceptChangedAccount()
    await syncDevices(other)

    expect(await loadDocument(other)).toEqual(document)
    expect(await loadDocument(phone, otherDocument.song.id)).toEqual(
      otherDocument,
    )
  })

  test('deleting the synced data turns sync off', async () => {
    await phone.engine.deleteSyncedData()

    expect(phone.engine.store.getState()).toEqual({
      status: { kind: 'off' },
      hasSyncedData: false,
    })
  })

  test('deleting the synced data keeps the local songs', async () => {
    await phone.engine.deleteSyncedData()

    expect(await loadDocument(phone)).toEqual(document)
  })

  test('deleting the synced data removes the songs from the server', async () => {
    await phone.engine.deleteSyncedData()

    expect(
      await loadDocument(await installDevice(server, 'new', phone.login)),
    ).toBeNull()
  })

  test('another device does not upload deleted data again', async () => {
    await phone.engine.deleteSyncedData()
    await setTitle(tablet, 'Edited')

    await syncDevices(tablet)

    expect(getStatus(tablet)).toEqual({ kind: 'deletedElsewhere' })
    expect(
      await loadDocument(await installDevice(server, 'new', phone.login)),
    ).toBeNull()
  })

  test('turning sync on after a deletion uploads the whole library', async () => {
    await phone.engine.deleteSyncedData()

    await phone.engine.turnOn()

    expect(
      await loadDocument(await installDevice(server, 'new', phone.login)),
    ).toEqual(document)
  })

  test('deletion is refused while a different account is signed in', async () => {
    phone.login = randomUUID()

    await expect(phone.engine.deleteSyncedData()).rejects.toThrow(
      'accountChanged',
    )
  })
})

describe('failures', () => {
  test('offline, the status counts the songs that wait', async () => {
    phone.isOnline = false
    await setWord(phone, 0, 'one')
    await setWord(phone, 1, 'two')

    await syncDevices(phone)

    expect(getStatus(phone)).toEqual({ kind: 'offline', waitingCount: 1 })
  })

  test('a lost response leaves the edit in the outbox', async () => {
    await setTitle(phone, 'Edited')
    phone.onResponse = () => Promise.reject(new Error('lost'))

    await syncDevices(phone)

    expect(getStatus(phone)).toEqual({ kind: 'failed', cause: 'server' })
    expect(await phone.database.read(countWaitingChanges)).toBe(1)
  })

  test('after a restored backup the device uploads what the server lost', async () => {
    const { cursor } = await phone.database.read(loadSyncState)
    await tablet.engine.deleteSyncedData()
    await phone.database.write((transaction) =>
      updateSyncState(transaction, { cursor: `older-epoch-${cursor}` }),
    )

    await syncDevices(phone)

    expect(
      await loadDocument(await installDevice(server, 'new', phone.login)),
    ).toEqual(document)
  })

  test('requests made during a sync share one further sync', async () => {
    let requestCount = 0
    const furtherSyncs = []
    phone.onRequest = async () => {
      requestCount += 1
      if (requestCount === 1)
        furtherSyncs.push(
          phone.engine.syncLibrary(),
          phone.engine.syncLibrary(),
        )
    }

    await syncDevices(phone)
    await Promise.all(furtherSyncs)

    expect(requestCount).toBe(2)
  })
})
