import { act, screen } from '@testing-library/react-native'
import { buildSong } from '../../dev/samples/buildSong'
import { createFakeServices } from '../fakes/createFakeServices'
import { pressControl, renderApp, restartApp } from '../support/renderApp'

const EMPTY_RESULT = {
  cursor: 'end',
  rejected: [],
  records: [],
  hasMore: false,
}

let services
let requests

async function openSyncScreen(statusTitle) {
  await pressControl('Settings', 'tab')
  await pressControl(statusTitle)
}

async function turnOnSync({ provider = 'google', ...conditions } = {}) {
  requests = []
  services = createFakeServices()
  services.cloudAccount.provider = provider
  services.device.handleRequest = (request) => {
    requests.push(request)
    return { status: 200, data: EMPTY_RESULT }
  }
  Object.assign(services.device, conditions)
  await renderApp({
    services,
    seed: {
      songs: [buildSong('[G]Shenandoah', { title: 'River song' })],
    },
  })
  await openSyncScreen(/Sync is off/)
  await pressControl('Turn on sync')
}

const findStatus = (name) => screen.findByRole('heading', { name })

test('sync stays on after a restart, and Settings shows its state', async () => {
  await turnOnSync()
  await findStatus('Up to date')

  await restartApp(services)
  await pressControl('Settings', 'tab')

  expect(await screen.findByText('Synced just now')).toBeOnTheScreen()
})

test('the screen says that sync stays within one platform’s account', async () => {
  await turnOnSync({ provider: 'icloud' })
  await findStatus('Up to date')

  expect(
    screen.getByText(/They need the same iCloud account/),
  ).toBeOnTheScreen()
})

test('with no iCloud account the screen leads to the system settings', async () => {
  await turnOnSync({ provider: 'icloud', login: null })

  await pressControl('Open Settings')

  expect(services.appLifecycle.openSystemSettings).toHaveBeenCalled()
})

test('changes wait offline and sync on reconnecting', async () => {
  await turnOnSync({ handleRequest: null })
  await findStatus('Couldn’t sync')
  await act(() => services.device.setConnectionType('offline'))
  await screen.findByText(/1 change is saved here/)

  services.device.handleRequest = () => ({ status: 200, data: EMPTY_RESULT })
  await act(() => services.device.setConnectionType('wifi'))

  expect(await findStatus('Up to date')).toBeOnTheScreen()
})

test('a rejected song is named', async () => {
  const rejected = [{ index: 0, reason: 'storage_full' }]
  await turnOnSync({
    handleRequest: () => ({ status: 200, data: { ...EMPTY_RESULT, rejected } }),
  })

  await screen.findByText(/Your sync storage is full/)

  expect(screen.getByText('River song')).toBeOnTheScreen()
})

test('a changed account gets the songs once the user agrees', async () => {
  await turnOnSync()
  await findStatus('Up to date')
  services.device.login = 'second'
  await act(() => services.device.enterForeground())
  requests.length = 0

  await pressControl('Upload songs to this account')
  await findStatus('Up to date')

  expect(requests[0].headers.Authorization).toBe('Bearer test:second')
  expect(requests[0].data).toContain('Shenandoah')
})

test('deleting the synced data asks first and turns sync off', async () => {
  await turnOnSync()
  await findStatus('Up to date')

  await pressControl('Delete synced data')
  await pressControl('Delete')

  await screen.findByText('Synced data deleted')
  expect(requests.at(-1)).toMatchObject({ method: 'delete', url: '/account' })
  expect(await findStatus('Sync is off')).toBeOnTheScreen()
})

test('a deletion under way offers no Cancel', async () => {
  await turnOnSync()
  await findStatus('Up to date')
  services.device.handleRequest = () => new Promise(() => {})

  await pressControl('Delete synced data')
  await pressControl('Delete')

  expect(await screen.findByText('Deleting…')).toBeOnTheScreen()
  expect(screen.queryByText('Cancel')).toBeNull()
})

async function syncEntitlement(getInstallationId, data) {
  await turnOnSync({
    handleRequest: async ({ method }) => {
      const record = {
        type: 'entitlement',
        id: await getInstallationId(),
        songId: null,
        updatedAt: '2026-01-01T00:00:00Z',
        deleted: false,
        data,
      }
      return {
        status: 200,
        data: { ...EMPTY_RESULT, cursor: method, records: [record] },
      }
    },
  })
  await findStatus('Up to date')
  await pressControl('Back')
}

test('another device’s songs count towards the free limit, and its record unlocks nothing', async () => {
  await syncEntitlement(() => 'tablet', { songsCreated: 7, unlocked: true })

  expect(await screen.findByText('7 of 25 free songs used')).toBeOnTheScreen()
})

test('a phone restored from a backup counts the songs created since', async () => {
  const getOwnInstallationId = async () =>
    JSON.parse(await services.keyValueStorage.getItem('entitlement'))
      .installationId

  await syncEntitlement(getOwnInstallationId, { songsCreated: 9 })

  expect(await screen.findByText('9 of 25 free songs used')).toBeOnTheScreen()
})
