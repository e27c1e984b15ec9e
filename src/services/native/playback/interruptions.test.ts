import { createFakeEvent } from '../../../../test/native/fakeEvent'
import { subscribeToInterruptions } from './interruptions'

function setUp(platform) {
  const events = {
    interruption: createFakeEvent(),
    routeChange: createFakeEvent(),
    outputDisconnected: createFakeEvent(),
  }
  const audioManager = {
    addSystemEventListener: (name, handler) =>
      events[name].addListener(handler),
  }
  const audioRoute = {
    startObserving: jest.fn(),
    onOutputDisconnected: events.outputDisconnected.addListener,
  }
  const listener = jest.fn()
  const unsubscribe = subscribeToInterruptions(
    audioManager,
    platform === 'android' ? audioRoute : null,
    listener,
  )
  return { audioRoute, events, listener, unsubscribe }
}

test.each([
  ['android', 'outputDisconnected', undefined],
  ['android', 'interruption', { type: 'began' }],
  ['ios', 'routeChange', { reason: 'OldDeviceUnavailable' }],
  ['ios', 'interruption', { type: 'began' }],
])('on %s, reports %s %j', async (platform, name, payload) => {
  const { events, listener } = setUp(platform)
  await events[name].emit(payload)
  expect(listener).toHaveBeenCalledTimes(1)
})

test.each([
  ['routeChange', { reason: 'NewDeviceAvailable' }],
  ['interruption', { type: 'ended' }],
])('ignores %s %j', async (name, payload) => {
  const { events, listener } = setUp('ios')
  await events[name].emit(payload)
  expect(listener).not.toHaveBeenCalled()
})

test("starts Android's observer", () => {
  expect(setUp('android').audioRoute.startObserving).toHaveBeenCalled()
})

test('reports nothing after the unsubscription', async () => {
  const { events, listener, unsubscribe } = setUp('android')
  unsubscribe()
  await events.outputDisconnected.emit()
  expect(listener).not.toHaveBeenCalled()
})
