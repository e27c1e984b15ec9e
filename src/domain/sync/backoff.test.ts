import { getBackoffDelayMs } from './backoff'

test('the delay doubles with each failure', () => {
  expect(
    [1, 2, 3].map((failureCount) => getBackoffDelayMs(failureCount, 0)),
  ).toEqual([5_000, 10_000, 20_000])
})

test('the delay stops growing at 15 minutes', () => {
  expect(getBackoffDelayMs(5_000, 0)).toBe(900_000)
})

test('jitter takes off up to half', () => {
  expect(getBackoffDelayMs(1, 1)).toBe(2_500)
})
