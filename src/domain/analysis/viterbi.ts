import { createZeros } from './model/linear'

export function findMaximumIndex(values: number[]): number {
  return values.indexOf(Math.max(...values))
}

/**
 * One step of Viterbi decoding in which every change of state costs `penalty`. Updates `totals`
 * in place and returns each state's predecessor.
 */
export function advanceViterbi(
  totals: number[],
  scores: number[],
  penalty: number,
): number[] {
  const bestState = findMaximumIndex(totals)
  const switchTotal = totals[bestState] - penalty
  const predecessors = createZeros(totals.length)
  for (let state = 0, count = totals.length; state < count; state++) {
    const isSwitch = switchTotal > totals[state]
    predecessors[state] = isSwitch ? bestState : state
    totals[state] = (isSwitch ? switchTotal : totals[state]) + scores[state]
  }
  return predecessors
}

/** The states that maximize the sum of `scores[step][state]` less the penalties for changes. */
export function findBestPath(
  scores: number[][],
  getPenalty: (step: number) => number,
): { states: number[]; total: number } {
  if (scores.length === 0) return { states: [], total: 0 }
  const totals = createZeros(scores[0].length)
  const predecessors = scores.map((row, step) =>
    advanceViterbi(totals, row, getPenalty(step)),
  )
  const states = createZeros(scores.length)
  let state = findMaximumIndex(totals)
  const total = totals[state]
  for (let step = scores.length - 1; step >= 0; step--) {
    states[step] = state
    state = predecessors[step][state]
  }
  return { states, total }
}
