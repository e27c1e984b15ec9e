import { parseArgs } from 'node:util'
import { startServer } from '../startServer'
import { simulateDevices } from './simulation'

/** Usage: npm run simulate-sync -- [--first-seed 1] [--seed-count 500] */
async function simulateSeeds(): Promise<void> {
  const { values } = parseArgs({
    options: {
      'first-seed': { type: 'string', default: '1' },
      'seed-count': { type: 'string', default: '500' },
    },
  })
  const firstSeed = Number(values['first-seed'])
  const seedCount = Number(values['seed-count'])
  if (
    ![firstSeed, seedCount].every(
      (value) => Number.isInteger(value) && value > 0,
    )
  ) {
    throw new Error('--first-seed and --seed-count must be positive integers')
  }

  const totals: Record<string, number> = {}
  let failureCount = 0
  const server = await startServer()
  try {
    for (let seed = firstSeed; seed < firstSeed + seedCount; seed += 1) {
      const { violations, counts } = await simulateDevices(server.url, seed)
      for (const [name, count] of Object.entries(counts))
        totals[name] = (totals[name] ?? 0) + count
      violations.forEach((violation) =>
        console.error(`seed ${seed}: ${violation}`),
      )
      if (violations.length > 0) failureCount += 1
    }
  } finally {
    await server.stop()
  }
  console.log(
    `${seedCount - failureCount} of ${seedCount} seeds passed`,
    totals,
  )
  process.exitCode = failureCount > 0 ? 1 : 0
}

void simulateSeeds()
