import type { Page } from '@playwright/test'

/** Lists the reachable controls that lack a name or a 44-point target. */
export async function auditControls(page: Page): Promise<string[]> {
  const controls = (
    [
      'button',
      'tab',
      'radio',
      'switch',
      'checkbox',
      'textbox',
      'slider',
      'link',
    ] as const
  )
    .map((role) => page.getByRole(role))
    .reduce((allControls, locator) => allControls.or(locator))
  return controls.evaluateAll((elements) =>
    elements.flatMap((element) => {
      const name = element.getAttribute('aria-label') ?? element.textContent
      const { width, height } = element.getBoundingClientRect()
      if (!name) return [`a ${element.tagName.toLowerCase()} has no label`]
      return Math.round(Math.min(width, height)) < 44
        ? [`"${name}" is ${Math.round(width)}×${Math.round(height)}`]
        : []
    }),
  )
}
