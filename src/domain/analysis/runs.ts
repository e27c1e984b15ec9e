/** The indexes from `start` up to `end` that share one value. */
export interface Run {
  value: number
  start: number
  end: number
}

export function listRuns(values: number[]): Run[] {
  const runs: Run[] = []
  values.forEach((value, index) => {
    if (value === values[index - 1]) runs[runs.length - 1].end++
    else runs.push({ value, start: index, end: index + 1 })
  })
  return runs
}
