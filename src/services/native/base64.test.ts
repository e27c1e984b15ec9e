import { decodeBase64, encodeBase64 } from './base64'

describe.each([0, 1, 8192, 200_001])('%i bytes', (length) => {
  const bytes = Uint8Array.from({ length }, (_, index) => index * 7)
  const base64 = Buffer.from(bytes).toString('base64')

  test('encode as Node does', () => {
    expect(encodeBase64(bytes)).toBe(base64)
  })

  test('decode as Node does', () => {
    expect(Buffer.compare(decodeBase64(base64), bytes)).toBe(0)
  })
})
