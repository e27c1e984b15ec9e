import type { Page } from '@playwright/test'
import type { AppSetup } from '../browser/openApp'

/** A walk through the real app that stops at each state worth a picture. */
export interface Scene {
  name: string
  setup?: AppSetup
  /** Returns the path of a WAV file for the microphone to play. */
  createMicrophoneFile?: () => Promise<string>
  /** `capture` takes the current state in every variant, which lasts a few seconds. */
  run: (
    page: Page,
    capture: (stateName: string) => Promise<void>,
  ) => Promise<void>
}
