/** Formats seconds as `m:ss`, rounding down as a clock does. */
export function formatDuration(durationSec: number): string {
  const wholeSeconds = Math.max(0, Math.floor(durationSec))
  const seconds = String(wholeSeconds % 60).padStart(2, '0')
  return `${Math.floor(wholeSeconds / 60)}:${seconds}`
}
