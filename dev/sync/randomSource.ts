import { createRandom } from '../samples/random'

export interface RandomSource {
  /** Undefined only when `items` is empty. */
  pickItem: <Item>(items: readonly Item[]) => Item
  isTrue: (probability: number) => boolean
  /** Never the same twice, so that edits can be told apart. */
  createLabel: () => string
}

export function createRandomSource(seed: number): RandomSource {
  // The multiplier spreads consecutive seeds, whose first numbers would be alike.
  const getRandom = createRandom(((seed * 1_000_003) % 2147483646) + 1)
  let labelCount = 0
  return {
    pickItem: (items) => items[Math.floor(getRandom() * items.length)],
    isTrue: (probability) => getRandom() < probability,
    createLabel: () => `label-${(labelCount += 1)}`,
  }
}
