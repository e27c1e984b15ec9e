import { defineConfig } from '@playwright/test'
import { getLaunchOptions } from './dev/browser/chromium'
import { DEVICE_SIZES } from './dev/preview/deviceSizes'

export default defineConfig({
  testDir: 'test/e2e',
  tsconfig: 'tsconfig.json',
  globalSetup: './dev/browser/startPreview.ts',
  outputDir: process.env.E2E_OUTPUT_DIRECTORY ?? 'test-results',
  reporter: 'list',
  // The microphone tests run in real time, and need a core to themselves.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getLaunchOptions(),
    viewport: DEVICE_SIZES.phone,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
  },
})
