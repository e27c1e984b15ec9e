export interface Emitter<Value> {
  subscribe: (listener: (value: Value) => void) => () => void
  emit: (value: Value) => void
  /** Calls only the newest listener, and returns whether there was one. */
  emitToNewest: (value: Value) => boolean
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>()
  return {
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    emitToNewest(value) {
      const newestListener = [...listeners].pop()
      newestListener?.(value)
      return newestListener !== undefined
    },
  }
}
