import { createNetwork } from './network'

const createState = (type, isConnectionExpensive) => ({
  type,
  isConnected: true,
  details: { isConnectionExpensive },
})

function setUp() {
  const netInfo = { configure: jest.fn(), addEventListener: jest.fn() }
  const network = createNetwork(netInfo)
  return {
    netInfo,
    network,
    emitState: netInfo.addEventListener.mock.calls[0][0],
  }
}

test.each([
  [createState('wifi', false), 'wifi'],
  [createState('ethernet', false), 'wifi'],
  [createState('wifi', true), 'cellular'],
  [createState('cellular', false), 'cellular'],
  [{ type: 'none', isConnected: false, details: null }, 'offline'],
  [{ type: 'unknown', isConnected: null, details: null }, 'offline'],
])('reads %j as %s', (state, expectedType) => {
  const { network, emitState } = setUp()
  emitState(state)
  expect(network.getConnectionType()).toBe(expectedType)
})

test('notifies only when the connection type changes', () => {
  const { network, emitState } = setUp()
  const listener = jest.fn()
  network.subscribe(listener)
  emitState(createState('wifi', false))
  emitState(createState('wifi', false))
  expect(listener.mock.calls).toEqual([['wifi']])
})

test('turns off the reachability requests to Google', () => {
  const [configuration] = setUp().netInfo.configure.mock.calls[0]
  expect(configuration.reachabilityShouldRun()).toBe(false)
})
