import type { Page } from '@playwright/test'

/** Presses the last button named `name`, which belongs to the topmost layer. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click()
}
