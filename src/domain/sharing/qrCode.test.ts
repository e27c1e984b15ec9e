import { createQrCode } from './qrCode'

test('2953 bytes fill version 40, with a quiet zone of four modules', () => {
  expect(createQrCode('a'.repeat(2953)).moduleCount).toBe(177 + 8)
})

test('one byte more has no code', () => {
  expect(createQrCode('a'.repeat(2954))).toBeNull()
})
