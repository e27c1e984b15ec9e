/** @jest-environment node */
import {
  countSongsCreatedElsewhere,
  saveSongsCreated,
} from '@/database/entitlements'
import { deleteFolder, listFolders, saveFolder } from '@/database/folders'
import { insertRecording, loadRecording } from '@/database/recordings'
import { updateSong } from '@/database/songs'
import {
  addSong,
  getStatus,
  loadDocument,
  loadWords,
  recordRequests,
  setUpSyncedDevices,
  setWord,
  SONG_ID,
  syncDevices,
} from './syncedDevices'

let phone
let tablet
let document

beforeAll(() => {
  process.env.ACCOUNT_QUOTA_MIB = '2'
})
setUpSyncedDevices((fixture) => {
  ;({ phone, tablet, document } = fixture)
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
      songId: SONG_ID,
      relativePath: 'recordings/secret.wav',
      durationSec: 9,
    }
    await phone.database.write(async (transaction) => {
      await insertRecording(transaction, recording)
      await updateSong(transaction, SONG_ID, { recordingId: recording.id })
    })
    const requests = recordRequests(phone)

    await syncDevices(phone, tablet)

    expect(JSON.stringify(requests)).not.toContain('secret')
    expect(
      await tablet.database.read((connection) =>
        loadRecording(connection, SONG_ID),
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

    expect(changedSongIds).toEqual([SONG_ID])
  })
})

describe('rejected records', () => {
  describe.each([
    ['a field', 10_001],
    ['a request', 5_000_000],
  ])('text too long for %s', (_name, length) => {
    beforeEach(async () => {
      await setWord(phone, 0, 'x'.repeat(length))
      await setWord(phone, 1, 'race')
      await syncDevices(phone, tablet)
    })

    test('is reported with the title of its song', () => {
      expect(getStatus(phone)).toEqual({
        kind: 'rejected',
        names: ['Test song'],
        isStorageFull: false,
      })
    })

    test('stays on the device', async () => {
      expect((await loadWords(phone))[0]).toHaveLength(length)
    })

    test('blocks no other edit', async () => {
      expect((await loadWords(tablet)).slice(0, 2)).toEqual(['Amazing', 'race'])
    })
  })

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
