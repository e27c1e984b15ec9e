import type { z } from 'zod'
import { createStore, type StoreApi } from 'zustand'
import type { KeyValueStorage } from '@/services/keyValueStorage'

export interface PersistedStore<State> extends Omit<
  StoreApi<State>,
  'setState'
> {
  /** Applies `changes` at once, and resolves when they are stored. */
  update: (changes: Partial<State>) => Promise<void>
}

function parseStoredJson(json: string | null): unknown {
  try {
    return JSON.parse(json ?? '{}')
  } catch {
    return {}
  }
}

/** Each field of `schema` has a `catch` default, so a damaged one loses only itself. */
export async function loadPersistedStore<State extends object>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<State>,
): Promise<PersistedStore<State>> {
  const storedValue = parseStoredJson(await storage.getItem(key))
  const initialState = schema.safeParse(storedValue).data ?? schema.parse({})
  const store = createStore<State>(() => initialState)
  return {
    ...store,
    update(changes) {
      store.setState(changes)
      return storage.setItem(key, JSON.stringify(store.getState()))
    },
  }
}
