/** @jest-environment node */
import { changeWord } from '@/domain/editing/words'
import { createSongSession } from '@/features/editing/songSession'
import { generateId } from '@/services/generateId'
import {
  editFirstLine,
  loadDocument,
  loadWords,
  removeSong,
  removeWord,
  setTitle,
  setUpSyncedDevices,
  setWord,
  SONG_ID,
  syncDevices,
} from './syncedDevices'

let phone
let tablet
let document

setUpSyncedDevices((fixture) => {
  ;({ phone, tablet, document } = fixture)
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
    session = createSongSession(phone.database, SONG_ID, (error) => {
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
