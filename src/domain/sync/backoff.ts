const FIRST_DELAY_MS = 5_000
const MAX_DELAY_MS = 15 * 60_000

/**
 * Doubles with each failure in a row. `jitter`, from 0 to 1, takes off up to
 * half, so that devices do not all return together after an outage.
 */
export function getBackoffDelayMs(
  failureCount: number,
  jitter: number,
): number {
  const delayMs = Math.min(
    FIRST_DELAY_MS * 2 ** (failureCount - 1),
    MAX_DELAY_MS,
  )
  return delayMs * (1 - jitter / 2)
}
