/** The number of leading values that are less than `limit`. */
export function countValuesBelow(
  ascendingValues: number[],
  limit: number,
): number {
  let low = 0
  let high = ascendingValues.length
  while (low < high) {
    const middle = Math.floor((low + high) / 2)
    if (ascendingValues[middle] < limit) low = middle + 1
    else high = middle
  }
  return low
}
