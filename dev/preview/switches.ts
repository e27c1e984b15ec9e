import { createStore } from 'zustand'
import { persist } from 'zustand/middleware'

/** The conditions that the preview can simulate. The first value of each is its default. */
export const SWITCH_VALUES = {
  network: ['wifi', 'cellular', 'offline'],
  memory: ['4 GB', '8 GB'],
  permissions: ['granted', 'denied'],
  storage: ['available', 'full'],
  database: ['working', 'slow', 'broken'],
  billingResult: ['success', 'pending', 'cancel', 'error'],
  recognizerMode: ['normal', 'timeout', 'refusal'],
  modelDownload: ['normal', 'slow', 'failing'],
  login: ['first', 'second', 'none'],
} as const

type SwitchName = keyof typeof SWITCH_VALUES

/** Any `login` but `none` is a test account on the development server. */
export type Switches = {
  [Name in Exclude<SwitchName, 'login'>]: (typeof SWITCH_VALUES)[Name][number]
} & {
  login: string
}

const defaultSwitches = Object.fromEntries(
  Object.entries(SWITCH_VALUES).map(([name, values]) => [name, values[0]]),
) as Switches

export const switches = createStore(
  persist(() => defaultSwitches, { name: 'preview.switches' }),
)

// The control panel and the app are separate documents.
window.addEventListener('storage', () => void switches.persist.rehydrate())
