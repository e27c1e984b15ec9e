/** @jest-environment node */
import { once } from 'node:events'
import { createServer } from 'node:http'
import { createFetchModelTransfer } from '../../../dev/preview/services/speech/fetchModelTransfer'
import { serveModel } from '../../../dev/preview/services/speech/serveModel'
import { createFakeServices } from '../../../test/fakes/createFakeServices'
import {
  installLyricsModel,
  MODEL_BYTES,
  offerLyricsModel,
} from '../../../test/fakes/speech'
import { getModelPaths } from './modelFiles'
import { createModelManager } from './modelManager'

const RANGE_BYTE_COUNT = 150_000
const RANGE_OFFSETS = [0, 150_000, 300_000, 450_000]
const POLICY = {
  rangeByteCount: RANGE_BYTE_COUNT,
  retryDelaysMs: [1, 1],
  stallTimeoutMs: 50_000,
}

let server
let services
let paths
let requestedOffsets
/** The fault of each coming request, in order. Later requests get `defaultFault`. */
let faults
let defaultFault
let stopManager

beforeEach(async () => {
  requestedOffsets = []
  faults = []
  defaultFault = undefined
  server = createServer((request, response) => {
    requestedOffsets.push(Number(/\d+/.exec(request.headers.range)[0]))
    const fault = faults.length > 0 ? faults.shift() : defaultFault
    if (fault === 'stall') server.emit('stall')
    void serveModel(request, response, MODEL_BYTES, { fault })
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  services = offerLyricsModel(
    createFakeServices(),
    `http://127.0.0.1:${server.address().port}/model`,
  )
  services.modelTransfer.downloadRange = createFetchModelTransfer(
    services.fileSystem,
  ).downloadRange
  paths = getModelPaths(services.fileSystem, services.config.lyricsModel)
})

afterEach(() => {
  stopManager()
  server.closeAllConnections()
  server.close()
})

function startManager(policy = POLICY) {
  stopManager?.()
  const manager = createModelManager(services, policy)
  stopManager = manager.start()
  return manager
}

function waitForStatus({ store }, ...statuses) {
  return new Promise((resolve) => {
    const checkState = (state) =>
      statuses.includes(state.status) && resolve(state)
    store.subscribe(checkState)
    checkState(store.getState())
  })
}

function downloadToEnd(manager = startManager()) {
  manager.requestDownload()
  return waitForStatus(manager, 'ready', 'failed')
}

/** Leaves two ranges on disk and the third in flight. */
async function downloadUntilStalled() {
  faults = [undefined, undefined, 'stall']
  const manager = startManager()
  manager.requestDownload()
  await once(server, 'stall')
  return manager
}

const listModelFiles = () => services.fileSystem.listDirectory(paths.directory)

describe('before a download', () => {
  test.each([
    [3.7, 'notSupported'],
    [5, 'notSupported'],
    [5.5, 'notDownloaded'],
  ])('a phone that reports %d GiB is %s', async (gibibytes, expectedStatus) => {
    services.deviceInfo.totalMemoryBytes = gibibytes * 2 ** 30
    const state = await waitForStatus(
      startManager(),
      'notSupported',
      'notDownloaded',
    )
    expect(state.status).toBe(expectedStatus)
  })

  test('a build that names no model is not supported', () => {
    services.config.lyricsModel = null
    expect(startManager().store.getState()).toMatchObject({
      status: 'notSupported',
      reason: 'notConfigured',
    })
  })

  test('nothing is requested until the user asks', async () => {
    await waitForStatus(startManager(), 'notDownloaded')
    expect(requestedOffsets).toEqual([])
  })

  test('the model of an earlier release is removed', async () => {
    await services.fileSystem.writeText(
      `${paths.directory}/earlier.bin`,
      'weights',
    )
    await waitForStatus(startManager(), 'notDownloaded')
    expect(await listModelFiles()).toEqual([])
  })

  test('too little free space fails without a request', async () => {
    services.fileSystem.getFreeByteCount = async () => MODEL_BYTES.length
    expect(await downloadToEnd()).toMatchObject({
      status: 'failed',
      reason: 'storage',
    })
    expect(requestedOffsets).toEqual([])
  })
})

describe('a download', () => {
  test('stores exactly the served bytes', async () => {
    await downloadToEnd()
    const bytes = await services.fileSystem.readBytes(paths.model)
    expect(Buffer.compare(bytes, MODEL_BYTES)).toBe(0)
  })

  test('leaves only the model on disk', async () => {
    await downloadToEnd()
    expect(await listModelFiles()).toEqual([
      `${services.config.lyricsModel.sha256}.bin`,
    ])
  })

  test('goes to a directory that is excluded from backups', async () => {
    await downloadToEnd()
    expect(
      services.modelTransfer.createDirectoryWithoutBackup,
    ).toHaveBeenCalledWith('/documents/lyrics-model')
  })

  test('is verified before it is ready', async () => {
    const manager = startManager()
    const statuses = new Set()
    manager.store.subscribe(({ status }) => statuses.add(status))
    await downloadToEnd(manager)
    expect([...statuses]).toEqual(['downloading', 'verifying', 'ready'])
  })

  test('reports progress that never falls', async () => {
    const manager = startManager()
    const byteCounts = []
    manager.store.subscribe(({ bytesDone }) => byteCounts.push(bytesDone))
    await downloadToEnd(manager)
    expect(byteCounts).toEqual(expect.arrayContaining(RANGE_OFFSETS))
    expect(byteCounts).toEqual(
      [...byteCounts].sort((first, second) => first - second),
    )
  })

  test('runs once when it is requested twice', async () => {
    const manager = startManager()
    manager.requestDownload()
    await downloadToEnd(manager)
    expect(requestedOffsets).toEqual(RANGE_OFFSETS)
  })

  test('is still ready after a restart, with no request', async () => {
    await installLyricsModel(services)
    await waitForStatus(startManager(), 'ready')
    expect(requestedOffsets).toEqual([])
  })
})

describe('Wi-Fi only', () => {
  test.each(['cellular', 'offline'])(
    'a download that is asked for while %s waits',
    async (type) => {
      services.device.setConnectionType(type)
      const manager = startManager()
      manager.requestDownload()
      expect(await waitForStatus(manager, 'paused')).toMatchObject({
        reason: type,
      })
      expect(requestedOffsets).toEqual([])
    },
  )

  test('leaving Wi-Fi pauses the download and keeps its ranges', async () => {
    const manager = await downloadUntilStalled()
    services.device.setConnectionType('cellular')
    expect(await waitForStatus(manager, 'paused')).toMatchObject({
      reason: 'cellular',
      bytesDone: 2 * RANGE_BYTE_COUNT,
    })
  })

  test('returning to Wi-Fi resumes at the unfinished range', async () => {
    const manager = await downloadUntilStalled()
    services.device.setConnectionType('cellular')
    await waitForStatus(manager, 'paused')
    services.device.setConnectionType('wifi')
    await waitForStatus(manager, 'ready')
    expect(requestedOffsets).toEqual([0, 150_000, 300_000, 300_000, 450_000])
  })
})

describe('pausing and restarting', () => {
  test('a running download resumes after a restart', async () => {
    await downloadUntilStalled()
    await waitForStatus(startManager(), 'ready')
    expect(requestedOffsets).toEqual([0, 150_000, 300_000, 300_000, 450_000])
  })

  test('a download that the user paused stays paused after a restart', async () => {
    const manager = await downloadUntilStalled()
    manager.pauseDownload()
    await waitForStatus(manager, 'paused')
    expect(
      await waitForStatus(startManager(), 'paused', 'ready'),
    ).toMatchObject({
      status: 'paused',
      reason: 'user',
    })
  })

  test('an append that a crash cut short resumes at its last byte', async () => {
    await services.fileSystem.writeBytes(
      paths.part,
      MODEL_BYTES.subarray(0, 500_001),
    )
    expect((await downloadToEnd()).status).toBe('ready')
    expect(requestedOffsets).toEqual([500_001])
  })

  test('a complete part file is verified without a connection', async () => {
    services.device.setConnectionType('offline')
    await services.fileSystem.writeBytes(paths.part, MODEL_BYTES)
    expect(
      (await waitForStatus(startManager(), 'ready', 'paused')).status,
    ).toBe('ready')
  })
})

describe('a faulty server', () => {
  test.each(['dropConnection', 'shortRange', 'unavailable'])(
    'one range that meets %s is requested again',
    async (fault) => {
      faults = [undefined, fault]
      expect((await downloadToEnd()).status).toBe('ready')
      expect(requestedOffsets).toEqual([0, 150_000, 150_000, 300_000, 450_000])
    },
  )

  test('a stalled range times out and is requested again', async () => {
    faults = ['stall']
    const manager = startManager({ ...POLICY, stallTimeoutMs: 1000 })
    expect((await downloadToEnd(manager)).status).toBe('ready')
  })

  test('connections that keep dropping fail the download and keep its ranges', async () => {
    faults = [undefined]
    defaultFault = 'dropConnection'
    expect(await downloadToEnd()).toMatchObject({
      status: 'failed',
      reason: 'connection',
      bytesDone: RANGE_BYTE_COUNT,
    })
  })

  test('a lost connection is retried on return to the foreground', async () => {
    faults = Array(3).fill('dropConnection')
    const manager = startManager()
    await downloadToEnd(manager)
    services.device.enterForeground()
    expect((await waitForStatus(manager, 'ready')).bytesDone).toBe(
      MODEL_BYTES.length,
    )
  })

  test.each(['ignoreRange', 'notFound'])(
    '%s fails at once and appends nothing',
    async (fault) => {
      faults = [undefined, fault]
      expect(await downloadToEnd()).toMatchObject({
        status: 'failed',
        reason: 'server',
        bytesDone: RANGE_BYTE_COUNT,
      })
      expect(requestedOffsets).toEqual([0, 150_000])
    },
  )

  test('wrong bytes fail the checksum and are deleted', async () => {
    faults = [undefined, 'wrongBytes']
    expect(await downloadToEnd()).toMatchObject({
      status: 'failed',
      reason: 'checksum',
    })
    expect(await listModelFiles()).toEqual([])
  })

  test('a retry after wrong bytes succeeds', async () => {
    faults = ['wrongBytes']
    const manager = startManager()
    await downloadToEnd(manager)
    manager.requestDownload()
    expect((await waitForStatus(manager, 'ready')).bytesDone).toBe(
      MODEL_BYTES.length,
    )
  })
})

test('an append that silently writes nothing is a storage failure', async () => {
  services.modelTransfer.appendFile = async () => undefined
  expect(await downloadToEnd()).toMatchObject({
    status: 'failed',
    reason: 'storage',
  })
})

describe('removal', () => {
  test('deletes a ready model', async () => {
    const manager = startManager()
    await downloadToEnd(manager)
    manager.removeModel()
    await waitForStatus(manager, 'notDownloaded')
    expect(await listModelFiles()).toEqual([])
  })

  test('stops a running download and deletes its ranges', async () => {
    const manager = await downloadUntilStalled()
    manager.removeModel()
    await waitForStatus(manager, 'notDownloaded')
    expect(await listModelFiles()).toEqual([])
  })
})
