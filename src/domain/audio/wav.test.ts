import { encodeWav } from './wav'

test('encodes the header and samples of a mono 16-bit file', () => {
  const bytes = Buffer.from(encodeWav(Int16Array.of(1, -2), 16_000))

  expect(bytes.toString('hex')).toBe(
    '524946462800000057415645666d74201000000001000100803e0000007d00000200100064617461040000000100feff',
  )
})

test('encodes only the samples in a view', () => {
  const bytes = encodeWav(Int16Array.of(1, 2, 3).subarray(1, 2), 16_000)

  expect([...bytes.subarray(44)]).toEqual([2, 0])
})
