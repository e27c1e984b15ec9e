import type { Page } from '@playwright/test'
import { DEVICE_SIZES } from '../preview/deviceSizes'

export interface Variant {
  name: string
  size: { width: number; height: number }
  colorScheme: 'light' | 'dark'
  fontScale: number
  insets: { top: number; bottom: number; left: number; right: number }
}

const NOTCH_INSETS = { top: 47, bottom: 34, left: 0, right: 0 }

const DEVICES = [
  {
    name: 'phone',
    size: DEVICE_SIZES.phone,
    fontScale: 1,
    insets: NOTCH_INSETS,
  },
  {
    name: 'small',
    size: DEVICE_SIZES.small,
    fontScale: 1,
    insets: { ...NOTCH_INSETS, top: 20, bottom: 0 },
  },
  {
    name: 'large-text',
    size: DEVICE_SIZES.phone,
    fontScale: 2,
    insets: NOTCH_INSETS,
  },
  {
    name: 'tablet',
    size: DEVICE_SIZES.tablet,
    fontScale: 1,
    insets: { ...NOTCH_INSETS, top: 24, bottom: 20 },
  },
  {
    name: 'landscape',
    size: DEVICE_SIZES.landscape,
    fontScale: 1,
    insets: { top: 0, bottom: 21, left: 47, right: 47 },
  },
]

export const ALL_VARIANTS: Variant[] = DEVICES.flatMap((device) =>
  (['light', 'dark'] as const).map((colorScheme) => ({
    ...device,
    name: `${device.name}-${colorScheme}`,
    colorScheme,
  })),
)

export const QUICK_VARIANTS = ALL_VARIANTS.filter(({ name }) =>
  ['phone-light', 'phone-dark', 'small-light', 'large-text-light'].includes(
    name,
  ),
)

/** A browser has no system text size, so this scales each text as a phone would. */
function scaleText(fontScale: number): void {
  interface Fiber {
    type: unknown
    return: Fiber | null
    memoizedProps: {
      maxFontSizeMultiplier?: number
      allowFontScaling?: boolean
    } | null
  }
  document.getElementById('font-scale')?.remove()
  if (fontScale === 1) return
  const scaleByElement = new Map<Element | null, number>()
  const rules = [
    ...document.querySelectorAll<HTMLElement>(
      '[dir="auto"], [dir="auto"] span, input, textarea',
    ),
  ].map((element, index) => {
    const fiberEntry = Object.entries(element).find(([key]) =>
      key.startsWith('__reactFiber'),
    )
    // Nested text inherits its parent's limit.
    let scale = scaleByElement.get(element.parentElement) ?? fontScale
    let fiber = (fiberEntry?.[1] ?? null) as Fiber | null
    // The props stand on the components between this element and its parent element.
    while ((fiber = fiber?.return ?? null) && typeof fiber.type !== 'string') {
      if (fiber.memoizedProps?.allowFontScaling === false) scale = 1
      scale = Math.min(
        scale,
        fiber.memoizedProps?.maxFontSizeMultiplier ?? scale,
      )
    }
    scaleByElement.set(element, scale)
    const { fontSize, lineHeight } = getComputedStyle(element)
    element.dataset.textIndex = String(index)
    return `[data-text-index="${index}"] {
      font-size: ${parseFloat(fontSize) * scale}px !important;
      line-height: ${parseFloat(lineHeight) * scale}px !important; }`
  })
  const style = Object.assign(document.createElement('style'), {
    id: 'font-scale',
    textContent: rules.join('\n'),
  })
  document.head.append(style)
}

const LAYOUT_DELAY_MS = 300

export async function applyVariant(
  page: Page,
  variant: Variant,
): Promise<void> {
  const session = await page.context().newCDPSession(page)
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: variant.insets,
  })
  await page.setViewportSize(variant.size)
  await page.emulateMedia({ colorScheme: variant.colorScheme })
  await page.evaluate(scaleText, 1)
  await page.waitForTimeout(LAYOUT_DELAY_MS)
  if (variant.fontScale === 1) return
  await page.evaluate(scaleText, variant.fontScale)
  await page.waitForTimeout(LAYOUT_DELAY_MS)
}
