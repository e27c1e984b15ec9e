import type { Scene } from '../scene'

export const scenes: Scene[] = [
  {
    name: 'splash',
    async run(page, capture) {
      // Without its scripts the app never starts, so the splash screen stays.
      await page.route('**/*.js', (route) => route.abort())
      await page.reload()
      await capture('app-splash')
    },
  },
  {
    name: 'error-boundary',
    async run(page, capture) {
      await page.evaluate(`Object.defineProperty(
        window.preview.services.deviceInfo,
        'appVersion',
        { get() { throw new Error('Settings cannot render') } },
      )`)
      await page.getByRole('tab', { name: 'Settings' }).click()
      await capture('app-error-boundary')
    },
  },
  {
    name: 'broken-database',
    setup: { switches: { database: 'broken' } },
    run: (_page, capture) => capture('app-database-failure'),
  },
]
