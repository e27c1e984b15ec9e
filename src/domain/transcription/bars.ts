import { countValuesBelow } from './countValuesBelow'

/** A chord pushed this far ahead of a bar line belongs to the bar that follows. */
const ANTICIPATION_FRACTION = 1 / 6

export interface BarGrid {
  barSec: number
  /** Counts from 0, and is -1 before the first bar. */
  getBarNumber: (timeSec: number) => number
  /** How many bars are more than half over, so that a pickup ends no bar early. */
  countPlayedBars: (timeSec: number) => number
}

/** Null when the bars are unknown. */
export function createBarGrid(barTimesSec: number[]): BarGrid | null {
  const barCount = barTimesSec.length - 1
  if (barCount < 1) return null
  const barSec = (barTimesSec[barCount] - barTimesSec[0]) / barCount
  return {
    barSec,
    getBarNumber: (timeSec) =>
      countValuesBelow(barTimesSec, timeSec + ANTICIPATION_FRACTION * barSec) -
      1,
    countPlayedBars: (timeSec) =>
      countValuesBelow(barTimesSec, timeSec - barSec / 2),
  }
}
