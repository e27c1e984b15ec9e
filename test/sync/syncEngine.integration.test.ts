/** @jest-environment node */
import { randomUUID } from 'node:crypto'
import {
  countSongsCreatedElsewhere,
  saveSongsCreated,
} from '@/database/entitlements'
import { deleteFolder, listFolders, saveFolder } from '@/database/folders'
import { insertRecording, loadRecording } from '@/database/recordings'
import {
  deleteSong,
  insertSongDocument,
  loadSongDocument,
  saveDocumentChanges,
  updateSong,
} from '@/database/songs'
import { countWaitingChanges } from '@/database/syncOutbox'
import { loadSyncState, updateSyncState } from '@/database/syncState'
import { changeWord } from '@/domain/editing/words'
import { createSongSession } from '@/features/editing/songSession'
import { generateId } from '@/services/generateId'
import { buildSong } from '../../dev/samples/buildSong'
import { startServer } from '../../dev/startServer'
import { SimulatedDevice } from '../../dev/sync/simulatedDevice'

let server
let phone
let tablet
let document
let songId

async function installDevice(id, login) {
  const device = await SimulatedDevice.install(id, server.url, login)
  await device.engine.turnOn()
  return device
}

async function syncDevices(...devices) {
  for (const device of devices) await device.engine.syncLibrary()
}

async function addSong(device, text, overrides) {
  const added = buildSong(text, overrides)
  await device.database.write((transaction) =>
    insertSongDocument(transaction, added),
  )
  return added
}

const loadDocument = (device, id = songId) =>
  device.database.read((connection) => loadSongDocument(connection, id))
const loadWords = async (device) =>
  (await loadDocument(device)).lines[0].words.map(({ text }) => text)
const getStatus = (device) => device.engine.store.getState().status
const setTitle = (device, title) =>
  device.database.write((transaction) =>
    updateSong(transaction, songId, { title }),
  )
const removeSong = (device) =>
  device.database.write((transaction) => deleteSong(transaction, songId))

async function editFirstLine(device, edit, origin) {
  const previous = await loadDocument(device)
  const next = {
    ...previous,
    lines: [edit(previous.lines[0]), ...previous.lines.slice(1)],
  }
  await device.database.write(
    (transaction) => saveDocumentChanges(transaction, previous, next),
    origin,
  )
}

const setWord = (device, position, text) =>
  editFirstLine(device, (line) => ({
    ...line,
    words: line.words.map((word, index) =>
      index === position ? { ...word, text } : word,
    ),
  }))

const removeWord = (device, position) =>
  editFirstLine(device, (line) => ({
    ...line,
    words: line.words.filter((_, index) => index !== position),
  }))

function recordRequests(device) {
  const requests = []
  device.onRequest = async (method, body) => requests.push({ method, body })
  return requests
}

beforeAll(async () => {
  process.env.ACCOUNT_QUOTA_MIB = '2'
  server = await startServer()
}, 300_000)
afterAll(() => server?.stop())

beforeEach(async () => {
  const login = randomUUID()
  phone = await installDevice('phone', login)
  tablet = await installDevice('tablet', login)
  document = await addSong(phone, '[G]Amazing grace [D/F#]żółć 🎸\n# Chorus', {
    tempo: 100 / 3,
  })
  songId = document.song.id
  await syncDevices(phone, tablet)
})

describe('content', () => {
  test('a song arrives exactly as it was saved', async () => {
    expect(await loadDocument(tablet)).toEqual(document)
  })

  test('a song larger than one request arrives whole', async () => {
    const long = await addSong(
      phone,
      Array(250).fill('[C]one two three four five six seven eight').join('\n'),
    )

    await syncDevices(phone, tablet)

    expect(await loadDocument(tablet, long.song.id)).toEqual(long)
  })

  test('a recording never syncs', async () => {
    const recording = {
      id: 'recording',
      songId,
      relativePath: 'recordings/secret.wav',
      durationSec: 9,
    }
    await phone.database.write(async (transaction) => {
      await insertRecording(transaction, recording)
      await updateSong(transaction, songId, { recordingId: recording.id })
    })
    const requests = recordRequests(phone)

    await syncDevices(phone, tablet)

    expect(JSON.stringify(requests)).not.toContain('secret')
    expect(
      await tablet.database.read((connection) =>
        loadRecording(connection, songId),
      ),
    ).toBeNull()
  })

  test('a device learns how many songs the others created', async () => {
    await phone.database.write((transaction) =>
      saveSongsCreated(transaction, 'phone', 7),
    )
    await tablet.database.write((transaction) =>
      saveSongsCreated(transaction, 'tablet', 2),
    )

    await syncDevices(phone, tablet)

    expect(
      await tablet.database.read((connection) =>
        countSongsCreatedElsewhere(connection, 'tablet'),
      ),
    ).toBe(7)
  })

  test('a deleted folder disappears everywhere', async () => {
    await phone.database.write((transaction) =>
      saveFolder(transaction, { id: 'folder', name: 'Gig', createdAt: '' }),
    )
    await syncDevices(phone, tablet)
    await tablet.database.write((transaction) =>
      deleteFolder(transaction, 'folder'),
    )

    await syncDevices(tablet, phone)

    expect(await phone.database.read(listFolders)).toEqual([])
  })

  test('a pulled change is announced to open screens', async () => {
    const changedSongIds = []
    tablet.database.subscribe(({ songIds }) => changedSongIds.push(...songIds))
    await setWord(phone, 1, 'race')

    await syncDevices(phone, tablet)

    expect(changedSongIds).toEqual([songId])
  })
})

describe('conflicts', () => {
  test('edits to different words of one song both survive', async () => {
    await setWord(phone, 0, 'Amusing')
    await setWord(tablet, 1, 'race')

    await syncDevices(phone, tablet, phone)

    expect(await loadWords(phone)).toEqual(['Amusing', 'race', 'żółć', '🎸'])
  })

  test('the later edit of one word wins, whichever syncs first', async () => {
    tablet.getNowMs = () => Date.now() + 1000
    await setWord(phone, 0, 'Earlier')
    await setWord(tablet, 0, 'Later')

    await syncDevices(tablet, phone)

    expect((await loadWords(phone))[0]).toBe('Later')
  })

  test('an edit made during a push is pushed by the next sync', async () => {
    await setTitle(phone, 'First')
    phone.onResponse = async (method) =>
      method === 'post' && (await setTitle(phone, 'Second'))

    await syncDevices(phone, phone, tablet)

    expect((await loadDocument(tablet)).song.title).toBe('Second')
  })

  test.each([
    ['a correct clock', 0],
    ['a clock that is behind', -60_000],
  ])(
    'a chord changed on a device with %s beats late lyrics',
    async (_name, skewMs) => {
      const changeChord = (changes) => (line) => ({
        ...line,
        placements: [{ ...line.placements[0], ...changes }, line.placements[1]],
      })
      phone.getNowMs = () => Date.now() + skewMs
      await editFirstLine(phone, changeChord({ chord: 'Em' }))
      await editFirstLine(
        tablet,
        changeChord({ wordId: document.lines[0].words[1].id }),
        'automatic',
      )

      await syncDevices(phone, tablet)

      expect((await loadDocument(tablet)).lines[0].placements[0].chord).toBe(
        'Em',
      )
    },
  )

  test('a chord put on a word that another device removed moves to a neighbor', async () => {
    const { words } = document.lines[0]
    await removeWord(phone, 3)
    await editFirstLine(tablet, (line) => ({
      ...line,
      placements: [{ ...line.placements[0], wordId: words[3].id }],
    }))

    await syncDevices(phone, tablet, phone)

    expect((await loadDocument(phone)).lines[0].placements).toMatchObject([
      { chord: 'G', wordId: words[2].id },
    ])
  })
})

describe('an open sheet', () => {
  let session

  /** The session alternates reads and writes, each queued behind the last. */
  async function flushSession() {
    for (let turn = 0; turn < 5; turn += 1) await loadDocument(phone)
  }

  async function runInSession(action) {
    action()
    await flushSession()
  }

  const correctFirstWord = (text) =>
    runInSession(() =>
      session.applyEdit((current) =>
        changeWord(current, current.lines[0].words[0].id, text, generateId),
      ),
    )

  beforeEach(async () => {
    session = createSongSession(phone.database, songId, (error) => {
      throw error
    })
    await runInSession(session.open)
  })

  test('undo keeps another device’s edit of the same line', async () => {
    await correctFirstWord('Amusing')
    await setWord(tablet, 1, 'race')
    await syncDevices(tablet, phone)
    await flushSession()

    await runInSession(session.undo)
    await syncDevices(phone, tablet)

    expect(await loadWords(tablet)).toEqual(['Amazing', 'race', 'żółć', '🎸'])
  })

  test('undo keeps another device’s later edit of the same word', async () => {
    await correctFirstWord('Amusing')
    await syncDevices(phone, tablet)
    await setWord(tablet, 0, 'Later')
    await syncDevices(tablet, phone)
    await flushSession()

    await runInSession(session.undo)
    await syncDevices(phone, tablet)

    expect((await loadWords(tablet))[0]).toBe('Later')
  })

  test('undo cannot bring back a song that another device deleted', async () => {
    await correctFirstWord('Amusing')
    await removeSong(tablet)
    await syncDevices(tablet, phone)
    await flushSession()

    await runInSession(session.undo)

    expect(await loadDocument(phone)).toBeNull()
  })
})

describe('deletion', () => {
  test('a device that edited offline for a month cannot bring a song back', async () => {
    await removeSong(phone)
    tablet.getNowMs = () => Date.now() + 30 * 24 * 3_600_000
    await setTitle(tablet, 'Edited')
    await setWord(tablet, 0, 'Edited')

    await syncDevices(phone, tablet, phone)

    expect([await loadDocument(phone), await loadDocument(tablet)]).toEqual([
      null,
      null,
    ])
  })

  test('a song deleted during a pull keeps none of the pulled words', async () => {
    await setWord(phone, 0, 'Edited')
    await syncDevices(phone)
    tablet.onResponse = () => removeSong(tablet)

    await syncDevices(tablet)

    expect(
      await tablet.inspect((connection) =>
        connection.execute('SELECT id FROM words'),
      ),
    ).toEqual([])
  })

  test('a removed word is purged once it has synced', async () => {
    await removeWord(phone, 1)

    await syncDevices(phone)

    expect(
      await phone.inspect((connection) =>
        connection.execute('SELECT text FROM words WHERE deleted = 1'),
      ),
    ).toEqual([{ text: '' }])
  })

  test('undo brings a purged word back everywhere', async () => {
    await removeWord(phone, 1)
    await syncDevices(phone, tablet)

    await editFirstLine(phone, () => document.lines[0])
    await syncDevices(phone, tablet)

    expect(await loadDocument(tablet)).toEqual(document)
  })
})

describe('rejected records', () => {
  test.each([
    ['a field', 10_001],
    ['a request', 5_000_000],
  ])(
    'text too long for %s stays local, is named and blocks nothing',
    async (_name, length) => {
      await setWord(phone, 0, 'x'.repeat(length))
      await setWord(phone, 1, 'race')

      await syncDevices(phone, tablet)

      expect(getStatus(phone)).toEqual({
        kind: 'rejected',
        names: ['Test song'],
        isStorageFull: false,
      })
      expect((await loadWords(phone))[0]).toHaveLength(length)
      expect((await loadWords(tablet)).slice(0, 2)).toEqual(['Amazing', 'race'])
    },
  )

  test('a corrected record syncs', async () => {
    await setWord(phone, 0, 'x'.repeat(10_001))
    await syncDevices(phone)

    await setWord(phone, 0, 'Short')
    await syncDevices(phone)

    expect(getStatus(phone).kind).toBe('upToDate')
  })

  test('a full account is reported', async () => {
    await addSong(phone, Array(250).fill('x'.repeat(10_000)).join(' '), {
      title: 'Large',
    })

    await syncDevices(phone)

    expect(getStatus(phone)).toEqual({
      kind: 'rejected',
      names: ['Large'],
      isStorageFull: true,
    })
  })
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
    const other = await installDevice('other', randomUUID())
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

  test('deleting the synced data keeps the local songs and turns sync off', async () => {
    await phone.engine.deleteSyncedData()

    expect(phone.engine.store.getState()).toEqual({
      status: { kind: 'off' },
      hasSyncedData: false,
    })
    expect(await loadDocument(phone)).toEqual(document)
    expect(
      await loadDocument(await installDevice('new', phone.login)),
    ).toBeNull()
  })

  test('another device does not upload deleted data again', async () => {
    await phone.engine.deleteSyncedData()
    await setTitle(tablet, 'Edited')

    await syncDevices(tablet)

    expect(getStatus(tablet)).toEqual({ kind: 'deletedElsewhere' })
    expect(
      await loadDocument(await installDevice('new', phone.login)),
    ).toBeNull()
  })

  test('turning sync on after a deletion uploads the whole library', async () => {
    await phone.engine.deleteSyncedData()

    await phone.engine.turnOn()

    expect(await loadDocument(await installDevice('new', phone.login))).toEqual(
      document,
    )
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

    expect(await loadDocument(await installDevice('new', phone.login))).toEqual(
      document,
    )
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
