/** One event source, with the subscription shapes of a TurboModule and of `AppLifecycle`. */
export function createFakeEvent() {
  const listeners = new Set()
  function subscribe(listener) {
    listeners.add(listener)
    return () => listeners.delete(listener)
  }
  return {
    subscribe,
    addListener: (listener) => ({ remove: subscribe(listener) }),
    /** Resolves once the promises that the listeners chained have run. */
    async emit(payload) {
      listeners.forEach((listener) => listener(payload))
      await new Promise(setImmediate)
    },
  }
}
