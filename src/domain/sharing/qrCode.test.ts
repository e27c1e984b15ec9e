import { createQrCode, getMinModuleCount } from './qrCode'

test('2953 bytes fill version 40, with a quiet zone of four modules', () => {
  expect(createQrCode('a'.repeat(2953)).moduleCount).toBe(177 + 8)
})

test('one byte more has no code', () => {
  expect(createQrCode('a'.repeat(2954))).toBeNull()
})

// Each length fills a version, which is where the bound is closest.
test.each([106, 271, 858, 1732, 2953])(
  'the lower bound on modules holds for %i bytes',
  (length) => {
    const text = 'a'.repeat(length)

    expect(getMinModuleCount(text)).toBeLessThanOrEqual(
      createQrCode(text).moduleCount - 8,
    )
  },
)
