import type { LaunchOptions } from '@playwright/test'
import which from 'which'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

/** Launches the Chromium on PATH. `microphoneWavPath` loops as its microphone. */
export function getLaunchOptions(microphoneWavPath?: string): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(
      Boolean,
    )
  if (!executablePath) {
    throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH')
  }
  return {
    executablePath,
    args: [
      '--use-fake-ui-for-media-stream',
      '--use-fake-device-for-media-stream',
      '--autoplay-policy=no-user-gesture-required',
      '--font-render-hinting=none',
      ...(microphoneWavPath
        ? [`--use-file-for-fake-audio-capture=${microphoneWavPath}`]
        : []),
    ],
  }
}
