import { randomUUID } from 'node:crypto'
import {
  deleteSong,
  insertSongDocument,
  loadSongDocument,
  saveDocumentChanges,
  updateSong,
} from '@/database/songs'
import { buildSong } from '../../dev/samples/buildSong'
import { startServer } from '../../dev/startServer'
import { SimulatedDevice } from '../../dev/sync/simulatedDevice'

/** The ID of the song that `createSyncedDevices` saves, and that the functions below edit. */
export const SONG_ID = 'song'

export async function installDevice(server, id, login) {
  const device = await SimulatedDevice.install(id, server.url, login)
  await device.engine.turnOn()
  return device
}

export async function syncDevices(...devices) {
  for (const device of devices) await device.engine.syncLibrary()
}

export async function addSong(device, text, overrides) {
  const document = buildSong(text, overrides)
  await device.database.write((transaction) =>
    insertSongDocument(transaction, document),
  )
  return document
}

/** Two devices of a new account, which both hold `document`. */
async function createSyncedDevices(server) {
  const login = randomUUID()
  const phone = await installDevice(server, 'phone', login)
  const tablet = await installDevice(server, 'tablet', login)
  const document = await addSong(
    phone,
    '[G]Amazing grace [D/F#]żółć 🎸\n# Chorus',
    {
      id: SONG_ID,
      tempo: 100 / 3,
    },
  )
  await syncDevices(phone, tablet)
  return { phone, tablet, document }
}

/** Runs a server for the test file, and passes it and new synced devices to `onReady` before each test. */
export function setUpSyncedDevices(onReady) {
  let server
  beforeAll(async () => {
    server = await startServer()
  }, 300_000)
  afterAll(() => server?.stop())
  beforeEach(async () => {
    onReady({ server, ...(await createSyncedDevices(server)) })
  })
}

export const loadDocument = (device, id = SONG_ID) =>
  device.database.read((connection) => loadSongDocument(connection, id))

export const loadWords = async (device) =>
  (await loadDocument(device)).lines[0].words.map(({ text }) => text)

export const getStatus = (device) => device.engine.store.getState().status

export const setTitle = (device, title) =>
  device.database.write((transaction) =>
    updateSong(transaction, SONG_ID, { title }),
  )

export const removeSong = (device) =>
  device.database.write((transaction) => deleteSong(transaction, SONG_ID))

export async function editFirstLine(device, edit, origin) {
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

export const setWord = (device, wordIndex, text) =>
  editFirstLine(device, (line) => ({
    ...line,
    words: line.words.map((word, index) =>
      index === wordIndex ? { ...word, text } : word,
    ),
  }))

export const removeWord = (device, wordIndex) =>
  editFirstLine(device, (line) => ({
    ...line,
    words: line.words.filter((_, index) => index !== wordIndex),
  }))

export function recordRequests(device) {
  const requests = []
  device.onRequest = async (method, body) => requests.push({ method, body })
  return requests
}
