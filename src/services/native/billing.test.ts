import { createFakeEvent } from '../../../test/native/fakeEvent'
import { createBilling } from './billing'

function setUp(methods) {
  const purchasesChanged = createFakeEvent()
  const foreground = createFakeEvent()
  const billing = createBilling(
    {
      startObserving() {},
      onPurchasesChanged: purchasesChanged.addListener,
      ...methods,
    },
    { subscribeToForeground: foreground.subscribe },
  )
  const listener = jest.fn()
  const unsubscribe = billing.subscribe(listener)
  return { billing, purchasesChanged, foreground, listener, unsubscribe }
}

test.each(['purchased', 'pending', 'cancelled'])(
  'passes on the result %s',
  async (result) => {
    const { billing } = setUp({ purchase: async () => result })
    expect(await billing.purchase()).toBe(result)
  },
)

test('restore answers with the state after the refresh', async () => {
  let isOwned = false
  const { billing } = setUp({
    isOwned: async () => isOwned,
    syncPurchases: async () => {
      isOwned = await Promise.resolve(true)
    },
  })
  expect(await billing.restore()).toBe(true)
})

test('reports an approved pending purchase', async () => {
  const { purchasesChanged, listener } = setUp({ isOwned: async () => true })
  await purchasesChanged.emit()
  expect(listener.mock.calls).toEqual([[true]])
})

test('reports a refund on the next foreground', async () => {
  const { foreground, listener } = setUp({ isOwned: async () => false })
  await foreground.emit()
  expect(listener.mock.calls).toEqual([[false]])
})

test('a failed query does not lock the app', async () => {
  const { foreground, listener } = setUp({
    isOwned: () => Promise.reject(new Error('offline')),
  })
  await foreground.emit()
  expect(listener).not.toHaveBeenCalled()
})

test('a slow answer does not replace a later one', async () => {
  const resolvers = []
  const { foreground, purchasesChanged, listener } = setUp({
    isOwned: () => new Promise((resolve) => resolvers.push(resolve)),
  })
  const queries = [foreground.emit(), purchasesChanged.emit()]
  resolvers[1](true)
  resolvers[0](false)
  await Promise.all(queries)
  expect(listener.mock.calls).toEqual([[true]])
})

test('a query in flight reports nothing after unsubscribing', async () => {
  const { foreground, listener, unsubscribe } = setUp({
    isOwned: async () => true,
  })
  const query = foreground.emit()
  unsubscribe()
  await query
  expect(listener).not.toHaveBeenCalled()
})

test('an answer from before a purchase does not lock the app again', async () => {
  let resolveQuery
  const { billing, foreground, listener } = setUp({
    isOwned: () => new Promise((resolve) => (resolveQuery = resolve)),
    purchase: async () => 'purchased',
  })
  const query = foreground.emit()
  await billing.purchase()
  resolveQuery(false)
  await query
  expect(listener).not.toHaveBeenCalled()
})
