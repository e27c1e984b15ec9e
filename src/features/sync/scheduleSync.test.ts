import { createStore } from 'zustand'
import { createEmitter } from '../../../dev/fakes/emitter'
import { EDIT_DELAY_MS, POLL_INTERVAL_MS, scheduleSync } from './scheduleSync'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

/** Every sync ends with `status`. The launch's own sync is at time 0. */
function startSchedule(status = { kind: 'upToDate', syncedAtMs: 0 }) {
  const [foreground, network, database] = [
    createEmitter(),
    createEmitter(),
    createEmitter(),
  ]
  const store = createStore(() => ({ status: null }))
  const startMs = Date.now()
  const syncTimes = []
  async function syncLibrary() {
    syncTimes.push(Date.now() - startMs)
    store.setState({ status: { ...status } })
  }
  const stop = scheduleSync(
    { store, syncLibrary, abortSync: () => {} },
    database,
    {
      appLifecycle: { subscribeToForeground: foreground.subscribe },
      network,
    },
  )
  return { foreground, network, database, syncTimes, stop }
}

test('syncs on launch', () => {
  expect(startSchedule().syncTimes).toEqual([0])
})

test.each(['foreground', 'network'])(
  'syncs at once on a %s event',
  (source) => {
    const schedule = startSchedule()

    schedule[source].emit()

    expect(schedule.syncTimes).toEqual([0, 0])
  },
)

test('a run of edits shares one sync shortly after', () => {
  const { database, syncTimes } = startSchedule()

  database.emit({ origin: 'user' })
  database.emit({ origin: 'automatic' })
  jest.advanceTimersByTime(2 * EDIT_DELAY_MS)

  expect(syncTimes).toEqual([0, EDIT_DELAY_MS])
})

test('pulled changes start no sync, and the next one is the poll', () => {
  const { database, syncTimes } = startSchedule()

  database.emit({ origin: 'sync' })
  jest.advanceTimersByTime(POLL_INTERVAL_MS)

  expect(syncTimes).toEqual([0, POLL_INTERVAL_MS])
})

test('failures are retried at growing intervals, whatever is edited', () => {
  const { database, syncTimes } = startSchedule({
    kind: 'failed',
    cause: 'server',
  })

  database.emit({ origin: 'user' })
  for (let retry = 0; retry < 3; retry += 1) jest.advanceTimersToNextTimer()

  expect(syncTimes[1]).toBeGreaterThan(EDIT_DELAY_MS)
  expect(syncTimes[3] - syncTimes[2]).toBeGreaterThanOrEqual(10_000)
})

test.each(['off', 'offline', 'noAccount', 'accountChanged'])(
  'nothing is polled while the status is %s',
  (kind) => {
    startSchedule({ kind })

    expect(jest.getTimerCount()).toBe(0)
  },
)

test('stopping leaves no timer', () => {
  const { database, stop } = startSchedule()
  database.emit({ origin: 'user' })

  stop()

  expect(jest.getTimerCount()).toBe(0)
})

test('a full account is not polled', () => {
  startSchedule({ kind: 'rejected', names: [], isStorageFull: true })

  expect(jest.getTimerCount()).toBe(0)
})
