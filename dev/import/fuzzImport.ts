/**
 * Usage: npm run fuzz-import -- [RUN_COUNT] [SEED]
 * Feeds the importer damaged fixtures, random syntax and long repetitions. Fails
 * on any error but an `ImportError`, on an invalid sheet, and on slow input.
 */
import { mkdtempSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { importBytes } from '@/domain/import/importBytes'
import { ImportError } from '@/domain/import/importError'
import { createRandom } from '../samples/random'
import { assertValidDraft } from './assertValidDraft'
import { SYNTAX_SAMPLES } from './syntaxSamples'

const FIXTURE_DIRECTORY = 'test/fixtures/import'
/** At this length, quadratic time takes many seconds and linear time a fraction of one. */
const REPETITION_LENGTH = 200_000
const MAX_CPU_MS = 2000

const [runCount = 3000, seed = 1] = process.argv.slice(2).map(Number)
const random = createRandom(seed)
const fixtures = readdirSync(FIXTURE_DIRECTORY)
  .filter((name) => !/^\.|\.(json|jpg|png)$/.test(name))
  .map((name) => readFileSync(join(FIXTURE_DIRECTORY, name)))

function getRandomInteger(limit: number): number {
  return Math.floor(random() * limit)
}

function joinSamples(count: number): string {
  return Array.from(
    { length: count },
    () => SYNTAX_SAMPLES[getRandomInteger(SYNTAX_SAMPLES.length)],
  ).join('')
}

function createRepetition(): Buffer {
  const unit = joinSamples(1 + getRandomInteger(3))
  const start = ['', '<html>', '{title: T}\n', 'G  C\n'][getRandomInteger(4)]
  return Buffer.from(
    start +
      joinSamples(getRandomInteger(3)) +
      unit.repeat(REPETITION_LENGTH / unit.length) +
      joinSamples(2),
  )
}

function damageFixture(): Buffer {
  let bytes = fixtures[getRandomInteger(fixtures.length)]
  for (let count = 1 + getRandomInteger(8); count > 0; count -= 1) {
    const index = getRandomInteger(bytes.length)
    const insertion =
      random() < 0.2
        ? Buffer.of(getRandomInteger(256))
        : Buffer.from(joinSamples(1))
    bytes = Buffer.concat([
      bytes.subarray(0, index),
      insertion,
      bytes.subarray(index + getRandomInteger(8)),
    ])
  }
  return bytes
}

const GENERATORS = [
  damageFixture,
  () => Buffer.from(joinSamples(getRandomInteger(80))),
  () => Buffer.from(`<html>${joinSamples(getRandomInteger(80))}`),
  createRepetition,
]

/** Returns the CPU time in milliseconds. */
async function checkInput(bytes: Buffer): Promise<number> {
  const startUsage = process.cpuUsage()
  try {
    for (const { draft } of (await importBytes(bytes)).sheets)
      assertValidDraft(draft)
  } catch (error) {
    if (!(error instanceof ImportError)) throw error
  }
  const cpuMs = process.cpuUsage(startUsage).user / 1000
  if (cpuMs > MAX_CPU_MS) throw new Error(`Import took ${Math.round(cpuMs)} ms`)
  return cpuMs
}

async function fuzzImport(): Promise<void> {
  const inputPath = join(mkdtempSync(join(tmpdir(), 'earsheet-fuzz-')), 'input')
  console.log(`Should a run hang, its input is ${inputPath}`)
  let failureCount = 0
  let maxCpuMs = 0
  for (let run = 0; run < runCount; run += 1) {
    const bytes = GENERATORS[run % GENERATORS.length]()
    writeFileSync(inputPath, bytes)
    try {
      maxCpuMs = Math.max(maxCpuMs, await checkInput(bytes))
    } catch (error) {
      failureCount += 1
      writeFileSync(`${inputPath}-${run}`, bytes)
      console.error(`${inputPath}-${run}: ${String(error)}`)
    }
  }
  console.log(
    `${runCount} inputs, ${failureCount} failures, slowest ${Math.round(maxCpuMs)} ms of CPU time`,
  )
  process.exitCode = failureCount > 0 ? 1 : 0
}

void fuzzImport()
