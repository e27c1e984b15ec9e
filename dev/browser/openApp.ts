import type { Page } from '@playwright/test'
import type { Switches } from '../preview/switches'

export type AppSetup = NonNullable<Window['previewSetup']>

/** Opens the preview on a device in the given state. `page.reload()` then restarts the app. */
export async function openApp(page: Page, setup: AppSetup = {}): Promise<void> {
  await page.addInitScript(`window.previewSetup = ${JSON.stringify(setup)}`)
  await page.goto(`${process.env.PREVIEW_URL}/app.html`)
  await page.locator('#splash').waitFor({ state: 'detached' })
}

export async function setSwitches(
  page: Page,
  changes: Partial<Switches>,
): Promise<void> {
  await page.evaluate((values) => window.preview.setSwitches(values), changes)
}
